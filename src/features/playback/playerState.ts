import type { AudioVersion } from '@/audio/recordingAudio'
import type { Failure } from '@/services/errors'

export const PLAYBACK_SPEEDS = [0.75, 1, 1.25, 1.5, 1.75, 2] as const
export const SKIP_INTERVAL_SEC = 15

export interface PlayerState {
  recordingId: string | null
  /** Always `original` while the recording has no cleanup. */
  audioVersion: AudioVersion
  isPlaying: boolean
  /** Advances once per block, about ten times per second of audio. */
  positionSec: number
  /** Counts the jumps of `positionSec`, as opposed to its advance. */
  seekCount: number
  speed: number
  /** Why playback stopped. Playing again clears it. */
  failure: Failure | null
}

export const CLOSED_PLAYER_STATE: PlayerState = {
  recordingId: null,
  audioVersion: 'original',
  isPlaying: false,
  positionSec: 0,
  seekCount: 0,
  speed: 1,
  failure: null,
}
