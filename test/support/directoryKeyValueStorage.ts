import {
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
  existsSync,
} from 'node:fs'
import { join } from 'node:path'
import type { KeyValueStorage } from '@/services/keyValueStorage'

/** Stores one file per key, so that values outlive the process. */
export function createDirectoryKeyValueStorage(
  rootDirectory: string
): KeyValueStorage {
  const directory = join(rootDirectory, 'values')
  const partialPath = join(rootDirectory, 'partial-value')
  mkdirSync(directory, { recursive: true })
  const getPath = (key: string) => join(directory, encodeURIComponent(key))
  const readValue = (key: string) =>
    existsSync(getPath(key)) ? readFileSync(getPath(key), 'utf8') : null

  return {
    getAllKeys: async () => readdirSync(directory).map(decodeURIComponent),
    getItem: async (key) => readValue(key),
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, readValue(key)])),
    async setItem(key, value) {
      writeFileSync(partialPath, value)
      renameSync(partialPath, getPath(key))
    },
    removeMany: async (keys) =>
      keys.forEach((key) => rmSync(getPath(key), { force: true })),
  }
}
