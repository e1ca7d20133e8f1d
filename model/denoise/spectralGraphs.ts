import { SPECTRAL_CONTEXT_HOP_COUNT } from '@/audio/denoise/graphContract'
import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { clip } from '../pcm/nodes'
import {
  addAnalysisBasisInputs,
  addHopInputs,
  addPower,
  addReshape,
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

/** Returns the power of `spectrum` averaged over channels, `[1, bin, 1, stftFrame]`. */
function addMeanPower(graph: GraphBuilder, spectrum: Value): Value {
  return graph.addNode('ReduceMean', [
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
    addMeanPower(graph, spectrum),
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

/**
 * Averages `[1, bin, 1, stftFrame]` gains over a triangle of neighbors, and drops
 * the context frames. Unsmoothed gains turn noise into isolated, audible tones.
 */
function addSmoothing(graph: GraphBuilder, gains: Value): Value {
  const kernel_shape = [2, SPECTRAL_CONTEXT_HOP_COUNT + 1]
  const image = addReshape(graph, gains, [
    1,
    1,
    -1,
    addSizes(graph, gains, 3, 4),
  ])
  const once = graph.addNode('AveragePool', [image], {
    kernel_shape,
    pads: [1, 0, 1, 0],
  })
  const twice = graph.addNode('AveragePool', [once], { kernel_shape })
  return addReshape(graph, twice, [-1, 1, addSizes(graph, twice, 3, 4)])
}

/** Applies one gain per bin and STFT frame, from its ratio to `noisePower`, to every channel. */
export function buildSpectralFilterGraph(
  sampleFormat: SampleFormat
): GraphBuilder {
  const graph = new GraphBuilder()
  const basis = addAnalysisBasisInputs(graph)
  const noisePower = graph.addInput('noisePower', 'float32', [1, 'bin', 1, 1])
  const spectrum = addStft(graph, basis, addHopInputs(graph, sampleFormat))
  const power = addMeanPower(graph, spectrum)
  const threshold = graph.addNode('Mul', [
    noisePower,
    graph.addScalar(NOISE_SCALE),
  ])
  const rawGains = graph.addNode('Div', [
    power,
    graph.addNode('Add', [power, threshold]),
  ])
  const gains = clip(
    graph,
    graph.addNode('Mul', [
      addSmoothing(graph, rawGains),
      graph.addScalar(MAKEUP_GAIN),
    ]),
    0,
    1
  )
  const highPassGains = graph.addNode('Pad', [
    graph.slice(gains, 0, MUTED_BIN_COUNT),
    graph.addIntegers([MUTED_BIN_COUNT, 0, 0, 0, 0, 0]),
  ])
  const context = SPECTRAL_CONTEXT_HOP_COUNT
  const filtered = graph.addNode('Mul', [
    graph.slice(spectrum, 3, context, -context),
    highPassGains,
  ])
  addSamplesOutput(graph, basis, filtered, sampleFormat)
  return graph
}
