import type { Excerpt } from './excerpt'

const TARGET_LEVEL_DBFS = -13
const LEVEL_PERCENTILE = 99
const MAX_GAIN_DB = 60

/** Returns the power, summed over the channels, of the loud 20 ms windows. */
export function getLoudPower({ windowPowers }: Excerpt): number {
  const index = Math.floor((LEVEL_PERCENTILE / 100) * windowPowers.length)
  return windowPowers.slice().sort()[index]
}

/**
 * Returns the channel weights of the mono signal that the network analyzes.
 * Their signs keep opposite-polarity channels from cancelling, and their size
 * brings speech to the level that the network was trained on.
 */
export function getDownmixWeights(
  { format: { channelCount }, covariance }: Excerpt,
  loudPower: number
): Float32Array {
  const signs: number[] = []
  let channelPowerSum = 0
  let downmixPower = 0
  for (let channel = 0; channel < channelCount; channel++) {
    const row = covariance.subarray(channel * channelCount)
    const correlation = signs.reduce(
      (sum, sign, other) => sum + sign * row[other],
      0
    )
    signs.push(correlation < 0 ? -1 : 1)
    channelPowerSum += row[channel]
    downmixPower += row[channel] + 2 * Math.abs(correlation)
  }
  const loudDownmixPower = loudPower * (downmixPower / channelPowerSum)
  const gainDb = TARGET_LEVEL_DBFS - 10 * Math.log10(loudDownmixPower)
  const gain = 10 ** (Math.min(gainDb, MAX_GAIN_DB) / 20)
  return Float32Array.from(signs, (sign) => sign * gain)
}
