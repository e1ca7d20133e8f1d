import type { CoreStores } from '@/features/coreStores'
import { assertFreeSpace } from '@/features/storage/freeSpace'
import { deleteExport } from './exportFiles'

/** An Android app may open a shared file well after the share sheet closes. */
export const RETENTION_MS = 10 * 60_000

interface SharedExport {
  recordingId: string
  uri: string
  sharedAtMs: number
}

/** The files shared since launch. Each is deleted with its recording. */
export interface SharedExports {
  addExport(recordingId: string, uri: string): Promise<void>
  /**
   * Deletes the expired files, and the others too if `fileBytes` would not fit
   * otherwise. Rejects with `storage_full` if it still does not.
   */
  ensureFreeSpace(fileBytes: number): Promise<void>
}

export function createSharedExports({
  services: { fileStorage },
  library,
}: CoreStores): SharedExports {
  let sharedExports: SharedExport[] = []

  async function deleteExports(
    isStale: (item: SharedExport) => boolean
  ): Promise<void> {
    const staleExports = sharedExports.filter(isStale)
    sharedExports = sharedExports.filter((item) => !isStale(item))
    await Promise.all(
      staleExports.map(({ uri }) => deleteExport(fileStorage, uri))
    )
  }

  function deleteOrphanedExports(): Promise<void> {
    return deleteExports((item) => !library.getRecording(item.recordingId))
  }

  library.store.subscribe(() => void deleteOrphanedExports())

  return {
    addExport(recordingId, uri) {
      sharedExports.push({ recordingId, uri, sharedAtMs: Date.now() })
      return deleteOrphanedExports()
    },

    async ensureFreeSpace(fileBytes) {
      const expiryMs = Date.now() - RETENTION_MS
      await deleteExports(({ sharedAtMs }) => sharedAtMs < expiryMs)
      try {
        await assertFreeSpace(fileStorage, fileBytes)
      } catch {
        await deleteExports(() => true)
        await assertFreeSpace(fileStorage, fileBytes)
      }
    },
  }
}
