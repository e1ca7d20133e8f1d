import {
  findChunk,
  findSamplesEnd,
  getFourCharacterCode,
  readFields,
  type ChunkFile,
} from './chunkReader'
import type { PcmTrack, SampleEncoding } from './pcmTrack'

const COMMON_FIELD_BYTES = 18
const SOUND_FIELD_BYTES = 8

/** How each AIFC compression type differs from plain AIFF, by lowercase name. */
const ENCODING_OVERRIDES: Partial<Record<string, Partial<SampleEncoding>>> = {
  none: {},
  twos: {},
  sowt: { isLittleEndian: true },
  in24: { bytesPerSample: 3 },
  in32: { bytesPerSample: 4 },
  'raw ': { kind: 'unsigned' },
  fl32: { kind: 'float', bytesPerSample: 4 },
  fl64: { kind: 'float', bytesPerSample: 8 },
  alaw: { kind: 'alaw', bytesPerSample: 1 },
  ulaw: { kind: 'mulaw', bytesPerSample: 1 },
}

/** Reads the 32 leading mantissa bits of a positive 80-bit IEEE 754 number. */
function getExtendedFloat(view: DataView, offset: number): number {
  const exponent = view.getUint16(offset) - 16383
  return view.getUint32(offset + 2) * 2 ** (exponent - 31)
}

/** Returns `null` for a compressed codec, such as IMA4. */
export async function readAiffTrack(
  file: ChunkFile,
  isAifc: boolean
): Promise<PcmTrack | null> {
  const common = await findChunk(file, 'COMM')
  const fieldBytes = COMMON_FIELD_BYTES + (isAifc ? 4 : 0)
  const fields = await readFields(file, common.bodyOffset, fieldBytes)
  const compressionType = isAifc
    ? getFourCharacterCode(fields, COMMON_FIELD_BYTES)
    : 'NONE'
  const overrides = ENCODING_OVERRIDES[compressionType.toLowerCase()]
  if (!overrides) return null

  const sound = await findChunk(file, 'SSND')
  const soundFields = await readFields(file, sound.bodyOffset, 4)
  const headerBytes = SOUND_FIELD_BYTES + soundFields.getUint32(0)
  const dataOffset = sound.bodyOffset + headerBytes
  const endOffset = await findSamplesEnd(file, {
    id: sound.id,
    bodyOffset: dataOffset,
    byteCount: Math.max(sound.byteCount - headerBytes, 0),
  })
  return {
    encoding: {
      kind: 'signed',
      bytesPerSample: Math.ceil(fields.getUint16(6) / 8),
      isLittleEndian: false,
      ...overrides,
    },
    sampleRate: Math.round(getExtendedFloat(fields, 8)),
    channelCount: fields.getUint16(0),
    dataOffset,
    dataByteCount: Math.max(endOffset - dataOffset, 0),
  }
}
