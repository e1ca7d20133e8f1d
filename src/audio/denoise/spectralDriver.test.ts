import { createTestAudioServices } from '../../../test/support/audioServices'
import type { StoreOptions } from '../../../test/support/decodedAudio'
import { denoiseChannels } from '../../../test/support/denoising'
import {
  addSignals,
  getErrorDb,
  getLevelDb,
  getSiSdrDb,
  joinSignals,
  scaleByDb,
  synthesizePinkNoise,
} from '../../../test/support/signalMath'
import { synthesizeSpeech } from '../../../test/support/signals'

const SAMPLE_RATE = 8000
const speech = synthesizeSpeech({ noiseDbfs: -Infinity })
const noisySpeech = synthesizeSpeech()

function denoise(channels: Float32Array[], options?: StoreOptions) {
  const { inferenceRuntime } = createTestAudioServices()
  return denoiseChannels(inferenceRuntime, 'spectral', channels, options)
}

function getLevelBetween(
  samples: Float32Array,
  startSec: number,
  endSec: number
) {
  return getLevelDb(
    samples.subarray(startSec * SAMPLE_RATE, endSec * SAMPLE_RATE)
  )
}

test.each([8000, 11025, 16000, 44100, 96000])(
  'speech at %i Hz gains 6 dB over its noise',
  async (sampleRate) => {
    const clean = synthesizeSpeech({ sampleRate, noiseDbfs: -Infinity })
    const noisy = synthesizeSpeech({ sampleRate })
    const [output] = await denoise([noisy], { sampleRate })
    expect(getErrorDb(clean, output)).toBeLessThan(getErrorDb(clean, noisy) - 6)
  }
)

test.each([1, 479, 481, 51761])(
  '%i frames give as many finite ones',
  async (frameCount) => {
    const input = synthesizeSpeech({ durationSec: frameCount / SAMPLE_RATE })
    const [output] = await denoise([input], { sampleFormat: 'float32' })
    expect(output.filter(Number.isFinite)).toHaveLength(frameCount)
  }
)

test('noise alone falls by at least 12 dB', async () => {
  const [output] = await denoise([synthesizePinkNoise(10 * SAMPLE_RATE, -30)])
  expect(getLevelDb(output)).toBeLessThan(-42)
})

test('the first 500 ms are attenuated like the rest', async () => {
  const [output] = await denoise([synthesizePinkNoise(10 * SAMPLE_RATE, -30)])
  const changeDb =
    getLevelBetween(output, 0, 0.5) - getLevelBetween(output, 2, 10)
  expect(Math.abs(changeDb)).toBeLessThan(3)
})

test('residual noise keeps its level across chunk boundaries', async () => {
  const [output] = await denoise([synthesizePinkNoise(95 * SAMPLE_RATE, -30)])
  const changesDb = [30, 60, 90].map((timeSec) =>
    Math.abs(
      getLevelBetween(output, timeSec - 5, timeSec) -
        getLevelBetween(output, timeSec, timeSec + 5)
    )
  )
  expect(Math.max(...changesDb)).toBeLessThan(1)
})

test('the result does not depend on the level', async () => {
  const [loud] = await denoise([noisySpeech], { sampleFormat: 'float32' })
  const [quiet] = await denoise([scaleByDb(noisySpeech, -35)], {
    sampleFormat: 'float32',
  })
  expect(getErrorDb(loud, scaleByDb(quiet, 35))).toBeLessThan(-60)
})

test('digital silence does not lower the noise estimate', async () => {
  const [output] = await denoise([
    joinSignals([noisySpeech, new Float32Array(10 * SAMPLE_RATE)]),
  ])
  expect(getSiSdrDb(speech, output.subarray(0, speech.length))).toBeGreaterThan(
    getSiSdrDb(speech, noisySpeech) + 6
  )
})

test('speech panned 6 dB to the left stays there', async () => {
  const [left, right] = await denoise(
    [0, -6].map((gainDb, seed) =>
      addSignals(
        scaleByDb(speech, gainDb),
        synthesizePinkNoise(speech.length, -38, seed)
      )
    )
  )
  expect(getLevelDb(left) - getLevelDb(right)).toBeCloseTo(6, 0)
})
