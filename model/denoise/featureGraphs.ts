/** The graphs that turn samples into the network's input. */
import {
  BAND_COUNT,
  FEATURE_COUNT,
  LEVEL_COUNT,
  LOW_BIN_COUNT,
} from '@/audio/denoise/graphContract'
import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { clip } from '../pcm/nodes'
import { addAnalysisBasisInputs, addHopInputs, addPower, addStft } from './stft'

const MIN_BAND_POWER = 1e-10
const MIN_MEAN_MAGNITUDE = 1e-12
const MEAN_DECAY = 0.99
const BAND_FEATURE_SCALE = 1 / 40
/** A passage whose peaks lie below this fraction of the loud power is raised to it. */
const QUIET_POWER_RATIO = 1 / 4
const MAX_BOOST_POWER_RATIO = 100
const PEAK_RADIUS = 90
const BOOST_SMOOTHING_RADIUS = 15

/** Cuts or pads axis 1 of `spectrum`: 8 kHz audio has fewer than `LOW_BIN_COUNT` bins. */
export function addLowBins(graph: GraphBuilder, spectrum: Value): Value {
  const lowBins = graph.slice(spectrum, 1, 0, LOW_BIN_COUNT)
  const missingCount = graph.addNode('Sub', [
    graph.addIntegers([LOW_BIN_COUNT]),
    graph.addNode('Shape', [lowBins], { start: 1, end: 2 }),
  ])
  const pads = graph.concat([graph.addIntegers([0]), missingCount], 0)
  return graph.addNode('Pad', [lowBins, pads, '', graph.addIntegers([1])])
}

/** Outputs the levels and the low bins of each STFT frame of the downmix. */
export function buildAnalysisGraph(sampleFormat: SampleFormat): GraphBuilder {
  const graph = new GraphBuilder()
  const basis = addAnalysisBasisInputs(graph)
  const weights = graph.addInput('downmixWeights', 'float32', ['channel', 1])
  const bandMeans = graph.addInput('bandMeans', 'float32', [BAND_COUNT, 'bin'])
  const downmix = graph.addNode('ReduceSum', [
    graph.addNode('Mul', [addHopInputs(graph, sampleFormat), weights]),
    graph.addIntegers([1]),
  ])
  const spectrum = addStft(graph, basis, downmix)
  const flatten = (value: Value): Value =>
    graph.addNode('Flatten', [value], { axis: 2 })

  const power = addPower(graph, spectrum)
  const bandPowers = graph.addNode('MatMul', [bandMeans, flatten(power)])
  const bandLevels = graph.addNode('Mul', [
    graph.addNode('Log', [
      graph.addNode('Add', [bandPowers, graph.addScalar(MIN_BAND_POWER)]),
    ]),
    graph.addScalar(10 / Math.LN10),
  ])
  const magnitudes = graph.addNode('Sqrt', [flatten(addLowBins(graph, power))])
  const levels = graph.concat([bandLevels, magnitudes], 0)
  const lowBins = flatten(addLowBins(graph, spectrum))
  const addSums = (value: Value): Value =>
    graph.addNode('ReduceSum', [value, graph.addIntegers([1])])

  graph.addOutput(
    'levels',
    'float32',
    ['stftFrame', LEVEL_COUNT],
    graph.transpose(levels, [1, 0])
  )
  graph.addOutput(
    'lowBins',
    'float32',
    ['stftFrame', 2 * LOW_BIN_COUNT],
    graph.transpose(lowBins, [1, 0])
  )
  graph.addOutput('levelSums', 'float32', [LEVEL_COUNT, 1], addSums(levels))
  graph.addOutput(
    'bandPowerSums',
    'float32',
    [BAND_COUNT, 1],
    addSums(bandPowers)
  )
  return graph
}

/**
 * Returns `mean[t] = decay × mean[t − 1] + (1 − decay) × values[t]` as a
 * cumulative sum weighted by `decay^−t`, which float32 holds for 8,000 rows.
 */
