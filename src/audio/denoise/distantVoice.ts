/**
 * The network takes part of a reverberant voice for noise; the spectral method
 * keeps all of it. A chunk that lost speech becomes a blend of the two.
 */
import type { PcmSamples } from '@/services/audioCodecs'
import type { InferenceRuntime } from '@/services/inferenceRuntime'
import { splitFrames } from '../framing'
import type { DenoisedRange } from './denoiseRange'
import { computeSpeechLossDb } from '../levels/speechLoss'

/** Close voices lose under 1 dB, distant ones 2.5 dB or more. */
const MAX_SPEECH_LOSS_DB = 2
/** A chunk that kept less of its power than this held only noise. */
const MIN_KEPT_FRACTION = 10 ** (-12 / 10)
const BLOCK_SAMPLE_COUNT = 1 << 18

function getSum(values: Float32Array): number {
  let sum = 0
  for (let index = 0; index < values.length; index++) sum += values[index]
  return sum
}

/** Returns the share of the spectral result that limits the speech loss. */
export async function getSpectralWeight(
  runtime: InferenceRuntime,
  { denoisedPowers, originalPowers }: Omit<DenoisedRange, 'samples'>
): Promise<number> {
  if (getSum(denoisedPowers) <= MIN_KEPT_FRACTION * getSum(originalPowers))
    return 0
  const lossDb = await computeSpeechLossDb(
    runtime,
    denoisedPowers,
    originalPowers
  )
  if (lossDb <= MAX_SPEECH_LOSS_DB) return 0
  const keptGain = 10 ** (-lossDb / 20)
  return (10 ** (-MAX_SPEECH_LOSS_DB / 20) - keptGain) / (1 - keptGain)
}

/** Moves `samples` toward `target` by `weight`, in place. */
export async function blendSamples(
  runtime: InferenceRuntime,
  samples: PcmSamples,
  target: PcmSamples,
  weight: number
): Promise<void> {
  const sampleFormat = samples instanceof Int16Array ? 'int16' : 'float32'
  const blocks = splitFrames(samples.length, BLOCK_SAMPLE_COUNT)
  for (const { startFrame: start, frameCount: count } of blocks) {
    const { blended } = await runtime.runGraph(`neural_blend_${sampleFormat}`, {
      first: { data: samples.slice(start, start + count), dims: [count] },
      second: { data: target.slice(start, start + count), dims: [count] },
      weight: { data: Float32Array.of(weight), dims: [1] },
    })
    samples.set(blended.data as PcmSamples, start)
  }
}
