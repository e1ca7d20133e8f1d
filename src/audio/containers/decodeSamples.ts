import type { PcmSamples, SampleFormat } from '@/services/audioCodecs'
import type { InferenceRuntime } from '@/services/inferenceRuntime'
import type { SampleEncoding } from './pcmTrack'

type EncodingKind = SampleEncoding['kind']

export const SUPPORTED_BYTES_PER_SAMPLE: Record<EncodingKind, number[]> = {
  signed: [1, 2, 3, 4],
  unsigned: [1],
  float: [4, 8],
  alaw: [1],
  mulaw: [1],
}

/** A float32 mantissa holds three bytes; a fourth lies below −138 dBFS. */
const SIGNIFICANT_BYTE_COUNT = 3

/** Expands an ITU-T G.711 A-law byte to 16 bits. */
function expandAlaw(byte: number): number {
  const code = byte ^ 0x55
  const exponent = (code >> 4) & 7
  const mantissa = ((code & 15) << 4) + 8
  const magnitude = exponent ? (mantissa + 256) << (exponent - 1) : mantissa
  return code & 0x80 ? magnitude : -magnitude
}

/** Expands an ITU-T G.711 µ-law byte to 16 bits. */
function expandMulaw(byte: number): number {
  const code = byte ^ 0xff
  const exponent = (code >> 4) & 7
  const magnitude = ((((code & 15) << 3) + 132) << exponent) - 132
  return code & 0x80 ? -magnitude : magnitude
}

const BYTE_EXPANDERS = {
  signed: (byte: number) => byte << 8,
  unsigned: (byte: number) => (byte - 128) << 8,
  alaw: expandAlaw,
  mulaw: expandMulaw,
}

export function getSampleFormat(encoding: SampleEncoding): SampleFormat {
  return encoding.bytesPerSample > 2 ? 'float32' : 'int16'
}

async function decodeFloats(
  runtime: InferenceRuntime,
  bytes: Uint8Array,
  { bytesPerSample, isLittleEndian }: SampleEncoding
): Promise<PcmSamples> {
  const sampleCount = bytes.length / bytesPerSample
  let { buffer } = bytes
  if (!isLittleEndian) {
    const { reversed } = await runtime.runGraph('reverse_bytes', {
      bytes: { data: bytes, dims: [sampleCount, bytesPerSample] },
    })
    buffer = reversed.data.buffer
  }
  if (bytesPerSample === 4) return new Float32Array(buffer, 0, sampleCount)

  const data = new Float64Array(buffer, 0, sampleCount)
  const { samples } = await runtime.runGraph('narrow_floats', {
    doubles: { data, dims: [sampleCount] },
  })
  return samples.data as PcmSamples
}

async function decodeIntegers(
  runtime: InferenceRuntime,
  bytes: Uint8Array,
  encoding: SampleEncoding
): Promise<PcmSamples> {
  const { bytesPerSample, isLittleEndian } = encoding
  const sampleCount = bytes.length / bytesPerSample
  if (bytesPerSample === 2 && isLittleEndian) {
    return new Int16Array(bytes.buffer, 0, sampleCount)
  }
  const weights = Float32Array.from({ length: bytesPerSample }, (_, index) =>
    index < SIGNIFICANT_BYTE_COUNT ? 2 ** (-7 - 8 * index) : 0
  )
  if (isLittleEndian) weights.reverse()
  const { samples } = await runtime.runGraph(
    `decode_integers_${getSampleFormat(encoding)}`,
    {
      bytes: { data: bytes, dims: [sampleCount, bytesPerSample] },
      byteWeights: { data: weights, dims: [bytesPerSample] },
    }
  )
  return samples.data as PcmSamples
}

/** Converts whole samples, at byte offset 0, to `getSampleFormat(encoding)`. */
export async function decodeSamples(
  runtime: InferenceRuntime,
  bytes: Uint8Array,
  encoding: SampleEncoding
): Promise<PcmSamples> {
  const { kind, bytesPerSample } = encoding
  if (kind === 'float') return decodeFloats(runtime, bytes, encoding)
  if (bytesPerSample > 1) return decodeIntegers(runtime, bytes, encoding)

  const table = Int16Array.from({ length: 256 }, (_, byte) =>
    BYTE_EXPANDERS[kind](byte)
  )
  const { samples } = await runtime.runGraph('look_up_samples', {
    bytes: { data: bytes, dims: [bytes.length] },
    table: { data: table, dims: [table.length] },
  })
  return samples.data as PcmSamples
}
