import type { InferenceRuntime } from '@/services/inferenceRuntime'
import { readCells, type FrameSource } from './frameSource'

const CELL_DURATION_SEC = 0.05

/** A channel's polarity is decided over this many cells each side of a boundary. */
export const POLARITY_CONTEXT_CELL_COUNT = 6

/** Averages the channels, inverting those that would cancel the first one. */
export function downmixSource(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource
): FrameSource {
  if (source.channelCount === 1) return source
  const grid = {
    cellFrameCount: Math.round(CELL_DURATION_SEC * source.sampleRate),
    leadingCellCount: POLARITY_CONTEXT_CELL_COUNT,
    trailingCellCount: POLARITY_CONTEXT_CELL_COUNT,
  }
  return {
    ...source,
    channelCount: 1,
    async readFrames(range) {
      const inputs = await readCells(source, grid, range)
      const { samples } = await inferenceRuntime.runGraph('downmix', inputs)
      return samples
    },
  }
}
