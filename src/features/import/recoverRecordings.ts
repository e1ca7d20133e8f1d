import type { CoreStores } from '@/features/coreStores'
import {
  createRecording,
  type Recording,
} from '@/features/recordings/recording'
import {
  getRecordingDirectoryUri,
  getSourceUri,
} from '@/features/recordings/recordingFiles'
import type { Analyzer } from './analyzer'
import { SOURCE_FILE_STEM } from './fileNames'

/** Without a source, the analysis fails and the user can delete the recording. */
async function rebuildRecord(
  { services: { fileStorage }, premium }: CoreStores,
  id: string
): Promise<Recording> {
  const names = await fileStorage.listDirectory(
    getRecordingDirectoryUri(fileStorage, id)
  )
  const storedName = names.find((name) => name.startsWith(SOURCE_FILE_STEM))
  const sourceFileName = storedName ?? SOURCE_FILE_STEM
  const sourceUri = getSourceUri(fileStorage, { id, sourceFileName })
  const sourceBytes = storedName ? await fileStorage.getFileSize(sourceUri) : 0
  const { countedRecordingIds } = premium.store.getState()
  return {
    ...createRecording({ id, title: '', sourceFileName, sourceBytes }),
    countedAgainstFree: countedRecordingIds.includes(id),
  }
}

/** Rebuilds each recoverable record from its source file, and starts its analysis. */
export async function recoverRecordings(
  core: CoreStores,
  analyzer: Analyzer
): Promise<void> {
  const { library } = core
  for (const id of library.store.getState().recoverableIds) {
    await library.restoreRecording(await rebuildRecord(core, id))
    void analyzer.analyzeRecording(id)
  }
}
