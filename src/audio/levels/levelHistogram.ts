import type { InferenceRuntime, TensorMap } from '@/services/inferenceRuntime'
import { MAX_BLOCK_WINDOWS } from './levelFile'

export const MIN_LEVEL_DBFS = -120
export const BINS_PER_DB = 50
export const BIN_COUNT = -MIN_LEVEL_DBFS * BINS_PER_DB

/** The whole windows that 2 s contain at any alignment and sample rate. */
export const MIN_SILENT_RUN_WINDOWS = 98

export const HISTOGRAM_COLUMNS = [
  'counts',
  'powerSums',
  'originalPowerSums',
] as const

/**
 * Windows by ascending level: per bin, their count, their summed power and the
 * summed power of the original in the same windows.
 */
export type LevelHistogram = Record<
  (typeof HISTOGRAM_COLUMNS)[number],
  Float32Array
>

/** Bins `powers`, leaving out the original's digital silence of 2 s or more. */
export async function buildLevelHistogram(
  inferenceRuntime: InferenceRuntime,
  powers: Float32Array,
  originalPowers: Float32Array
): Promise<LevelHistogram> {
  const zeros = new Float32Array(BIN_COUNT)
  const histogram: LevelHistogram = {
    counts: zeros,
    powerSums: zeros,
    originalPowerSums: zeros,
  }
  for (let start = 0; start < powers.length; start += MAX_BLOCK_WINDOWS) {
    const end = start + MAX_BLOCK_WINDOWS
    const contextStart = Math.max(start - MIN_SILENT_RUN_WINDOWS, 0)
    const contextEnd = Math.min(end + MIN_SILENT_RUN_WINDOWS, powers.length)
    const dims = [contextEnd - contextStart]
    const inputs: TensorMap = {
      powers: { data: powers.slice(contextStart, contextEnd), dims },
      originalPowers: {
        data: originalPowers.slice(contextStart, contextEnd),
        dims,
      },
      start: { data: Int32Array.of(start - contextStart), dims: [1] },
      end: { data: Int32Array.of(end - contextStart), dims: [1] },
    }
    for (const column of HISTOGRAM_COLUMNS) {
      inputs[`previous_${column}`] = {
        data: histogram[column],
        dims: [BIN_COUNT],
      }
    }
    const outputs = await inferenceRuntime.runGraph('bin_windows', inputs)
    for (const column of HISTOGRAM_COLUMNS) {
      histogram[column] = outputs[column].data as Float32Array
    }
  }
  return histogram
}

export function countWindows({ counts }: LevelHistogram): number {
  return counts.reduce((sum, count) => sum + count, 0)
}

/** Averages a column over ranks `startRank` up to `endRank`; 0 is the quietest. */
export function getMeanPower(
  histogram: LevelHistogram,
  column: 'powerSums' | 'originalPowerSums',
  startRank: number,
  endRank = startRank + 1
): number {
  let sum = 0
  let rank = 0
  for (let bin = 0; bin < BIN_COUNT && rank < endRank; bin++) {
    const count = histogram.counts[bin]
    const overlap = Math.min(rank + count, endRank) - Math.max(rank, startRank)
    if (overlap > 0) sum += (histogram[column][bin] * overlap) / count
    rank += count
  }
  return sum / (endRank - startRank)
}

/** Returns the level in dBFS at `percentile` (0 to 100), interpolated between ranks. */
export function getPercentileDbfs(
  histogram: LevelHistogram,
  percentile: number
): number {
  const rank = (percentile / 100) * Math.max(countWindows(histogram) - 1, 0)
  const [lowerDbfs, upperDbfs] = [Math.floor(rank), Math.ceil(rank)].map(
    (wholeRank) => {
      const power = getMeanPower(histogram, 'powerSums', wholeRank)
      return Math.max(10 * Math.log10(power), MIN_LEVEL_DBFS)
    }
  )
  return lowerDbfs + (rank % 1) * (upperDbfs - lowerDbfs)
}
