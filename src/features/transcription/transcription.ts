import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { CoreStores } from '@/features/coreStores'
import type { JobContext } from '@/features/jobs/jobRunner'
import { toFailure, type Failure } from '@/services/errors'
import { completeDraft, createDraft } from './completeDraft'
import { createLibrarySearch } from './librarySearch'
import { createSpeechSetup, type SpeechSetup } from './speechSetup'
import {
  getJobKind,
  transcriptHeaderSchema,
  TRANSCRIPT_VERSIONS,
  type Draft,
  type RecordingTranscripts,
  type TranscriptTarget,
  type VersionTranscripts,
} from './transcript'
import { buildSearchIndex } from './transcriptSearch'
import { createTranscriptStorage } from './transcriptStorage'

export type TranscriptionStartResult =
  /** `completion` resolves when the job is done, failed or cancelled. */
  | { outcome: 'started'; completion: Promise<void> }
  /** Nothing was created; `setup.store` says what is missing. */
  | { outcome: 'setup_required' }
  | { outcome: 'failed'; failure: Failure }

type TranscriptionState = Record<string, RecordingTranscripts | undefined>

export interface Transcription {
  /** By recording id: the open recording, and those being transcribed. */
  store: StoreApi<TranscriptionState>
  setup: SpeechSetup
  /** Loads a recording's transcripts into `store`, and unloads idle ones. */
  openTranscripts(recordingId: string): Promise<void>
  /** Transcribe, Retry from the last chunk, or make a transcript again. */
  startTranscription(
    target: TranscriptTarget
  ): Promise<TranscriptionStartResult>
  /** Discards the draft, running or failed. A finished transcript stays. */
  cancelTranscription(target: TranscriptTarget): Promise<void>
  /** Queues the unfinished jobs of the previous launch. */
  resumeTranscriptions(): Promise<void>
  /** Returns the ids of the recordings with `query` in a finished transcript. */
  searchTranscripts(query: string): Promise<Set<string>>
}

export function createTranscription(core: CoreStores): Transcription {
  const { library, jobs } = core
  const store = createStore<TranscriptionState>(() => ({}))
  const storage = createTranscriptStorage(library)
  const search = createLibrarySearch(library, storage)
  const setup = createSpeechSetup(core)
  // Loads, starts and cancellations alternate, so that a target has one draft.
  const runExclusively = pLimit(1)

  function getDraft({ recordingId, version }: TranscriptTarget): Draft | null {
    return store.getState()[recordingId]?.[version].draft ?? null
  }

  function publish(
    { recordingId, version }: TranscriptTarget,
    changes: Partial<VersionTranscripts>
  ): void {
    const transcripts = store.getState()[recordingId]
    if (!transcripts) return
    store.setState({
      [recordingId]: {
        ...transcripts,
        [version]: { ...transcripts[version], ...changes },
      },
    })
  }

  async function saveDraft(
    target: TranscriptTarget,
    draft: Draft,
    firstNewIndex = draft.segments.length
  ): Promise<void> {
    await storage.writeDraft(target, draft, firstNewIndex)
    publish(target, { draft })
  }

  /** After a failure the draft's header stays, so the next launch tries again. */
  function tryRemoveDraft(target: TranscriptTarget): Promise<void> {
    return storage.removeDraft(target).catch(() => undefined)
  }

  async function finishDraft(
    target: TranscriptTarget,
    draft: Draft
  ): Promise<void> {
    const finished = {
      ...transcriptHeaderSchema.parse(draft),
      segments: draft.segments,
    }
    const { text } = await buildSearchIndex(finished.segments)
    await storage.writeFinished(target, finished, text)
    search.setSearchText(target, text)
    publish(target, { finished, draft: null })
    await tryRemoveDraft(target)
  }

  async function runTranscription(
    target: TranscriptTarget,
    context: JobContext
  ): Promise<void> {
    const storedDraft = getDraft(target)
    if (!storedDraft) return
    try {
      const draft = await completeDraft(core, target, storedDraft, {
        ...context,
        saveDraft: (next, firstNewIndex) =>
          saveDraft(target, next, firstNewIndex),
      })
      await finishDraft(target, draft)
    } catch (error) {
      if (context.signal.aborted) return
      const draft = {
        ...(getDraft(target) ?? storedDraft),
        failure: toFailure(error),
      }
      // A full disk is shown although it cannot be stored.
      await saveDraft(target, draft).catch(() => publish(target, { draft }))
    }
  }

  function enqueueTranscription(target: TranscriptTarget): Promise<void> {
    return jobs.runJob(
      target.recordingId,
      getJobKind(target.version),
      (context) => runTranscription(target, context)
    )
  }

  /** Also queues the drafts that were running when they were last stored. */
  async function loadTranscripts(recordingId: string): Promise<void> {
    if (store.getState()[recordingId]) return
    const transcripts = {
      original: await storage.readTranscripts({
        recordingId,
        version: 'original',
      }),
      cleaned: await storage.readTranscripts({
        recordingId,
        version: 'cleaned',
      }),
    }
    store.setState({ [recordingId]: transcripts })
    for (const version of TRANSCRIPT_VERSIONS) {
      if (transcripts[version].draft?.failure === null) {
        void enqueueTranscription({ recordingId, version })
      }
    }
  }

  async function requestTranscription(
    target: TranscriptTarget,
    language: string
  ): Promise<TranscriptionStartResult> {
    await loadTranscripts(target.recordingId)
    const draft = getDraft(target)
    if (!draft || draft.failure) {
      // The previous job may still be removing its draft.
      await jobs.cancelJobs(target.recordingId, getJobKind(target.version))
      await saveDraft(
        target,
        draft?.language === language
          ? { ...draft, failure: null }
          : createDraft(language)
      )
    }
    return { outcome: 'started', completion: enqueueTranscription(target) }
  }

  return {
    store,
    setup,
    searchTranscripts: search.searchTranscripts,

    openTranscripts: (recordingId) =>
      runExclusively(() => {
        const keptEntries = Object.entries(store.getState()).filter(
          ([id]) => id === recordingId || jobs.hasJobs(id)
        )
        store.setState(Object.fromEntries(keptEntries), true)
        return loadTranscripts(recordingId)
      }),

    async startTranscription(target) {
      const step = await setup.checkSetup()
      const { language } = setup.store.getState()
      if (step !== 'ready' || !language) return { outcome: 'setup_required' }
      try {
        return await runExclusively(() =>
          requestTranscription(target, language)
        )
      } catch (error) {
        return { outcome: 'failed', failure: toFailure(error) }
      }
    },

    cancelTranscription: (target) =>
      runExclusively(async () => {
        await jobs.cancelJobs(target.recordingId, getJobKind(target.version))
        await tryRemoveDraft(target)
        publish(target, { draft: null })
      }),

    resumeTranscriptions: () =>
      runExclusively(async () => {
        for (const target of await storage.listTargets('draft')) {
          if (!library.getRecording(target.recordingId)) continue
          try {
            await loadTranscripts(target.recordingId)
            if (!getDraft(target)) await storage.removeDraft(target)
          } catch {
            // The panel reports an unreadable transcript when it is opened.
          }
        }
      }),
  }
}
