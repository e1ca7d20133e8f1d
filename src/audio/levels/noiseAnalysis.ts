import type { AudioServices } from '@/services/services'
import type { MeasuredPcmFile, RecordingAudio } from '../recordingAudio'
import { rankWindows } from './rankWindows'
import { readWindowPowers } from './windowLevels'

const NOISE_PERCENTILE = 10
const SPEECH_PERCENTILE = 90
const MIN_LEVEL_DBFS = -120

export interface NoiseMeasurement {
  noiseFloorDbfs: number
  snrDb: number
  isSilent: boolean
}

function convertToDbfs(power: number): number {
  return Math.max(10 * Math.log10(power), MIN_LEVEL_DBFS)
}

/** Returns the level at `percentile` (0 to 100), interpolated between ranks. */
function getPercentileDbfs(
  descendingPowers: Float32Array,
  percentile: number
): number {
  if (descendingPowers.length === 0) return MIN_LEVEL_DBFS
  const rank = (1 - percentile / 100) * (descendingPowers.length - 1)
  const upperDbfs = convertToDbfs(descendingPowers[Math.floor(rank)])
  const lowerDbfs = convertToDbfs(descendingPowers[Math.ceil(rank)])
  return upperDbfs + (rank % 1) * (lowerDbfs - upperDbfs)
}

export async function measureNoise(
  services: AudioServices,
  original: MeasuredPcmFile
): Promise<NoiseMeasurement> {
  const audio = { original, denoised: null, dryGain: 1 }
  const powers = await readWindowPowers(services, audio, 'original')
  const ranked = await rankWindows(services.inferenceRuntime, powers, powers)
  const noiseFloorDbfs = getPercentileDbfs(ranked.powers, NOISE_PERCENTILE)
  const speechDbfs = getPercentileDbfs(ranked.powers, SPEECH_PERCENTILE)
  return {
    noiseFloorDbfs,
    snrDb: speechDbfs - noiseFloorDbfs,
    isSilent: getPercentileDbfs(ranked.powers, 100) === MIN_LEVEL_DBFS,
  }
}

/** Returns the noise floor of Cleaned in dBFS, at the audio's strength. */
export async function measureCleanedNoiseFloor(
  services: AudioServices,
  audio: RecordingAudio
): Promise<number> {
  const { powers } = await rankWindows(
    services.inferenceRuntime,
    await readWindowPowers(services, audio, 'cleaned'),
    await readWindowPowers(services, audio, 'original')
  )
  return getPercentileDbfs(powers, NOISE_PERCENTILE)
}
