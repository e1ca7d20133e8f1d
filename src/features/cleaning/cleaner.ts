import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { DenoiseMethod, Strength } from '@/audio/cleanupSettings'
import type { CoreStores } from '@/features/coreStores'
import { runWithCrashLimit } from '@/features/jobs/crashLimit'
import type { JobContext } from '@/features/jobs/jobRunner'
import type { Cleanup, Recording } from '@/features/recordings/recording'
import { getAnalyzedStatus } from '@/features/recordings/statusTransitions'
import { throwIfCancelled } from '@/services/cancellation'
import { AppError, toFailure, type Failure } from '@/services/errors'
import { CHECKPOINT_NAME, deleteStaleOutput } from './checkpoint'
import type { CleaningTiming } from './cleaningTimer'
import { assertSpaceForCleaning, denoiseRecording } from './denoiseRecording'
import { isBlockedByLimit, usesFreeRecording } from './freeLimit'

export type StartResult =
  /** `completion` resolves when the job is cleaned, failed or cancelled. */
  | { outcome: 'started'; completion: Promise<void> }
  | { outcome: 'limit_reached' }
  /** Nothing started and the recording is unchanged, e.g. `storage_full`. */
  | { outcome: 'refused'; failure: Failure }

export interface Cleaner {
  /** The timing of the running job, by recording id. */
  store: StoreApi<Record<string, CleaningTiming | undefined>>
  /** The methods of this build; the first is the default. */
  methods: DenoiseMethod[]
  /** Clean, Clean anyway, Retry, or clean again with another `method`. */
  startCleaning(
    recordingId: string,
    method?: DenoiseMethod
  ): Promise<StartResult>
  cancelCleaning(recordingId: string): Promise<void>
  setStrength(recordingId: string, strength: Strength): Promise<void>
  /** Clears the failure of a cleaning with another method. */
  dismissFailure(recordingId: string): Promise<void>
  /** Completes the counts, deletions and jobs of the previous launch. */
  resumeCleanings(): Promise<void>
}

/** Carries a strength that the user chose over to another method's result. */
function keepChosenStrength(next: Cleanup, previous: Cleanup | null): Cleanup {
  if (!previous || previous.strength === previous.suggestedStrength) return next
  return { ...next, strength: previous.strength }
}

