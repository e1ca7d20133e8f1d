import type { GraphBuilder, Value } from '../onnx/graphBuilder'
import { addReduction } from '../pcm/nodes'

const PHASE_COUNT = 4
const TAP_COUNT = 16

function getSinc(time: number): number {
  return time === 0 ? 1 : Math.sin(Math.PI * time) / (Math.PI * time)
}

/** Returns Lanczos interpolators for the positions from one frame to the next. */
function designOversamplingFilters(): number[] {
  const halfLength = TAP_COUNT / 2
  return Array.from({ length: PHASE_COUNT }, (_, phase) =>
    Array.from({ length: TAP_COUNT }, (_unused, tap) => {
      const time = tap - (halfLength - 1) - phase / PHASE_COUNT
      return getSinc(time) * getSinc(time / halfLength)
    })
  ).flat()
}

/**
 * Returns each cell's peak over all channels, between samples included. The
 * first and last values lack their neighbors.
 */
export function addTruePeaks(graph: GraphBuilder, cells: Value): Value {
  const filters = graph.addFloats(designOversamplingFilters(), [
    PHASE_COUNT,
    1,
    TAP_COUNT,
  ])
  const oversampled = graph.addNode(
    'Conv',
    [graph.reshape(cells, [0, 1, -1]), filters],
    { auto_pad: 'SAME_UPPER' }
  )
  const phaseCells = graph.addNode('Reshape', [
    oversampled,
    graph.concat(
      [graph.addIntegers([-1]), graph.addNode('Shape', [cells], { start: 1 })],
      0
    ),
  ])
  // Two reductions are faster than taking the magnitude of every value.
  const phasePeaks = graph.addNode('Max', [
    addReduction(graph, 'ReduceMax', phaseCells, 2),
    graph.addNode('Neg', [addReduction(graph, 'ReduceMin', phaseCells, 2)]),
  ])
  return graph.reshape(addReduction(graph, 'ReduceMax', phasePeaks, 0), [-1])
}
