import fc from 'fast-check'
import { createTestAudioServices } from '../../test/support/audioServices'
import {
  decodeChannels,
  storeCleanedAudio,
} from '../../test/support/decodedAudio'
import { createRandom } from '../../test/support/signals'
import { readAudioFrames } from './readAudioFrames'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 }

const scenarios = fc.record({
  seed: fc.nat(),
  channelCount: fc.integer({ min: 1, max: 8 }),
  length: fc.integer({ min: 1, max: 300 }),
  sampleFormat: fc.constantFrom('int16' as const, 'float32' as const),
  dryGain: fc.double({ min: 0, max: 1, noNaN: true }),
  range: fc.record({
    startFrame: fc.integer({ min: -50, max: 200 }),
    frameCount: fc.integer({ min: 1, max: 200 }),
  }),
})

type Scenario =
  typeof scenarios extends fc.Arbitrary<infer Value> ? Value : never

/** Returns the stored and the read samples of `range`, channel after channel. */
async function readScenario({
  seed,
  channelCount,
  length,
  range,
  ...options
}: Scenario) {
  const getRandom = createRandom(seed)
  const createChannels = () =>
    Array.from({ length: channelCount }, () =>
      Float32Array.from(
        { length },
        () => Math.trunc(getRandom() * 32767) / 32768 || 0
      )
    )
  const cutRange = (channels: Float32Array[]) =>
    channels.flatMap((samples) =>
      Array.from(
        { length: range.frameCount },
        (_, index) => samples[range.startFrame + index] ?? 0
      )
    )
  const [source, denoised] = [createChannels(), createChannels()]
  const services = createTestAudioServices()
  const audio = await storeCleanedAudio(services, source, denoised, options)
  const [original, cleaned, removed] = await Promise.all(
    (['original', 'cleaned', 'removed'] as const).map(async (audioVersion) => {
      const channels = await readAudioFrames(
        services,
        audio,
        audioVersion,
        range
      )
      return channels.flatMap((samples) => [...samples])
    })
  )
  return {
    source: cutRange(source),
    denoised: cutRange(denoised),
    original,
    cleaned,
    removed,
  }
}

function getPeak(values: number[]) {
  return Math.max(...values.map(Math.abs))
}

test('Original is the source, with zeros outside the recording', () =>
  fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { source, original } = await readScenario(scenario)

      expect(original).toEqual(source)
    }),
    PROPERTY_OPTIONS
  ))

test('Cleaned is the denoised audio plus dryGain of the difference', () =>
  fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { source, denoised, cleaned } = await readScenario(scenario)

      const errors = denoised.map(
        (sample, index) =>
          sample + scenario.dryGain * (source[index] - sample) - cleaned[index]
      )
      expect(getPeak(errors)).toBeLessThan(3e-7)
    }),
    PROPERTY_OPTIONS
  ))

test('Original − Cleaned − Removed is zero to rounding', () =>
  fc.assert(
    fc.asyncProperty(scenarios, async (scenario) => {
      const { original, cleaned, removed } = await readScenario(scenario)

      const errors = original.map(
        (sample, index) => sample - cleaned[index] - removed[index]
      )
      expect(getPeak(errors)).toBeLessThan(3e-7)
    }),
    PROPERTY_OPTIONS
  ))

test('Cleaned cannot be read before cleaning', async () => {
  const services = createTestAudioServices()
  const original = await decodeChannels(services, [new Float32Array(10)])
  const audio = { original, denoised: null, dryGain: 1 }

  await expect(
    readAudioFrames(services, audio, 'cleaned', {
      startFrame: 0,
      frameCount: 10,
    })
  ).rejects.toThrow('audio.denoised is null')
})
