import { createRandom } from './signals'

export function getDotProduct(left: Float32Array, right: Float32Array) {
  return left.reduce((sum, sample, index) => sum + sample * right[index], 0)
}

export function getLevelDb(samples: Float32Array) {
  const { log10 } = Math
  return 10 * log10(getDotProduct(samples, samples) / samples.length)
}

export function scaleByDb(samples: Float32Array, gainDb: number) {
  const gain = 10 ** (gainDb / 20)
  return samples.map((sample) => sample * gain)
}

export function addSignals(
  left: Float32Array,
  right: Float32Array,
  rightGain = 1
) {
  return left.map((sample, index) => sample + rightGain * right[index])
}

export function joinSignals(signals: Float32Array[]) {
  const joined = new Float32Array(
    signals.reduce((sum, { length }) => sum + length, 0)
  )
  let offset = 0
  for (const signal of signals) {
    joined.set(signal, offset)
    offset += signal.length
  }
  return joined
}

/** Returns the level of `actual − expected` relative to `expected`. */
export function getErrorDb(expected: Float32Array, actual: Float32Array) {
  return getLevelDb(addSignals(actual, expected, -1)) - getLevelDb(expected)
}

/** Returns the scale-invariant signal-to-distortion ratio. */
export function getSiSdrDb(reference: Float32Array, estimate: Float32Array) {
  const gain =
    getDotProduct(reference, estimate) / getDotProduct(reference, reference)
  return -getErrorDb(
    reference.map((sample) => sample * gain),
    estimate
  )
}

/** Returns seeded noise with a 1/f spectrum (Paul Kellet's economy filter). */
export function synthesizePinkNoise(
  frameCount: number,
  levelDb: number,
  seed = 1
) {
  const getRandom = createRandom(seed)
  let [slow, medium, fast] = [0, 0, 0]
  const noise = new Float32Array(frameCount).map(() => {
    const white = getRandom()
    slow = 0.99765 * slow + 0.099046 * white
    medium = 0.963 * medium + 0.2965164 * white
    fast = 0.57 * fast + 1.0526913 * white
    return slow + medium + fast + 0.1848 * white
  })
  return scaleByDb(noise, levelDb - getLevelDb(noise))
}
