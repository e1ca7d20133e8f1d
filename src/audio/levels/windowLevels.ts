import type { AudioServices } from '@/services/services'
import type {
  AudioVersion,
  MeasuredPcmFile,
  RecordingAudio,
} from '../recordingAudio'
import { getDenoisedFile, getMixGains, type MixGains } from '../versionMix'
import { getWindowCount, MAX_BLOCK_WINDOWS, readLevels } from './levelFile'

/** Returns the power per window of any mix of the original and `denoised`. */
export async function readMixPowers(
  { fileStorage, inferenceRuntime }: AudioServices,
  denoised: MeasuredPcmFile,
  { originalGain, denoisedGain }: MixGains,
  startWindow = 0,
  windowCount = getWindowCount(denoised)
): Promise<Float32Array> {
  const weights = Float32Array.of(
    originalGain ** 2,
    2 * originalGain * denoisedGain,
    denoisedGain ** 2
  )
  const powers = new Float32Array(windowCount)
  for (let offset = 0; offset < windowCount; offset += MAX_BLOCK_WINDOWS) {
    const rowCount = Math.min(MAX_BLOCK_WINDOWS, windowCount - offset)
    const levels = await readLevels(
      fileStorage,
      denoised,
      'cleanup',
      startWindow + offset,
      rowCount
    )
    const outputs = await inferenceRuntime.runGraph('mix_powers', {
      levels: { data: levels, dims: [rowCount, weights.length] },
      weights: { data: weights, dims: [weights.length] },
    })
    powers.set(outputs.powers.data as Float32Array, offset)
  }
  return powers
}

/** Returns the mean square of each 20 ms window; 0 outside the recording. */
export async function readWindowPowers(
  services: AudioServices,
  audio: RecordingAudio,
  audioVersion: AudioVersion,
  startWindow = 0,
  windowCount = getWindowCount(audio.original)
): Promise<Float32Array> {
  if (audioVersion === 'original') {
    return readLevels(
      services.fileStorage,
      audio.original,
      'original',
      startWindow,
      windowCount
    )
  }
  const gains = getMixGains(audioVersion, audio.dryGain)
  const denoised = getDenoisedFile(audio)
  return readMixPowers(services, denoised, gains, startWindow, windowCount)
}
