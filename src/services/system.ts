/** A file of the user's, picked or shared. The app never changes it. */
export interface ExternalFile {
  uri: string
  /** The display name with its extension, where the sender gave one. */
  name: string | null
  /** Gives up access to `uri`. Called once, whatever the import's outcome. */
  release(): Promise<void>
}

export interface FilePicker {
  /** Resolves to an empty array when the user cancels. */
  pickAudioFiles(): Promise<ExternalFile[]>
}

export interface IncomingFiles {
  /** Delivers each file once, those that arrived before the call included. */
  subscribe(listener: (files: ExternalFile[]) => void): () => void
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>
}

export interface Clipboard {
  setText(text: string): void
}

export interface NetworkState {
  isConnected(): Promise<boolean>
}

export interface AppLifecycle {
  isInForeground(): boolean
  subscribe(listener: (isInForeground: boolean) => void): () => void
}

export interface Haptics {
  playSelection(): void
  playSuccess(): void
}

export interface WakeLock {
  /** Keeps the screen on while `isHeld` is true. */
  setHeld(isHeld: boolean): void
}

/** `phone` is any phone other than an iPhone. */
export type DeviceType = 'iphone' | 'phone' | 'tablet'

export interface Device {
  type: DeviceType
  appVersion: string
  /** BCP 47 tags, most preferred first. */
  languageTags: string[]
  openAppSettings(): Promise<void>
  hideSplashScreen(): Promise<void>
}
