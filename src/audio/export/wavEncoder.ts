import type { StreamFormat } from '@/audio/resampling/frameSource'
import { encodeAscii, encodeUnsigned } from './headerFields'
import {
  BITS_PER_SAMPLE,
  BYTES_PER_SAMPLE,
  createPcm24Encoder,
  getPaddedSampleBytes,
  getSampleBytes,
} from './pcm24Encoder'

/** In RF64, the value of each 32-bit size that the `ds64` chunk replaces. */
const MAX_UINT32 = 2 ** 32 - 1
const CHUNK_HEADER_BYTES = 8
const DS64_BYTES = 28

/** The format that samples deeper than 16 bits, or over two channels, call for. */
const WAVE_FORMAT_EXTENSIBLE = 0xfffe
const EXTENSION_BYTES = 22
const PCM_SUBFORMAT_GUID = [
  0x01, 0x00, 0x00, 0x00, 0x00, 0x00, 0x10, 0x00, 0x80, 0x00, 0x00, 0xaa, 0x00,
  0x38, 0x9b, 0x71,
]

/** Front center; front left and right. Other counts have no known layout. */
const CHANNEL_MASKS: Record<number, number | undefined> = { 1: 0x4, 2: 0x3 }

function encodeField(value: number, byteCount: number): number[] {
  return encodeUnsigned(value, byteCount, 'little')
}

function encodeChunkHeader(id: string, byteCount: number): number[] {
  return [...encodeAscii(id), ...encodeField(byteCount, 4)]
}

function encodeFormatChunk(format: StreamFormat): number[] {
  const { sampleRate, channelCount } = format
  const bytesPerFrame = channelCount * BYTES_PER_SAMPLE
  const body = [
    ...encodeField(WAVE_FORMAT_EXTENSIBLE, 2),
    ...encodeField(channelCount, 2),
    ...encodeField(sampleRate, 4),
    ...encodeField(sampleRate * bytesPerFrame, 4),
    ...encodeField(bytesPerFrame, 2),
    ...encodeField(BITS_PER_SAMPLE, 2),
    ...encodeField(EXTENSION_BYTES, 2),
    ...encodeField(BITS_PER_SAMPLE, 2),
    ...encodeField(CHANNEL_MASKS[channelCount] ?? 0, 4),
    ...PCM_SUBFORMAT_GUID,
  ]
  return [...encodeChunkHeader('fmt ', body.length), ...body]
}

/** Returns a RIFF header, or an RF64 one where the size exceeds 32 bits. */
export function encodeWavHeader(format: StreamFormat): Uint8Array {
  const formType = encodeAscii('WAVE')
  const formatChunk = encodeFormatChunk(format)
  const riffBytes =
    formType.length +
    formatChunk.length +
    CHUNK_HEADER_BYTES +
    getPaddedSampleBytes(format)
  if (riffBytes < MAX_UINT32) {
    return Uint8Array.from([
      ...encodeChunkHeader('RIFF', riffBytes),
      ...formType,
      ...formatChunk,
      ...encodeChunkHeader('data', getSampleBytes(format)),
    ])
  }
  const tableLength = 0
  return Uint8Array.from([
    ...encodeChunkHeader('RF64', MAX_UINT32),
    ...formType,
    ...encodeChunkHeader('ds64', DS64_BYTES),
    ...encodeField(riffBytes + CHUNK_HEADER_BYTES + DS64_BYTES, 8),
    ...encodeField(getSampleBytes(format), 8),
    ...encodeField(format.frameCount, 8),
    ...encodeField(tableLength, 4),
    ...formatChunk,
    ...encodeChunkHeader('data', MAX_UINT32),
  ])
}

export const wavEncoder = createPcm24Encoder({
  mimeType: 'audio/wav',
  maxFileBytes: Infinity,
  byteOrder: 'little',
  encodeHeader: encodeWavHeader,
})
