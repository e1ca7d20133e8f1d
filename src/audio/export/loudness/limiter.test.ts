import fc from 'fast-check'
import { createTestAudioServices } from '../../../../test/support/audioServices'
import {
  createArraySource,
  getMaxDifference,
  getPeak,
  readSource,
  synthesizeTone,
} from '../../../../test/support/exportAudio'
import { synthesizeSpeech } from '../../../../test/support/signals'
import { designLimiter, limitSource } from './limiter'

const CEILING = 10 ** (-2 / 20)

function limit(channels: Float32Array[], gainDb: number, sampleRate = 8000) {
  return limitSource(
    createTestAudioServices().inferenceRuntime,
    createArraySource(channels, sampleRate),
    designLimiter(sampleRate, -2),
    gainDb
  )
}

/** Returns 3 s of faint speech with a full-scale click at 1.15 s. */
function synthesizeSpeechWithClick() {
  const samples = synthesizeSpeech({ speechDbfs: -45, noiseDbfs: -70 })
  samples[9200] = 1
  return samples
}

test('no sample passes the ceiling', () =>
  fc.assert(
    fc.asyncProperty(
      fc.float32Array({
        min: -1,
        max: 1,
        noNaN: true,
        minLength: 1,
        maxLength: 300,
        size: 'max',
      }),
      fc.integer({ min: -30, max: 60 }),
      fc.integer({ min: 8000, max: 96000 }),
      async (samples, gainDb, sampleRate) => {
        const limited = await readSource(limit([samples], gainDb, sampleRate))

        expect(getPeak(limited)).toBeLessThan(CEILING + 1e-6)
      }
    ),
    { seed: 1, numRuns: 40 }
  ))

test('audio away from a peak gets the plain gain, with no delay', async () => {
  const samples = synthesizeSpeechWithClick()

  const limited = await readSource(limit([samples], 20))

  const errors = limited.map((sample, frame) => sample - 10 * samples[frame])
  expect(getPeak(errors.subarray(0, 8800))).toBeLessThan(1e-6)
  expect(getPeak(errors.subarray(11_600))).toBeLessThan(1e-6)
})

test('a steady low voice is turned down without distortion', async () => {
  const tone = synthesizeTone(83, 8000, { durationSec: 2 })

  const limited = (await readSource(limit([tone], 20))).subarray(4000, 12_000)

  const gain = getPeak(limited) / getPeak(tone)
  const expected = tone.subarray(4000, 12_000).map((sample) => gain * sample)
  expect(getMaxDifference(limited, expected)).toBeLessThan(
    0.02 * getPeak(limited)
  )
})

test('a peak on one channel lowers both alike', async () => {
  const samples = synthesizeSpeechWithClick()

  const limited = await readSource(
    limit([samples, samples.map((sample) => sample / 100)], 20)
  )

  const expected = limited
    .slice(0, samples.length)
    .map((sample) => sample / 100)
  expect(
    getMaxDifference(limited.subarray(samples.length), expected)
  ).toBeLessThan(1e-6)
})

test.each([8901, 9203, 12_005])(
  'a range from frame %d equals that part of a single pass',
  async (startFrame) => {
    const source = limit([synthesizeSpeechWithClick()], 50)

    const whole = await readSource(source)
    const part = await readSource(source, startFrame, 290)

    expect(
      getMaxDifference(part, whole.subarray(startFrame, startFrame + 290))
    ).toBeLessThan(1e-5)
  }
)
