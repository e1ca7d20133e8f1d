import { z } from 'zod'
import type { CoreStores } from '@/features/coreStores'
import type { JobKind } from './jobRunner'

const MAX_CRASH_COUNT = 3

/** A later crash leaves the user the time to cancel the job. */
const EARLY_CRASH_TIMEOUT_MS = 30_000

/**
 * Runs a job that resumes at launch. Rejects instead after it has crashed the
 * app three times in a row, since a crash at each launch would lock the user
 * out of every recording. The count is raised before `run`, and cleared when it
 * ends, outlasts the timeout or goes to the background, where the OS ends apps.
 */
export async function runWithCrashLimit<Result>(
  { services, library }: CoreStores,
  recordingId: string,
  kind: JobKind,
  run: () => Promise<Result>
): Promise<Result> {
  const name = `crashCount/${kind}`

  function clearCrashCount(): Promise<void> {
    return library.removeAttachments(recordingId, [name]).catch(() => undefined)
  }

  const crashCount =
    (await library.readAttachment(recordingId, name, z.int())) ?? 0
  if (crashCount >= MAX_CRASH_COUNT) {
    await clearCrashCount()
    throw new Error(
      `the ${kind} of recording ${recordingId} crashed ${crashCount} times`
    )
  }
  await library.writeAttachment(recordingId, name, crashCount + 1)

  const timer = setTimeout(() => void clearCrashCount(), EARLY_CRASH_TIMEOUT_MS)
  const unsubscribe = services.appLifecycle.subscribe((isInForeground) => {
    if (!isInForeground) void clearCrashCount()
  })
  try {
    return await run()
  } finally {
    clearTimeout(timer)
    unsubscribe()
    await clearCrashCount()
  }
}
