import type { RecognitionResult, SpeechRecognition } from '@stillvoice/speech'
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

async function recognizeSamples(
  recognition: SpeechRecognition,
  samples: Int16Array<ArrayBuffer>,
  { language, signal }: TranscribeOptions
): Promise<RecognitionResult> {
  try {
    return await runSpeechTask(recognition, signal, (task) =>
      task.recognizeSpeech(samples.buffer, TRANSCRIPTION_SAMPLE_RATE, language)
    )
  } catch (error) {
    if (!hasErrorCode(error, 'unknown')) throw error
    throw new AppError('recognition_failed', toFailure(error).message)
  }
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
    const { runs, readSampleCount } = await recognizeSamples(
      recognition,
      pcmChunk.slice(startIndex),
      options
    )
    if (readSampleCount === 0) {
      // Any text in `runs` came from the microphone.
      throw new AppError(
        'unsupported_device',
        `the recognizer read 0 of ${pcmChunk.length - startIndex} samples`
      )
    }
    segments.push(
      ...toSegments(runs, {
        offsetMs: offsetMs + startIndex / SAMPLES_PER_MS,
        durationMs: readSampleCount / SAMPLES_PER_MS,
      })
    )
    startIndex += readSampleCount
  }
  return segments
}
