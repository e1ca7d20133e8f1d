import type { TaskOptions } from './cancellation'

/**
 * Binary file access by URI, at 64-bit offsets. No handle outlives a call.
 * Methods reject with `file_missing` for an absent file and `storage_full` for
 * a full disk. A picked or shared file can be measured, read and copied.
 */
export interface FileStorage {
  /** Resolves a path under the durable root, which is excluded from backup. */
  getDataUri(relativePath: string): string
  /** Resolves a path under the cache root, which the share sheet can read. */
  getCacheUri(relativePath: string): string
  /** Returns a view at byte offset 0, shorter than `byteCount` at the end. */
  readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array>
  /** Creates the file and its parents when absent, and never truncates. */
  writeBytes(uri: string, offset: number, bytes: Uint8Array): Promise<void>
  /** Resolves when the file's written bytes would survive a power loss. */
  flushFile(uri: string): Promise<void>
  /** Creates parents, flushes the copy and never changes the source. */
  copyFile(
    sourceUri: string,
    destinationUri: string,
    options: TaskOptions
  ): Promise<void>
  getFileSize(uri: string): Promise<number>
  /** Returns the names of a directory's entries; none when it is absent. */
  listDirectory(uri: string): Promise<string[]>
  /** Sums the files below `uri`; 0 when the directory is absent. */
  getDirectorySize(uri: string): Promise<number>
  /** Deletes a file or a directory tree; resolves when it is absent. */
  deletePath(uri: string): Promise<void>
  getFreeBytes(): Promise<number>
}
