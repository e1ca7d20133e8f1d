import type { AudioServices } from '@/services/services'
import type { AudioVersion, RecordingAudio } from '../recordingAudio'
import { readWindowPowers } from './windowLevels'

/** About one syllable. */
const EXCERPT_WINDOW_COUNT = 8
const EXCERPT_WEIGHT = 0.85
const MAX_WINDOWS_PER_MEAN = 128

/** The loudest bars may clip, so that one bang does not flatten the rest. */
const REFERENCE_PERCENTILE = 95
const REFERENCE_HEADROOM = 1.25
/** −80 dBFS: quieter audio is not magnified to full height. */
const MIN_FULL_SCALE_AMPLITUDE = 1e-4
/** Below 1, so that noise 20 to 30 dB under the voice stays visible. */
const HEIGHT_EXPONENT = 0.8

/** Returns the RMS of windows `start` to `end`, sampling a long range evenly. */
function getRms(powers: Float32Array, start: number, end: number): number {
  const count = Math.min(end - start, MAX_WINDOWS_PER_MEAN)
  const step = (end - start) / count
  let sum = 0
  for (let index = 0; index < count; index++) {
    sum += powers[start + Math.floor(index * step)]
  }
  return Math.sqrt(sum / count)
}

/**
 * Blends each bar's RMS with that of a short excerpt at its center. The RMS of
 * whole minutes is flat, and would hide the pauses where cleaning shows.
 */
function getBarAmplitudes(powers: Float32Array, barCount: number): number[] {
  const windowsPerBar = powers.length / barCount
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor(index * windowsPerBar)
    const count = Math.max(Math.floor((index + 1) * windowsPerBar) - start, 1)
    const excerptCount = Math.min(count, EXCERPT_WINDOW_COUNT)
    const excerptStart = start + Math.floor((count - excerptCount) / 2)
    const barRms = getRms(powers, start, start + count)
    const excerptRms = getRms(powers, excerptStart, excerptStart + excerptCount)
    return barRms + EXCERPT_WEIGHT * (excerptRms - barRms)
  })
}

function getFullScaleAmplitude(amplitudes: number[]): number {
  const sorted = [...amplitudes].sort((left, right) => left - right)
  const lastIndex = sorted.length - 1
  const reference = sorted[Math.floor((REFERENCE_PERCENTILE / 100) * lastIndex)]
  const amplitude = Math.min(REFERENCE_HEADROOM * reference, sorted[lastIndex])
  return Math.max(amplitude, MIN_FULL_SCALE_AMPLITUDE)
}

/** Returns `barCount` heights from 0 to 1 per version, on the original's scale. */
export async function readWaveform(
  services: AudioServices,
  audio: RecordingAudio,
  barCount: number
): Promise<Record<AudioVersion, number[]>> {
  async function readAmplitudes(audioVersion: AudioVersion): Promise<number[]> {
    const powers = await readWindowPowers(services, audio, audioVersion)
    return getBarAmplitudes(powers, barCount)
  }

  const original = await readAmplitudes('original')
  const cleaned = audio.denoised ? await readAmplitudes('cleaned') : original
  const removed = audio.denoised
    ? await readAmplitudes('removed')
    : original.map(() => 0)

  const fullScale = getFullScaleAmplitude(original)
  const getHeight = (amplitude: number): number =>
    Math.min(amplitude / fullScale, 1) ** HEIGHT_EXPONENT
  return {
    original: original.map(getHeight),
    cleaned: cleaned.map(getHeight),
    removed: removed.map(getHeight),
  }
}
