import { throwIfCancelled } from '@/services/cancellation'
import { AppError, type ErrorCode } from '@/services/errors'
import {
  TRANSCRIPTION_SAMPLE_RATE,
  type PermissionStatus,
  type RecognizedSegment,
  type Transcriber,
} from '@/services/speech'
import { waitForTimeout } from './waitForTimeout'

export const FIXED_TEXT = 'This is the fixed text of the fake recognizer.'

export interface FakeChunk {
  pcmChunk: Int16Array
  offsetMs: number
  durationMs: number
  language: string
}

export interface FakeTranscriber extends Transcriber {
  permissionStatus: PermissionStatus
  /** What the user answers to the permission prompt. */
  permissionAnswer: PermissionStatus
  /** While set, each chunk is rejected with this code. */
  errorCode: ErrorCode | null
  /** The time that a chunk takes; `Infinity` lasts until it is cancelled. */
  delayMs: number
  /** The `offsetMs` of each chunk received. */
  chunkOffsetsMs: number[]
  /** Returns `FIXED_TEXT` for each chunk unless replaced. */
  recognizeChunk(
    chunk: FakeChunk
  ): RecognizedSegment[] | Promise<RecognizedSegment[]>
}

export function createFakeTranscriber(): FakeTranscriber {
  const transcriber: FakeTranscriber = {
    permissionStatus: 'granted',
    permissionAnswer: 'granted',
    errorCode: null,
    delayMs: 0,
    chunkOffsetsMs: [],

    recognizeChunk: ({ offsetMs, durationMs }) => [
      {
        startMs: offsetMs + Math.min(500, durationMs / 4),
        endMs: offsetMs + Math.min(4000, durationMs),
        text: FIXED_TEXT,
      },
    ],

    getPermissionStatus: async () => transcriber.permissionStatus,

    async requestPermission() {
      transcriber.permissionStatus = transcriber.permissionAnswer
      return transcriber.permissionStatus
    },

    async transcribe(pcmChunk, offsetMs, { language, signal }) {
      throwIfCancelled(signal)
      transcriber.chunkOffsetsMs.push(offsetMs)
      await waitForTimeout(transcriber.delayMs, signal)
      const { permissionStatus, errorCode } = transcriber
      if (permissionStatus !== 'granted') {
        throw new AppError(
          'permission_denied',
          `permissionStatus is ${permissionStatus}`
        )
      }
      if (errorCode) throw new AppError(errorCode, `errorCode is ${errorCode}`)
      const durationMs = (1000 * pcmChunk.length) / TRANSCRIPTION_SAMPLE_RATE
      return transcriber.recognizeChunk({
        pcmChunk,
        offsetMs,
        durationMs,
        language,
      })
    },
  }
  return transcriber
}
