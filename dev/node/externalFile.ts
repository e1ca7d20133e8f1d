import { basename } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { ExternalFile } from '@/services/system'

export function createExternalFile(path: string): ExternalFile {
  return {
    uri: pathToFileURL(path).href,
    name: basename(path),
    release: async () => undefined,
  }
}
