import pLimit from 'p-limit'
import type { z } from 'zod'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { readValue, serializeValue } from '@/features/storage/storedValue'
import type { Services } from '@/services/services'
import { readRecords, TOMBSTONE } from './readRecords'
import type { Recording } from './recording'
import { getRecordingDirectoryUri } from './recordingFiles'
import { getKey, parseKeys, RECORD_NAME } from './recordKeys'
import { canTransition } from './statusTransitions'

export interface LibraryState {
  recordings: Record<string, Recording>
  /** Newest first. */
  recordingIds: string[]
  /** Recordings whose record is corrupt or lost. Their files are untouched. */
  recoverableIds: string[]
  /** Records of a newer format. They and their files are untouched. */
  newerFormatCount: number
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
  /** Replaces a corrupt or lost record. Does nothing to any other. */
  restoreRecording(recording: Recording): Promise<void>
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

export function createLibrary(
  services: Pick<Services, 'keyValueStorage' | 'fileStorage'>
): Library {
  const { keyValueStorage, fileStorage } = services
  const store = createStore<LibraryState>(() => ({
    recordings: {},
    recordingIds: [],
    recoverableIds: [],
    newerFormatCount: 0,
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
    return writeValue(recording.id, RECORD_NAME, recording)
  }

  async function insertRecording(recording: Recording): Promise<void> {
    await writeRecord(recording)
    setRecordings([...Object.values(store.getState().recordings), recording])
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
    for (const { id, name } of parseKeys(await keyValueStorage.getAllKeys())) {
      if (name === RECORD_NAME) continue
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
    await removeValues(id, [...attachmentNames, RECORD_NAME])
  }

  /** After a failure the tombstone stays, so the next launch tries again. */
  function purgeRecording(id: string): Promise<void> {
    return deleteFilesAndValues(id).catch(() => undefined)
  }

  return {
    store,
    getRecording,
    listAttachments,

    load: () =>
      runExclusively(async () => {
        const { recordings, tombstoneIds, ...unreadable } =
          await readRecords(services)
        for (const id of tombstoneIds) await purgeRecording(id)
        setRecordings(recordings)
        store.setState(unreadable)
      }),

    async addRecording(id, createFiles) {
      await writeValue(id, RECORD_NAME, TOMBSTONE)
      try {
        await insertRecording(await createFiles())
      } catch (error) {
        await purgeRecording(id)
        throw error
      }
    },

    restoreRecording: (recording) =>
      runExclusively(async () => {
        const { recoverableIds } = store.getState()
        if (!recoverableIds.includes(recording.id)) return
        await insertRecording(recording)
        store.setState({
          recoverableIds: recoverableIds.filter((id) => id !== recording.id),
        })
      }),

    updateRecording: (id, getChanges) =>
      changeRecording(id, getChanges, writeRecord),

    forceUpdateRecording: (id, getChanges) =>
      changeRecording(id, getChanges, (recording) =>
        writeRecord(recording).catch(() => undefined)
      ),

    async removeRecording(id) {
      await runExclusively(async () => {
        // A disk too full for the tombstone must still allow a deletion.
        await writeValue(id, RECORD_NAME, TOMBSTONE).catch(() =>
          deleteFilesAndValues(id)
        )
        const recordings = Object.values(store.getState().recordings)
        setRecordings(recordings.filter((recording) => recording.id !== id))
      })
      await purgeRecording(id)
    },

    readAttachment: (id, name, schema) =>
      readValue(keyValueStorage, getKey(id, name), schema),

    writeAttachment: (id, name, value) =>
      runExclusively(async () => {
        if (getRecording(id)) await writeValue(id, name, value)
      }),

    removeAttachments: (id, names) =>
      runExclusively(() => removeValues(id, names)),
  }
}
