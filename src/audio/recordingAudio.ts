import type { PcmFile } from './pcm'

export const AUDIO_VERSIONS = ['original', 'cleaned', 'removed'] as const
export type AudioVersion = (typeof AUDIO_VERSIONS)[number]

/** A PCM file and the file of its per-window levels. */
export interface MeasuredPcmFile extends PcmFile {
  levelsUri: string
}

/** Everything from which a recording's three versions are computed. */
export interface RecordingAudio {
  original: MeasuredPcmFile
  /** `null` until cleaning completes; only Original can be read then. */
  denoised: MeasuredPcmFile | null
  dryGain: number
}
