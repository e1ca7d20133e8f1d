import { AppError, StorageShortfallError } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'

/** Covers level files, stored state and blocks that the OS reserves. */
const MARGIN_BYTES = 100_000_000

const SOURCE_SIZE_FACTOR = 3

/** Two decodes at once stay within the margin between two checks. */
const CHECK_INTERVAL_BYTES = 20_000_000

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

/**
 * For output of unknown size. Returns a function to await before each write,
 * which rejects with `storage_full` once less than the margin is free.
 */
export function createFreeSpaceGuard(
  fileStorage: FileStorage
): (byteCount: number) => Promise<void> {
  let uncheckedBytes = 0
  return async (byteCount) => {
    uncheckedBytes += byteCount
    if (uncheckedBytes < CHECK_INTERVAL_BYTES) return
    uncheckedBytes = 0
    const freeBytes = await fileStorage.getFreeBytes()
    if (freeBytes < MARGIN_BYTES) {
      throw new AppError(
        'storage_full',
        `freeBytes ${freeBytes} is below the margin of ${MARGIN_BYTES}`
      )
    }
  }
}
