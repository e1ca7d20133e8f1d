import type { InferenceRuntime } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import type { MeasuredPcmFile } from '../recordingAudio'
import { getMixGains } from '../versionMix'
import {
  buildLevelHistogram,
  countWindows,
  getMeanPower,
} from './levelHistogram'
import { readMixPowers } from './windowLevels'

const SPEECH_FRACTION = 0.1
const NOISE_FRACTION = 0.2
const MIN_POWER = 1e-12

/**
 * Returns the dB of speech that denoising took, never below 0. Speech is the
 * loudest 10% of denoised windows, and noise the original in the quietest 20%.
 */
export async function computeSpeechLossDb(
  runtime: InferenceRuntime,
  denoisedPowers: Float32Array,
  originalPowers: Float32Array
): Promise<number> {
  const histogram = await buildLevelHistogram(
    runtime,
    denoisedPowers,
    originalPowers
  )
  const count = countWindows(histogram)
  if (count === 0) return 0

  const speechRanks = [(1 - SPEECH_FRACTION) * count, count] as const
  const noiseRanks = [0, NOISE_FRACTION * count] as const
  const speechPower =
    getMeanPower(histogram, 'originalPowerSums', ...speechRanks) -
    getMeanPower(histogram, 'originalPowerSums', ...noiseRanks)
  const keptPower = getMeanPower(histogram, 'powerSums', ...speechRanks)
  const lossRatio = speechPower / Math.max(keptPower, MIN_POWER)
  return 10 * Math.log10(Math.max(lossRatio, 1))
}

/** Returns `computeSpeechLossDb` of a whole denoised file. */
export async function measureSpeechLoss(
  services: AudioServices,
  denoised: MeasuredPcmFile
): Promise<number> {
  return computeSpeechLossDb(
    services.inferenceRuntime,
    await readMixPowers(services, denoised, getMixGains('cleaned', 0)),
    await readMixPowers(services, denoised, getMixGains('original', 0))
  )
}
