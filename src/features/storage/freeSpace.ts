import { StorageShortfallError } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'

/** Covers level files, stored state and blocks that the OS reserves. */
const MARGIN_BYTES = 100_000_000

const SOURCE_SIZE_FACTOR = 3

/**
 * Throws a `StorageShortfallError` unless the larger of `outputBytes` plus a
 * margin and three times `sourceBytes` is free.
 */
export async function assertFreeSpace(
  fileStorage: FileStorage,
  outputBytes: number,
  sourceBytes = 0
): Promise<void> {
  const requiredBytes = Math.max(
    Math.ceil(outputBytes) + MARGIN_BYTES,
    SOURCE_SIZE_FACTOR * sourceBytes
  )
  const freeBytes = await fileStorage.getFreeBytes()
  if (freeBytes < requiredBytes) {
    throw new StorageShortfallError(requiredBytes, freeBytes)
  }
}
