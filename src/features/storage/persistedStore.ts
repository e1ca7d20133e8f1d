import pLimit from 'p-limit'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { KeyValueStorage } from '@/services/keyValueStorage'
import { readValue, serializeValue } from './storedValue'

export interface PersistedStore<State> {
  store: StoreApi<State>
  load(): Promise<void>
  /** Writes the change, then publishes it. Rejects until `load` succeeds. */
  update(getChanges: (state: State) => Partial<State>): Promise<void>
  /**
   * Like `update`, but publishes the change even if it cannot be written. It
   * always writes, so a later call stores what an earlier one could not.
   */
  forceUpdate(getChanges: (state: State) => Partial<State>): Promise<void>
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

  function getNextState(getChanges: (state: State) => Partial<State>): State {
    if (!isLoaded) throw new Error(`key "${key}" has not been loaded`)
    return { ...store.getState(), ...getChanges(store.getState()) }
  }

  return {
    store,

    async load() {
      const storedState = await readValue(storage, key, schema)
      if (storedState) store.setState(storedState)
      isLoaded = true
    },

    update: (getChanges) =>
      runExclusively(async () => {
        const state = getNextState(getChanges)
        const json = serializeValue(state)
        if (json === serializeValue(store.getState())) return
        await storage.setItem(key, json)
        store.setState(state)
      }),

    forceUpdate: (getChanges) =>
      runExclusively(async () => {
        const state = getNextState(getChanges)
        await storage.setItem(key, serializeValue(state)).catch(() => undefined)
        store.setState(state)
      }),
  }
}
