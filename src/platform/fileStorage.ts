import type * as ReactNativeFs from '@dr.pogodin/react-native-fs'
import type { FileAccess } from '@stillvoice/audio'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import type { FileStorage } from '@/services/fileStorage'
import { toArrayBuffer } from './byteBuffers'
import { fileUriToPath, pathToFileUri } from './fileUris'
import { rethrowNativeError } from './nativeErrors'

const COPY_BLOCK_BYTES = 2 << 20

export interface FileStorageOptions {
  fileAccess: FileAccess
  fileSystem: Pick<typeof ReactNativeFs, 'exists' | 'readDir' | 'unlink'>
  dataDirectory: string
  cacheDirectory: string
}

export function createFileStorage({
  fileAccess,
  fileSystem,
  dataDirectory,
  cacheDirectory,
}: FileStorageOptions): FileStorage {
  /** react-native-fs rejects for an absent path, with no code to tell it by. */
  async function rethrowIfPresent(path: string, error: unknown): Promise<void> {
    if (await fileSystem.exists(path)) throw error
  }

  async function readEntries(
    directory: string
  ): Promise<ReactNativeFs.ReadDirResItemT[]> {
    const entries = await fileSystem
      .readDir(directory)
      .catch((error) => rethrowIfPresent(directory, error))
    return entries ?? []
  }

  async function sumFileSizes(directory: string): Promise<number> {
    let byteCount = 0
    for (const entry of await readEntries(directory)) {
      byteCount += entry.isDirectory()
        ? await sumFileSizes(entry.path)
        : entry.size
    }
    return byteCount
  }

  async function copyFile(
    sourceUri: string,
    destinationUri: string,
    { signal, onProgress }: TaskOptions
  ): Promise<void> {
    const declaredBytes = await fileAccess.getFileSize(sourceUri)
    const copy = await fileAccess.openCopy(sourceUri, destinationUri)
    try {
      let copiedBytes = 0
      for (;;) {
        throwIfCancelled(signal)
        const blockBytes = await copy.copyBlock(COPY_BLOCK_BYTES)
        if (blockBytes === 0) break
        copiedBytes += blockBytes
        // A content provider may understate the size.
        onProgress(Math.min(copiedBytes / declaredBytes, 1))
      }
    } finally {
      await copy.close()
    }
    await fileAccess.flushFile(destinationUri)
  }

  return {
    getDataUri: (path) => pathToFileUri(`${dataDirectory}/${path}`),
    getCacheUri: (path) => pathToFileUri(`${cacheDirectory}/${path}`),
    readBytes: (uri, offset, byteCount) =>
      fileAccess
        .readBytes(uri, offset, byteCount)
        .then((buffer) => new Uint8Array(buffer), rethrowNativeError),
    writeBytes: (uri, offset, bytes) =>
      fileAccess
        .writeBytes(uri, offset, toArrayBuffer(bytes))
        .catch(rethrowNativeError),
    flushFile: (uri) => fileAccess.flushFile(uri).catch(rethrowNativeError),
    copyFile: (sourceUri, destinationUri, options) =>
      copyFile(sourceUri, destinationUri, options).catch(rethrowNativeError),
    getFileSize: (uri) => fileAccess.getFileSize(uri).catch(rethrowNativeError),
    getFreeBytes: () => fileAccess.getFreeBytes().catch(rethrowNativeError),
    listDirectory: async (uri) =>
      (await readEntries(fileUriToPath(uri))).map(({ name }) => name),
    getDirectorySize: (uri) => sumFileSizes(fileUriToPath(uri)),
    async deletePath(uri) {
      const path = fileUriToPath(uri)
      await fileSystem
        .unlink(path)
        .catch((error) => rethrowIfPresent(path, error))
    },
  }
}
