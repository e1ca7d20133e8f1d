import { AppError } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'
import {
  FILE_HEADER_BYTES,
  getFourCharacterCode,
  readFields,
  type ChunkFile,
} from './chunkReader'
import { SUPPORTED_BYTES_PER_SAMPLE } from './decodeSamples'
import type { PcmTrack } from './pcmTrack'
import { readAiffTrack } from './readAiffTrack'
import { readWavTrack } from './readWavTrack'

async function readContainer(
  source: Omit<ChunkFile, 'isLittleEndian'>
): Promise<PcmTrack | null> {
  if (source.byteCount < FILE_HEADER_BYTES) return null
  const header = await readFields(source, 0, FILE_HEADER_BYTES)
  const containerId = getFourCharacterCode(header, 0)
  const formType = getFourCharacterCode(header, 8)
  switch (`${containerId} ${formType}`) {
    case 'RIFF WAVE':
      return readWavTrack({ ...source, isLittleEndian: true }, false)
    case 'RIFX WAVE':
      return readWavTrack({ ...source, isLittleEndian: false }, false)
    case 'RF64 WAVE':
    case 'BW64 WAVE':
      return readWavTrack({ ...source, isLittleEndian: true }, true)
    case 'FORM AIFF':
      return readAiffTrack({ ...source, isLittleEndian: false }, false)
    case 'FORM AIFC':
      return readAiffTrack({ ...source, isLittleEndian: false }, true)
    default:
      return null
  }
}

/** Returns `null` unless the content is uncompressed WAV or AIFF. */
export async function readPcmTrack(
  fileStorage: FileStorage,
  uri: string,
  byteCount: number
): Promise<PcmTrack | null> {
  const track = await readContainer({ fileStorage, uri, byteCount })
  if (!track) return null
  const { channelCount, sampleRate, encoding } = track
  if (!channelCount || !sampleRate) {
    throw new AppError(
      'corrupt_audio',
      `the header declares channelCount ${channelCount} and sampleRate ${sampleRate}`
    )
  }
  const supportedWidths = SUPPORTED_BYTES_PER_SAMPLE[encoding.kind]
  return supportedWidths.includes(encoding.bytesPerSample) ? track : null
}
