import type { AacEncoder, AudioDecoder } from './audioCodecs'
import type { AudioOutput } from './audioOutput'
import type { Billing } from './billing'
import type { FileStorage } from './fileStorage'
import type { InferenceRuntime } from './inferenceRuntime'
import type { KeyValueStorage } from './keyValueStorage'
import type { MediaSession } from './mediaSession'
import type { SpeechModelProvider, Transcriber } from './speech'
import type {
  AppLifecycle,
  Clipboard,
  Device,
  FilePicker,
  Haptics,
  IncomingFiles,
  NetworkState,
  ShareSheet,
  WakeLock,
} from './system'

/** The services that `src/audio` needs. */
export interface AudioServices {
  fileStorage: FileStorage
  inferenceRuntime: InferenceRuntime
  /** Decodes everything but uncompressed WAV and AIFF. */
  platformDecoder: AudioDecoder
  aacEncoder: AacEncoder
}

/** Everything outside the app. An entry point hands these in. */
export interface Services extends AudioServices {
  keyValueStorage: KeyValueStorage
  audioOutput: AudioOutput
  mediaSession: MediaSession
  transcriber: Transcriber
  speechModelProvider: SpeechModelProvider
  billing: Billing
  filePicker: FilePicker
  incomingFiles: IncomingFiles
  shareSheet: ShareSheet
  clipboard: Clipboard
  networkState: NetworkState
  appLifecycle: AppLifecycle
  haptics: Haptics
  wakeLock: WakeLock
  device: Device
}
