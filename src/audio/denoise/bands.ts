import type { Tensor } from '@/services/inferenceRuntime'
import { BAND_COUNT, BAND_WIDTHS } from './graphContract'

/** Bands below this one are never taken for empty: it starts at 2.9 kHz. */
const MIN_EMPTY_BAND = 18
const EMPTY_BAND_DROP_DB = 18
const FILL_DECAY_PER_BAND = 0.8

const BAND_OF_BIN = BAND_WIDTHS.flatMap((width, band) =>
  new Array<number>(width).fill(band)
)

/** Returns the matrix that averages bins into bands. Absent bins count as zero. */
export function createBandMeans(binCount: number): Tensor {
  const data = new Float32Array(BAND_COUNT * binCount)
  BAND_OF_BIN.slice(0, binCount).forEach((band, bin) => {
    data[band * binCount + bin] = 1 / BAND_WIDTHS[band]
  })
  return { data, dims: [BAND_COUNT, binCount] }
}

/** Returns each bin's band. Bins above 24 kHz belong to the top band. */
export function createBandIndices(binCount: number): Tensor {
  const data = new Int32Array(binCount).fill(BAND_COUNT - 1)
  data.set(BAND_OF_BIN.slice(0, binCount))
  return { data, dims: [binCount, 1] }
}

/** Returns the number of bands below the audio's bandwidth, from their mean powers. */
export function countOccupiedBands(
  bandPowers: Float32Array,
  binCount: number
): number {
  const dropRatio = 10 ** (-EMPTY_BAND_DROP_DB / 10)
  for (let band = MIN_EMPTY_BAND; band < BAND_COUNT; band++) {
    const centerBin = BAND_OF_BIN.indexOf(band) + BAND_WIDTHS[band] / 2
    const maxPower = Math.max(...bandPowers.subarray(band))
    if (centerBin > binCount || maxPower < dropRatio * bandPowers[band - 2]) {
      return band
    }
  }
  return BAND_COUNT
}

/**
 * Returns the matrix that continues the last occupied band's feature into the
 * empty bands. The network was trained on audio that fills them all.
 */
export function createBandFill(occupiedCount: number): Tensor {
  const data = new Float32Array(BAND_COUNT * BAND_COUNT)
  for (let band = 0; band < BAND_COUNT; band++) {
    const sourceBand = Math.min(band, occupiedCount - 1)
    data[sourceBand * BAND_COUNT + band] =
      FILL_DECAY_PER_BAND ** (band - sourceBand)
  }
  return { data, dims: [BAND_COUNT, BAND_COUNT] }
}
