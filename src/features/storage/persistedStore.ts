import pLimit from 'p-limit'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services/keyValueStorage'
import { parseValue, serializeValue } from './storedValue'

export interface PersistedStore<State> {
  store: StoreApi<State>
  load(): Promise<void>
  /** Writes the change, then publishes it. Rejects until `load` succeeds. */
  update(getChanges: (state: State) => Partial<State>): Promise<void>
}

/** Keeps one object under `key`. A corrupt value reads as `defaultState`. */
export function createPersistedStore<State extends object>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<State>,
  defaultState: State
): PersistedStore<State> {
  const store = createStore<State>(() => defaultState)
  const runExclusively = pLimit(1)
  let isLoaded = false

  return {
    store,

    async load() {
      const parsed = parseValue(await storage.getItem(key), schema)
      if (parsed.status === 'newer') {
        throw new Error(`key "${key}" has a newer formatVersion`)
      }
      if (parsed.status === 'valid') store.setState(parsed.value)
      isLoaded = true
    },

    update: (getChanges) =>
      runExclusively(async () => {
        if (!isLoaded) throw new Error(`key "${key}" has not been loaded`)
        const state = { ...store.getState(), ...getChanges(store.getState()) }
        const json = serializeValue(state)
        if (json === serializeValue(store.getState())) return
        await storage.setItem(key, json)
        store.setState(state)
      }),
  }
}
