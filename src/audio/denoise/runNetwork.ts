import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import {
  FEATURE_COUNT,
  FILTER_SIZE,
  GRU_LAYER_COUNT,
  GRU_SIZE,
  HISTORY_COUNT,
  PATHWAY_STATE_SHAPE,
  STEP_MULTIPLE,
} from './graphContract'

/** The steps of all segments in one run: few enough for the CPU cache. */
const BATCH_STEP_COUNT = 108

export interface NetworkPlan {
  /** The feature row of the first step whose filter is needed. */
  startRow: number
  stepCount: number
  /** A batch of segments makes the GRUs' matrix-vector products matrix products. */
  segmentCount: number
  /** The steps that each segment runs before its own, to settle its state. */
  warmUpCount: number
}

function createZeros(dims: number[]): Tensor {
  const size = dims.reduce((product, length) => product * length)
  return { data: new Float32Array(size), dims }
}

/** Returns the filters of the planned steps, `[step, FILTER_SIZE]`. */
export async function runNetwork(
  runtime: InferenceRuntime,
  features: Float32Array,
  { startRow, stepCount, segmentCount, warmUpCount }: NetworkPlan,
  { signal, onProgress }: TaskOptions
): Promise<Float32Array> {
  const segmentStepCount = Math.ceil(stepCount / segmentCount)
  const totalStepCount = warmUpCount + segmentStepCount
  const blockCount = Math.ceil(
    (segmentCount * totalStepCount) / BATCH_STEP_COUNT
  )
  const blockStepCount =
    STEP_MULTIPLE * Math.ceil(totalStepCount / blockCount / STEP_MULTIPLE)
  const rowCount = HISTORY_COUNT + blockStepCount
  const filters = new Float32Array(
    segmentCount * segmentStepCount * FILTER_SIZE
  )
  let pathwayState = createZeros([segmentCount, ...PATHWAY_STATE_SHAPE])
  let gruState = createZeros([GRU_LAYER_COUNT, segmentCount, GRU_SIZE])

  for (
    let step = -warmUpCount;
    step < segmentStepCount;
    step += blockStepCount
  ) {
    throwIfCancelled(signal)
    const batch = createZeros([segmentCount, rowCount, FEATURE_COUNT])
    for (let segment = 0; segment < segmentCount; segment++) {
      const row = startRow + segment * segmentStepCount + step - HISTORY_COUNT
      ;(batch.data as Float32Array).set(
        features.subarray(
          row * FEATURE_COUNT,
          (row + rowCount) * FEATURE_COUNT
        ),
        segment * rowCount * FEATURE_COUNT
      )
    }
    const outputs = await runtime.runGraph('neural', {
      features: batch,
      gruState,
      pathwayState,
    })
    gruState = outputs.nextGruState
    pathwayState = outputs.nextPathwayState

    const firstStep = Math.max(step, 0)
    const endStep = Math.min(step + blockStepCount, segmentStepCount)
    for (
      let segment = 0;
      segment < segmentCount && firstStep < endStep;
      segment++
    ) {
      const offset = segment * blockStepCount - step
      filters.set(
        (outputs.filters.data as Float32Array).subarray(
          (offset + firstStep) * FILTER_SIZE,
          (offset + endStep) * FILTER_SIZE
        ),
        (segment * segmentStepCount + firstStep) * FILTER_SIZE
      )
    }
    onProgress((warmUpCount + endStep) / totalStepCount)
  }
  return filters.subarray(0, stepCount * FILTER_SIZE)
}
