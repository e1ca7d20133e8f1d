/** Lengths are in 20 ms level windows. A chunk lasts 20 to 30 s. */
const MIN_CHUNK_WINDOW_COUNT = 1000
export const MAX_CHUNK_WINDOW_COUNT = 1500

/** A pause is quiet over both 100 ms and 500 ms, which a stop consonant is not. */
const SHORT_RADIUS = 2
const LONG_RADIUS = 12

/** −120 dBFS: keeps the long span decisive where the short one is all zeros. */
const MIN_POWER = 1e-12

/** The loudest 100 ms are raised to this level; peaks lie about 12 dB higher. */
const TARGET_LEVEL_DBFS = -18
const LOUDEST_WINDOW_COUNT = 5
const MAX_GAIN_DB = 40

function sumPowers(
  powers: Float32Array,
  center: number,
  radius: number
): number {
  let sum = MIN_POWER
  for (let index = center - radius; index <= center + radius; index++) {
    sum += powers[index]
  }
  return sum
}

/**
 * Returns the length, in windows, of a chunk that ends in the deepest pause.
 * `powers` holds `MAX_CHUNK_WINDOW_COUNT` mean squares from the chunk's start.
 */
export function findCutIndex(powers: Float32Array): number {
  let cutIndex = MIN_CHUNK_WINDOW_COUNT
  let lowestCost = Infinity
  for (let index = cutIndex; index < powers.length - LONG_RADIUS; index++) {
    const cost =
      sumPowers(powers, index, SHORT_RADIUS) *
      sumPowers(powers, index, LONG_RADIUS)
    if (cost <= lowestCost) {
      lowestCost = cost
      cutIndex = index
    }
  }
  return cutIndex
}

/** Returns the linear gain, at least 1, that gives a chunk a normal speech level. */
export function getRecognitionGain(powers: Float32Array): number {
  const sortedPowers = powers.slice().sort()
  const loudPower =
    sortedPowers[Math.max(0, sortedPowers.length - LOUDEST_WINDOW_COUNT)]
  const gainDb = TARGET_LEVEL_DBFS - 10 * Math.log10(loudPower)
  return 10 ** (Math.min(Math.max(gainDb, 0), MAX_GAIN_DB) / 20)
}
