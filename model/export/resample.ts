import { TERM_COUNT } from '@/audio/resampling/resamplingFilter'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'

/** Evaluates the Chebyshev polynomials at `x`, [1, frame], as [term, frame]. */
function addChebyshevBasis(graph: GraphBuilder, x: Value): Value {
  const ones = graph.addNode('Expand', [
    graph.addScalar(1),
    graph.addNode('Shape', [x]),
  ])
  const doubledX = graph.addNode('Add', [x, x])
  const terms = [ones, x]
  while (terms.length < TERM_COUNT) {
    const [older, newer] = terms.slice(-2)
    const product = graph.addNode('Mul', [doubledX, newer])
    terms.push(graph.addNode('Sub', [product, older]))
  }
  return graph.concat(terms, 0)
}

/** Returns each output frame's row, and its position in that row from −1 to 1. */
function addOutputPositions(graph: GraphBuilder): {
  rowIndices: Value
  offsets: Value
} {
  const [firstPosition, positionStep, rowLength, frameCount] = [
    'firstPosition',
    'positionStep',
    'rowLength',
    'frameCount',
  ].map((name) => graph.cast(graph.addInput(name, 'int32', []), 'int64'))
  const endPosition = graph.addNode('Add', [
    firstPosition,
    graph.addNode('Mul', [frameCount, positionStep]),
  ])
  const positions = graph.addNode('Range', [
    firstPosition,
    endPosition,
    positionStep,
  ])
  const rowIndices = graph.addNode('Div', [positions, rowLength])
  const remainders = graph.addNode('Sub', [
    positions,
    graph.addNode('Mul', [rowIndices, rowLength]),
  ])
  const fractions = graph.addNode('Div', [
    graph.cast(remainders, 'float32'),
    graph.cast(rowLength, 'float32'),
  ])
  const offsets = graph.addNode('Sub', [
    graph.addNode('Add', [fractions, fractions]),
    graph.addScalar(1),
  ])
  return { rowIndices, offsets }
}

/** Runs the filter of `designResamplingFilter` for `resampleSource`. */
export function buildResampleGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const rows = graph.addInput('rows', 'float32', [
    'channels',
    'rows',
    'rowFrames',
  ])
  const coefficients = graph.addInput('coefficients', 'float32', [
    TERM_COUNT,
    'filterRows',
    'rowFrames',
  ])
  const { rowIndices, offsets } = addOutputPositions(graph)

  const rowSeries = graph.addNode('Conv', [
    graph.transpose(rows, [0, 2, 1]),
    graph.transpose(coefficients, [0, 2, 1]),
  ])
  // Gather copies a whole row's terms much faster than single values.
  const frameSeries = graph.addNode('Gather', [
    graph.transpose(rowSeries, [2, 0, 1]),
    rowIndices,
  ])
  const terms = graph.addNode('Mul', [
    graph.transpose(frameSeries, [1, 2, 0]),
    addChebyshevBasis(graph, graph.reshape(offsets, [1, -1])),
  ])
  const samples = graph.addNode('ReduceSum', [terms, graph.addIntegers([1])], {
    keepdims: 0,
  })
  graph.addOutput('samples', 'float32', ['channels', 'frames'], samples)
  return graph
}
