import { SPECTRAL_CONTEXT_HOP_COUNT } from '@/audio/denoise/graphContract'
import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { clip } from '../pcm/nodes'
import {
  addAnalysisBasisInputs,
  addHopInputs,
  addPower,
  addSamplesOutput,
  addSizes,
  addStft,
} from './stft'

/** A bin with this multiple of the noise power gets a raw gain of one half. */
const NOISE_SCALE = 12
/** Restores the peaks of speech, which smoothing lowers. */
const MAKEUP_GAIN = 1.2
/** These bins lie below 80 Hz, where there is rumble and hum but no voice. */
const MUTED_BIN_COUNT = 3
const MIN_NOISE_POWER = 1e-20

/** Returns the power of `spectrum` summed over channels, `[1, bin, 1, stftFrame]`. */
function addTotalPower(graph: GraphBuilder, spectrum: Value): Value {
  return graph.addNode('ReduceSum', [
    addPower(graph, spectrum),
    graph.addIntegers([2]),
  ])
}

/** Averages the power of STFT frames, each of which arrives as its two hops. */
export function buildSpectralNoiseGraph(
  sampleFormat: SampleFormat
): GraphBuilder {
  const graph = new GraphBuilder()
  const basis = addAnalysisBasisInputs(graph)
  const spectrum = addStft(graph, basis, addHopInputs(graph, sampleFormat))
  const evenFrames = graph.addNode('Slice', [
    addTotalPower(graph, spectrum),
    ...[0, Number.MAX_SAFE_INTEGER, 3, 2].map((value) =>
      graph.addIntegers([value])
    ),
  ])
  const mean = graph.addNode('ReduceMean', [evenFrames, graph.addIntegers([3])])
  const noisePower = graph.addNode('Add', [
    mean,
    graph.addScalar(MIN_NOISE_POWER),
  ])
  graph.addOutput('noisePower', 'float32', [1, 'bin', 1, 1], noisePower)
  return graph
}

/** Averages `[1, bin, 1, stftFrame]` over a triangle of frames, and drops the context frames. */
function addTimeSmoothing(graph: GraphBuilder, gains: Value): Value {
  const radius = SPECTRAL_CONTEXT_HOP_COUNT + 1
  const frameCount = graph.cast(
    graph.reshape(addSizes(graph, gains, 3, 4), []),
    'float32'
  )
  const frames = graph.addNode('Range', [
    graph.addScalar(0),
    frameCount,
    graph.addScalar(1),
  ])
  const distances = graph.addNode('Sub', [
    graph.reshape(frames, [-1, 1]),
    graph.slice(frames, 0, radius - 1, 1 - radius),
  ])
  const triangle = graph.addNode('Relu', [
    graph.addNode('Sub', [
      graph.addScalar(radius),
      graph.addNode('Abs', [distances]),
    ]),
  ])
  const weights = graph.addNode('Div', [triangle, graph.addScalar(radius ** 2)])
  return graph.addNode('MatMul', [gains, weights])
}

/** Averages each bin with its neighbors, and mutes the lowest bins and the highest. */
function addBinSmoothing(graph: GraphBuilder, gains: Value): Value {
  const addPairSums = (value: Value): Value =>
    graph.addNode('Add', [
      graph.slice(value, 1, 0, -1),
      graph.slice(value, 1, 1),
    ])
  const sums = addPairSums(
    addPairSums(graph.slice(gains, 1, MUTED_BIN_COUNT - 1))
  )
  return graph.addNode('Pad', [
    graph.addNode('Mul', [sums, graph.addScalar(1 / 4)]),
    graph.addIntegers([MUTED_BIN_COUNT, 1]),
    '',
    graph.addIntegers([1]),
  ])
}

/** Applies one gain per bin and STFT frame, from its ratio to `noisePower`, to every channel. */
export function buildSpectralFilterGraph(
  sampleFormat: SampleFormat
): GraphBuilder {
  const graph = new GraphBuilder()
  const basis = addAnalysisBasisInputs(graph)
  const noisePower = graph.addInput('noisePower', 'float32', [1, 'bin', 1, 1])
  const spectrum = addStft(graph, basis, addHopInputs(graph, sampleFormat))
  const power = addTotalPower(graph, spectrum)
  const threshold = graph.addNode('Mul', [
    noisePower,
    graph.addScalar(NOISE_SCALE),
  ])
  const rawGains = graph.addNode('Div', [
    power,
    graph.addNode('Add', [power, threshold]),
  ])
  // Unsmoothed gains would turn noise into isolated, audible tones.
  const smoothed = addBinSmoothing(graph, addTimeSmoothing(graph, rawGains))
  const gains = clip(
    graph,
    graph.addNode('Mul', [smoothed, graph.addScalar(MAKEUP_GAIN)]),
    0,
    1
  )
  const context = SPECTRAL_CONTEXT_HOP_COUNT
  const filtered = graph.addNode('Mul', [
    graph.slice(spectrum, 3, context, -context),
    gains,
  ])
  addSamplesOutput(graph, basis, filtered, sampleFormat)
  return graph
}
