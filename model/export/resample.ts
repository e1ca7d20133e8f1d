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

/** A Farrow resampler; `resampleSource` describes its inputs. */
export function buildResampleGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const source = graph.addInput('source', 'float32', [
    'channels',
    'sourceFrames',
  ])
  const coefficients = graph.addInput('coefficients', 'float32', [
    TERM_COUNT,
    1,
    'taps',
  ])
  const [firstPosition, frameCount, sourceRate, targetRate] = [
    'firstPosition',
    'frameCount',
    'sourceRate',
    'targetRate',
  ].map((name) => graph.cast(graph.addInput(name, 'int32', []), 'int64'))

  const endPosition = graph.addNode('Add', [
    firstPosition,
    graph.addNode('Mul', [frameCount, sourceRate]),
  ])
  const positions = graph.addNode('Range', [
    firstPosition,
    endPosition,
    sourceRate,
  ])
  const sourceFrames = graph.addNode('Div', [positions, targetRate])
  const remainders = graph.addNode('Sub', [
    positions,
    graph.addNode('Mul', [sourceFrames, targetRate]),
  ])
  const fractions = graph.addNode('Div', [
    graph.cast(remainders, 'float32'),
    graph.cast(targetRate, 'float32'),
  ])
  const centeredFractions = graph.addNode('Sub', [
    graph.addNode('Add', [fractions, fractions]),
    graph.addScalar(1),
  ])
  const basis = addChebyshevBasis(
    graph,
    graph.reshape(centeredFractions, [1, -1])
  )

  const filtered = graph.addNode('Conv', [
    graph.reshape(source, [0, 1, -1]),
    coefficients,
  ])
  // Gather copies whole rows much faster than single samples.
  const rows = graph.addNode('Gather', [
    graph.transpose(filtered, [2, 0, 1]),
    sourceFrames,
  ])
  const terms = graph.addNode('Mul', [graph.transpose(rows, [1, 2, 0]), basis])
  const samples = graph.addNode('ReduceSum', [terms, graph.addIntegers([1])], {
    keepdims: 0,
  })
  graph.addOutput('samples', 'float32', ['channels', 'frames'], samples)
  return graph
}
