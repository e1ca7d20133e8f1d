import { wrap } from 'comlink'
import pLimit from 'p-limit'
import { throwIfCancelled } from '@/services/cancellation'
import { AppError, hasErrorCode, type ErrorCode } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'
import { getExternalBlob } from './externalFiles'
import { getFileHandle, getOpfsUri, getParent, measureDirectory } from './opfs'
import type { WriteBytes } from './opfsWorker'

const COPY_BLOCK_BYTES = 4 << 20

const DOM_ERROR_CODES: Record<string, ErrorCode> = {
  NotFoundError: 'file_missing',
  QuotaExceededError: 'storage_full',
}

/** A write locks its file, and invalidates any snapshot that is being read. */
const runExclusively = pLimit(1)

function accessStorage<Result>(action: () => Promise<Result>): Promise<Result> {
  return runExclusively(action).catch((error: Error) => {
    const code = DOM_ERROR_CODES[error.name]
    throw code ? new AppError(code, error.message) : error
  })
}

function ignoreMissingFile(error: unknown): void {
  if (!hasErrorCode(error, 'file_missing')) throw error
}

async function openBlob(uri: string): Promise<File> {
  return getExternalBlob(uri) ?? (await getFileHandle(uri)).getFile()
}

export function getBlob(uri: string): Promise<File> {
  return accessStorage(() => openBlob(uri))
}

export function createBrowserFileStorage(): FileStorage {
  const writeInWorker = wrap<WriteBytes>(
    new Worker(new URL('./opfsWorker.ts', import.meta.url), { type: 'module' })
  )

  const fileStorage: FileStorage = {
    getDataUri: (path) => getOpfsUri(`data/${path}`),
    getCacheUri: (path) => getOpfsUri(`cache/${path}`),

    readBytes: (uri, offset, byteCount) =>
      accessStorage(async () => {
        const blob = (await openBlob(uri)).slice(offset, offset + byteCount)
        return new Uint8Array(await blob.arrayBuffer())
      }),

    writeBytes: (uri, offset, bytes) =>
      accessStorage(() => writeInWorker(uri, offset, bytes)),

    // Each write closes its file, which is all the durability a browser gives.
    flushFile: async () => undefined,

    async copyFile(sourceUri, destinationUri, { signal, onProgress }) {
      const byteCount = await fileStorage.getFileSize(sourceUri)
      for (let offset = 0; offset < byteCount; offset += COPY_BLOCK_BYTES) {
        throwIfCancelled(signal)
        const bytes = await fileStorage.readBytes(
          sourceUri,
          offset,
          COPY_BLOCK_BYTES
        )
        await fileStorage.writeBytes(destinationUri, offset, bytes)
        onProgress((offset + bytes.length) / byteCount)
      }
    },

    getFileSize: async (uri) => (await getBlob(uri)).size,

    async listDirectory(uri) {
      const names: string[] = []
      await accessStorage(async () => {
        const { directory, name } = await getParent(uri)
        const handle = await directory.getDirectoryHandle(name)
        for await (const entryName of handle.keys()) names.push(entryName)
      }).catch(ignoreMissingFile)
      return names
    },

    async getDirectorySize(uri) {
      const byteCount = await accessStorage(async () => {
        const { directory, name } = await getParent(uri)
        return measureDirectory(await directory.getDirectoryHandle(name))
      }).catch(ignoreMissingFile)
      return byteCount ?? 0
    },

    deletePath: (uri) =>
      accessStorage(async () => {
        const { directory, name } = await getParent(uri)
        await directory.removeEntry(name, { recursive: true })
      }).catch(ignoreMissingFile),

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return quota - usage
    },
  }
  return fileStorage
}
