import { createHops } from '@/audio/denoise/excerpt'
import {
  BAND_COUNT,
  FEATURE_COUNT,
  HISTORY_COUNT,
  LOOKAHEAD_COUNT,
  LOW_BIN_COUNT,
} from '@/audio/denoise/graphContract'
import { createNeuralStages } from '@/audio/denoise/neuralStages'
import { runNetwork } from '@/audio/denoise/runNetwork'
import type { InferenceRuntime } from '@/services/inferenceRuntime'
import { TASK_OPTIONS } from '../support/denoising'
import { getErrorDb, getSiSdrDb } from '../support/signalMath'
import {
  cleanMono,
  getMean,
  getShippedModel,
  loadPublishedModel,
  readAudio,
  readClips,
} from './denoiseSupport'

function createRamp(first: number, last: number, length: number) {
  return Array.from(
    { length },
    (_, index) => first + ((last - first) * index) / (length - 1)
  )
}

/** Feeds the graphs as the authors do: no level correction, fill or warm-up. */
async function denoiseAsPublished(
  runtime: InferenceRuntime,
  samples: Float32Array
) {
  const hopCount = samples.length / 480
  const format = {
    sampleRate: 48000,
    channelCount: 1,
    sampleFormat: 'float32',
  } as const
  // The authors append silence, for the lookahead of the last frames.
  const hops = {
    ...createHops(format, samples, 480),
    hopCount: hopCount + LOOKAHEAD_COUNT,
  }
  const stages = createNeuralStages(runtime, 480)
  const analysis = await stages.analyzeFrames(hops, Float32Array.of(1))
  const features = await stages.computeFeatures(analysis, {
    frameIndices: new Int32Array(analysis.frameCount).map((_, row) => row),
    relativePowers: new Float32Array(analysis.frameCount).fill(1),
    initialMeans: Float32Array.of(
      ...createRamp(-60, -90, BAND_COUNT),
      ...createRamp(1e-3, 1e-4, LOW_BIN_COUNT)
    ),
    occupiedBandCount: BAND_COUNT,
  })
  // Advancing the features drops the first two rows, and pads with zeros.
  features.fill(0, 0, HISTORY_COUNT * FEATURE_COUNT)
  const plan = {
    startRow: HISTORY_COUNT,
    stepCount: hopCount + 1,
    segmentCount: 1,
    warmUpCount: 0,
  }
  const filters = await runNetwork(runtime, features, plan, TASK_OPTIONS)
  const block = { startHop: 0, hopCount }
  return (await stages.applyFilters(hops, block, filters)).denoised.data
}

describe('fed as the stock model is', () => {
  const input = readAudio('reference/input.wav', 48000)
  const expected = readAudio('reference/expected.wav', 48000)

  test('the float32 graph matches its output within -50 dB', async () => {
    const output = await denoiseAsPublished(
      await loadPublishedModel('float32'),
      input
    )
    expect(getErrorDb(expected, output)).toBeLessThan(-50)
  })

  test('the shipped int8 graph matches its output within -35 dB', async () => {
    const output = await denoiseAsPublished(await getShippedModel(), input)
    expect(getErrorDb(expected, output)).toBeLessThan(-35)
  })
})

test.each([
  ['voicebank', 24, 16000, 9],
  ['fullband', 3, 48000, 6],
])('%s gains its pinned SI-SDR', async (name, count, sampleRate, minGainDb) => {
  const cleanClips = readClips(`${name}/clean`, count, sampleRate)
  const gainsDb = []
  for (const [index, noisy] of readClips(
    `${name}/noisy`,
    count,
    sampleRate
  ).entries()) {
    const output = await cleanMono(noisy, { sampleRate })
    gainsDb.push(
      getSiSdrDb(cleanClips[index], output) -
        getSiSdrDb(cleanClips[index], noisy)
    )
  }
  expect(getMean(gainsDb)).toBeGreaterThan(minGainDb)
})
