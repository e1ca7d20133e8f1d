// Shared by the loudness graphs and the code that runs them. The limiter and
// the meter both work on cells of about 1 ms.

export function getCellFrameCount(sampleRate: number): number {
  return Math.round(sampleRate / 1000)
}

/** The K-weighting filter's response is negligible after this many cells. */
export const FILTER_MEMORY_CELL_COUNT = 56

/** The limiter caps the loudness averaged over this many cells, as well as peaks. */
export const BURST_CELL_COUNT = 64

/** A peak is held for a pitch period or more, so that gain does not follow pitch. */
export const HOLD = { dbPerCell: 0, cellCount: 16 }
export const ATTACK = { dbPerCell: 1, cellCount: 64 }
export const RELEASE = { dbPerCell: 0.12, cellCount: 512 }

/** The context on which a cell's gain depends. Oversampling adds the last cell. */
export const LEADING_CELL_COUNT =
  FILTER_MEMORY_CELL_COUNT +
  BURST_CELL_COUNT +
  HOLD.cellCount +
  RELEASE.cellCount
export const TRAILING_CELL_COUNT = ATTACK.cellCount + 1

/** ITU-R BS.1770 gates blocks of 400 ms that start every 100 ms. */
export const CELLS_PER_STEP = 100
export const STEPS_PER_GATING_BLOCK = 4

export const HISTOGRAM_BIN_COUNT = 800

/** The gains for which loudness is measured: −30 to +60 dB. */
export const CANDIDATE_GAINS_DB = Array.from(
  { length: 91 },
  (_, index) => index - 30
)

export function getAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20)
}
