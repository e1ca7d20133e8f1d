/** Navigates the origin private file system by `opfs:/a/b` URIs. */
export const OPFS_PREFIX = 'opfs:/'

export function getOpfsUri(path: string): string {
  return OPFS_PREFIX + path.split('/').map(encodeURIComponent).join('/')
}

export async function getParent(
  uri: string,
  create = false
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const names = uri.slice(OPFS_PREFIX.length).split('/').map(decodeURIComponent)
  let directory = await navigator.storage.getDirectory()
  for (const name of names.slice(0, -1)) {
    directory = await directory.getDirectoryHandle(name, { create })
  }
  return { directory, name: names[names.length - 1] }
}

export async function getFileHandle(
  uri: string,
  create = false
): Promise<FileSystemFileHandle> {
  const { directory, name } = await getParent(uri, create)
  return directory.getFileHandle(name, { create })
}

export async function measureDirectory(
  directory: FileSystemDirectoryHandle
): Promise<number> {
  let byteCount = 0
  for await (const entry of directory.values()) {
    byteCount +=
      entry instanceof FileSystemFileHandle
        ? (await entry.getFile()).size
        : await measureDirectory(entry as FileSystemDirectoryHandle)
  }
  return byteCount
}
