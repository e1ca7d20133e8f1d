import {
  readCells,
  type CellGrid,
  type FrameSource,
} from '@/audio/resampling/frameSource'
import type {
  InferenceRuntime,
  Tensor,
  TensorMap,
} from '@/services/inferenceRuntime'
import {
  getAmplitude,
  getCellFrameCount,
  LEADING_CELL_COUNT,
  TRAILING_CELL_COUNT,
} from './constants'
import { designKWeighting } from './kWeighting'

/** What the graphs that apply or predict the limiter need besides the audio. */
export interface Limiter {
  grid: CellGrid
  graphInputs: TensorMap
}

function createAmplitudeScalar(levelDb: number): Tensor {
  return { data: Float32Array.of(getAmplitude(levelDb)), dims: [] }
}

export function designLimiter(
  sampleRate: number,
  ceilingDbfs: number
): Limiter {
  return {
    grid: {
      cellFrameCount: getCellFrameCount(sampleRate),
      leadingCellCount: LEADING_CELL_COUNT,
      trailingCellCount: TRAILING_CELL_COUNT,
    },
    graphInputs: {
      ...designKWeighting(sampleRate),
      ceiling: createAmplitudeScalar(ceilingDbfs),
    },
  }
}

/** Applies `gainDb`, lowered on all channels around peaks and loud bursts. */
export function limitSource(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource,
  { grid, graphInputs }: Limiter,
  gainDb: number
): FrameSource {
  return {
    ...source,
    async readFrames(range) {
      const { samples } = await inferenceRuntime.runGraph('limit_peaks', {
        ...graphInputs,
        ...(await readCells(source, grid, range)),
        gain: createAmplitudeScalar(gainDb),
      })
      return samples
    },
  }
}
