import {
  addSignals,
  getDotProduct,
  getLevelDb,
  getSiSdrDb,
  joinSignals,
  scaleByDb,
  synthesizePinkNoise,
} from '../support/signalMath'
import { createRandom } from '../support/signals'
import { addReverberation } from '../../bench/qualityReverberation'
import {
  addNoise,
  cleanChannels,
  cleanMono,
  getMean,
  readAudio,
  readClips,
  readSpeech,
  SAMPLE_RATE,
} from './denoiseSupport'

const sentences = readClips('voicebank/clean', 6)
const speech = joinSignals(sentences)
const noise = readAudio('noise/city.ogg')

/** Returns how much of `reference` is missing from `output`. */
function getLossDb(reference: Float32Array, output: Float32Array) {
  return (
    -20 *
    Math.log10(
      getDotProduct(reference, output) / getDotProduct(reference, reference)
    )
  )
}

/** Returns the loss of each of `parts`, after cleaning them as one noisy recording. */
async function measureLossesDb(
  parts: Float32Array[],
  snrDb: number,
  dryGain?: number
) {
  const output = await cleanMono(addNoise(joinSignals(parts), noise, snrDb), {
    dryGain,
  })
  let offset = 0
  return parts.map((part) =>
    getLossDb(part, output.subarray(offset, (offset += part.length)))
  )
}

describe('level', () => {
  test('mixtures at -20, -35 and -55 dBFS gain the same SI-SDR', async () => {
    const noisy = addNoise(speech, noise, 5)
    const scoresDb = []
    for (const levelDb of [-20, -35, -55]) {
      const output = await cleanMono(
        scaleByDb(noisy, levelDb - getLevelDb(noisy))
      )
      scoresDb.push(getSiSdrDb(speech, output))
    }
    expect(Math.max(...scoresDb) - Math.min(...scoresDb)).toBeLessThan(1)
  })

  test.each([0, 20])('speech at %i dB SNR keeps its level', async (snrDb) => {
    const output = await cleanMono(addNoise(speech, noise, snrDb))
    expect(Math.abs(getLevelDb(output) - getLevelDb(speech))).toBeLessThan(2)
  })

  test('a DC offset does not change the result', async () => {
    const noisy = addNoise(speech, noise, 5)
    const output = await cleanMono(noisy.map((sample) => sample + 0.1))
    expect(getSiSdrDb(speech, output)).toBeCloseTo(
      getSiSdrDb(speech, await cleanMono(noisy)),
      0
    )
  })
})

describe('speech is kept', () => {
  test('clean speech passes with a mean SI-SDR of 30 dB', async () => {
    const scoresDb = []
    for (const clip of readClips('voicebank/clean', 12)) {
      scoresDb.push(getSiSdrDb(clip, await cleanMono(clip)))
    }
    expect(getMean(scoresDb)).toBeGreaterThan(30)
  })

  test('a speaker 20 dB quieter than another loses at most 1.5 dB', async () => {
    const [first, second] = [sentences.slice(0, 3), sentences.slice(3)]
    const parts = first.flatMap((sentence, index) => [
      sentence,
      scaleByDb(second[index], -20),
    ])
    const lossesDb = await measureLossesDb(parts, 27)
    expect(
      getMean(lossesDb.filter((_, index) => index % 2 === 1))
    ).toBeLessThan(1.5)
  })

  test('a quieter, reverberant speaker loses at most 8 dB on average', async () => {
    const parts = sentences.map((sentence, index) =>
      index % 2 === 0
        ? sentence
        : scaleByDb(addReverberation(sentence, SAMPLE_RATE, 0), -18)
    )
    const lossesDb = await measureLossesDb(parts, 27)
    expect(
      getMean(lossesDb.filter((_, index) => index % 2 === 1))
    ).toBeLessThan(8)
  })

  test.each([
    [5, 5.5],
    [15, 3.5],
  ])(
    'a lecture from the back of the room at %i dB SNR loses at most %d dB',
    async (snrDb, maxLossDb) => {
      const lecture = addReverberation(speech, SAMPLE_RATE, -8)
      const [lossDb] = await measureLossesDb([lecture], snrDb)
      expect(lossDb).toBeLessThan(maxLossDb)
    }
  )

  test('speech between noise bursts stays within 3 dB', async () => {
    const getRandom = createRandom(1)
    const isInBurst = (index: number) =>
      index % (SAMPLE_RATE / 2) < SAMPLE_RATE / 50
    const output = await cleanMono(
      speech.map(
        (sample, index) => sample + (isInBurst(index) ? 0.4 * getRandom() : 0)
      )
    )
    const between = speech.map((sample, index) =>
      isInBurst(index) ? 0 : sample
    )
    expect(getLossDb(between, output)).toBeLessThan(3)
  })

  test('a 20 dB limit holds in every 100 ms window at -10 dB SNR', async () => {
    const noisy = addNoise(speech, noise, -10).map((sample) => sample / 4)
    const output = await cleanMono(noisy, { dryGain: 0.1 })
    const windowSize = SAMPLE_RATE / 10
    const attenuationsDb = Array.from(
      { length: noisy.length / windowSize },
      (_, index) => {
        const [before, after] = [noisy, output].map((samples) =>
          getLevelDb(
            samples.subarray(index * windowSize, (index + 1) * windowSize)
          )
        )
        return before - after
      }
    )
    expect(Math.max(...attenuationsDb)).toBeLessThan(21)
  })
})

