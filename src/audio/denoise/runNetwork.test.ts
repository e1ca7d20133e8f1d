import {
  createNeuralRuntime,
  readRandomWeight,
  TASK_OPTIONS,
} from '../../../test/support/denoising'
import { getErrorDb } from '../../../test/support/signalMath'
import { createRandom } from '../../../test/support/signals'
import {
  FEATURE_COUNT,
  FILTER_SIZE,
  GRU_LAYER_COUNT,
  GRU_SIZE,
  HISTORY_COUNT,
  PATHWAY_STATE_SHAPE,
} from './graphContract'
import { runNetwork } from './runNetwork'

const STEP_COUNT = 240
const floatModel = createNeuralRuntime(readRandomWeight, 'float32')
const features = new Float32Array(
  (HISTORY_COUNT + STEP_COUNT) * FEATURE_COUNT
).map(createRandom(1))
const singlePass = {
  startRow: HISTORY_COUNT,
  stepCount: STEP_COUNT,
  segmentCount: 1,
  warmUpCount: 0,
}

test('blocks with carried state equal one run over all steps', async () => {
  const [rowCount, binCount, channelCount] = PATHWAY_STATE_SHAPE
  const { filters } = await floatModel.runGraph('neural', {
    features: {
      data: features,
      dims: [1, HISTORY_COUNT + STEP_COUNT, FEATURE_COUNT],
    },
    gruState: {
      data: new Float32Array(GRU_LAYER_COUNT * GRU_SIZE),
      dims: [GRU_LAYER_COUNT, 1, GRU_SIZE],
    },
    pathwayState: {
      data: new Float32Array(rowCount * binCount * channelCount),
      dims: [1, ...PATHWAY_STATE_SHAPE],
    },
  })
  const blocks = await runNetwork(
    floatModel,
    features,
    singlePass,
    TASK_OPTIONS
  )
  expect(getErrorDb(filters.data, blocks)).toBeLessThan(-100)
})

test('a segment in a batch equals the same segment alone', async () => {
  const plan = {
    startRow: 20,
    stepCount: 200,
    segmentCount: 4,
    warmUpCount: 11,
  }
  const thirdSegment = {
    ...plan,
    startRow: 120,
    stepCount: 50,
    segmentCount: 1,
  }
  const batched = await runNetwork(floatModel, features, plan, TASK_OPTIONS)
  const alone = await runNetwork(
    floatModel,
    features,
    thirdSegment,
    TASK_OPTIONS
  )
  expect(
    getErrorDb(alone, batched.subarray(100 * FILTER_SIZE, 150 * FILTER_SIZE))
  ).toBeLessThan(-100)
})

test('int8 weights give nearly the filters of float32 weights', async () => {
  const int8Model = createNeuralRuntime(readRandomWeight, 'int8')
  const expected = await runNetwork(
    floatModel,
    features,
    singlePass,
    TASK_OPTIONS
  )
  const actual = await runNetwork(int8Model, features, singlePass, TASK_OPTIONS)
  expect(getErrorDb(expected, actual)).toBeLessThan(-40)
})
