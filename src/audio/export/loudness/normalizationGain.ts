import { splitFrames } from '@/audio/framing'
import {
  getBlockFrameCount,
  readCells,
  type FrameSource,
} from '@/audio/resampling/frameSource'
import type { TaskOptions } from '@/services/cancellation'
import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import {
  CANDIDATE_GAINS_DB,
  CELLS_PER_STEP,
  HISTOGRAM_BIN_COUNT,
  STEPS_PER_GATING_BLOCK,
} from './constants'
import type { Limiter } from './limiter'

const TARGET_LOUDNESS_LUFS = -16

/**
 * Returns the integrated loudness in LUFS that the limiter's output would have
 * at each of `CANDIDATE_GAINS_DB`; `-Infinity` where every block is gated.
 */
async function measureLimitedLoudness(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource,
  limiter: Limiter,
  onProgress: TaskOptions['onProgress']
): Promise<number[]> {
  const { grid, graphInputs } = limiter
  const stepFrameCount = CELLS_PER_STEP * grid.cellFrameCount
  const overlapFrameCount = (STEPS_PER_GATING_BLOCK - 1) * stepFrameCount
  const roundToSteps = (frameCount: number): number =>
    Math.max(1, Math.floor(frameCount / stepFrameCount)) * stepFrameCount
  // Each range holds the starts of gating blocks, which extend past its end.
  const ranges = splitFrames(
    roundToSteps(source.frameCount - overlapFrameCount),
    roundToSteps(getBlockFrameCount(source))
  )

  let histogram: Tensor = {
    data: new Float32Array(CANDIDATE_GAINS_DB.length * HISTOGRAM_BIN_COUNT),
    dims: [CANDIDATE_GAINS_DB.length, HISTOGRAM_BIN_COUNT],
  }
  for (const [index, { startFrame, frameCount }] of ranges.entries()) {
    const { cells } = await readCells(source, grid, {
      startFrame,
      frameCount: frameCount + overlapFrameCount,
    })
    const outputs = await inferenceRuntime.runGraph('measure_loudness', {
      ...graphInputs,
      cells,
      histogram,
    })
    histogram = outputs.nextHistogram
    onProgress((index + 1) / ranges.length)
  }
  const { loudness } = await inferenceRuntime.runGraph('gate_loudness', {
    histogram,
  })
  return Array.from(loudness.data as Float32Array)
}

/**
 * Returns the highest gain in dB that reaches the target after limiting. A
 * lower gain can reach it too, with a few bangs that gate the speech out.
 */
export async function findNormalizationGain(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource,
  limiter: Limiter,
  onProgress: TaskOptions['onProgress']
): Promise<number> {
  const loudness = await measureLimitedLoudness(
    inferenceRuntime,
    source,
    limiter,
    onProgress
  )
  const lastIndex = loudness.length - 1
  let index = lastIndex
  while (index > 0 && loudness[index] > TARGET_LOUDNESS_LUFS) index--
  if (index === lastIndex || loudness[index] > TARGET_LOUDNESS_LUFS) {
    return CANDIDATE_GAINS_DB[index]
  }
  const fraction =
    (TARGET_LOUDNESS_LUFS - loudness[index]) /
    (loudness[index + 1] - loudness[index])
  const stepDb = CANDIDATE_GAINS_DB[index + 1] - CANDIDATE_GAINS_DB[index]
  return CANDIDATE_GAINS_DB[index] + fraction * stepDb
}
