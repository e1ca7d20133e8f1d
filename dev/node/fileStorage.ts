import { createReadStream, constants, existsSync } from 'node:fs'
import {
  mkdir,
  open,
  readdir,
  rm,
  stat,
  statfs,
  type FileHandle,
} from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { fileURLToPath, pathToFileURL } from 'node:url'
import { throwIfCancelled } from '@/services/cancellation'
import { AppError, type ErrorCode } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'

const COPY_BLOCK_BYTES = 1 << 20

const SYSTEM_ERROR_CODES: Record<string, ErrorCode> = {
  ENOENT: 'file_missing',
  ENOSPC: 'storage_full',
}

function rethrowSystemError(error: NodeJS.ErrnoException): never {
  const code = SYSTEM_ERROR_CODES[error.code ?? '']
  throw code ? new AppError(code, error.message) : error
}

async function accessFile<Result>(
  uri: string,
  mode: 'read' | 'write',
  action: (handle: FileHandle) => Promise<Result>
): Promise<Result> {
  const path = fileURLToPath(uri)
  let handle: FileHandle | undefined
  try {
    if (mode === 'write') await mkdir(dirname(path), { recursive: true })
    handle = await open(
      path,
      mode === 'write' ? constants.O_WRONLY | constants.O_CREAT : 'r'
    )
    return await action(handle)
  } catch (error) {
    return rethrowSystemError(error as NodeJS.ErrnoException)
  } finally {
    await handle?.close()
  }
}

async function writeAllBytes(
  handle: FileHandle,
  offset: number,
  bytes: Uint8Array
): Promise<void> {
  for (let index = 0; index < bytes.length;) {
    const remainingCount = bytes.length - index
    const result = await handle.write(
      bytes,
      index,
      remainingCount,
      offset + index
    )
    index += result.bytesWritten
  }
}

async function getFileSize(uri: string): Promise<number> {
  const { size } = await stat(fileURLToPath(uri)).catch(rethrowSystemError)
  return size
}

/** Stores files in `data` and `cache` under the existing `rootDirectory`. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  return {
    getDataUri: (path) => pathToFileURL(join(rootDirectory, 'data', path)).href,
    getCacheUri: (path) =>
      pathToFileURL(join(rootDirectory, 'cache', path)).href,
    getFileSize,

    readBytes: (uri, offset, byteCount) =>
      accessFile(uri, 'read', async (handle) => {
        const bytes = new Uint8Array(byteCount)
        const { bytesRead } = await handle.read(bytes, 0, byteCount, offset)
        return bytes.subarray(0, bytesRead)
      }),

    writeBytes: (uri, offset, bytes) =>
      accessFile(uri, 'write', (handle) =>
        writeAllBytes(handle, offset, bytes)
      ),

    flushFile: (uri) => accessFile(uri, 'write', (handle) => handle.datasync()),

    copyFile: (sourceUri, destinationUri, { signal, onProgress }) =>
      accessFile(destinationUri, 'write', async (handle) => {
        const byteCount = await getFileSize(sourceUri)
        const blocks = createReadStream(fileURLToPath(sourceUri), {
          highWaterMark: COPY_BLOCK_BYTES,
        })
        let offset = 0
        for await (const block of blocks) {
          throwIfCancelled(signal)
          await writeAllBytes(handle, offset, block)
          offset += block.length
          onProgress(offset / byteCount)
        }
        await handle.datasync()
      }),

    async listDirectory(uri) {
      const directory = fileURLToPath(uri)
      return existsSync(directory) ? readdir(directory) : []
    },

    async getDirectorySize(uri) {
      const directory = fileURLToPath(uri)
      if (!existsSync(directory)) return 0
      let byteCount = 0
      for (const path of await readdir(directory, { recursive: true })) {
        const stats = await stat(join(directory, path))
        if (stats.isFile()) byteCount += stats.size
      }
      return byteCount
    },

    deletePath: (uri) =>
      rm(fileURLToPath(uri), { recursive: true, force: true }),

    async getFreeBytes() {
      const { bavail, bsize } = await statfs(rootDirectory)
      return bavail * bsize
    },
  }
}
