import type {
  AudioMetadata,
  DecodeStream,
  PcmFormat,
} from '@/services/audioCodecs'
import { AppError } from '@/services/errors'
import type { AudioServices } from '@/services/services'
import { decodeSamples, getSampleFormat } from './containers/decodeSamples'
import type { PcmTrack } from './containers/pcmTrack'
import { readPcmTrack } from './containers/readPcmTrack'
import { assertSupportedDuration, assertSupportedFormat } from './limits'

/** A probed file and the decoder that suits its content. */
export interface AudioSource {
  metadata: AudioMetadata
  openStream(): Promise<DecodeStream>
}

function createPcmSource(
  { fileStorage, inferenceRuntime }: AudioServices,
  uri: string,
  { encoding, sampleRate, channelCount, dataOffset, dataByteCount }: PcmTrack
): AudioSource {
  const bytesPerFrame = channelCount * encoding.bytesPerSample
  const frameCount = Math.floor(dataByteCount / bytesPerFrame)
  if (frameCount === 0) {
    throw new AppError('empty_file', 'the file has a header but no samples')
  }
  const sampleFormat = getSampleFormat(encoding)
  const format: PcmFormat = { sampleRate, channelCount, sampleFormat }

  async function openStream(): Promise<DecodeStream> {
    let nextFrame = 0
    return {
      format,
      async readFrames(maxFrameCount) {
        const readFrameCount = Math.min(maxFrameCount, frameCount - nextFrame)
        if (readFrameCount === 0) return null
        const bytes = await fileStorage.readBytes(
          uri,
          dataOffset + nextFrame * bytesPerFrame,
          readFrameCount * bytesPerFrame
        )
        nextFrame += readFrameCount
        return decodeSamples(inferenceRuntime, bytes, encoding)
      },
      close: async () => undefined,
    }
  }

  const durationSec = frameCount / sampleRate
  return { metadata: { ...format, durationSec }, openStream }
}

/** Identifies a file by its content, and checks its metadata against the limits. */
export async function identifyAudioSource(
  services: AudioServices,
  uri: string
): Promise<AudioSource> {
  const { fileStorage, platformDecoder } = services
  const byteCount = await fileStorage.getFileSize(uri)
  if (byteCount === 0) throw new AppError('empty_file', 'the file has 0 bytes')

  const track = await readPcmTrack(fileStorage, uri, byteCount)
  const source = track
    ? createPcmSource(services, uri, track)
    : {
        metadata: await platformDecoder.probeFile(uri),
        openStream: () => platformDecoder.openStream(uri),
      }
  assertSupportedFormat(source.metadata)
  assertSupportedDuration(source.metadata.durationSec ?? 0)
  return source
}
