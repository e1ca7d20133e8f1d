import { hasLevels } from '@/audio/levels/levelFile'
import { hasFrames } from '@/audio/pcm'
import type { Cleaner, StartResult } from '@/features/cleaning/cleaner'
import type { CoreStores } from '@/features/coreStores'
import type { Analyzer } from '@/features/import/analyzer'
import type { Recording } from './recording'
import {
  getDerivedDirectoryUri,
  getPcmFile,
  getRecordingDirectoryUri,
  getSourceUri,
} from './recordingFiles'
import { getAnalyzedStatus } from './statusTransitions'

const UNANALYZED_FIELDS = {
  status: 'imported',
  analysis: null,
  cleanup: null,
  failure: null,
} satisfies Partial<Recording>

export interface StorageUsage {
  recordingId: string
  totalBytes: number
  /** What "Free up space" would delete. */
  derivedBytes: number
}

export interface RecordingActions {
  /**
   * Called when a recording is opened: analyzes it if its decoded audio is
   * absent, and undoes a cleaning whose file is gone.
   */
  prepareRecording(recordingId: string): Promise<void>
  /** Repeats the step that failed. Resolves to `null` if that is the analysis. */
  retryRecording(recordingId: string): Promise<StartResult | null>
  renameRecording(recordingId: string, title: string): Promise<void>
  /** Stops its jobs, and deletes its files, transcripts and record. */
  deleteRecording(recordingId: string): Promise<void>
  /** Deletes the decoded and cleaned audio. Rejects while a job uses them. */
  freeUpSpace(recordingId: string): Promise<void>
  /** Largest first. */
  getStorageUsage(): Promise<StorageUsage[]>
}

export function createRecordingActions(
  { services: { fileStorage }, library, jobs, premium }: CoreStores,
  analyzer: Analyzer,
  cleaner: Cleaner
): RecordingActions {
  function deleteDerivedFiles(id: string): Promise<void> {
    return fileStorage.deletePath(getDerivedDirectoryUri(fileStorage, id))
  }

  /** Without its source, a recording's decoded audio is the only copy. */
  async function assertSourceExists(recording: Recording): Promise<void> {
    await fileStorage.getFileSize(getSourceUri(fileStorage, recording))
  }

  async function getChangesForMissingFiles(
    recording: Recording
  ): Promise<Partial<Recording>> {
    const { analysis, cleanup } = recording
    if (!analysis) return {}
    const original = getPcmFile(fileStorage, recording, 'original')
    if (!(await hasFrames(fileStorage, original))) return UNANALYZED_FIELDS
    if (!(await hasLevels(fileStorage, original, 'original'))) {
      await assertSourceExists(recording)
      return UNANALYZED_FIELDS
    }
    if (!cleanup) return {}
    const denoised = getPcmFile(fileStorage, recording, cleanup.method)
    const isIntact =
      (await hasFrames(fileStorage, denoised)) &&
      (await hasLevels(fileStorage, denoised, 'cleanup'))
    if (isIntact) return {}
    return { status: getAnalyzedStatus(analysis), cleanup: null, failure: null }
  }

  async function prepareRecording(id: string): Promise<void> {
    const recording = library.getRecording(id)
    if (!recording || recording.cleaningRequest) return
    const changes = await getChangesForMissingFiles(recording)
    await library.forceUpdateRecording(id, (current) =>
      current === recording ? changes : {}
    )
    if (library.getRecording(id)?.status === 'imported') {
      await analyzer.analyzeRecording(id)
    }
  }

  async function deleteStoredData(id: string): Promise<void> {
    // Deleting these first frees the space that a full disk needs to write.
    await deleteDerivedFiles(id)
    if (library.getRecording(id)?.countedAgainstFree) {
      await premium.countRecordings([id])
    }
    await library.removeRecording(id)
  }

  async function measureRecording(recordingId: string): Promise<StorageUsage> {
    const [totalBytes, derivedBytes] = await Promise.all(
      [getRecordingDirectoryUri, getDerivedDirectoryUri].map((getUri) =>
        fileStorage.getDirectorySize(getUri(fileStorage, recordingId))
      )
    )
    return { recordingId, totalBytes, derivedBytes }
  }

  return {
    prepareRecording,

    async retryRecording(id) {
      const method = library.getRecording(id)?.failure?.method
      if (!method) {
        await analyzer.analyzeRecording(id)
        return null
      }
      await prepareRecording(id)
      if (!library.getRecording(id)?.analysis) return null
      return cleaner.startCleaning(id, method)
    },

    renameRecording: (id, title) =>
      library.updateRecording(id, () => ({ title: title.trim() })),

    async deleteRecording(id) {
      try {
        await jobs.runWithoutJobs(id, () => deleteStoredData(id))
      } catch (error) {
        // The recording stays, so its status needs the job that was stopped.
        analyzer.resumeAnalyses()
        await cleaner.resumeCleanings()
        throw error
      }
    },

    async freeUpSpace(id) {
      const recording = library.getRecording(id)
      if (!recording) return
      await assertSourceExists(recording)
      if (jobs.hasJobs(id)) throw new Error(`recording ${id} has a running job`)
      await jobs.runWithoutJobs(id, async () => {
        await deleteDerivedFiles(id)
        await library.forceUpdateRecording(id, () => UNANALYZED_FIELDS)
      })
    },

    async getStorageUsage() {
      const { recordingIds } = library.store.getState()
      const usages = await Promise.all(recordingIds.map(measureRecording))
      return usages.sort((a, b) => b.totalBytes - a.totalBytes)
    },
  }
}
