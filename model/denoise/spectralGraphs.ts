import { SPECTRAL_CONTEXT_HOP_COUNT } from '@/audio/denoise/graphContract'
import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import {
  addAnalysisBasisInputs,
  addHopInputs,
  addPower,
  addSamplesOutput,
  addStft,
} from './stft'

const NOISE_SCALE = 8
const MIN_GAIN = 0.05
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

export function buildSpectralFilterGraph(
  sampleFormat: SampleFormat
): GraphBuilder {
  const graph = new GraphBuilder()
  const basis = addAnalysisBasisInputs(graph)
  const noisePower = graph.addInput('noisePower', 'float32', [1, 'bin', 1, 1])
  const spectrum = addStft(graph, basis, addHopInputs(graph, sampleFormat))
  const snr = graph.addNode('Div', [addMeanPower(graph, spectrum), noisePower])
  const context = SPECTRAL_CONTEXT_HOP_COUNT
  const smoothed = graph.addNode('AveragePool', [snr], {
    kernel_shape: [1, 2 * context + 1],
  })
  const gains = graph.addNode('Clip', [
    graph.addNode('Div', [
      smoothed,
      graph.addNode('Add', [smoothed, graph.addScalar(NOISE_SCALE)]),
    ]),
    graph.addScalar(MIN_GAIN),
  ])
  const filtered = graph.addNode('Mul', [
    graph.slice(spectrum, 3, context, -context),
    gains,
  ])
  addSamplesOutput(graph, basis, filtered, sampleFormat)
  return graph
}
