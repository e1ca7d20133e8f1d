import uuid from 'react-native-uuid'
import type { FileStorage } from '@/services/fileStorage'
import { getSafeFileName } from './fileName'

const EXPORTS_PATH = 'exports'

/** Returns an unused URI in the cache, in a directory of its own. */
export function createExportUri(
  fileStorage: FileStorage,
  title: string,
  extension: string
): string {
  const fileName = getSafeFileName(title, extension)
  return fileStorage.getCacheUri(`${EXPORTS_PATH}/${uuid.v4()}/${fileName}`)
}

/** Never rejects: the next launch deletes whatever remains. */
export function deleteExport(
  fileStorage: FileStorage,
  exportUri: string
): Promise<void> {
  const directoryUri = exportUri.slice(0, exportUri.lastIndexOf('/'))
  return fileStorage.deletePath(directoryUri).catch(() => undefined)
}

/** Never rejects: the next launch deletes whatever remains. */
export function deleteAllExports(fileStorage: FileStorage): Promise<void> {
  const directoryUri = fileStorage.getCacheUri(EXPORTS_PATH)
  return fileStorage.deletePath(directoryUri).catch(() => undefined)
}
