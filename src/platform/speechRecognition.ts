import type { SpeechRecognition, TextRun } from '@stillvoice/speech'
import { AppError, hasErrorCode, toFailure } from '@/services/errors'
import {
  TRANSCRIPTION_SAMPLE_RATE,
  type RecognizedSegment,
  type TranscribeOptions,
} from '@/services/speech'
import { toSegments } from './speechSegments'
import { runSpeechTask } from './speechTask'

const SAMPLES_PER_MS = TRANSCRIPTION_SAMPLE_RATE / 1000
/** Shorter audio holds no word, and a recognizer may not read it. */
const MIN_SAMPLE_COUNT = 100 * SAMPLES_PER_MS
/** Android reports no end times. A word is assumed to end within this time. */
const MAX_WORD_DURATION_MS = 1000

interface SessionResult {
  runs: TextRun[]
  readSampleCount: number
}

async function runSession(
  recognition: SpeechRecognition,
  samples: Int16Array<ArrayBuffer>,
  { language, signal }: TranscribeOptions
): Promise<SessionResult> {
  try {
    return await runSpeechTask(recognition, signal, async (task) => {
      const runs = await task.recognizeSpeech(
        samples.buffer,
        TRANSCRIPTION_SAMPLE_RATE,
        language
      )
      return { runs, readSampleCount: task.readSampleCount }
    })
  } catch (error) {
    if (!hasErrorCode(error, 'unknown')) throw error
    throw new AppError('recognition_failed', toFailure(error).message)
  }
}

/**
 * Returns how many samples a session that ended early has processed.
 * A recognizer reads ahead, so the end of what it read may hold missed speech.
 */
function getProcessedSampleCount({
  runs,
  readSampleCount,
}: SessionResult): number {
  const lastRun = runs.at(-1)
  // Without words, nothing can be repeated, so the overlap is large.
  if (!lastRun) return Math.ceil(readSampleCount / 2)
  // Without word timing, any overlap could repeat words.
  if (!lastRun.startMs) return readSampleCount
  const endMs = lastRun.startMs + MAX_WORD_DURATION_MS
  return Math.min(Math.round(endMs * SAMPLES_PER_MS), readSampleCount)
}

/** Implements `Transcriber.transcribe` on the native recognizer. */
export async function transcribePcm(
  recognition: SpeechRecognition,
  pcmChunk: Int16Array,
  offsetMs: number,
  options: TranscribeOptions
): Promise<RecognizedSegment[]> {
  const segments: RecognizedSegment[] = []
  let startIndex = 0
  // An Android recognizer can end its session at a long pause.
  while (pcmChunk.length - startIndex >= MIN_SAMPLE_COUNT) {
    // `slice` copies, so that the buffer holds these samples and no others.
    const samples = pcmChunk.slice(startIndex)
    const { runs, readSampleCount } = await runSession(
      recognition,
      samples,
      options
    )
    if (readSampleCount === 0) {
      // Any text in `runs` came from the microphone.
      throw new AppError(
        'unsupported_device',
        `the recognizer read 0 of ${samples.length} samples`
      )
    }
    segments.push(
      ...toSegments(runs, {
        offsetMs: offsetMs + startIndex / SAMPLES_PER_MS,
        durationMs: readSampleCount / SAMPLES_PER_MS,
      })
    )
    if (readSampleCount === samples.length) break
    startIndex += getProcessedSampleCount({ runs, readSampleCount })
  }
  return segments
}
