import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Services } from '@/services/services'
import { createCleaner, type Cleaner } from './cleaning/cleaner'
import { createCoreStores, type CoreStores } from './coreStores'
import { createExporter, type Exporter } from './export/exporter'
import { createAnalyzer } from './import/analyzer'
import { createImporter, type Importer } from './import/importer'
import { createPlayer, type Player } from './playback/player'
import {
  createRecordingActions,
  type RecordingActions,
} from './recordings/recordingActions'
import {
  createTranscription,
  type Transcription,
} from './transcription/transcription'

export type LaunchStatus = 'loading' | 'ready' | 'unreadable'

export interface AppStores extends CoreStores {
  launchStore: StoreApi<{ status: LaunchStatus }>
  importer: Importer
  cleaner: Cleaner
  recordingActions: RecordingActions
  player: Player
  transcription: Transcription
  exporter: Exporter
  /** Loads stored state and resumes work. After `unreadable`, call it again. */
  launch(): Promise<void>
  /** Stops all work, and leaves it for the next launch to resume. */
  shutDown(): Promise<void>
}

export function createAppStores(services: Services): AppStores {
  const core = createCoreStores(services)
  const { library, jobs, premium, preferences } = core
  const analyzer = createAnalyzer(core)
  const importer = createImporter(core, analyzer)
  const cleaner = createCleaner(core)
  const player = createPlayer(core)
  const transcription = createTranscription(core)
  const exporter = createExporter(core)
  const launchStore = createStore<{ status: LaunchStatus }>(() => ({
    status: 'loading',
  }))
  let unsubscribeFromIncomingFiles: (() => void) | undefined

  return {
    ...core,
    launchStore,
    importer,
    cleaner,
    recordingActions: createRecordingActions(core, analyzer, cleaner),
    player,
    transcription,
    exporter,

    async launch() {
      launchStore.setState({ status: 'loading' })
      try {
        await Promise.all([premium.load(), preferences.load()])
        await library.load()
        await cleaner.resumeCleanings()
        await transcription.resumeTranscriptions()
      } catch {
        launchStore.setState({ status: 'unreadable' })
        return
      }
      await exporter.deleteOldExports()
      analyzer.resumeAnalyses()
      premium.start()
      launchStore.setState({ status: 'ready' })
      unsubscribeFromIncomingFiles = services.incomingFiles.subscribe(
        (files) => void importer.importFiles(files)
      )
    },

    async shutDown() {
      unsubscribeFromIncomingFiles?.()
      premium.stop()
      await Promise.all([jobs.cancelAllJobs(), player.closeRecording()])
    },
  }
}
