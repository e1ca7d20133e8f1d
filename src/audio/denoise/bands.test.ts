import { countOccupiedBands, createBandFill, createBandIndices } from './bands'
import { BAND_COUNT } from './graphContract'

/** Returns band powers that fall by 2 dB per band, as speech does. */
function createSpeechPowers() {
  return new Float32Array(BAND_COUNT).map((_, band) => 10 ** (-0.2 * band))
}

test('full-band audio occupies every band', () => {
  expect(countOccupiedBands(createSpeechPowers(), 481)).toBe(BAND_COUNT)
})

test('a low-pass filter ends the occupied bands', () => {
  expect(countOccupiedBands(createSpeechPowers().fill(1e-12, 25), 481)).toBe(25)
})

test('a notch does not end the occupied bands', () => {
  const powers = createSpeechPowers().fill(1e-12, 22, 23)
  expect(countOccupiedBands(powers, 481)).toBe(BAND_COUNT)
})

test('a band centered above the Nyquist frequency is empty', () => {
  expect(countOccupiedBands(createSpeechPowers(), 81)).toBe(20)
})

test('the fill leaves full-band features unchanged', () => {
  const { data } = createBandFill(BAND_COUNT)
  expect(data).toEqual(
    data.map((_, index) => Number(index % (BAND_COUNT + 1) === 0))
  )
})

test('bins above 24 kHz belong to the top band', () => {
  const { data } = createBandIndices(961)
  expect(new Set(data.subarray(481))).toEqual(new Set([BAND_COUNT - 1]))
})
