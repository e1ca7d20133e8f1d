import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  decodeChannels,
  storeCleanedAudio,
  type StoreOptions,
} from '../../../test/support/decodedAudio'
import { synthesizeSpeech } from '../../../test/support/signals'
import { measureCleanedNoiseFloor, measureNoise } from './noiseAnalysis'

const SAMPLE_RATE = 8000
const speech = synthesizeSpeech({ durationSec: 16 })

async function measureChannels(
  channels: Float32Array[],
  options?: StoreOptions
) {
  const services = createTestAudioServices()
  return measureNoise(
    services,
    await decodeChannels(services, channels, options)
  )
}

function insertZeros(
  samples: Float32Array,
  index: number,
  durationSec: number
) {
  const zeroCount = durationSec * SAMPLE_RATE
  const result = new Float32Array(samples.length + zeroCount)
  result.set(samples.subarray(0, index))
  result.set(samples.subarray(index), index + zeroCount)
  return result
}

async function expectSpeechLevels(channels: Float32Array[]) {
  const expected = await measureChannels([speech])
  expect(await measureChannels(channels)).toEqual({
    noiseFloorDbfs: expect.closeTo(expected.noiseFloorDbfs, 1),
    snrDb: expect.closeTo(expected.snrDb, 1),
    isSilent: false,
  })
}

test.each([8000, 22_050, 96_000])(
  'the floor and the SNR are the 10th and 90th percentiles of 20 ms levels at %i Hz',
  async (sampleRate) => {
    // 101 windows, at −70 to −20 dBFS in steps of 0.5 dB.
    const windowFrameCount = 2 * Math.round(sampleRate / 100)
    const samples = Float32Array.from(
      { length: 101 * windowFrameCount },
      (_, index) => {
        const levelDbfs = -70 + 0.5 * Math.floor(index / windowFrameCount)
        return (-1) ** index * 10 ** (levelDbfs / 20)
      }
    )

    expect(
      await measureChannels([samples], { sampleRate, sampleFormat: 'float32' })
    ).toEqual({
      noiseFloorDbfs: expect.closeTo(-65),
      snrDb: expect.closeTo(40),
      isSilent: false,
    })
  }
)

test('a recording shorter than a window is measured at its own level', async () => {
  const { noiseFloorDbfs } = await measureChannels([Float32Array.of(0.1, -0.1)])

  expect(noiseFloorDbfs).toBeCloseTo(-20)
})

test.each([0.5, 10])(
  '%d s of zeros are silent, with finite levels',
  async (durationSec) => {
    expect(
      await measureChannels([new Float32Array(durationSec * SAMPLE_RATE)])
    ).toEqual({
      noiseFloorDbfs: -120,
      snrDb: 0,
      isSilent: true,
    })
  }
)

test.each([
  ['the start', 0],
  ['an offset inside a window', 40_001],
  ['the end', speech.length],
])('2 s of zeros, 11% of a recording, are left out at %s', (_, index) =>
  expectSpeechLevels([insertZeros(speech, index, 2)])
)

test('short runs of zeros, as a noise gate leaves, count as −120 dBFS', async () => {
  const gated = insertZeros(insertZeros(speech, 80_000, 1.9), 0, 1.9)

  expect((await measureChannels([gated])).noiseFloorDbfs).toBe(-120)
})

test('a DC offset is not noise', () =>
  expectSpeechLevels([speech.map((sample) => sample + 0.1)]))

test('a DC offset does not hide digital silence', () =>
  expectSpeechLevels([
    insertZeros(
      speech.map((sample) => sample + 0.1),
      40_000,
      8
    ),
  ]))

test('a dead channel does not lower the levels', () =>
  expectSpeechLevels([new Float32Array(speech.length), speech]))

test('a channel with only faint hiss does not lower the levels', () =>
  expectSpeechLevels([
    speech,
    synthesizeSpeech({
      durationSec: 16,
      speechDbfs: -Infinity,
      noiseDbfs: -80,
    }),
  ]))

test('channels of opposite polarity do not cancel', () =>
  expectSpeechLevels([speech, speech.map((sample) => -sample)]))

test('the floor of Cleaned falls by the attenuation limit', async () => {
  const services = createTestAudioServices()
  const noise = synthesizeSpeech({ speechDbfs: -Infinity })
  const audio = await storeCleanedAudio(
    services,
    [insertZeros(noise, 0, 2)],
    [new Float32Array(5 * SAMPLE_RATE)],
    { dryGain: 0.1 }
  )
  const { noiseFloorDbfs } = await measureNoise(services, audio.original)

  expect(await measureCleanedNoiseFloor(services, audio)).toBeCloseTo(
    noiseFloorDbfs - 20
  )
})
