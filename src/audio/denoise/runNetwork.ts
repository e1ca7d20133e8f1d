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
const BATCH_STEP_COUNT = 180

export interface NetworkPlan {
  /** The feature row of the first step whose filter is needed. */
  startRow: number
  stepCount: number
  /** A batch of segments makes the GRUs' matrix-vector products matrix products. */
  segmentCount: number
  /** The steps that each segment runs before its own, to settle its state. */
  warmUpCount: number
}

function createZeros(dims: number[]): Tensor & { data: Float32Array } {
  const size = dims.reduce((product, length) => product * length)
  return { data: new Float32Array(size), dims }
}

/** Returns up to `rowCount` rows of a row-major matrix. */
function getRows(
  matrix: Float32Array,
  rowSize: number,
  startRow: number,
  rowCount: number
): Float32Array {
  return matrix.subarray(startRow * rowSize, (startRow + rowCount) * rowSize)
}

/** Returns the filters of the planned steps, `[step, FILTER_SIZE]`, in `filters` if given. */
export async function runNetwork(
  runtime: InferenceRuntime,
  features: Float32Array,
  { startRow, stepCount, segmentCount, warmUpCount }: NetworkPlan,
  { signal, onProgress }: TaskOptions,
  filters: Float32Array = new Float32Array(stepCount * FILTER_SIZE)
): Promise<Float32Array> {
  const segmentSize = Math.ceil(stepCount / segmentCount)
  const totalSize = warmUpCount + segmentSize
  const blockCount = Math.ceil((segmentCount * totalSize) / BATCH_STEP_COUNT)
  const blockSize =
    STEP_MULTIPLE * Math.ceil(totalSize / blockCount / STEP_MULTIPLE)
  const rowCount = HISTORY_COUNT + blockSize
  const batch = createZeros([segmentCount, rowCount, FEATURE_COUNT])
  let gruState: Tensor = createZeros([GRU_LAYER_COUNT, segmentCount, GRU_SIZE])
  let pathwayState: Tensor = createZeros([segmentCount, ...PATHWAY_STATE_SHAPE])

  // Steps count from each segment's start, so those of the warm-up are negative.
  for (let step = -warmUpCount; step < segmentSize; step += blockSize) {
    throwIfCancelled(signal)
    for (let segment = 0; segment < segmentCount; segment++) {
      const row = startRow + segment * segmentSize + step - HISTORY_COUNT
      batch.data.set(
        getRows(features, FEATURE_COUNT, row, rowCount),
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
    const endStep = Math.min(step + blockSize, segmentSize)
    for (let segment = 0; segment < segmentCount; segment++) {
      const targetRow = segment * segmentSize + firstStep
      const keptCount = Math.min(endStep - firstStep, stepCount - targetRow)
      if (keptCount <= 0) continue
      const sourceRow = segment * blockSize + firstStep - step
      filters.set(
        getRows(
          outputs.filters.data as Float32Array,
          FILTER_SIZE,
          sourceRow,
          keptCount
        ),
        targetRow * FILTER_SIZE
      )
    }
    onProgress((warmUpCount + endStep) / totalSize)
  }
  return filters
}
