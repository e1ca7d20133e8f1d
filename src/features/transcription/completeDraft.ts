import uuid from 'react-native-uuid'
import { getDryGain } from '@/audio/cleanupSettings'
import { getWindowCount } from '@/audio/levels/levelFile'
import type { CoreStores } from '@/features/coreStores'
import type { JobContext } from '@/features/jobs/jobRunner'
import type { Recording } from '@/features/recordings/recording'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import { throwIfCancelled } from '@/services/cancellation'
import { AppError } from '@/services/errors'
import type { AppLifecycle } from '@/services/system'
import { transcribeChunk } from './transcribeChunk'
import { canTranscribe, type Draft, type TranscriptTarget } from './transcript'

export interface DraftContext extends JobContext {
  /** Stores and publishes `draft`, whose segments from `firstNewIndex` on are new. */
  saveDraft(draft: Draft, firstNewIndex: number): Promise<void>
}

export function createDraft(language: string): Draft {
  return {
    id: uuid.v4(),
    language,
    createdAt: new Date().toISOString(),
    cleanup: null,
    nextWindowIndex: 0,
    recentWords: [],
    failure: null,
    segments: [],
  }
}

/**
 * One transcript is made from one sound. A begun draft keeps its strength, and
 * starts over when the output of its method has been replaced.
 */
function bindCleanup(draft: Draft, { cleanup }: Recording): Draft {
  if (!cleanup || draft.cleanup?.method === cleanup.method) return draft
  const { method, strength } = cleanup
  return { ...createDraft(draft.language), cleanup: { method, strength } }
}

/** The OS may stop its recognizer in the background; that is a pause, not a failure. */
async function runInForeground<Result>(
  appLifecycle: AppLifecycle,
  context: JobContext,
  run: () => Promise<Result>
): Promise<Result> {
  for (;;) {
    await context.waitForForeground()
    let wasInterrupted = false
    const unsubscribe = appLifecycle.subscribe((isInForeground) => {
      wasInterrupted ||= !isInForeground
    })
    try {
      return await run()
    } catch (error) {
      if (!wasInterrupted) throw error
    } finally {
      unsubscribe()
    }
  }
}

/** Transcribes the rest of `storedDraft`, saving it after each chunk. */
export async function completeDraft(
  { services, library }: CoreStores,
  { recordingId, version }: TranscriptTarget,
  storedDraft: Draft,
  context: DraftContext
): Promise<Draft> {
  const recording = library.getRecording(recordingId)
  if (!recording || !canTranscribe(recording, version)) {
    throw new AppError(
      'file_missing',
      `recording ${recordingId} has no ${version} audio`
    )
  }
  let draft =
    version === 'cleaned' ? bindCleanup(storedDraft, recording) : storedDraft
  const audio = getRecordingAudio(services.fileStorage, recording)
  if (draft.cleanup) audio.dryGain = getDryGain(draft.cleanup.strength)

  const windowCount = getWindowCount(audio.original)
  while (draft.nextWindowIndex < windowCount) {
    context.onProgress(draft.nextWindowIndex / windowCount)
    const previous = draft
    draft = await runInForeground(services.appLifecycle, context, () =>
      transcribeChunk(services, audio, version, previous, context.signal)
    )
    throwIfCancelled(context.signal)
    await context.saveDraft(draft, previous.segments.length)
  }
  return draft
}
