import type { AppStores } from '@/features/appStores'
import {
  getJobKind,
  TRANSCRIPT_VERSIONS,
  type TranscriptTarget,
} from '@/features/transcription/transcript'
import type { Transcriber } from '@/services/speech'
import type { FakeTranscriber } from '../fakes/transcriber'
import scripts from '../samples/scripts.json'

interface ScriptLine {
  startMs: number
  endMs: number
  text: string
  misheardText?: string
}

/** Transcriptions run one at a time, so the running job names the audio. */
function findRunningTarget({
  jobs,
  library,
}: AppStores): TranscriptTarget | undefined {
  return library.store
    .getState()
    .recordingIds.flatMap((recordingId) =>
      TRANSCRIPT_VERSIONS.map((version) => ({ recordingId, version }))
    )
    .find(
      ({ recordingId, version }) =>
        jobs.getJob(recordingId, getJobKind(version))?.phase === 'running'
    )
}

/**
 * Makes `fake` return a sample's script, with a few other words for its
 * Original. Any other recording gets the fake's fixed text.
 */
export function createScriptedTranscriber(
  fake: FakeTranscriber,
  getStores: () => AppStores
): Transcriber {
  const recognizeFixedText = fake.recognizeChunk
  fake.recognizeChunk = (chunk) => {
    const stores = getStores()
    const target = findRunningTarget(stores)
    const recording = target && stores.library.getRecording(target.recordingId)
    const lines: ScriptLine[] | undefined = scripts.find(
      ({ title }) => title === recording?.title
    )?.lines
    if (!lines) return recognizeFixedText(chunk)

    return lines
      .filter(({ startMs, endMs }) => {
        const middleMs = (startMs + endMs) / 2 - chunk.offsetMs
        return middleMs >= 0 && middleMs < chunk.durationMs
      })
      .map(({ startMs, endMs, text, misheardText = text }) => ({
        startMs,
        endMs,
        text: target?.version === 'original' ? misheardText : text,
      }))
  }
  return fake
}
