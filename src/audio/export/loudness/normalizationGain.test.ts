import { createTestAudioServices } from '../../../../test/support/audioServices'
import {
  createArraySource,
  synthesizeTone,
} from '../../../../test/support/exportAudio'
import {
  createRandom,
  synthesizeSpeech,
} from '../../../../test/support/signals'
import { designLimiter } from './limiter'
import { findNormalizationGain } from './normalizationGain'

function findGainDb(channels: Float32Array[], sampleRate = 8000) {
  return findNormalizationGain(
    createTestAudioServices().inferenceRuntime,
    createArraySource(channels, sampleRate),
    designLimiter(sampleRate, -2),
    () => undefined
  )
}

function synthesizeToneAt(
  levelDbfs: number,
  durationSec: number,
  { sampleRate = 8000, frequencyHz = 997 } = {}
) {
  return synthesizeTone(frequencyHz, sampleRate, {
    durationSec,
    amplitude: 10 ** (levelDbfs / 20),
  })
}

// By BS.1770, a 997 Hz tone on two channels has its peak level as its loudness.
test.each([8000, 11025, 22254, 44100, 48000, 96000])(
  'a stereo tone of -23 LUFS at %d Hz needs 7 dB',
  async (sampleRate) => {
    const tone = synthesizeToneAt(-23, 2, { sampleRate })

    expect(
      Math.abs((await findGainDb([tone, tone], sampleRate)) - 7)
    ).toBeLessThan(0.3)
  }
)

test.each([
  [40, -6.3],
  [100, -1.8],
  [10000, 3.4],
])('a %d Hz tone is weighted by %d dB', async (frequencyHz, weightDb) => {
  const tone = synthesizeToneAt(-23, 2, { sampleRate: 48000, frequencyHz })

  expect(
    Math.abs((await findGainDb([tone, tone], 48000)) - (7 - weightDb))
  ).toBeLessThan(0.2)
})

test('a recording that is too loud is turned down', async () => {
  const tone = synthesizeToneAt(-3, 2)

  expect(await findGainDb([tone, tone])).toBeCloseTo(-13, 0)
})

test('passages under the relative gate do not count', async () => {
  const samples = synthesizeToneAt(-45, 30)
  samples.set(synthesizeToneAt(-23, 10))

  expect(await findGainDb([samples, samples])).toBeCloseTo(7, 0)
})

test('a few full-scale bangs barely lower the gain of faint speech', async () => {
  const speech = synthesizeSpeech({
    durationSec: 30,
    speechDbfs: -52,
    noiseDbfs: -85,
  })
  const getRandom = createRandom(1)
  const withBangs = speech.map((sample, frame) =>
    frame % 80_000 < 1600 ? getRandom() : sample
  )

  const lossDb = (await findGainDb([speech])) - (await findGainDb([withBangs]))

  expect(lossDb).toBeLessThan(1)
})

test.each([
  ['digital silence', new Float32Array(8000)],
  ['a single frame', Float32Array.of(0.5)],
])('%s has a finite gain', async (_, samples) => {
  expect(Number.isFinite(await findGainDb([samples]))).toBe(true)
})
