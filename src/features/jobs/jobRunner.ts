import { createStore, type StoreApi } from 'zustand/vanilla'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import { hasErrorCode } from '@/services/errors'
import type { Services } from '@/services/services'

export type JobKind =
  | 'copy'
  | 'analysis'
  | 'cleaning'
  | 'transcription:original'
  | 'transcription:cleaned'
  | 'export'

/** Each queue runs its jobs in order, and never waits for another queue. */
const QUEUES: { kinds: JobKind[]; concurrency: number }[] = [
  {
    kinds: ['cleaning', 'transcription:original', 'transcription:cleaned'],
    concurrency: 1,
  },
  // Two at a time bound the memory, yet let a short file pass a long one.
  { kinds: ['copy'], concurrency: 2 },
  { kinds: ['analysis'], concurrency: 2 },
]

/** Limits re-renders to 200 per job. */
const PROGRESS_STEP = 0.005

export interface JobState {
  phase: 'waiting' | 'running' | 'paused'
  progress: number
}

export interface JobContext extends TaskOptions {
  /** Resolves once the app is in the foreground; rejects on cancellation. */
  waitForForeground(): Promise<void>
}

/** Runs long jobs, and keeps the screen awake while any exists. */
export interface JobRunner {
  /** The unfinished jobs, by `getJobKey`. */
  store: StoreApi<Record<string, JobState | undefined>>
  getJob(recordingId: string, kind: JobKind): JobState | undefined
  hasJobs(recordingId: string): boolean
  /**
   * Resolves when the job completes or is cancelled, and rejects with any other
   * error of `run`. While the same job is unfinished, returns its promise. A
   * job that is cancelled while waiting never calls `run`.
   */
  runJob(
    recordingId: string,
    kind: JobKind,
    run: (context: JobContext) => Promise<void>
  ): Promise<void>
  /** Resolves once the job, or each job of the recording, has stopped. */
  cancelJobs(recordingId: string, kind?: JobKind): Promise<void>
  /** Cancels the recording's jobs, and holds new ones back during `action`. */
  runWithoutJobs(
    recordingId: string,
    action: () => Promise<void>
  ): Promise<void>
  /** Stops all jobs as a process exit would: stored state can resume them. */
  cancelAllJobs(): Promise<void>
}

interface Job {
  recordingId: string
  kind: JobKind
  controller: AbortController
  completion: Promise<void>
}

export function getJobKey(recordingId: string, kind: JobKind): string {
  return `${recordingId}/${kind}`
}

export function createJobRunner({
  appLifecycle,
  wakeLock,
}: Pick<Services, 'appLifecycle' | 'wakeLock'>): JobRunner {
  const store = createStore<Record<string, JobState | undefined>>(() => ({}))
  const jobs = new Map<string, Job>()
  const blockedRecordingIds = new Set<string>()

  function updateJob(key: string, changes: Partial<JobState>): void {
    const state = store.getState()[key]
    if (state) store.setState({ [key]: { ...state, ...changes } })
  }

  /** Rechecks `isMet` whenever a job or the app's lifecycle changes. */
  async function waitUntil(
    isMet: () => boolean,
    signal: AbortSignal
  ): Promise<void> {
    await new Promise<void>((resolve) => {
      const unsubscribers = [
        store.subscribe(checkCondition),
        appLifecycle.subscribe(checkCondition),
        () => signal.removeEventListener('abort', checkCondition),
      ]
      signal.addEventListener('abort', checkCondition)
      checkCondition()

      function checkCondition(): void {
        if (!signal.aborted && !isMet()) return
        unsubscribers.forEach((unsubscribe) => unsubscribe())
        resolve()
      }
    })
    throwIfCancelled(signal)
  }

  function canStartJob(key: string): boolean {
    const job = jobs.get(key)
    if (!job || blockedRecordingIds.has(job.recordingId)) return false
    const queue = QUEUES.find(({ kinds }) => kinds.includes(job.kind))
    if (!queue) return true
    return [...jobs]
      .filter(([, { kind }]) => queue.kinds.includes(kind))
      .slice(0, queue.concurrency)
      .some(([queuedKey]) => queuedKey === key)
  }

  function createContext(key: string, signal: AbortSignal): JobContext {
    return {
      signal,
      onProgress(progress) {
        const previous = store.getState()[key]?.progress ?? 0
        if (Math.abs(progress - previous) >= PROGRESS_STEP) {
          updateJob(key, { progress })
        }
      },
      async waitForForeground() {
        throwIfCancelled(signal)
        if (appLifecycle.isInForeground()) return
        updateJob(key, { phase: 'paused' })
        await waitUntil(() => appLifecycle.isInForeground(), signal)
        updateJob(key, { phase: 'running' })
      },
    }
  }

  function removeJob(key: string): void {
    jobs.delete(key)
    const states = { ...store.getState() }
    delete states[key]
    store.setState(states, true)
    if (jobs.size === 0) wakeLock.setHeld(false)
  }

  async function stopJobs(stoppedJobs: Job[]): Promise<void> {
    stoppedJobs.forEach(({ controller }) => controller.abort())
    await Promise.allSettled(stoppedJobs.map(({ completion }) => completion))
  }

  function cancelJobs(recordingId: string, kind?: JobKind): Promise<void> {
    return stopJobs(
      [...jobs.values()].filter(
        (job) => job.recordingId === recordingId && (!kind || job.kind === kind)
      )
    )
  }

  return {
    store,

    getJob: (recordingId, kind) =>
      store.getState()[getJobKey(recordingId, kind)],

    hasJobs: (recordingId) =>
      [...jobs.values()].some((job) => job.recordingId === recordingId),

    runJob(recordingId, kind, run) {
      const key = getJobKey(recordingId, kind)
      const existingJob = jobs.get(key)
      if (existingJob) return existingJob.completion

      const controller = new AbortController()
      const { signal } = controller
      const completion = waitUntil(() => canStartJob(key), signal)
        .then(() => {
          updateJob(key, { phase: 'running' })
          return run(createContext(key, signal))
        })
        .catch((error: unknown) => {
          if (!hasErrorCode(error, 'cancelled')) throw error
        })
        .finally(() => removeJob(key))

      if (jobs.size === 0) wakeLock.setHeld(true)
      jobs.set(key, { recordingId, kind, controller, completion })
      store.setState({ [key]: { phase: 'waiting', progress: 0 } })
      return completion
    },

    cancelJobs,

    async runWithoutJobs(recordingId, action) {
      blockedRecordingIds.add(recordingId)
      try {
        await cancelJobs(recordingId)
        await action()
      } finally {
        blockedRecordingIds.delete(recordingId)
        // An empty update makes the waiting jobs check again.
        store.setState({})
      }
    },

    cancelAllJobs: () => stopJobs([...jobs.values()]),
  }
}
