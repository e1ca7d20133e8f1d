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
