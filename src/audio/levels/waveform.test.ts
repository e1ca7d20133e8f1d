import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  decodeChannels,
  storeCleanedAudio,
} from '../../../test/support/decodedAudio'
import { createRandom, synthesizeSpeech } from '../../../test/support/signals'
import { getBytes } from '../pcm'
import { readWaveform } from './waveform'

const BAR_COUNT = 60

async function readOriginalWaveform(samples: Float32Array) {
  const services = createTestAudioServices()
  const original = await decodeChannels(services, [samples], {
    sampleFormat: 'float32',
  })
  return readWaveform(
    services,
    { original, denoised: null, dryGain: 1 },
    BAR_COUNT
  )
}

async function readCleanedWaveform() {
  const services = createTestAudioServices()
  const [original, denoised] = [-30, -80].map((noiseDbfs) => [
    synthesizeSpeech({ durationSec: 5, noiseDbfs }),
  ])
  return readWaveform(
    services,
    await storeCleanedAudio(services, original, denoised),
    BAR_COUNT
  )
}

test('a quiet recording has the shape of a loud one', async () => {
  const speech = synthesizeSpeech({ durationSec: 5 })

  const loud = await readOriginalWaveform(speech)
  const quiet = await readOriginalWaveform(speech.map((sample) => sample / 100))

  expect(quiet.original).toEqual(
    loud.original.map((height) => expect.closeTo(height))
  )
})

test('one bang does not flatten the speech', async () => {
  const samples = synthesizeSpeech({
    durationSec: 5,
    speechDbfs: -40,
    noiseDbfs: -55,
  })
  samples.set(synthesizeSpeech({ durationSec: 0.05, noiseDbfs: -6 }), 8000)

  const { original } = await readOriginalWaveform(samples)

  expect(original.filter((height) => height > 0.6).length).toBeGreaterThan(
    BAR_COUNT / 4
  )
})

test('3 hours of even speech still show syllables and pauses', async () => {
  const services = createTestAudioServices()
  const shortFile = await decodeChannels(services, [new Float32Array(1)])
  const original = { ...shortFile, frameCount: 10_800 * 8000 }
  const getRandom = createRandom(1)
  const powers = new Float32Array(540_000)
  for (let start = 0; start < powers.length; start += 15) {
    powers.fill(getRandom() > -0.3 ? 1e-2 : 1e-4, start, start + 15)
  }
  await services.fileStorage.writeBytes(original.levelsUri, 0, getBytes(powers))

  const waveform = await readWaveform(
    services,
    { original, denoised: null, dryGain: 1 },
    BAR_COUNT
  )

  expect(Math.min(...waveform.original)).toBeLessThan(0.5)
  expect(Math.max(...waveform.original)).toBe(1)
})

test('Cleaned drops in the pauses, where Original shows the noise', async () => {
  const { original, cleaned } = await readCleanedWaveform()

  expect(Math.min(...original)).toBeGreaterThan(0.25)
  expect(Math.min(...cleaned)).toBeLessThan(0.02)
})

test("Removed shows steady noise as an even band on Original's scale", async () => {
  const { original, removed } = await readCleanedWaveform()

  expect(removed).toEqual(
    Array(BAR_COUNT).fill(expect.closeTo(Math.min(...original), 1))
  )
})

test('before cleaning, Cleaned equals Original and nothing is removed', async () => {
  const { original, cleaned, removed } =
    await readOriginalWaveform(synthesizeSpeech())

  expect({ cleaned, removed }).toEqual({
    cleaned: original,
    removed: Array(BAR_COUNT).fill(0),
  })
})

test('silence with fewer windows than bars is flat', async () => {
  const { original } = await readOriginalWaveform(new Float32Array(200))

  expect(original).toEqual(Array(BAR_COUNT).fill(0))
})