function addRunningMeans(
  graph: GraphBuilder,
  values: Value,
  initialMeans: Value
): Value {
  const axis = graph.addIntegers([0], [])
  const ones = graph.addNode('Expand', [
    graph.addScalar(1),
    graph.addNode('Shape', [graph.slice(values, 1, 0, 1)]),
  ])
  const decays = graph.addNode('Pow', [
    graph.addScalar(MEAN_DECAY),
    graph.addNode('CumSum', [ones, axis]),
  ])
  const weights = graph.addNode('Div', [
    graph.addScalar(1 - MEAN_DECAY),
    decays,
  ])
  const sums = graph.addNode('CumSum', [
    graph.addNode('Mul', [values, weights]),
    axis,
  ])
  return graph.addNode('Mul', [
    graph.addNode('Add', [sums, initialMeans]),
    decays,
  ])
}

/**
 * Returns the factor, `[stftFrame, 1]`, by which raising quiet passages scales
 * their low bins' features. The network would take a quiet speaker for noise.
 */
function addQuietBoost(graph: GraphBuilder): Value {
  const addPool = (operator: string, value: Value, radius: number): Value =>
    graph.addNode(operator, [value], {
      kernel_shape: [2 * radius + 1],
      pads: [radius, radius],
    })
  const powers = graph.addInput('relativePowers', 'float32', [
    1,
    1,
    'stftFrame',
  ])
  const powerGains = graph.addNode('Div', [
    graph.addScalar(QUIET_POWER_RATIO),
    addPool('MaxPool', powers, PEAK_RADIUS),
  ])
  // A feature grows with the square root of the amplitude.
  const boosts = graph.addNode('Pow', [
    clip(graph, powerGains, 1, MAX_BOOST_POWER_RATIO),
    graph.addScalar(1 / 4),
  ])
  return graph.reshape(
    addPool('AveragePool', boosts, BOOST_SMOOTHING_RADIUS),
    [-1, 1]
  )
}

/** Normalizes the analyzed STFT frames, taken in the order of `frameIndices`. */
export function buildFeatureGraph(): GraphBuilder {
  const graph = new GraphBuilder()
  const frameIndices = graph.addInput('frameIndices', 'int32', ['row'])
  const addRowsInput = (name: string, size: number): Value =>
    graph.addNode('Gather', [
      graph.addInput(name, 'float32', ['stftFrame', size]),
      frameIndices,
    ])
  const levels = addRowsInput('levels', LEVEL_COUNT)
  const lowBins = addRowsInput('lowBins', 2 * LOW_BIN_COUNT)
  const initialMeans = graph.addInput('initialMeans', 'float32', [LEVEL_COUNT])
  const bandFill = graph.addInput('bandFill', 'float32', [
    BAND_COUNT,
    BAND_COUNT,
  ])
  const means = addRunningMeans(graph, levels, initialMeans)

  const deviations = graph.addNode(
    'Sub',
    [levels, means].map((value) => graph.slice(value, 1, 0, BAND_COUNT))
  )
  const bandFeatures = graph.addNode('MatMul', [
    graph.addNode('Mul', [deviations, graph.addScalar(BAND_FEATURE_SCALE)]),
    bandFill,
  ])
  const scales = graph.addNode('Sqrt', [
    graph.addNode('Add', [
      graph.slice(means, 1, BAND_COUNT),
      graph.addScalar(MIN_MEAN_MAGNITUDE),
    ]),
  ])
  const boosts = graph.addNode('Gather', [addQuietBoost(graph), frameIndices])
  const lowBinFeatures = graph.addNode('Div', [
    graph.addNode('Mul', [lowBins, boosts]),
    graph.concat([scales, scales], 1),
  ])
  graph.addOutput(
    'features',
    'float32',
    ['row', FEATURE_COUNT],
    graph.concat([bandFeatures, lowBinFeatures], 1)
  )
  return graph
}
