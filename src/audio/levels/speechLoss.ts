import type { AudioServices } from '@/services/services'
import type { MeasuredPcmFile } from '../recordingAudio'
import { getMixGains } from '../versionMix'
import { rankWindows } from './rankWindows'
import { readMixPowers } from './windowLevels'

const SPEECH_FRACTION = 0.1
const NOISE_FRACTION = 0.2
const MIN_POWER = 1e-12

function getMean(values: Float32Array): number {
  let sum = 0
  for (let index = 0; index < values.length; index++) sum += values[index]
  return sum / Math.max(values.length, 1)
}

/**
 * Returns the dB of speech that denoising took, never below 0. Speech is the
 * loudest 10% of denoised windows, and noise the original in the quietest 20%.
 */
export async function measureSpeechLoss(
  services: AudioServices,
  denoised: MeasuredPcmFile
): Promise<number> {
  const { powers, originalPowers } = await rankWindows(
    services.inferenceRuntime,
    await readMixPowers(services, denoised, getMixGains('cleaned', 0)),
    await readMixPowers(services, denoised, getMixGains('original', 0))
  )
  const speechCount = Math.ceil(SPEECH_FRACTION * powers.length)
  const noiseCount = Math.ceil(NOISE_FRACTION * powers.length)
  const noisePower = getMean(originalPowers.subarray(-noiseCount))
  const speechPower =
    getMean(originalPowers.subarray(0, speechCount)) - noisePower
  const keptPower = getMean(powers.subarray(0, speechCount))
  const lossRatio = speechPower / Math.max(keptPower, MIN_POWER)
  return 10 * Math.log10(Math.max(lossRatio, 1))
}
