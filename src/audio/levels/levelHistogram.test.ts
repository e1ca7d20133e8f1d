import { createTestAudioServices } from '../../../test/support/audioServices'
import { createRandom } from '../../../test/support/signals'
import { MAX_BLOCK_WINDOWS } from './levelFile'
import {
  buildLevelHistogram,
  countWindows,
  getPercentileDbfs,
} from './levelHistogram'

function binPowers(powers: Float32Array) {
  return buildLevelHistogram(
    createTestAudioServices().inferenceRuntime,
    powers,
    powers
  )
}

test('percentiles over several blocks are within 0.02 dB of a full sort', async () => {
  const getRandom = createRandom(1)
  const powers = Float32Array.from(
    { length: 100_001 },
    () => 10 ** (4 * getRandom() - 4)
  )

  const histogram = await binPowers(powers)

  const sorted = powers.slice().sort()
  for (const percentile of [0, 10, 50, 90, 100]) {
    const expected = 10 * Math.log10(sorted[1000 * percentile])
    expect(
      Math.abs(getPercentileDbfs(histogram, percentile) - expected)
    ).toBeLessThan(0.02)
  }
})

test.each([
  [97, 0],
  [98, 98],
])(
  'of %i silent windows across a block boundary, %i are left out',
  async (silentCount, expected) => {
    const start = MAX_BLOCK_WINDOWS - 1
    const powers = new Float32Array(MAX_BLOCK_WINDOWS + 500)
      .fill(0.01)
      .fill(0, start, start + silentCount)

    expect(powers.length - countWindows(await binPowers(powers))).toBe(expected)
  }
)
