import {
  ATTACK,
  getAmplitude,
  HOLD_CELL_COUNT,
  LEADING_CELL_COUNT,
  RELEASE,
  TRAILING_CELL_COUNT,
} from '@/audio/export/loudness/constants'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import {
  addCellsInput,
  addGainRamp,
  addRangeOutput,
  addReduction,
} from './cells'

/** Keeps the division by a silent envelope finite. */
const MIN_ENVELOPE = 1e-9

/**
 * Extends each peak over `cellCount` cells, a power of two, falling by
 * `dbPerCell`. Each step doubles the reach and shortens the result by as much.
 */
function addPeakSlope(
  graph: GraphBuilder,
  peaks: Value,
  direction: 'forward' | 'backward',
  { dbPerCell, cellCount }: typeof ATTACK
): Value {
  let envelope = peaks
  for (let shift = 1; shift < cellCount; shift *= 2) {
    const earlier = graph.slice(envelope, 0, 0, -shift)
    const later = graph.slice(envelope, 0, shift)
    const [near, far] =
      direction === 'forward' ? [later, earlier] : [earlier, later]
    const decay = graph.addScalar(getAmplitude(-dbPerCell * shift))
    envelope = graph.addNode('Max', [near, graph.addNode('Mul', [far, decay])])
  }
  return envelope
}

/**
 * Returns the highest gain that keeps all channels below the `ceiling` input,
 * at each boundary of the cells that are not context. It does not depend on the
 * gain applied, so one pass can measure the loudness at many gains.
 */
export function addGainLimits(graph: GraphBuilder, cells: Value): Value {
  const magnitudes = graph.addNode('Abs', [cells])
  const channelPeaks = addReduction(graph, 'ReduceMax', magnitudes, 2)
  const peaks = graph.reshape(
    addReduction(graph, 'ReduceMax', channelPeaks, 0),
    [-1]
  )
  const held = addPeakSlope(graph, peaks, 'forward', {
    dbPerCell: 0,
    cellCount: HOLD_CELL_COUNT,
  })
  const released = addPeakSlope(graph, held, 'forward', RELEASE)
  const envelope = addPeakSlope(graph, released, 'backward', ATTACK)
  // The forward slopes consume all but two leading cells. The hold makes the
  // envelope at a cell's start cover the previous cell too.
  const boundaryEnvelope = graph.addNode('Max', [
    graph.slice(envelope, 0, 2),
    graph.addScalar(MIN_ENVELOPE),
  ])
  const ceiling = graph.addInput('ceiling', 'float32', [])
  return graph.addNode('Div', [ceiling, boundaryEnvelope])
}

export function buildLimiterGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const cells = addCellsInput(graph)
  const gains = graph.addNode('Min', [
    addGainLimits(graph, cells),
    graph.addInput('gain', 'float32', []),
  ])
  const limited = addGainRamp(
    graph,
    graph.slice(cells, 1, LEADING_CELL_COUNT, -TRAILING_CELL_COUNT),
    graph.reshape(gains, [1, -1, 1])
  )
  addRangeOutput(graph, limited)
  return graph
}
