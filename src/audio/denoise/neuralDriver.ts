import type { InferenceRuntime } from '@/services/inferenceRuntime'
import { getHopFrameCount } from '../framing'
import { countOccupiedBands } from './bands'
import type { MethodDriver } from './denoiseMethod'
import { getDownmixWeights, getLoudPower } from './downmix'
import type { HopRange } from './excerpt'
import { FILTER_SIZE, HISTORY_COUNT, LOOKAHEAD_COUNT } from './graphContract'
import { createNeuralStages } from './neuralStages'
import { runNetwork, type NetworkPlan } from './runNetwork'
import { createScratchArray } from './scratchArray'

/** With this count, a full chunk's segments are a whole number of runs. */
const WARM_UP_STEP_COUNT = 39
/** The start of a recording warms up on other audio, which must include speech. */
const FIRST_WARM_UP_STEP_COUNT = 200
const MAX_SEGMENT_COUNT = 6
const SEGMENT_STEP_COUNT = 500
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

/** Plans the steps for the STFT frames that cover the hops of `range`. */
function planSegments({ startHop, hopCount }: HopRange): NetworkPlan {
  const stepCount = hopCount + 1
  return {
    startRow: PREFIX_ROW_COUNT + startHop + LOOKAHEAD_COUNT,
    stepCount,
    segmentCount: Math.min(
      MAX_SEGMENT_COUNT,
      Math.ceil(stepCount / SEGMENT_STEP_COUNT)
    ),
    warmUpCount:
      startHop < WARM_UP_STEP_COUNT
        ? FIRST_WARM_UP_STEP_COUNT
        : WARM_UP_STEP_COUNT,
  }
}

/** Runs DeepFilterNet3 on a downmix, and applies its filters to every channel. */
export function createNeuralDriver(
  runtime: InferenceRuntime,
  sampleRate: number
): MethodDriver {
  const hopFrameCount = getHopFrameCount(sampleRate)
  const stages = createNeuralStages(runtime, hopFrameCount)
  const getFilterScratch = createScratchArray(Float32Array)

  return {
    hopFrameCount,
    preparationShare: 0.85,
    async prepareFilter(excerpt, range, options) {
      const loudPower = getLoudPower(excerpt)
      const analysis = await stages.analyzeFrames(
        excerpt,
        getDownmixWeights(excerpt, loudPower)
      )
      const relativePowers = new Float32Array(analysis.frameCount)
      relativePowers.set(
        excerpt.windowPowers.map((power) => power / loudPower),
        1
      )
      const features = await stages.computeFeatures(analysis, {
        frameIndices: planFeatureRows(analysis.frameCount),
        relativePowers,
        initialMeans: analysis.meanLevels,
        occupiedBandCount: countOccupiedBands(
          analysis.meanBandPowers,
          hopFrameCount + 1
        ),
      })
      const plan = planSegments(range)
      const filters = getFilterScratch(plan.stepCount * FILTER_SIZE)
      await runNetwork(runtime, features, plan, options, filters)
      return (block) =>
        stages.applyFilters(
          excerpt,
          block,
          filters.subarray((block.startHop - range.startHop) * FILTER_SIZE)
        )
    },
  }
}
