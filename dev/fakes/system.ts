import type { KeyValueStorage } from '@/services/keyValueStorage'
import type {
  AppLifecycle,
  ExternalFile,
  IncomingFiles,
  NetworkState,
} from '@/services/system'

export interface MemoryKeyValueStorage extends KeyValueStorage {
  values: Map<string, string>
}

export function createMemoryKeyValueStorage(): MemoryKeyValueStorage {
  const values = new Map<string, string>()
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setItem: async (key, value) => void values.set(key, value),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
  }
}

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isInForeground: boolean) => void>()
  let isInForeground = true
  return {
    isInForeground: () => isInForeground,
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    setInForeground(value) {
      isInForeground = value
      for (const listener of [...listeners]) listener(value)
    },
  }
}

export interface FakeNetworkState extends NetworkState {
  isOnline: boolean
}

export function createFakeNetworkState(): FakeNetworkState {
  const networkState: FakeNetworkState = {
    isOnline: true,
    isConnected: async () => networkState.isOnline,
  }
  return networkState
}

export interface FakeIncomingFiles extends IncomingFiles {
  /** Shares `files` into the app, now or when it next subscribes. */
  sendFiles(files: ExternalFile[]): void
}

export function createFakeIncomingFiles(): FakeIncomingFiles {
  const pendingFiles: ExternalFile[] = []
  let activeListener: ((files: ExternalFile[]) => void) | undefined

  function deliverFiles(): void {
    if (pendingFiles.length > 0) activeListener?.(pendingFiles.splice(0))
  }

  return {
    subscribe(listener) {
      activeListener = listener
      deliverFiles()
      return () => {
        if (activeListener === listener) activeListener = undefined
      }
    },
    sendFiles(files) {
      pendingFiles.push(...files)
      deliverFiles()
    },
  }
}
