import pLimit from 'p-limit'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { parseValue, serializeValue } from '@/features/storage/storedValue'
import type { Services } from '@/services/services'
import { recordingSchema, type Recording } from './recording'
import { getRecordingDirectoryUri } from './recordingFiles'
import { canTransition } from './statusTransitions'

const RECORD_KEY_PATTERN = /^recording\/([^/]+)\/record$/

/** Replaces a record while its files are incomplete or being deleted. */
const TOMBSTONE = 'tombstone'

const recordSchema = z.union([recordingSchema, z.literal(TOMBSTONE)])

function getKey(recordingId: string, name: string): string {
  return `recording/${recordingId}/${name}`
}

export interface LibraryState {
  recordings: Record<string, Recording>
  /** Newest first. */
  recordingIds: string[]
  /** Records that are corrupt or of a newer format. They are left untouched. */
  unreadableCount: number
}

/**
 * Stores each recording under its own key. A change is published only after it
 * is written, and a tombstone marks files that are incomplete or being deleted.
 */
export interface Library {
  store: StoreApi<LibraryState>
  /** Reads the records and completes interrupted deletions. */
  load(): Promise<void>
  getRecording(recordingId: string): Recording | undefined
  /** Runs `createFiles` and adds its result; a failure leaves nothing behind. */
  addRecording(
    recordingId: string,
    createFiles: () => Promise<Recording>
  ): Promise<void>
  /** Does nothing when the recording has been deleted. */
  updateRecording(
    recordingId: string,
    getChanges: (recording: Recording) => Partial<Recording>
  ): Promise<void>
  /**
   * Like `updateRecording`, but publishes the change even if it cannot be
   * written, so that a full disk is shown. The stored record stays resumable.
   */
  forceUpdateRecording(
    recordingId: string,
    getChanges: (recording: Recording) => Partial<Recording>
  ): Promise<void>
  removeRecording(recordingId: string): Promise<void>
  /**
   * Reads a value that is stored beside a recording and deleted with it.
   * Resolves to `null` when it is absent or corrupt; rejects when it is newer.
   */
  readAttachment<Value>(
    recordingId: string,
    name: string,
    schema: z.ZodType<Value>
  ): Promise<Value | null>
  /** Does nothing when the recording has been deleted. */
  writeAttachment(
    recordingId: string,
    name: string,
    value: unknown
  ): Promise<void>
  removeAttachments(recordingId: string, names: string[]): Promise<void>
  /** Returns the attachment names of each recording that has any. */
  listAttachments(): Promise<Map<string, string[]>>
}

export function createLibrary({
  keyValueStorage,
  fileStorage,
}: Pick<Services, 'keyValueStorage' | 'fileStorage'>): Library {
  const store = createStore<LibraryState>(() => ({
    recordings: {},
    recordingIds: [],
    unreadableCount: 0,
  }))
  const runExclusively = pLimit(1)

  function getRecording(recordingId: string): Recording | undefined {
    return store.getState().recordings[recordingId]
  }

  function setRecordings(recordings: Recording[]): void {
    recordings.sort((a, b) => (a.importedAt > b.importedAt ? -1 : 1))
    store.setState({
      recordings: Object.fromEntries(recordings.map((item) => [item.id, item])),
      recordingIds: recordings.map(({ id }) => id),
    })
  }

  function writeValue(id: string, name: string, value: unknown): Promise<void> {
    return keyValueStorage.setItem(getKey(id, name), serializeValue(value))
  }

  function writeRecord(recording: Recording): Promise<void> {
    return writeValue(recording.id, 'record', recording)
  }

  function changeRecording(
    id: string,
    getChanges: (recording: Recording) => Partial<Recording>,
    write: (recording: Recording) => Promise<void>
  ): Promise<void> {
    return runExclusively(async () => {
      const previous = getRecording(id)
      if (!previous) return
      const changes = getChanges(previous)
      if (Object.keys(changes).length === 0) return
      const recording = { ...previous, ...changes }
      if (!canTransition(previous.status, recording.status)) {
        throw new Error(
          `status of recording ${id} cannot change from ${previous.status} to ${recording.status}`
        )
      }
      await write(recording)
      store.setState(({ recordings }) => ({
        recordings: { ...recordings, [id]: recording },
      }))
    })
  }

  async function listAttachments(): Promise<Map<string, string[]>> {
    const namesById = new Map<string, string[]>()
    for (const key of await keyValueStorage.getAllKeys()) {
      const [, id, name] = /^recording\/([^/]+)\/(.+)$/.exec(key) ?? []
      if (!id || name === 'record') continue
      if (!namesById.has(id)) namesById.set(id, [])
      namesById.get(id)?.push(name)
    }
    return namesById
  }

  function removeValues(id: string, names: string[]): Promise<void> {
    return keyValueStorage.removeMany(names.map((name) => getKey(id, name)))
  }

  async function deleteFilesAndValues(id: string): Promise<void> {
    await fileStorage.deletePath(getRecordingDirectoryUri(fileStorage, id))
    const attachmentNames = (await listAttachments()).get(id) ?? []
    await removeValues(id, [...attachmentNames, 'record'])
  }

  /** After a failure the tombstone stays, so the next launch tries again. */
  function purgeRecording(id: string): Promise<void> {
    return deleteFilesAndValues(id).catch(() => undefined)
  }

  return {
    store,
    getRecording,
    listAttachments,

    async load() {
      const ids = (await keyValueStorage.getAllKeys()).flatMap(
        (key) => RECORD_KEY_PATTERN.exec(key)?.[1] ?? []
      )
      const values = await keyValueStorage.getMany(
        ids.map((id) => getKey(id, 'record'))
      )
      const recordings: Recording[] = []
      let unreadableCount = 0
      for (const id of ids) {
        const parsed = parseValue(values[getKey(id, 'record')], recordSchema)
        if (parsed.status !== 'valid') unreadableCount += 1
        else if (parsed.value === TOMBSTONE) await purgeRecording(id)
        else recordings.push(parsed.value)
      }
      setRecordings(recordings)
      store.setState({ unreadableCount })
    },

    async addRecording(id, createFiles) {
      await writeValue(id, 'record', TOMBSTONE)
      try {
        const recording = await createFiles()
        await writeRecord(recording)
        setRecordings([
          ...Object.values(store.getState().recordings),
          recording,
        ])
      } catch (error) {
        await purgeRecording(id)
        throw error
      }
    },

    updateRecording: (id, getChanges) =>
      changeRecording(id, getChanges, writeRecord),

    forceUpdateRecording: (id, getChanges) =>
      changeRecording(id, getChanges, (recording) =>
        writeRecord(recording).catch(() => undefined)
      ),

    async removeRecording(id) {
      await runExclusively(async () => {
        // A disk too full for the tombstone must still allow a deletion.
        await writeValue(id, 'record', TOMBSTONE).catch(() =>
          deleteFilesAndValues(id)
        )
        const recordings = Object.values(store.getState().recordings)
        setRecordings(recordings.filter((recording) => recording.id !== id))
      })
      await purgeRecording(id)
    },

    async readAttachment(id, name, schema) {
      const key = getKey(id, name)
      const parsed = parseValue(await keyValueStorage.getItem(key), schema)
      if (parsed.status === 'newer') {
        throw new Error(`key "${key}" has a newer formatVersion`)
      }
      return parsed.status === 'valid' ? parsed.value : null
    },

    writeAttachment: (id, name, value) =>
      runExclusively(async () => {
        if (getRecording(id)) await writeValue(id, name, value)
      }),

    removeAttachments: (id, names) =>
      runExclusively(() => removeValues(id, names)),
  }
}
