import {
  findChunk,
  findSamplesEnd,
  readFields,
  type Chunk,
  type ChunkFile,
} from './chunkReader'
import type { PcmTrack, SampleEncoding } from './pcmTrack'

const EXTENSIBLE_FORMAT_TAG = 0xfffe

const ENCODING_KINDS: Partial<Record<number, SampleEncoding['kind']>> = {
  1: 'signed',
  3: 'float',
  6: 'alaw',
  7: 'mulaw',
}

/** RF64 keeps the size of `data` in its `ds64` chunk, in 64 bits. */
async function findRf64DataChunk(file: ChunkFile): Promise<Chunk> {
  const { bodyOffset } = await findChunk(file, 'ds64')
  const sizes = await readFields(file, bodyOffset, 16)
  const byteCount =
    sizes.getUint32(8, true) + sizes.getUint32(12, true) * 2 ** 32
  return { ...(await findChunk(file, 'data')), byteCount }
}

/** Returns `null` for a compressed codec, such as ADPCM. */
export async function readWavTrack(
  file: ChunkFile,
  isRf64: boolean
): Promise<PcmTrack | null> {
  const { isLittleEndian } = file
  const { bodyOffset } = await findChunk(file, 'fmt ')
  const fields = await readFields(file, bodyOffset, 16)
  const channelCount = fields.getUint16(2, isLittleEndian)
  const sampleRate = fields.getUint32(4, isLittleEndian)
  const blockAlign = fields.getUint16(12, isLittleEndian)
  const bitsPerSample = fields.getUint16(14, isLittleEndian)

  let formatTag = fields.getUint16(0, isLittleEndian)
  if (formatTag === EXTENSIBLE_FORMAT_TAG) {
    const subFormat = await readFields(file, bodyOffset + 24, 4)
    formatTag = subFormat.getUint32(0, isLittleEndian)
  }
  const kind = ENCODING_KINDS[formatTag]
  if (!kind) return null

  // 20 or 24 bits may be left-justified in a wider container.
  const isPadded = bitsPerSample > 16 && blockAlign === 4 * channelCount
  const bytesPerSample = isPadded ? 4 : Math.ceil(bitsPerSample / 8)
  const isUnsigned = kind === 'signed' && bytesPerSample === 1

  const data = await (isRf64
    ? findRf64DataChunk(file)
    : findChunk(file, 'data'))
  return {
    encoding: {
      kind: isUnsigned ? 'unsigned' : kind,
      bytesPerSample,
      isLittleEndian,
    },
    sampleRate,
    channelCount,
    dataOffset: data.bodyOffset,
    dataByteCount: (await findSamplesEnd(file, data)) - data.bodyOffset,
  }
}