export function createCleaner(core: CoreStores): Cleaner {
  const { services, library, jobs, premium } = core
  const store = createStore<Record<string, CleaningTiming | undefined>>(
    () => ({})
  )
  const methods: DenoiseMethod[] = services.inferenceRuntime.hasNeuralModel
    ? ['neural', 'spectral']
    : ['spectral']
  // Starts and cancellations alternate, so that no two share a free recording.
  const runExclusively = pLimit(1)

  function getRecordings(): Recording[] {
    return Object.values(library.store.getState().recordings)
  }

  function publishTiming(id: string, timing: CleaningTiming): void {
    if (store.getState()[id]?.elapsedSec === timing.elapsedSec) return
    store.setState({ [id]: timing })
  }

  /** A record's flag is written first; a failure here is retried later. */
  function countRecordings(): Promise<void> {
    const counted = getRecordings().filter((item) => item.countedAgainstFree)
    return premium.countRecordings(counted.map(({ id }) => id))
  }

  /** After a failure the checkpoint stays, so the next launch tries again. */
  function tryDeleteStaleOutput(id: string): Promise<void> {
    return deleteStaleOutput(core, id).catch(() => undefined)
  }

  async function completeCleaning(
    recording: Recording,
    method: DenoiseMethod,
    context: JobContext
  ): Promise<void> {
    const { id } = recording
    await countRecordings()
    if (isBlockedByLimit(recording, [], premium.store.getState())) {
      throw new AppError('premium_required', 'freeUsed has reached the limit')
    }
    const cleanup = await runWithCrashLimit(core, id, 'cleaning', () =>
      denoiseRecording(core, recording, method, {
        ...context,
        onTiming: (timing) => publishTiming(id, timing),
      })
    )
    throwIfCancelled(context.signal)
    await library.updateRecording(id, (current) => ({
      status: 'cleaned',
      cleaningRequest: null,
      cleanup: keepChosenStrength(cleanup, current.cleanup),
      countedAgainstFree:
        current.countedAgainstFree ||
        usesFreeRecording(current, premium.store.getState()),
    }))
  }

  async function runCleaning(id: string, context: JobContext): Promise<void> {
    const recording = library.getRecording(id)
    if (!recording?.cleaningRequest) return
    const { method } = recording.cleaningRequest
    try {
      await completeCleaning(recording, method, context)
      await countRecordings().catch(() => undefined)
      services.haptics.playSuccess()
      await tryDeleteStaleOutput(id)
    } catch (error) {
      if (context.signal.aborted) return
      // Deleting first frees the space that a full disk needs for the record.
      await tryDeleteStaleOutput(id)
      await library.forceUpdateRecording(id, ({ cleanup }) => ({
        status: cleanup ? 'cleaned' : 'failed',
        cleaningRequest: null,
        failure: { ...toFailure(error), method },
      }))
    } finally {
      store.setState({ [id]: undefined })
    }
  }

  function enqueueCleaning(id: string): Promise<void> {
    return jobs.runJob(id, 'cleaning', (context) => runCleaning(id, context))
  }

  async function requestCleaning(
    id: string,
    method: DenoiseMethod
  ): Promise<StartResult> {
    const recording = library.getRecording(id)
    if (!recording?.analysis) throw new Error(`recording ${id} has no analysis`)
    if (recording.cleaningRequest || recording.cleanup?.method === method) {
      return { outcome: 'started', completion: enqueueCleaning(id) }
    }
    if (!methods.includes(method)) {
      throw new Error(`method ${method} is not part of this build`)
    }
    // The previous job may still be counting or deleting its stale output.
    await jobs.cancelJobs(id, 'cleaning')
    await countRecordings()
    if (
      isBlockedByLimit(recording, getRecordings(), premium.store.getState())
    ) {
      return { outcome: 'limit_reached' }
    }
    await deleteStaleOutput(core, id)
    await assertSpaceForCleaning(core, recording)
    await library.updateRecording(id, ({ cleanup }) => ({
      status: cleanup ? 'cleaned' : 'cleaning',
      cleaningRequest: { method, requestedAt: new Date().toISOString() },
      failure: null,
    }))
    return { outcome: 'started', completion: enqueueCleaning(id) }
  }

  return {
    store,
    methods,

    startCleaning: (id, method = methods[0]) =>
      runExclusively(() => requestCleaning(id, method)).catch(
        (error: unknown) => ({ outcome: 'refused', failure: toFailure(error) })
      ),

    cancelCleaning: (id) =>
      runExclusively(async () => {
        await jobs.cancelJobs(id, 'cleaning')
        await tryDeleteStaleOutput(id)
        await library.forceUpdateRecording(id, ({ status, analysis }) => ({
          status:
            status === 'cleaning' && analysis
              ? getAnalyzedStatus(analysis)
              : status,
          cleaningRequest: null,
        }))
      }),

    setStrength: (id, strength) =>
      library.updateRecording(id, ({ cleanup }) =>
        cleanup ? { cleanup: { ...cleanup, strength } } : {}
      ),

    dismissFailure: (id) =>
      library.updateRecording(id, ({ cleanup }) =>
        cleanup ? { failure: null } : {}
      ),

    resumeCleanings: () =>
      runExclusively(async () => {
        await countRecordings().catch(() => undefined)
        for (const [id, names] of await library.listAttachments()) {
          const isIdle = library.getRecording(id)?.cleaningRequest === null
          if (isIdle && names.includes(CHECKPOINT_NAME)) {
            await tryDeleteStaleOutput(id)
          }
        }
        getRecordings()
          .flatMap(({ id, cleaningRequest }) =>
            cleaningRequest ? { id, ...cleaningRequest } : []
          )
          .sort((a, b) => (a.requestedAt < b.requestedAt ? -1 : 1))
          .forEach(({ id }) => void enqueueCleaning(id))
      }),
  }
}
