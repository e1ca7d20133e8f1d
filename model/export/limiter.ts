import {
  ATTACK,
  getAmplitude,
  BURST_CELL_COUNT,
  HOLD,
  LEADING_CELL_COUNT,
  RELEASE,
  TRAILING_CELL_COUNT,
} from '@/audio/export/loudness/constants'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { addCellsInput, addGainRamp, addRangeOutput } from './cells'
import { addCellPowers, getWeightedPower } from './kWeighting'
import { addTruePeaks } from './truePeaks'

/** Keeps the gain limit of digital silence finite. */
const MIN_OVERLOAD = 1e-9

/** 7 LU above the target: a bang held at the peak ceiling would drown the speech. */
const MAX_BURST_LOUDNESS_LUFS = -9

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

/** Returns the factor by which each cell exceeds the stricter of the two limits. */
function addOverloads(
  graph: GraphBuilder,
  cells: Value,
  cellPowers: Value
): Value {
  const peakOverloads = graph.addNode('Div', [
    addTruePeaks(graph, cells),
    graph.addInput('ceiling', 'float32', []),
  ])
  const burstPowers = graph.addNode(
    'AveragePool',
    [graph.reshape(cellPowers, [1, 1, -1])],
    {
      kernel_shape: [BURST_CELL_COUNT],
      pads: [BURST_CELL_COUNT - 1, 0],
    }
  )
  const powerOverloads = graph.addNode('Div', [
    graph.reshape(burstPowers, [-1]),
    graph.addScalar(getWeightedPower(MAX_BURST_LOUDNESS_LUFS)),
  ])
  return graph.addNode('Max', [
    peakOverloads,
    graph.addNode('Sqrt', [powerOverloads]),
    graph.addScalar(MIN_OVERLOAD),
  ])
}

/**
 * Returns the highest gain that the limiter allows at each boundary of the cells
 * that are not context. It does not depend on the gain applied, so one pass can
 * measure the loudness at many gains.
 */
export function addGainLimits(
  graph: GraphBuilder,
  cells: Value,
  cellPowers: Value
): Value {
  const overloads = addOverloads(graph, cells, cellPowers)
  // With the hold, the value at a cell's start covers the previous cell too.
  const held = addPeakSlope(graph, overloads, 'forward', HOLD)
  const released = addPeakSlope(graph, held, 'forward', RELEASE)
  const envelope = addPeakSlope(graph, released, 'backward', ATTACK)
  const consumedCellCount = HOLD.cellCount - 1 + (RELEASE.cellCount - 1)
  return graph.addNode('Reciprocal', [
    graph.slice(envelope, 0, LEADING_CELL_COUNT - consumedCellCount, -1),
  ])
}

export function buildLimiterGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const cells = addCellsInput(graph)
  const gains = graph.addNode('Min', [
    addGainLimits(graph, cells, addCellPowers(graph, cells)),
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
