import type { TaskOptions } from './cancellation'

export const TRANSCRIPTION_SAMPLE_RATE = 16_000

/** A word where the recognizer times words, otherwise a phrase. */
export interface RecognizedSegment {
  startMs: number
  /** `null` where the recognizer reports only start times, as Android does. */
  endMs: number | null
  text: string
}

export interface TranscribeOptions {
  /** A BCP 47 tag from `getSupportedLanguages`. */
  language: string
  signal: AbortSignal
}

export type PermissionStatus = 'granted' | 'undetermined' | 'denied'

export interface Transcriber {
  /** Android's recognizer needs the microphone permission, even for files. */
  getPermissionStatus(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
  /**
   * Recognizes 16 kHz mono `pcmChunk`, which starts `offsetMs` into the
   * recording, and returns absolute times. Rejects with `cancelled`,
   * `permission_denied`, `speech_model_missing`, `unsupported_language`,
   * `unsupported_device` or `recognition_failed`.
   */
  transcribe(
    pcmChunk: Int16Array,
    offsetMs: number,
    options: TranscribeOptions
  ): Promise<RecognizedSegment[]>
}

export interface SpeechModelProvider {
  /** BCP 47 tags; empty where the device cannot transcribe. */
  getSupportedLanguages(): Promise<string[]>
  isReady(language: string): Promise<boolean>
  /**
   * `scheduled` means that the OS deferred the download. Rejects with
   * `cancelled`, `download_failed` or `download_refused`.
   */
  download(
    language: string,
    options: TaskOptions
  ): Promise<'installed' | 'scheduled'>
  /** Releases the models as far as the OS allows. */
  clearCache(): Promise<void>
}
