import { AppError } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'

export const FILE_HEADER_BYTES = 12
const CHUNK_HEADER_BYTES = 8
const CHUNK_ID_PATTERN = /^[ -~]{4}$/
const MAX_CHUNK_COUNT = 1000

/** Tags that editors append to a file outside any chunk. */
const TRAILING_TAG_PATTERN = /^(ID3|TAG|APET)/
const MAX_TRAILING_PADDING_BYTES = 4096

/** A RIFF or IFF file: a header, then chunks of an id, a size and a body. */
export interface ChunkFile {
  fileStorage: FileStorage
  uri: string
  byteCount: number
  isLittleEndian: boolean
}

export interface Chunk {
  id: string
  bodyOffset: number
  /** As declared, which a truncated or unfinished file does not bear out. */
  byteCount: number
}

export function getFourCharacterCode(view: DataView, offset: number): string {
  return String.fromCharCode(
    ...new Uint8Array(view.buffer, view.byteOffset + offset, 4)
  )
}

/** Reads header fields, which the file must hold in full. */
export async function readFields(
  { fileStorage, uri }: Pick<ChunkFile, 'fileStorage' | 'uri'>,
  offset: number,
  byteCount: number
): Promise<DataView> {
  const bytes = await fileStorage.readBytes(uri, offset, byteCount)
  if (bytes.length < byteCount) {
    throw new AppError(
      'corrupt_audio',
      `expected ${byteCount} header bytes at offset ${offset}, got ${bytes.length}`
    )
  }
  return new DataView(bytes.buffer, bytes.byteOffset, byteCount)
}

async function readChunk(
  file: ChunkFile,
  offset: number
): Promise<Chunk | null> {
  const bodyOffset = offset + CHUNK_HEADER_BYTES
  if (bodyOffset > file.byteCount) return null
  const view = await readFields(file, offset, CHUNK_HEADER_BYTES)
  return {
    id: getFourCharacterCode(view, 0),
    bodyOffset,
    byteCount: view.getUint32(4, file.isLittleEndian),
  }
}

/** Skips the pad byte after a body of odd size, unless the writer omitted it. */
async function readNextChunk(
  file: ChunkFile,
  { bodyOffset, byteCount }: Chunk
): Promise<Chunk | null> {
  const endOffset = bodyOffset + byteCount
  const chunk = await readChunk(file, endOffset)
  const isPadded = byteCount % 2 === 1 && !isCompleteChunk(file, chunk)
  return isPadded ? readChunk(file, endOffset + 1) : chunk
}

function isCompleteChunk(file: ChunkFile, chunk: Chunk | null): boolean {
  return (
    chunk !== null &&
    CHUNK_ID_PATTERN.test(chunk.id) &&
    chunk.bodyOffset + chunk.byteCount <= file.byteCount
  )
}

/** Returns the first chunk named `id`, or rejects with `corrupt_audio`. */
export async function findChunk(file: ChunkFile, id: string): Promise<Chunk> {
  let chunk = await readChunk(file, FILE_HEADER_BYTES)
  for (let index = 0; chunk && index < MAX_CHUNK_COUNT; index++) {
    if (chunk.id === id) return chunk
    chunk = await readNextChunk(file, chunk)
  }
  throw new AppError('corrupt_audio', `the file has no "${id}" chunk`)
}

/**
 * Returns the offset at which the samples of `chunk` really end. A recorder
 * that stops abruptly leaves a size that is zero, outdated or too large, so
 * the size holds only where metadata or a little padding follows it.
 */
export async function findSamplesEnd(
  file: ChunkFile,
  chunk: Chunk
): Promise<number> {
  const declaredEnd = chunk.bodyOffset + chunk.byteCount
  if (declaredEnd >= file.byteCount) return file.byteCount

  const nextChunk = await readNextChunk(file, chunk)
  const isMetadataNext =
    isCompleteChunk(file, nextChunk) ||
    TRAILING_TAG_PATTERN.test(nextChunk?.id ?? '')
  const isPaddingNext =
    chunk.byteCount > 0 &&
    file.byteCount - declaredEnd <= MAX_TRAILING_PADDING_BYTES
  return isMetadataNext || isPaddingNext ? declaredEnd : file.byteCount
}
