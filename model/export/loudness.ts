import {
  CANDIDATE_GAINS_DB,
  CELLS_PER_STEP,
  getAmplitude,
  HISTOGRAM_BIN_COUNT,
  LEADING_CELL_COUNT,
  STEPS_PER_GATING_BLOCK,
  TRAILING_CELL_COUNT,
} from '@/audio/export/loudness/constants'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { addReduction } from '../pcm/nodes'
import { addCellsInput } from './cells'
import {
  addCellPowers,
  getWeightedPower,
  LOUDNESS_OFFSET_DB,
} from './kWeighting'
import { addGainLimits } from './limiter'

// ITU-R BS.1770.
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10

/** Bin 0 counts the blocks below the absolute gate. */
const BIN_WIDTH_LU = 0.1
const GAIN_COUNT = CANDIDATE_GAINS_DB.length
const HISTOGRAM_SHAPE = [GAIN_COUNT, HISTOGRAM_BIN_COUNT]

function addLoudness(graph: GraphBuilder, power: Value): Value {
  const levelDb = graph.addNode('Mul', [
    graph.addNode('Log', [power]),
    graph.addScalar(10 / Math.LN10),
  ])
  return graph.addNode('Add', [levelDb, graph.addScalar(LOUDNESS_OFFSET_DB)])
}

/** Returns the power of each gating block after limiting, as [gain, block]. */
function addBlockPowers(graph: GraphBuilder, cells: Value): Value {
  const cellPowers = addCellPowers(graph, cells)
  const gains = graph.addNode('Min', [
    graph.addFloats(CANDIDATE_GAINS_DB.map(getAmplitude), [GAIN_COUNT, 1]),
    graph.slice(addGainLimits(graph, cells, cellPowers), 0, 0, -1),
  ])
  const limitedPowers = graph.addNode('Mul', [
    graph.addNode('Mul', [gains, gains]),
    graph.slice(cellPowers, 0, LEADING_CELL_COUNT, -TRAILING_CELL_COUNT),
  ])
  const stepPowers = addReduction(
    graph,
    'ReduceMean',
    graph.reshape(limitedPowers, [GAIN_COUNT, -1, CELLS_PER_STEP]),
    2
  )
  const blockPowers = graph.addNode(
    'AveragePool',
    [graph.reshape(stepPowers, [1, GAIN_COUNT, -1])],
    { kernel_shape: [STEPS_PER_GATING_BLOCK] }
  )
  return graph.reshape(blockPowers, [GAIN_COUNT, -1])
}

/** Adds the gating blocks of `cells` to a loudness histogram per candidate gain. */
export function buildMeasureLoudnessGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const loudness = addLoudness(
    graph,
    addBlockPowers(graph, addCellsInput(graph))
  )
  const positions = graph.addNode('Div', [
    graph.addNode('Sub', [loudness, graph.addScalar(ABSOLUTE_GATE_LUFS)]),
    graph.addScalar(BIN_WIDTH_LU),
  ])
  const bins = graph.addNode('Clip', [
    graph.addNode('Ceil', [positions]),
    graph.addScalar(0),
    graph.addScalar(HISTOGRAM_BIN_COUNT - 1),
  ])
  const ones = graph.addNode('Expand', [
    graph.addScalar(1),
    graph.addNode('Shape', [bins]),
  ])
  const nextHistogram = graph.addNode(
    'ScatterElements',
    [
      graph.addInput('histogram', 'float32', HISTOGRAM_SHAPE),
      graph.cast(bins, 'int64'),
      ones,
    ],
    { axis: 1, reduction: 'add' }
  )
  graph.addOutput('nextHistogram', 'float32', HISTOGRAM_SHAPE, nextHistogram)
  return graph
}

/** Turns each histogram into its gated, integrated loudness. */
export function buildGateLoudnessGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const histogram = graph.addInput('histogram', 'float32', HISTOGRAM_SHAPE)
  const binLoudness = Array.from(
    { length: HISTOGRAM_BIN_COUNT },
    (_, bin) => ABSOLUTE_GATE_LUFS + (bin - 0.5) * BIN_WIDTH_LU
  )
  const binPowers = graph.addFloats(binLoudness.map(getWeightedPower))

  function addMeanAboveGate(counts: Value, gateLufs: Value): [Value, Value] {
    const isAboveGate = graph.addNode('Greater', [
      graph.addFloats(binLoudness),
      gateLufs,
    ])
    const gatedCounts = graph.addNode('Mul', [
      counts,
      graph.cast(isAboveGate, 'float32'),
    ])
    const powers = graph.addNode('Mul', [gatedCounts, binPowers])
    const blockCount = addReduction(graph, 'ReduceSum', gatedCounts, 1)
    const meanPower = graph.addNode('Div', [
      addReduction(graph, 'ReduceSum', powers, 1),
      graph.addNode('Max', [blockCount, graph.addScalar(1)]),
    ])
    return [addLoudness(graph, meanPower), gatedCounts]
  }

  const [audibleLoudness, audibleCounts] = addMeanAboveGate(
    histogram,
    graph.addScalar(ABSOLUTE_GATE_LUFS)
  )
  const [loudness] = addMeanAboveGate(
    audibleCounts,
    graph.addNode('Add', [audibleLoudness, graph.addScalar(RELATIVE_GATE_LU)])
  )
  graph.addOutput('loudness', 'float32', [GAIN_COUNT, 1], loudness)
  return graph
}
