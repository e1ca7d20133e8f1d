import type { SampleEncoding } from '@/audio/containers/pcmTrack'

export interface ContainerOptions extends Partial<SampleEncoding> {
  sampleRate?: number
  channelCount?: number
  /** Replaces the true size of the samples in the header. */
  declaredByteCount?: number
  /** The size of a metadata chunk before the format chunk. */
  leadingByteCount?: number
  trailingBytes?: Uint8Array
}

export interface WavOptions extends ContainerOptions {
  isRf64?: boolean
  isExtensible?: boolean
  formatTag?: number
}

const WAV_FORMAT_TAGS = { signed: 1, unsigned: 1, float: 3, alaw: 6, mulaw: 7 }

function encodeInteger(
  value: number,
  byteCount: number,
  isLittleEndian = false
) {
  const bytes = Buffer.alloc(byteCount)
  bytes.writeUIntBE(value, 0, byteCount)
  return isLittleEndian ? bytes.reverse() : bytes
}

export function encodeChunk(
  id: string,
  body: Uint8Array,
  isLittleEndian = true,
  declaredByteCount = body.length
) {
  const size = encodeInteger(declaredByteCount, 4, isLittleEndian)
  const padding = Buffer.alloc(body.length % 2)
  return Buffer.concat([Buffer.from(id), size, body, padding])
}

/** Encodes floats as linear PCM, one sample at a time. */
export function encodeSamples(
  samples: ArrayLike<number>,
  { kind, bytesPerSample, isLittleEndian }: SampleEncoding
) {
  const scale = 2 ** (8 * bytesPerSample - 1)
  return Buffer.concat(
    Array.from(samples, (sample) => {
      const bytes = Buffer.alloc(bytesPerSample)
      if (kind === 'unsigned') bytes[0] = sample * scale + scale
      else if (kind === 'signed')
        bytes.writeIntBE(sample * scale, 0, bytesPerSample)
      else if (bytesPerSample === 4) bytes.writeFloatBE(sample)
      else bytes.writeDoubleBE(sample)
      return isLittleEndian ? bytes.reverse() : bytes
    })
  )
}

export function encodeWavFile(
  data: Uint8Array,
  {
    kind = 'signed',
    bytesPerSample = 2,
    isLittleEndian = true,
    sampleRate = 8000,
    channelCount = 1,
    declaredByteCount = data.length,
    leadingByteCount = 0,
    trailingBytes = Buffer.alloc(0),
    isRf64 = false,
    isExtensible = false,
    formatTag = WAV_FORMAT_TAGS[kind],
  }: WavOptions = {}
) {
  const encodeField = (value: number, byteCount: number) =>
    encodeInteger(value, byteCount, isLittleEndian)
  const format = Buffer.concat([
    encodeField(isExtensible ? 0xfffe : formatTag, 2),
    encodeField(channelCount, 2),
    encodeField(sampleRate, 4),
    encodeField(sampleRate * channelCount * bytesPerSample, 4),
    encodeField(channelCount * bytesPerSample, 2),
    encodeField(8 * bytesPerSample, 2),
    ...(isExtensible
      ? [Buffer.alloc(8), encodeField(formatTag, 4), Buffer.alloc(12)]
      : []),
  ])
  const sizes = Buffer.alloc(28)
  sizes.writeBigUInt64LE(BigInt(declaredByteCount), 8)
  const dataSize = isRf64 ? 0xffffffff : declaredByteCount
  const body = Buffer.concat([
    Buffer.from('WAVE'),
    ...(isRf64 ? [encodeChunk('ds64', sizes)] : []),
    encodeChunk('JUNK', Buffer.alloc(leadingByteCount), isLittleEndian),
    encodeChunk('fmt ', format, isLittleEndian),
    encodeChunk('data', data, isLittleEndian, dataSize),
  ])
  const riffId = isLittleEndian ? 'RIFF' : 'RIFX'
  const file = encodeChunk(isRf64 ? 'RF64' : riffId, body, isLittleEndian)
  return Buffer.concat([file, trailingBytes])
}

/** Writes AIFC where `compressionType` is given, else AIFF. */
export function encodeAiffFile(
  data: Uint8Array,
  {
    bytesPerSample = 2,
    sampleRate = 8000,
    channelCount = 1,
    declaredByteCount = data.length,
    leadingByteCount = 0,
    trailingBytes = Buffer.alloc(0),
    compressionType = '',
  }: ContainerOptions & { compressionType?: string } = {}
) {
  const exponent = Math.floor(Math.log2(sampleRate))
  const common = Buffer.concat([
    encodeInteger(channelCount, 2),
    encodeInteger(data.length / bytesPerSample / channelCount, 4),
    encodeInteger(8 * bytesPerSample, 2),
    encodeInteger(16383 + exponent, 2),
    encodeInteger(sampleRate * 2 ** (31 - exponent), 4),
    Buffer.alloc(4),
    Buffer.from(compressionType),
  ])
  const sound = Buffer.concat([Buffer.alloc(8), data])
  const body = Buffer.concat([
    Buffer.from(compressionType ? 'AIFC' : 'AIFF'),
    encodeChunk('ANNO', Buffer.alloc(leadingByteCount), false),
    encodeChunk('COMM', common, false),
    encodeChunk('SSND', sound, false, 8 + declaredByteCount),
  ])
  return Buffer.concat([encodeChunk('FORM', body, false), trailingBytes])
}
