import type { AudioServices } from '@/services/services'
import type { MeasuredPcmFile, RecordingAudio } from '../recordingAudio'
import {
  buildLevelHistogram,
  getPercentileDbfs,
  MIN_LEVEL_DBFS,
} from './levelHistogram'
import { readWindowPowers } from './windowLevels'

const NOISE_PERCENTILE = 10
const SPEECH_PERCENTILE = 90

export interface NoiseMeasurement {
  noiseFloorDbfs: number
  snrDb: number
  isSilent: boolean
}

export async function measureNoise(
  services: AudioServices,
  original: MeasuredPcmFile
): Promise<NoiseMeasurement> {
  const audio = { original, denoised: null, dryGain: 1 }
  const powers = await readWindowPowers(services, audio, 'original')
  const histogram = await buildLevelHistogram(
    services.inferenceRuntime,
    powers,
    powers
  )
  const noiseFloorDbfs = getPercentileDbfs(histogram, NOISE_PERCENTILE)
  return {
    noiseFloorDbfs,
    snrDb: getPercentileDbfs(histogram, SPEECH_PERCENTILE) - noiseFloorDbfs,
    isSilent: getPercentileDbfs(histogram, 100) === MIN_LEVEL_DBFS,
  }
}

/** Returns the noise floor of Cleaned in dBFS, at the audio's strength. */
export async function measureCleanedNoiseFloor(
  services: AudioServices,
  audio: RecordingAudio
): Promise<number> {
  const histogram = await buildLevelHistogram(
    services.inferenceRuntime,
    await readWindowPowers(services, audio, 'cleaned'),
    await readWindowPowers(services, audio, 'original')
  )
  return getPercentileDbfs(histogram, NOISE_PERCENTILE)
}
