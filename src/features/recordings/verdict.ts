import type { Analysis } from './recording'

const MAX_CLEAN_NOISE_FLOOR_DBFS = -60
const MIN_CLEAN_SNR_DB = 30
const MIN_CLEAR_VOICE_SNR_DB = 20

/** `quiet_voice` is clean by its noise floor, but its voice is faint too. */
export type Verdict = 'noisy' | 'clean' | 'quiet_voice' | 'silent'

export function getVerdict({
  noiseFloorDbfs,
  snrDb,
  isSilent,
}: Analysis): Verdict {
  if (isSilent) return 'silent'
  if (noiseFloorDbfs > MAX_CLEAN_NOISE_FLOOR_DBFS && snrDb < MIN_CLEAN_SNR_DB) {
    return 'noisy'
  }
  return snrDb < MIN_CLEAR_VOICE_SNR_DB ? 'quiet_voice' : 'clean'
}
