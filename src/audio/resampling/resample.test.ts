import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  createArraySource,
  getMaxDifference,
  getPeak,
  readSource,
  synthesizeTone,
} from '../../../test/support/exportAudio'
import { synthesizeSpeech } from '../../../test/support/signals'
import type { FrameSource } from './frameSource'
import { resampleSource } from './resample'

const EDGE_FRAME_COUNT = 200

const RATE_PAIRS = [
  [96000, 48000],
  [96000, 16000],
  [88200, 48000],
  [44100, 16000],
  [44101, 44100],
  [22254, 22050],
  [11025, 16000],
  [8000, 16000],
  [8001, 8000],
]

function resample(source: FrameSource, targetRate: number) {
  return resampleSource(
    createTestAudioServices().inferenceRuntime,
    source,
    targetRate
  )
}

async function resampleTone(
  frequencyHz: number,
  sourceRate: number,
  targetRate: number
) {
  const tone = synthesizeTone(frequencyHz, sourceRate)
  return trimEdges(
    await readSource(
      resample(createArraySource([tone], sourceRate), targetRate)
    )
  )
}

function trimEdges(samples: Float32Array) {
  return samples.subarray(EDGE_FRAME_COUNT, -EDGE_FRAME_COUNT)
}

test.each(RATE_PAIRS)(
  'from %d to %d Hz, a tone in the passband keeps its level and phase',
  async (sourceRate, targetRate) => {
    const frequencyHz = 0.38 * Math.min(sourceRate, targetRate)

    const actual = await resampleTone(frequencyHz, sourceRate, targetRate)

    const expected = trimEdges(synthesizeTone(frequencyHz, targetRate))
    expect(getMaxDifference(actual, expected)).toBeLessThan(
      0.5 * 10 ** (-70 / 20)
    )
  }
)

test.each([
  [8150, 48000, 16000],
  [15000, 44100, 16000],
  [24500, 96000, 48000],
  [47000, 96000, 48000],
])(
  'a %d Hz tone aliases at least 70 dB down from %d to %d Hz',
  async (frequencyHz, sourceRate, targetRate) => {
    const actual = await resampleTone(frequencyHz, sourceRate, targetRate)

    expect(getPeak(actual)).toBeLessThan(0.5 * 10 ** (-70 / 20))
  }
)

test('a frame has the same value in any range', async () => {
  const speech = synthesizeSpeech({ sampleRate: 22254, durationSec: 1 })
  const source = resample(createArraySource([speech], 22254), 16000)

  const whole = await readSource(source)
  const part = await readSource(source, 7001, 333)

  expect(getMaxDifference(part, whole.subarray(7001, 7334))).toBeLessThan(1e-6)
})

test.each([44100, 95999])(
  'an impulse 3 hours into a %d Hz source has not drifted',
  async (sampleRate) => {
    const impulse = createArraySource([Float32Array.of(1)], sampleRate)
    const delayed: FrameSource = {
      ...impulse,
      readFrames: ({ startFrame, frameCount }) =>
        impulse.readFrames({
          startFrame: startFrame - 10_800 * sampleRate,
          frameCount,
        }),
    }

    const [before, center, after] = await readSource(
      resample(delayed, 16000),
      10_800 * 16000 - 1,
      3
    )

    expect(center).toBeGreaterThan(5 * before)
    expect(after).toBeCloseTo(before, 5)
  }
)

test('channels stay apart', async () => {
  const channels = [
    new Float32Array(9600),
    synthesizeTone(1000, 96000, { durationSec: 0.1 }),
  ]

  const samples = await readSource(
    resample(createArraySource(channels, 96000), 48000)
  )

  expect(getPeak(samples.subarray(0, 4800))).toBe(0)
  expect(getPeak(trimEdges(samples.subarray(4800)))).toBeCloseTo(0.5, 3)
})
