import { createTestAudioServices } from '../../../test/support/audioServices'
import { storeCleanedAudio } from '../../../test/support/decodedAudio'
import { synthesizeSpeech } from '../../../test/support/signals'
import { measureSpeechLoss } from './speechLoss'

const noisySpeech = synthesizeSpeech({ durationSec: 8, noiseDbfs: -22 })
const cleanSpeech = synthesizeSpeech({ durationSec: 8, noiseDbfs: -80 })

async function measureLoss(original: Float32Array, denoised: Float32Array) {
  const services = createTestAudioServices()
  const audio = await storeCleanedAudio(services, [original], [denoised])
  return measureSpeechLoss(services, audio.denoised)
}

test('removing only noise loses no speech', async () => {
  expect(await measureLoss(noisySpeech, cleanSpeech)).toBeLessThan(0.2)
})

test('halving the voice loses 6 dB', async () => {
  const halvedSpeech = cleanSpeech.map((sample) => sample / 2)

  expect(await measureLoss(noisySpeech, halvedSpeech)).toBeCloseTo(6, 0)
})

test('digital silence is not taken for the noise', async () => {
  const [original, denoised] = [noisySpeech, cleanSpeech].map((samples) =>
    samples.slice().fill(0, 0, 24_000)
  )

  expect(await measureLoss(original, denoised)).toBeLessThan(0.2)
})

test('a silent recording loses nothing', async () => {
  const zeros = new Float32Array(24_000)

  expect(await measureLoss(zeros, zeros)).toBe(0)
})
