/**
 * The GRU layers, which hold two thirds of the network's multiplications. ONNX
 * Runtime has no quantized GRU, so a `Scan` spells out the recurrence.
 */
import { GRU_SIZE } from '@/audio/denoise/graphContract'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import type { Network } from './layers'

const MAX_QUANTIZED_WEIGHT = 127

/**
 * Returns the step size for the weights of one output. AVX2 adds each two
 * adjacent uint8 × int8 products in a saturating int16, so the sum of such a
 * pair of weights must fit the int8 range too.
 */
export function getQuantizationScale(weights: Float32Array): number {
  const magnitudes = weights.map((weight, index) =>
    Math.max(Math.abs(weight), Math.abs(weight + weights[index ^ 1]))
  )
  return Math.max(...magnitudes) / MAX_QUANTIZED_WEIGHT
}

/** Returns `input × weightsᵀ + bias`. `weights` has one row per output. */
function addLinear(
  { graph, precision }: Network,
  input: Value,
  weights: Float32Array,
  bias: Float32Array
): Value {
  const outputCount = bias.length
  if (precision === 'float32') {
    const matrix = graph.addFloats(weights, [outputCount, GRU_SIZE])
    const product = graph.addNode('MatMul', [
      input,
      graph.transpose(matrix, [1, 0]),
    ])
    return graph.addNode('Add', [product, graph.addFloats(bias)])
  }

  const scales = new Float32Array(outputCount)
  const quantized = new Int8Array(weights.length)
  for (let output = 0; output < outputCount; output++) {
    const row = weights.subarray(output * GRU_SIZE, (output + 1) * GRU_SIZE)
    scales[output] = getQuantizationScale(row)
    row.forEach((weight, index) => {
      quantized[index * outputCount + output] = Math.round(
        weight / scales[output]
      )
    })
  }
  return graph.addNode('com.microsoft.DynamicQuantizeMatMul', [
    input,
    graph.addConstant('int8', quantized, [GRU_SIZE, outputCount]),
    graph.addFloats(scales),
    '',
    graph.addFloats(bias),
  ])
}

/**
 * Returns the terms of the update and reset gates, and the term of the
 * candidate state, that `input` contributes through one of a GRU's matrices.
 */
function addGateTerms(
  network: Network,
  input: Value,
  layerName: string,
  matrix: 'input' | 'recurrent'
): [gates: Value, candidate: Value] {
  const matrixIndex = matrix === 'input' ? 0 : 1
  const { readWeight } = network
  const weights = readWeight(layerName, 1 + matrixIndex, [
    1,
    3 * GRU_SIZE,
    GRU_SIZE,
  ])
  const biases = readWeight(layerName, 3, [1, 6 * GRU_SIZE]).subarray(
    matrixIndex * 3 * GRU_SIZE
  )
  const addRows = (start: number, end: number): Value =>
    addLinear(
      network,
      input,
      weights.subarray(start * GRU_SIZE, end * GRU_SIZE),
      biases.subarray(start, end)
    )
  return [addRows(0, 2 * GRU_SIZE), addRows(2 * GRU_SIZE, 3 * GRU_SIZE)]
}

/** One step of ONNX's GRU with `linear_before_reset`. */
function buildStepGraph(network: Network, layerName: string): GraphBuilder {
  const graph = new GraphBuilder('step_')
  const shape = ['segment', GRU_SIZE]
  const state = graph.addInput('state', 'float32', shape)
  const inputGates = graph.addInput('inputGates', 'float32', [
    'segment',
    2 * GRU_SIZE,
  ])
  const inputCandidate = graph.addInput('inputCandidate', 'float32', shape)
  const [stateGates, stateCandidate] = addGateTerms(
    { ...network, graph },
    state,
    layerName,
    'recurrent'
  )

  const gates = graph.addNode('Sigmoid', [
    graph.addNode('Add', [inputGates, stateGates]),
  ])
  const [update, reset] = graph.addMultiOutputNode('Split', [gates], 2, {
    axis: 1,
    num_outputs: 2,
  })
  const candidate = graph.addNode('Tanh', [
    graph.addNode('Add', [
      inputCandidate,
      graph.addNode('Mul', [reset, stateCandidate]),
    ]),
  ])
  const nextState = graph.addNode('Add', [
    candidate,
    graph.addNode('Mul', [update, graph.addNode('Sub', [state, candidate])]),
  ])
  graph.addOutput('nextState', 'float32', shape, nextState)
  graph.addOutput('output', 'float32', shape, nextState)
  return graph
}

/** Runs `[step, segment, GRU_SIZE]` through a GRU, from `state` on. */
export function addGru(
  network: Network,
  input: Value,
  state: Value,
  layerName: string
): { output: Value; nextState: Value } {
  const [nextState, output] = network.graph.addMultiOutputNode(
    'Scan',
    [state, ...addGateTerms(network, input, layerName, 'input')],
    2,
    { body: buildStepGraph(network, layerName), num_scan_inputs: 2 }
  )
  return { output, nextState }
}
