import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { DEFAULT_STRENGTH, getDryGain } from '@/audio/cleanupSettings'
import type { Precision } from '../../model/denoise/layers'
import { readPublishedGraphs } from '../../model/denoise/modelArchive'
import { createWeightReader } from '../../model/denoise/weights'
import { createNeuralRuntime, denoiseChannels } from '../support/denoising'
import { addSignals, getLevelDb, joinSignals } from '../support/signalMath'
import { decodeWithFfmpeg } from './exportSupport'

export const SAMPLE_RATE = 16000

function getDataPath(relativePath: string) {
  const directory = process.env.EVALUATION_DATA_DIRECTORY
  if (!directory) throw new Error('EVALUATION_DATA_DIRECTORY is not set')
  return join(directory, relativePath)
}

/** Decodes a file of the evaluation data to mono. */
export function readAudio(relativePath: string, sampleRate = SAMPLE_RATE) {
  const outputArguments = ['-ac', '1', '-ar', String(sampleRate), '-t', '100']
  return decodeWithFfmpeg(getDataPath(relativePath), outputArguments)
}

/** Returns `count` clips of a directory, evenly spread over its sorted names. */
export function readClips(
  directory: string,
  count: number,
  sampleRate = SAMPLE_RATE
) {
  const names = readdirSync(getDataPath(directory)).sort()
  return Array.from({ length: count }, (_, index) =>
    readAudio(
      join(directory, names[Math.floor((index * names.length) / count)]),
      sampleRate
    )
  )
}

/** Returns clean sentences, about 2.5 s each, one after the other. */
export function readSpeech(sentenceCount: number, sampleRate = SAMPLE_RATE) {
  return joinSignals(readClips('voicebank/clean', sentenceCount, sampleRate))
}

/** Adds `noise`, repeated as needed, `snrDb` below `speech`. */
export function addNoise(
  speech: Float32Array,
  noise: Float32Array,
  snrDb: number
) {
  const repeated = speech.map((_, index) => noise[index % noise.length])
  const gainDb = getLevelDb(speech) - getLevelDb(repeated) - snrDb
  return addSignals(speech, repeated, 10 ** (gainDb / 20))
}

export function getMean(values: number[]) {
  return values.reduce((sum, value) => sum + value) / values.length
}

export async function loadPublishedModel(precision?: Precision) {
  const readWeight = createWeightReader(await readPublishedGraphs())
  return createNeuralRuntime(readWeight, precision)
}

let shippedModel: ReturnType<typeof loadPublishedModel> | undefined

export function getShippedModel() {
  return (shippedModel ??= loadPublishedModel())
}

/** Returns the Cleaned version of `channels` by the neural method. */
export async function cleanChannels(
  channels: Float32Array[],
  { sampleRate = SAMPLE_RATE, dryGain = getDryGain(DEFAULT_STRENGTH) } = {}
) {
  const outputs = await denoiseChannels(
    await getShippedModel(),
    'neural',
    channels,
    {
      sampleRate,
      sampleFormat: 'float32',
    }
  )
  return outputs.map((denoised, index) =>
    addSignals(denoised, addSignals(channels[index], denoised, -1), dryGain)
  )
}

export async function cleanMono(
  samples: Float32Array,
  options?: Parameters<typeof cleanChannels>[1]
) {
  return (await cleanChannels([samples], options))[0]
}
