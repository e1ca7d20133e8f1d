import type { StreamFormat } from '@/audio/resampling/frameSource'
import { encodeAscii, encodeUnsigned } from './headerFields'
import {
  BITS_PER_SAMPLE,
  createPcm24Encoder,
  getPaddedSampleBytes,
  getSampleBytes,
} from './pcm24Encoder'

/** AIFF's sizes are signed 32-bit integers. */
const MAX_FILE_BYTES = 2 ** 31
const EXTENDED_EXPONENT_BIAS = 16383

function encodeField(value: number, byteCount: number): number[] {
  return encodeUnsigned(value, byteCount, 'big')
}

function encodeChunkHeader(id: string, byteCount: number): number[] {
  return [...encodeAscii(id), ...encodeField(byteCount, 4)]
}

/** Encodes a positive 32-bit integer as an 80-bit IEEE 754 extended float. */
function encodeExtendedFloat(value: number): number[] {
  const exponent = 31 - Math.clz32(value)
  return [
    ...encodeField(EXTENDED_EXPONENT_BIAS + exponent, 2),
    ...encodeField(value * 2 ** (63 - exponent), 8),
  ]
}

function encodeAiffHeader(format: StreamFormat): Uint8Array {
  const common = [
    ...encodeField(format.channelCount, 2),
    ...encodeField(format.frameCount, 4),
    ...encodeField(BITS_PER_SAMPLE, 2),
    ...encodeExtendedFloat(format.sampleRate),
  ]
  const offsetAndBlockSize = [...encodeField(0, 4), ...encodeField(0, 4)]
  const soundBytes = offsetAndBlockSize.length + getSampleBytes(format)
  const form = [
    ...encodeAscii('AIFF'),
    ...encodeChunkHeader('COMM', common.length),
    ...common,
    ...encodeChunkHeader('SSND', soundBytes),
    ...offsetAndBlockSize,
  ]
  const formBytes = form.length + getPaddedSampleBytes(format)
  return Uint8Array.from([...encodeChunkHeader('FORM', formBytes), ...form])
}

export const aiffEncoder = createPcm24Encoder({
  mimeType: 'audio/aiff',
  maxFileBytes: MAX_FILE_BYTES,
  byteOrder: 'big',
  encodeHeader: encodeAiffHeader,
})
