import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  createArraySource,
  getMaxDifference,
  readSource,
  synthesizeTone,
} from '../../../test/support/exportAudio'
import { synthesizeSpeech } from '../../../test/support/signals'
import { downmixSource } from './downmix'

const speech = synthesizeSpeech()

function downmix(...channels: Float32Array[]) {
  return downmixSource(
    createTestAudioServices().inferenceRuntime,
    createArraySource(channels, 8000)
  )
}

test('unrelated channels are averaged', async () => {
  const tone = synthesizeTone(1000, 8000, { durationSec: 3 })

  const actual = await readSource(downmix(speech, tone))

  const expected = speech.map((sample, frame) => (sample + tone[frame]) / 2)
  expect(getMaxDifference(actual, expected)).toBeLessThan(1e-6)
})

test('channels of opposite polarity do not cancel', async () => {
  const actual = await readSource(
    downmix(
      speech,
      speech.map((sample) => -sample)
    )
  )

  expect(getMaxDifference(actual, speech)).toBeLessThan(1e-6)
})

test('a silent first channel keeps the others', async () => {
  const actual = await readSource(
    downmix(new Float32Array(speech.length), speech)
  )

  expect(
    getMaxDifference(
      actual,
      speech.map((sample) => sample / 2)
    )
  ).toBeLessThan(1e-6)
})

test('a frame near a change of polarity has the same value in any range', async () => {
  const source = downmix(
    speech,
    speech.map((sample, frame) => (frame < 12_000 ? sample : -sample))
  )

  const whole = await readSource(source)
  const part = await readSource(source, 11_999, 3000)

  expect(getMaxDifference(part, whole.subarray(11_999, 14_999))).toBeLessThan(
    1e-6
  )
})
