import {
  findCutIndex,
  getRecognitionGain,
  MAX_CHUNK_WINDOW_COUNT,
} from './chunkPlanning'

function createPowers(levelDbfs: number) {
  return new Float32Array(MAX_CHUNK_WINDOW_COUNT).fill(10 ** (levelDbfs / 10))
}

function getGainDb(powers: Float32Array) {
  return 20 * Math.log10(getRecognitionGain(powers))
}

test('a chunk ends in a pause rather than in a deeper stop consonant', () => {
  const powers = createPowers(-20).fill(1e-5, 1200, 1230).fill(1e-6, 1400, 1404)

  const cutIndex = findCutIndex(powers)

  expect(cutIndex).toBeGreaterThan(1205)
  expect(cutIndex).toBeLessThan(1225)
})

test('a silent chunk is as long as possible', () => {
  expect(findCutIndex(createPowers(-Infinity))).toBeGreaterThan(1480)
})

test('quiet speech is raised to -18 dBFS', () => {
  expect(getGainDb(createPowers(-50))).toBeCloseTo(32)
})

test('loud speech keeps its level', () => {
  expect(getGainDb(createPowers(-10))).toBe(0)
})

test('a click does not keep quiet speech from being raised', () => {
  expect(getGainDb(createPowers(-50).fill(0.5, 100, 102))).toBeCloseTo(32)
})

test('one loud word in a quiet chunk is not clipped', () => {
  expect(getGainDb(createPowers(-70).fill(0.02, 100, 115))).toBe(0)
})

test('the gain of digital silence is finite', () => {
  expect(getGainDb(createPowers(-Infinity))).toBeCloseTo(40)
})
