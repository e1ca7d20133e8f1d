import type { DenoiseMethod } from '@/audio/cleanupSettings'
import { createDenoiser } from '@/audio/denoise/denoiser'
import { planChunks } from '@/audio/framing'
import type { AudioServices } from '@/services/services'
import { createNodeInferenceRuntime } from '../../dev/node/inferenceRuntime'
import { buildNeuralGraphs } from '../../model/denoise/graphs'
import type { Precision } from '../../model/denoise/layers'
import type { WeightReader } from '../../model/denoise/weights'
import { buildWeightlessGraphs } from '../../model/weightlessGraphs'
import { createTestAudioServices } from './audioServices'
import { decodeChannels, type StoreOptions } from './decodedAudio'
import { createRandom } from './signals'

export const TASK_OPTIONS = {
  signal: new AbortController().signal,
  onProgress: () => undefined,
}

/** Returns seeded weights, scaled so that activations keep their size. */
export const readRandomWeight: WeightReader = (
  layerName,
  inputIndex,
  shape
) => {
  const seed = [...layerName].reduce(
    (sum, letter) => (31 * sum + letter.charCodeAt(0)) | 0,
    inputIndex
  )
  const getRandom = createRandom(seed)
  const size = shape.reduce((product, length) => product * length)
  const inputCount = shape.length === 4 ? size / shape[0] : (shape[1] ?? size)
  return new Float32Array(size).map(
    () => getRandom() * Math.sqrt(3 / inputCount)
  )
}

export function createNeuralRuntime(
  readWeight: WeightReader,
  precision?: Precision
) {
  const graphs = {
    ...buildWeightlessGraphs(),
    ...buildNeuralGraphs(readWeight, precision),
  }
  return createNodeInferenceRuntime({
    readGraph: (graphName) => graphs[graphName],
    hasNeuralModel: true,
    threadCount: 1,
  })
}

/** Imports and denoises `channels`, and returns the result as floats. */
export async function denoiseChannels(
  inferenceRuntime: AudioServices['inferenceRuntime'],
  method: DenoiseMethod,
  channels: Float32Array[],
  options: StoreOptions = {}
) {
  const services = { ...createTestAudioServices(), inferenceRuntime }
  const original = await decodeChannels(services, channels, options)
  const { sampleRate, sampleFormat } = original.format
  const fullScale = sampleFormat === 'int16' ? 32768 : 1
  const denoiser = createDenoiser(services, method, original)
  const samples: number[][] = channels.map(() => [])
  for (const chunk of planChunks(original.frameCount, sampleRate)) {
    const denoised = await denoiser.denoiseChunk(chunk, TASK_OPTIONS)
    denoised.forEach((sample: number, index: number) =>
      samples[index % channels.length].push(sample / fullScale)
    )
  }
  return samples.map((channel) => Float32Array.from(channel))
}

export function getDotProduct(left: Float32Array, right: Float32Array) {
  return left.reduce((sum, sample, index) => sum + sample * right[index], 0)
}

export function getLevelDb(samples: Float32Array) {
  const { log10 } = Math
  return 10 * log10(getDotProduct(samples, samples) / samples.length)
}

export function scaleByDb(samples: Float32Array, gainDb: number) {
  const gain = 10 ** (gainDb / 20)
  return samples.map((sample) => sample * gain)
}

export function addSignals(
  left: Float32Array,
  right: Float32Array,
  rightGain = 1
) {
  return left.map((sample, index) => sample + rightGain * right[index])
}

export function joinSignals(signals: Float32Array[]) {
  const joined = new Float32Array(
    signals.reduce((sum, { length }) => sum + length, 0)
  )
  let offset = 0
  for (const signal of signals) {
    joined.set(signal, offset)
    offset += signal.length
  }
  return joined
}

/** Returns the level of `actual − expected` relative to `expected`. */
export function getErrorDb(expected: Float32Array, actual: Float32Array) {
  return getLevelDb(addSignals(actual, expected, -1)) - getLevelDb(expected)
}

/** Returns the scale-invariant signal-to-distortion ratio. */
export function getSiSdrDb(reference: Float32Array, estimate: Float32Array) {
  const gain =
    getDotProduct(reference, estimate) / getDotProduct(reference, reference)
  return -getErrorDb(
    reference.map((sample) => sample * gain),
    estimate
  )
}

/** Returns seeded noise with a 1/f spectrum (Paul Kellet's economy filter). */
export function synthesizePinkNoise(
  frameCount: number,
  levelDb: number,
  seed = 1
) {
  const getRandom = createRandom(seed)
  let [slow, medium, fast] = [0, 0, 0]
  const noise = new Float32Array(frameCount).map(() => {
    const white = getRandom()
    slow = 0.99765 * slow + 0.099046 * white
    medium = 0.963 * medium + 0.2965164 * white
    fast = 0.57 * fast + 1.0526913 * white
    return slow + medium + fast + 0.1848 * white
  })
  return scaleByDb(noise, levelDb - getLevelDb(noise))
}
