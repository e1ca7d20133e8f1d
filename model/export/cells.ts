import type { GraphBuilder, Value } from '../onnx/graphBuilder'

/** Adds the `cells` input of `readCells`: [channel, cell, frame]. */
export function addCellsInput(graph: GraphBuilder): Value {
  return graph.addInput('cells', 'float32', ['channels', 'cells', 'cellFrames'])
}

/**
 * Multiplies `cells` by a gain that moves linearly between `boundaryGains`,
 * which is [channel or 1, cell + 1, 1].
 */
export function addGainRamp(
  graph: GraphBuilder,
  cells: Value,
  boundaryGains: Value
): Value {
  const frameCount = graph.cast(
    graph.addNode('Squeeze', [graph.addNode('Shape', [cells], { start: 2 })]),
    'float32'
  )
  const [zero, one] = [graph.addScalar(0), graph.addScalar(1)]
  const frameIndices = graph.addNode('Range', [zero, frameCount, one])
  const endWeights = graph.reshape(
    graph.addNode('Div', [frameIndices, frameCount]),
    [1, -1]
  )
  const startWeights = graph.addNode('Sub', [one, endWeights])
  const gainPairs = graph.concat(
    [graph.slice(boundaryGains, 1, 0, -1), graph.slice(boundaryGains, 1, 1)],
    2
  )
  const weights = graph.concat([startWeights, endWeights], 0)
  const gains = graph.addNode('MatMul', [gainPairs, weights])
  return graph.addNode('Mul', [cells, gains])
}

/** Outputs the frames of `cells` between the bounds that `readCells` returns. */
export function addRangeOutput(graph: GraphBuilder, cells: Value): void {
  const samples = graph.addNode('Slice', [
    graph.reshape(cells, [0, -1]),
    graph.cast(graph.addInput('startFrame', 'int32', [1]), 'int64'),
    graph.cast(graph.addInput('endFrame', 'int32', [1]), 'int64'),
    graph.addIntegers([1]),
  ])
  graph.addOutput('samples', 'float32', ['outputChannels', 'frames'], samples)
}
