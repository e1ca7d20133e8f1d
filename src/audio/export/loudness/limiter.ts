import {
  readCells,
  type CellGrid,
  type FrameSource,
} from '@/audio/resampling/frameSource'
import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import {
  getAmplitude,
  getCellFrameCount,
  LEADING_CELL_COUNT,
  TRAILING_CELL_COUNT,
} from './constants'

export function getLimiterGrid(sampleRate: number): CellGrid {
  return {
    cellFrameCount: getCellFrameCount(sampleRate),
    leadingCellCount: LEADING_CELL_COUNT,
    trailingCellCount: TRAILING_CELL_COUNT,
  }
}

export function createAmplitudeScalar(levelDb: number): Tensor {
  return { data: Float32Array.of(getAmplitude(levelDb)), dims: [] }
}

/** Applies `gainDb`, lowered on all channels around peaks above `ceilingDbfs`. */
export function limitSource(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource,
  { gainDb, ceilingDbfs }: { gainDb: number; ceilingDbfs: number }
): FrameSource {
  const grid = getLimiterGrid(source.sampleRate)
  return {
    ...source,
    async readFrames(range) {
      const { samples } = await inferenceRuntime.runGraph('limit_peaks', {
        ...(await readCells(source, grid, range)),
        gain: createAmplitudeScalar(gainDb),
        ceiling: createAmplitudeScalar(ceilingDbfs),
      })
      return samples
    },
  }
}
