/**
 * `df_convp`: a convolution over five steps in two groups of five outputs, then
 * a pointwise one. Five outputs would leave most SIMD lanes idle, so each output
 * row holds `PATHWAY_STRIDE` consecutive steps, as extra channels.
 */
import {
  LOW_BIN_COUNT,
  PATHWAY_STATE_SHAPE,
  PATHWAY_STRIDE,
  TAP_COUNT,
} from '@/audio/denoise/graphContract'
import type { GraphBuilder, Value } from '../onnx/graphBuilder'
import { CHANNEL_COUNT, createWeights, type Network } from './layers'

const [TAIL_ROW_COUNT, , STRIDED_CHANNEL_COUNT] = PATHWAY_STATE_SHAPE
const KERNEL_SIZE = 5
const OUTPUT_COUNT = 2 * TAP_COUNT
const GROUP_COUNT = 2
const GROUP_INPUT_COUNT = CHANNEL_COUNT / GROUP_COUNT
const GROUP_OUTPUT_COUNT = OUTPUT_COUNT / GROUP_COUNT
const LANE_COUNT = STRIDED_CHANNEL_COUNT / GROUP_COUNT

/** Returns the step and the published output that a strided channel stands for. */
function locateChannel(channel: number): { step: number; output: number } {
  const lane = channel % LANE_COUNT
  const group = Math.floor(channel / LANE_COUNT)
  return {
    step: Math.floor(lane / GROUP_OUTPUT_COUNT),
    output: group * GROUP_OUTPUT_COUNT + (lane % GROUP_OUTPUT_COUNT),
  }
}

/** Returns `[segment, row, lowBin, channel]`, ending in the rows of the next block. */
function addTemporalConv({ graph, readWeight }: Network, map: Value): Value {
  const kernels = readWeight('df_dec/df_convp/df_convp.1/Conv', 1, [
    OUTPUT_COUNT,
    GROUP_INPUT_COUNT,
    KERNEL_SIZE,
    1,
  ])
  const shape = [
    STRIDED_CHANNEL_COUNT,
    GROUP_INPUT_COUNT,
    KERNEL_SIZE + PATHWAY_STRIDE - 1,
    1,
  ]
  const weights = createWeights(shape, (channel, input, row) => {
    const { step, output } = locateChannel(channel)
    const tap = row - step
    const isUsed = step < PATHWAY_STRIDE && tap >= 0 && tap < KERNEL_SIZE
    return isUsed
      ? kernels[(output * GROUP_INPUT_COUNT + input) * KERNEL_SIZE + tap]
      : 0
  })
  const rows = graph.addNode('Conv', [map, graph.addFloats(weights, shape)], {
    group: GROUP_COUNT,
    strides: [PATHWAY_STRIDE, 1],
    pads: [KERNEL_SIZE - 1, 0, TAIL_ROW_COUNT * PATHWAY_STRIDE, 0],
  })
  return graph.transpose(rows, [0, 2, 3, 1])
}

/** Adds the previous block's tail to `rows`, and outputs their own for the next. */
function addOverlap(graph: GraphBuilder, rows: Value): Value {
  const shape = ['segment', ...PATHWAY_STATE_SHAPE]
  const tail = graph.addInput('pathwayState', 'float32', shape)
  graph.addOutput(
    'nextPathwayState',
    'float32',
    shape,
    graph.slice(rows, 1, -TAIL_ROW_COUNT)
  )
  const head = graph.addNode('Add', [
    graph.slice(rows, 1, 0, TAIL_ROW_COUNT),
    tail,
  ])
  return graph.concat(
    [head, graph.slice(rows, 1, TAIL_ROW_COUNT, -TAIL_ROW_COUNT)],
    1
  )
}

/** Multiplies each row by one matrix per step, which also separates the steps. */
function addPointwiseConv({ graph, readWeight }: Network, rows: Value): Value {
  const layerName = 'df_dec/df_convp/df_convp.2/Conv'
  const matrix = readWeight(layerName, 1, [OUTPUT_COUNT, OUTPUT_COUNT, 1, 1])
  const bias = readWeight(layerName, 2, [OUTPUT_COUNT])
  const shape = [PATHWAY_STRIDE, STRIDED_CHANNEL_COUNT, OUTPUT_COUNT]
  const weights = createWeights(shape, (step, channel, output) => {
    const input = locateChannel(channel)
    return input.step === step
      ? matrix[output * OUTPUT_COUNT + input.output]
      : 0
  })
  const products = graph.addNode('MatMul', [
    graph.addNode('Unsqueeze', [rows, graph.addIntegers([2])]),
    graph.addFloats(weights, shape),
  ])
  const biases = createWeights(
    [LOW_BIN_COUNT, OUTPUT_COUNT],
    (_, output) => bias[output]
  )
  return graph.addNode('Add', [
    graph.reshape(products, [0, -1, biases.length]),
    graph.addFloats(biases),
  ])
}

/** Returns `[segment, step, lowBin × output]`. */
export function addPathway(network: Network, map: Value): Value {
  const rows = addOverlap(network.graph, addTemporalConv(network, map))
  return network.graph.addNode('Relu', [addPointwiseConv(network, rows)])
}
