/** The network's layers. Feature maps are `[segment, channel, step, bin]`. */
import type { Attributes, GraphBuilder, Value } from '../onnx/graphBuilder'
import type { WeightReader } from './weights'

export const CHANNEL_COUNT = 64

/** Of the GRU weights. The app ships `int8`; `float32` is the published model. */
export type Precision = 'int8' | 'float32'

export interface Network {
  graph: GraphBuilder
  readWeight: WeightReader
  precision: Precision
}

/** Returns the row-major tensor whose element at each index is `getWeight(...index)`. */
export function createWeights(
  [size, ...innerShape]: number[],
  getWeight: (...index: number[]) => number
): number[] {
  if (size === undefined) return [getWeight()]
  return Array.from({ length: size }, (_, first) =>
    createWeights(innerShape, (...rest) => getWeight(first, ...rest))
  ).flat()
}

/** Keeps the number of bins under a kernel of three. */
export const BIN_PADDING = { pads: [0, 1, 0, 1] }

export function addWeight(
  { graph, readWeight }: Network,
  layerName: string,
  inputIndex: number,
  shape: number[]
): Value {
  return graph.addFloats(readWeight(layerName, inputIndex, shape), shape)
}

/** Adds a published convolution that has a bias. */
export function addConv(
  network: Network,
  input: Value,
  layerName: string,
  shape: number[],
  attributes?: Attributes
): Value {
  const weight = addWeight(network, layerName, 1, shape)
  const bias = addWeight(network, layerName, 2, [shape[0]])
  return network.graph.addNode('Conv', [input, weight, bias], attributes)
}

function addPointwise(network: Network, input: Value, name: string): Value {
  const shape = [CHANNEL_COUNT, CHANNEL_COUNT, 1, 1]
  return network.graph.addNode('Relu', [addConv(network, input, name, shape)])
}

/** Adds a depthwise convolution over bins, a pointwise one and a ReLU. */
export function addSeparableConv(
  network: Network,
  input: Value,
  [depthwiseName, pointwiseName]: [string, string],
  binStride: number
): Value {
  const weight = addWeight(network, depthwiseName, 1, [CHANNEL_COUNT, 1, 1, 3])
  const depthwise = network.graph.addNode('Conv', [input, weight], {
    ...BIN_PADDING,
    group: CHANNEL_COUNT,
    strides: [1, binStride],
  })
  return addPointwise(network, depthwise, pointwiseName)
}

/**
 * Doubles the bins. ONNX Runtime's depthwise `ConvTranspose` is slow, so two
 * plain convolutions compute its even and its odd outputs.
 */
export function addSeparableUpsampling(
  network: Network,
  input: Value,
  [depthwiseName, pointwiseName]: [string, string]
): Value {
  const { graph, readWeight } = network
  const kernels = readWeight(depthwiseName, 1, [CHANNEL_COUNT, 1, 1, 3])
  const phases = [[1], [2, 0]].map((taps) => {
    const shape = [CHANNEL_COUNT, 1, 1, taps.length]
    const weights = createWeights(
      [CHANNEL_COUNT, taps.length],
      (channel, index) => kernels[3 * channel + taps[index]]
    )
    return graph.addNode('Conv', [input, graph.addFloats(weights, shape)], {
      group: CHANNEL_COUNT,
      pads: [0, 0, 0, taps.length - 1],
    })
  })
  const interleaved = graph.reshape(
    graph.transpose(graph.concat(phases, 1), [0, 2, 3, 1]),
    [0, 0, -1, CHANNEL_COUNT]
  )
  const upsampled = graph.transpose(interleaved, [0, 3, 1, 2])
  return addPointwise(network, upsampled, pointwiseName)
}

/** Adds an encoder map, scaled and rectified per channel, to a decoder map. */
export function addSkipConnection(
  network: Network,
  decoded: Value,
  encoded: Value,
  layerName: string
): Value {
  const { graph } = network
  const scaled = addConv(
    network,
    encoded,
    layerName,
    [CHANNEL_COUNT, 1, 1, 1],
    {
      group: CHANNEL_COUNT,
    }
  )
  return graph.addNode('Add', [graph.addNode('Relu', [scaled]), decoded])
}

/** Multiplies each group of the last axis of a 3-D `input` by its own matrix. */
export function addGroupedLinear(
  network: Network,
  input: Value,
  layerName: string,
  shape: [groupCount: number, inputSize: number, outputSize: number]
): Value {
  const { graph } = network
  const [groupCount, inputSize] = shape
  const groups = graph.reshape(input, [-1, groupCount, inputSize])
  const products = graph.addNode('MatMul', [
    graph.transpose(groups, [1, 0, 2]),
    addWeight(network, layerName, 1, shape),
  ])
  const outputShape = graph.concat(
    [graph.addNode('Shape', [input], { end: 2 }), graph.addIntegers([-1])],
    0
  )
  return graph.addNode('Reshape', [
    graph.transpose(products, [1, 0, 2]),
    outputShape,
  ])
}
