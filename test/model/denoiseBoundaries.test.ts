import {
  addSignals,
  getLevelDb,
  getSiSdrDb,
  joinSignals,
  synthesizePinkNoise,
} from '../support/signalMath'
import {
  addNoise,
  cleanMono,
  getMean,
  readAudio,
  readClips,
  readSpeech,
  SAMPLE_RATE,
} from './denoiseSupport'

const BOUNDARIES_SEC = [30, 60, 90]

function cutSeconds(samples: Float32Array, startSec: number, endSec: number) {
  return samples.subarray(startSec * SAMPLE_RATE, endSec * SAMPLE_RATE)
}

describe('with a vowel across each chunk boundary', () => {
  const speech = cutSeconds(readSpeech(44), 0, 95)
  for (const boundarySec of BOUNDARIES_SEC) {
    const passage = cutSeconds(speech, boundarySec - 2, boundarySec + 2)
    const peakIndex = passage.indexOf(passage.reduce((a, b) => Math.max(a, b)))
    const shift = peakIndex - 2 * SAMPLE_RATE
    const original = passage.slice()
    passage.forEach(
      (_, index) =>
        (passage[index] = original.at((index + shift) % passage.length))
    )
  }
  const noisy = addNoise(speech, readAudio('noise/city.ogg'), 8)
  let output: Float32Array
  /** The same audio, cleaned with no chunk or segment boundary at those times. */
  let unbroken: Float32Array

  beforeAll(async () => {
    const delayFrameCount = 3 * SAMPLE_RATE
    output = await cleanMono(noisy)
    const delayed = joinSignals([noisy.subarray(-delayFrameCount), noisy])
    unbroken = (await cleanMono(delayed)).subarray(delayFrameCount)
  })

  test('SI-SDR around the boundaries is within 0.5 dB of an unbroken pass', () => {
    const lossesDb = BOUNDARIES_SEC.map((timeSec) => {
      const [reference, expected, actual] = [speech, unbroken, output].map(
        (samples) => cutSeconds(samples, timeSec - 1, timeSec + 1)
      )
      return getSiSdrDb(reference, expected) - getSiSdrDb(reference, actual)
    })
    expect(getMean(lossesDb)).toBeLessThan(0.5)
  })

  test.each(BOUNDARIES_SEC)('the boundary at %i s has no click', (timeSec) => {
    const error = cutSeconds(
      addSignals(output, unbroken, -1),
      timeSec - 0.125,
      timeSec + 0.125
    )
    const steps = addSignals(error.subarray(1), error, -1).map(Math.abs)
    const boundaryStep = steps[error.length / 2 - 1]
    expect(boundaryStep).toBeLessThan(Math.max(...steps) / 2)
  })
})

// The network's residual of pure noise varies by that much anywhere in a chunk.
test('residual noise changes by less than 4 dB across chunk boundaries', async () => {
  const output = await cleanMono(synthesizePinkNoise(95 * SAMPLE_RATE, -30))
  const changesDb = BOUNDARIES_SEC.map((timeSec) =>
    Math.abs(
      getLevelDb(cutSeconds(output, timeSec - 2, timeSec)) -
        getLevelDb(cutSeconds(output, timeSec, timeSec + 2))
    )
  )
  expect(Math.max(...changesDb)).toBeLessThan(4)
})

test('the first 500 ms of noise are at most 3 dB louder than the rest', async () => {
  const output = await cleanMono(synthesizePinkNoise(10 * SAMPLE_RATE, -30))
  const changeDb =
    getLevelDb(cutSeconds(output, 0, 0.5)) -
    getLevelDb(cutSeconds(output, 2, 10))
  expect(changeDb).toBeLessThan(3)
})

describe('a sentence that starts abruptly', () => {
  const [clean, noisy] = ['clean', 'noisy'].map((kind) =>
    readClips(`voicebank/${kind}`, 1)[0].subarray(0.5 * SAMPLE_RATE)
  )

  test('is cleaned at sample 0 as well as later', async () => {
    const output = await cleanMono(joinSignals([noisy, noisy]))
    const firstDb = getSiSdrDb(clean, output.subarray(0, noisy.length))
    const secondDb = getSiSdrDb(clean, output.subarray(noisy.length))
    expect(Math.abs(firstDb - secondDb)).toBeLessThan(1.5)
  })

  test('is cleaned as well after digital silence', async () => {
    const output = await cleanMono(
      joinSignals([new Float32Array(12.345 * SAMPLE_RATE), noisy])
    )
    expect(getSiSdrDb(clean, output.subarray(-noisy.length))).toBeGreaterThan(
      getSiSdrDb(clean, await cleanMono(noisy)) - 0.5
    )
  })
})
