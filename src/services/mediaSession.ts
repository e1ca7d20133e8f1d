export interface NowPlaying {
  title: string
  durationSec: number
  positionSec: number
  speed: number
  isPlaying: boolean
}

export type MediaCommand =
  | { type: 'play' }
  /** From a control, or because the headphones were disconnected. */
  | { type: 'pause' }
  | { type: 'seek'; positionSec: number }
  | { type: 'skipBackward' }
  | { type: 'skipForward' }
  /** A call, an alarm or another app took the audio output. */
  | { type: 'interruptionBegan' }
  | { type: 'interruptionEnded'; shouldResume: boolean }

/** The system's lock-screen controls and audio interruptions. */
export interface MediaSession {
  /** The system advances the position itself. `null` removes the controls. */
  setNowPlaying(nowPlaying: NowPlaying | null): void
  subscribe(listener: (command: MediaCommand) => void): () => void
}
