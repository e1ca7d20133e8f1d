import uuid from 'react-native-uuid'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { probeAudioFile } from '@/audio/probeAudioFile'
import type { CoreStores } from '@/features/coreStores'
import { createRecording } from '@/features/recordings/recording'
import { getSourceUri } from '@/features/recordings/recordingFiles'
import { assertFreeSpace } from '@/features/storage/freeSpace'
import type { AudioMetadata } from '@/services/audioCodecs'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import { hasErrorCode, toFailure, type Failure } from '@/services/errors'
import type { ExternalFile } from '@/services/system'
import { estimatePcmBytes, type Analyzer } from './analyzer'
import { getSourceFileName, getTitleFromFileName } from './fileNames'
import { recoverRecordings } from './recoverRecordings'

/** One file of the Import sheet. While copying, it has a `copy` job. */
export interface ImportItem {
  /** The id of its recording, which is in the library once it is copied. */
  recordingId: string
  /** Empty when the file has no name. */
  title: string
  /** Why no recording was created. */
  rejection: Failure | null
}

export interface Importer {
  store: StoreApi<{ items: ImportItem[] }>
  /** Resolves when every file is analyzed, failed, rejected or cancelled. */
  importFiles(files: ExternalFile[]): Promise<ImportItem[]>
  /** Stops a copy, and drops its item. */
  cancelCopy(recordingId: string): Promise<void>
  /**
   * Empties the sheet. Imports continue; one that is rejected afterwards
   * returns to `items`, so that no rejection goes unseen.
   */
  clearItems(): void
  /** Returns the library's `recoverableIds` to it, untitled and not cleaned. */
  recoverRecordings(): Promise<void>
}

export function createImporter(core: CoreStores, analyzer: Analyzer): Importer {
  const { services, library, jobs } = core
  const { fileStorage } = services
  const store = createStore<{ items: ImportItem[] }>(() => ({ items: [] }))

  function putItem(item: ImportItem): void {
    const items = [...store.getState().items]
    const index = items.findIndex(
      ({ recordingId }) => recordingId === item.recordingId
    )
    items[index === -1 ? items.length : index] = item
    store.setState({ items })
  }

  function removeItem(id: string): void {
    store.setState(({ items }) => ({
      items: items.filter(({ recordingId }) => recordingId !== id),
    }))
  }

  /** A corrupt file is imported all the same; its analysis fails, with Retry. */
  async function probeSource(uri: string): Promise<AudioMetadata | null> {
    try {
      return await probeAudioFile(services, uri)
    } catch (error) {
      if (hasErrorCode(error, 'corrupt_audio')) return null
      throw error
    }
  }

  async function copySource(
    file: ExternalFile,
    { recordingId: id, title }: ImportItem,
    options: TaskOptions
  ): Promise<void> {
    const metadata = await probeSource(file.uri)
    const declaredBytes = await fileStorage.getFileSize(file.uri)
    const pcmBytes = metadata ? estimatePcmBytes(metadata) : 0
    await assertFreeSpace(fileStorage, declaredBytes + pcmBytes, declaredBytes)

    await library.addRecording(id, async () => {
      const sourceFileName = getSourceFileName(file.name)
      const sourceUri = getSourceUri(fileStorage, { id, sourceFileName })
      await fileStorage.copyFile(file.uri, sourceUri, options)
      throwIfCancelled(options.signal)
      const sourceBytes = await fileStorage.getFileSize(sourceUri)
      return createRecording(
        { id, title, sourceFileName, sourceBytes },
        metadata
      )
    })
  }

  async function importFile(file: ExternalFile): Promise<ImportItem> {
    const recordingId = uuid.v4()
    const title = getTitleFromFileName(file.name)
    const item: ImportItem = { recordingId, title, rejection: null }
    putItem(item)
    try {
      await jobs.runJob(recordingId, 'copy', (context) =>
        copySource(file, item, context)
      )
    } catch (error) {
      const rejectedItem = { ...item, rejection: toFailure(error) }
      putItem(rejectedItem)
      return rejectedItem
    } finally {
      // The import's outcome does not depend on the release.
      file.release().catch(() => undefined)
    }

    if (library.getRecording(recordingId)) {
      await analyzer.analyzeRecording(recordingId)
    } else {
      removeItem(recordingId)
    }
    return item
  }

  return {
    store,
    importFiles: (files) => Promise.all(files.map(importFile)),
    cancelCopy: (recordingId) => jobs.cancelJobs(recordingId, 'copy'),
    clearItems: () => store.setState({ items: [] }),
    recoverRecordings: () => recoverRecordings(core, analyzer),
  }
}