describe('noise alone', () => {
  test.each(['city', 'rain', 'wind', 'coffee-shop'])(
    '%s falls by at least 12 dB',
    async (name) => {
      const input = readAudio(`noise/${name}.ogg`).subarray(0, 15 * SAMPLE_RATE)
      expect(
        getLevelDb(input) - getLevelDb(await cleanMono(input))
      ).toBeGreaterThan(12)
    }
  )

  async function measureAttenuationDb(limitDb: number) {
    const input = synthesizePinkNoise(5 * SAMPLE_RATE, -30)
    const output = await cleanMono(input, { dryGain: 10 ** (-limitDb / 20) })
    return getLevelDb(input) - getLevelDb(output)
  }

  test('falls by 12 dB at a 12 dB limit', async () => {
    expect(Math.abs((await measureAttenuationDb(12)) - 12)).toBeLessThan(1)
  })

  test('falls further as the limit rises', async () => {
    const attenuationsDb = await Promise.all(
      [6, 12, 24].map(measureAttenuationDb)
    )
    expect(attenuationsDb).toEqual([...attenuationsDb].sort((a, b) => a - b))
  })
})

describe('stereo', () => {
  test('speech panned 6 dB to the left stays there', async () => {
    const [left, right] = await cleanChannels(
      [0, -6].map((gainDb, seed) =>
        addSignals(
          scaleByDb(speech, gainDb),
          synthesizePinkNoise(speech.length, getLevelDb(speech) - 10, seed)
        )
      )
    )
    expect(getLevelDb(left) - getLevelDb(right)).toBeCloseTo(6, 0)
  })

  test('one speaker on each channel stays on that channel', async () => {
    const turns = [sentences[0], sentences[5]]
    const speakers = turns.map((own) =>
      joinSignals(
        turns.map((turn) =>
          turn === own ? turn : new Float32Array(turn.length)
        )
      )
    )
    const outputs = await cleanChannels(
      speakers.map((speaker, seed) =>
        addNoise(speaker, synthesizePinkNoise(speaker.length, -30, seed), 15)
      )
    )
    const scoresDb = outputs.map((output, index) =>
      getSiSdrDb(speakers[index], output)
    )
    expect(Math.min(...scoresDb)).toBeGreaterThan(15)
  })
})

describe('sample rate', () => {
  test.each([8000, 11025, 44100, 96000])(
    'speech at %i Hz keeps its level',
    async (sampleRate) => {
      const clean = readSpeech(2, sampleRate)
      const output = await cleanMono(
        addNoise(clean, readAudio('noise/city.ogg', sampleRate), 5),
        { sampleRate }
      )
      expect(Math.abs(getLevelDb(output) - getLevelDb(clean))).toBeLessThan(2)
    }
  )

  test('sibilants above 8 kHz stay within 3 dB at 25 dB SNR', async () => {
    const [clean] = readClips('fullband/clean', 1, 48000)
    const output = await cleanMono(
      addNoise(clean, readAudio('noise/city.ogg', 48000), 25),
      { sampleRate: 48000 }
    )
    // A windowed-sinc band-pass filter from 8 to 16 kHz.
    const kernel = new Float32Array(64).map((_, tap) => {
      const angle = (Math.PI * (tap - 31.5)) / 3
      return (
        ((Math.sin(2 * angle) - Math.sin(angle)) / angle) *
        Math.sin((Math.PI * tap) / 63) ** 2
      )
    })
    const getBandLevelDb = (samples: Float32Array) =>
      getLevelDb(
        samples
          .subarray(64)
          .map((_, index) => getDotProduct(kernel, samples.subarray(index)))
      )
    expect(
      Math.abs(getBandLevelDb(output) - getBandLevelDb(clean))
    ).toBeLessThan(3)
  })
})
