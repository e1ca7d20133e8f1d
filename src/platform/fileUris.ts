const FILE_SCHEME = 'file://'

/** Percent-encodes an absolute `path`, so that `#`, `?` and `%` stay text. */
export function pathToFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')
}

export function fileUriToPath(uri: string): string {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new RangeError(`uri must start with ${FILE_SCHEME}, got ${uri}`)
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length))
}
