import type { InferenceRuntime } from '@/services/inferenceRuntime'
import { getHopFrameCount } from '../framing'
import { countOccupiedBands } from './bands'
import type { MethodDriver } from './denoiseMethod'
import { getDownmixWeights } from './downmix'
import { FILTER_SIZE, HISTORY_COUNT, LOOKAHEAD_COUNT } from './graphContract'
import { createNeuralStages } from './neuralStages'
import { runNetwork } from './runNetwork'

const WARM_UP_STEP_COUNT = 50
/** The start of a recording warms up on other audio, which must include speech. */
const FIRST_WARM_UP_STEP_COUNT = 200
const MAX_SEGMENT_COUNT = 6
const MIN_SEGMENT_STEP_COUNT = 500
/** The feature rows that precede the excerpt's first STFT frame. */
const PREFIX_ROW_COUNT = FIRST_WARM_UP_STEP_COUNT + HISTORY_COUNT

/**
 * Returns the STFT frame of each feature row. The prefix is the excerpt's end,
 * and the lookahead repeats the last frame.
 */
function planFeatureRows(frameCount: number): Int32Array {
  const rowCount = PREFIX_ROW_COUNT + frameCount + LOOKAHEAD_COUNT
  return new Int32Array(rowCount).map((_, row) => {
    const frame = row - PREFIX_ROW_COUNT
    if (frame >= 0) return Math.min(frame, frameCount - 1)
    // The first and the last frame are half silence.
    return Math.max(frameCount - 2 - (-frame % Math.max(frameCount - 2, 1)), 0)
  })
}

/** Runs DeepFilterNet3 on a downmix, and applies its filters to every channel. */
export function createNeuralDriver(
  runtime: InferenceRuntime,
  sampleRate: number
): MethodDriver {
  const hopFrameCount = getHopFrameCount(sampleRate)
  const stages = createNeuralStages(runtime, hopFrameCount)

  return {
    hopFrameCount,
    preparationShare: 0.85,
    async prepareFilter(excerpt, range, options) {
      const analysis = await stages.analyzeFrames(
        excerpt,
        getDownmixWeights(excerpt)
      )
      const features = await stages.computeFeatures(analysis, {
        frameIndices: planFeatureRows(analysis.frameCount),
        initialMeans: analysis.meanLevels,
        occupiedBandCount: countOccupiedBands(
          analysis.meanBandPowers,
          hopFrameCount + 1
        ),
      })
      const stepCount = range.hopCount + 1
      const plan = {
        startRow: PREFIX_ROW_COUNT + range.startHop + LOOKAHEAD_COUNT,
        stepCount,
        segmentCount: Math.min(
          MAX_SEGMENT_COUNT,
          Math.ceil(stepCount / MIN_SEGMENT_STEP_COUNT)
        ),
        warmUpCount:
          range.startHop < WARM_UP_STEP_COUNT
            ? FIRST_WARM_UP_STEP_COUNT
            : WARM_UP_STEP_COUNT,
      }
      const filters = await runNetwork(runtime, features, plan, options)
      return (block) =>
        stages.applyFilters(
          excerpt,
          block,
          filters.subarray((block.startHop - range.startHop) * FILTER_SIZE)
        )
    },
  }
}
