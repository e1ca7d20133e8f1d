import { POLARITY_CONTEXT_CELL_COUNT } from '@/audio/resampling/downmix'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { addReduction } from '../pcm/nodes'
import { addCellsInput, addGainRamp, addRangeOutput } from './cells'

/** Unrelated channels stay far above this correlation, so their sign is steady. */
const INVERSION_CORRELATION = -0.5

/** Averages `left × right` around each cell boundary: [channel, cell + 1, 1]. */
function addLocalProduct(
  graph: GraphBuilder,
  left: Value,
  right: Value
): Value {
  const products = graph.addNode('Mul', [left, right])
  const cellSums = addReduction(graph, 'ReduceSum', products, 2)
  const averages = graph.addNode(
    'AveragePool',
    [graph.reshape(cellSums, [0, 1, -1])],
    { kernel_shape: [2 * POLARITY_CONTEXT_CELL_COUNT] }
  )
  return graph.reshape(averages, [0, -1, 1])
}

export function buildDownmixGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const cells = addCellsInput(graph)
  const covariances = addLocalProduct(graph, cells, graph.slice(cells, 0, 0, 1))
  const norms = graph.addNode('Sqrt', [addLocalProduct(graph, cells, cells)])
  const thresholds = graph.addNode('Mul', [
    graph.addNode('Mul', [norms, graph.slice(norms, 0, 0, 1)]),
    graph.addScalar(INVERSION_CORRELATION),
  ])
  const polarities = graph.addNode('Where', [
    graph.addNode('Less', [covariances, thresholds]),
    graph.addScalar(-1),
    graph.addScalar(1),
  ])
  const aligned = addGainRamp(
    graph,
    graph.slice(
      cells,
      1,
      POLARITY_CONTEXT_CELL_COUNT,
      -POLARITY_CONTEXT_CELL_COUNT
    ),
    polarities
  )
  addRangeOutput(graph, addReduction(graph, 'ReduceMean', aligned, 0))
  return graph
}
