/** Writes in place, which the file system allows only in a worker. */
import { expose } from 'comlink'
import { getFileHandle } from './opfs'

export type WriteBytes = typeof writeBytes

interface SyncAccessHandle {
  write(bytes: Uint8Array, options: { at: number }): number
  close(): void
}

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<SyncAccessHandle>
}

async function writeBytes(
  uri: string,
  offset: number,
  bytes: Uint8Array
): Promise<void> {
  const file = (await getFileHandle(uri, true)) as WorkerFileHandle
  const handle = await file.createSyncAccessHandle()
  try {
    handle.write(bytes, { at: offset })
  } finally {
    handle.close()
  }
}

expose(writeBytes)
