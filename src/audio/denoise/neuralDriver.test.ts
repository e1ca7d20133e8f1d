import type { InferenceRuntime } from '@/services/inferenceRuntime'
import {
  createNeuralRuntime,
  denoiseChannels,
  readRandomWeight,
} from '../../../test/support/denoising'
import { getErrorDb, joinSignals } from '../../../test/support/signalMath'
import { synthesizeSpeech } from '../../../test/support/signals'
import {
  BAND_COUNT,
  FILTER_SIZE,
  HISTORY_COUNT,
  LOOKAHEAD_COUNT,
  TAP_COUNT,
} from './graphContract'

const randomModel = createNeuralRuntime(readRandomWeight)

/** Returns the real pipeline around a network that only multiplies by `gain`. */
function createGainModel(gain: number): InferenceRuntime {
  const filter = new Float32Array(FILTER_SIZE).map((_, index) => {
    const coefficient = (index - BAND_COUNT) % (2 * TAP_COUNT)
    return index < BAND_COUNT || coefficient === 2 * LOOKAHEAD_COUNT ? gain : 0
  })
  return {
    hasNeuralModel: true,
    threadCount: 1,
    async runGraph(graphName, inputs) {
      if (graphName !== 'neural') return randomModel.runGraph(graphName, inputs)
      const [segmentCount, rowCount] = inputs.features.dims
      const stepCount = segmentCount * (rowCount - HISTORY_COUNT)
      const data = joinSignals(new Array(stepCount).fill(filter))
      return { filters: { data, dims: [data.length] } }
    },
  }
}

const identityModel = createGainModel(1)

/** Returns 1 s that sweeps from 100 Hz to 90% of the Nyquist frequency. */
function synthesizeChirp(sampleRate: number) {
  const sweepHz = 0.45 * sampleRate - 100
  return new Float32Array(sampleRate).map((_, index) => {
    const timeSec = index / sampleRate
    const phase = 2 * Math.PI * (100 * timeSec + (sweepHz * timeSec ** 2) / 2)
    return 0.5 * Math.sin(Math.PI * timeSec) * Math.sin(phase)
  })
}

describe('with an identity model', () => {
  test.each([8000, 11025, 16000, 22050, 22254, 44100, 48000, 96000])(
    'a chirp at %i Hz passes without delay or error',
    async (sampleRate) => {
      const chirp = synthesizeChirp(sampleRate)
      const [output] = await denoiseChannels(identityModel, 'neural', [chirp], {
        sampleRate,
      })
      expect(getErrorDb(chirp, output)).toBeLessThan(-60)
    }
  )

  test('impulses at the first and the last sample keep their indices', async () => {
    const impulses = new Float32Array(48000)
    impulses[0] = impulses[47999] = 0.5
    const [output] = await denoiseChannels(
      identityModel,
      'neural',
      [impulses],
      { sampleRate: 48000 }
    )
    const indices = [...output.keys()].filter((index) => output[index] > 0.01)
    expect(indices).toEqual([0, 47999])
  })

  test('float samples at -55 dBFS keep their resolution', async () => {
    const speech = synthesizeSpeech({ speechDbfs: -55, noiseDbfs: -90 })
    const [output] = await denoiseChannels(identityModel, 'neural', [speech], {
      sampleFormat: 'float32',
    })
    expect(getErrorDb(speech, output)).toBeLessThan(-60)
  })

  test('eight channels keep their order', async () => {
    const channels = Array.from({ length: 8 }, (_, seed) =>
      synthesizeSpeech({ seed, durationSec: 1 })
    )
    const outputs = await denoiseChannels(identityModel, 'neural', channels)
    const errorsDb = outputs.map((output, index) =>
      getErrorDb(channels[index], output)
    )
    expect(Math.max(...errorsDb)).toBeLessThan(-40)
  })

  test('audio around digital silence and chunk boundaries keeps its position', async () => {
    const input = synthesizeSpeech({ durationSec: 61 })
    input.fill(0, 0, 1234).fill(0, 80_003, 100_000).fill(0, 239_000, 243_210)
    const [output] = await denoiseChannels(identityModel, 'neural', [input])
    expect(getErrorDb(input, output)).toBeLessThan(-50)
  })

  test('a DC offset is removed up to the last sample', async () => {
    const speech = synthesizeSpeech({ durationSec: 3.004 })
    const input = speech.map((sample) => sample + 0.25)
    const [output] = await denoiseChannels(identityModel, 'neural', [input])
    expect(getErrorDb(speech, output)).toBeLessThan(-45)
  })
})

test.each(['int16', 'float32'] as const)(
  '%s output beyond full scale saturates',
  async (sampleFormat) => {
    const chirp = synthesizeChirp(8000)
    const [output] = await denoiseChannels(
      createGainModel(3),
      'neural',
      [chirp],
      { sampleFormat }
    )
    const expected = chirp.map((sample) =>
      Math.max(-1, Math.min(1, 3 * sample))
    )
    expect(getErrorDb(expected, output)).toBeLessThan(-60)
  }
)

describe('with random weights', () => {
  const speech = synthesizeSpeech({
    durationSec: 1,
    speechDbfs: -40,
    noiseDbfs: -55,
  })
  const denoise = (channels: Float32Array[]) =>
    denoiseChannels(randomModel, 'neural', channels, {
      sampleFormat: 'float32',
    })

  test.each([1, 479, 481, 51761])(
    '%i frames give as many finite ones',
    async (frameCount) => {
      const input = synthesizeSpeech({
        sampleRate: 48000,
        durationSec: frameCount / 48000,
      })
      const [output] = await denoiseChannels(randomModel, 'neural', [input], {
        sampleRate: 48000,
        sampleFormat: 'float32',
      })
      expect(output.filter(Number.isFinite)).toHaveLength(frameCount)
    }
  )

  test('the filter does not depend on the level', async () => {
    const [loud] = await denoise([speech])
    const [quiet] = await denoise([speech.map((sample) => sample / 32)])
    expect(
      getErrorDb(
        loud,
        quiet.map((sample) => sample * 32)
      )
    ).toBeLessThan(-30)
  })

  test('channels of opposite polarity get the filter of one', async () => {
    const [mono] = await denoise([speech])
    const [left] = await denoise([speech, speech.map((sample) => -sample)])
    expect(getErrorDb(mono, left)).toBeLessThan(-30)
  })

  test('digital silence before speech does not change its filter', async () => {
    const [alone] = await denoise([speech])
    const [padded] = await denoise([
      joinSignals([new Float32Array(38400), speech]),
    ])
    expect(getErrorDb(alone, padded.subarray(38400))).toBeLessThan(-30)
  })
})
