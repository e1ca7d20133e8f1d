import {
  createNeuralRuntime,
  readRandomWeight,
} from '../../../test/support/denoising'
import { blendSamples, getSpectralWeight } from './distantVoice'

const runtime = createNeuralRuntime(readRandomWeight)
const NOISE_POWER = 1e-4

/** Returns the powers of alternating speech and pauses, of which denoising took `lossDb`. */
function createPowers(lossDb: number) {
  const speechPowers = new Float32Array(200).map(
    (_, index) => (index % 2) * 1e-2
  )
  return {
    originalPowers: speechPowers.map((power) => power + NOISE_POWER),
    denoisedPowers: speechPowers.map(
      (power) => power * 10 ** (-lossDb / 10) + 1e-8
    ),
  }
}

test.each([
  [0.5, 0],
  [3, 0.3],
  [8, 0.66],
])(
  'a speech loss of %d dB gives the spectral result a weight of %d',
  async (lossDb, expected) => {
    expect(await getSpectralWeight(runtime, createPowers(lossDb))).toBeCloseTo(
      expected
    )
  }
)

test('fluctuating noise that the network removed is not blended back', async () => {
  expect(await getSpectralWeight(runtime, createPowers(20))).toBe(0)
})

test('blending moves each sample toward its target', async () => {
  const samples = Int16Array.of(0, 1000, -32768)
  await blendSamples(runtime, samples, Int16Array.of(400, 1000, 0), 0.25)
  expect([...samples]).toEqual([100, 1000, -24576])
})
