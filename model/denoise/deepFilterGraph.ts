import {
  BAND_COUNT,
  FILTER_SIZE,
  LOOKAHEAD_COUNT,
  LOW_BIN_COUNT,
  TAP_COUNT,
} from '@/audio/denoise/graphContract'
import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { addLowBins } from './featureGraphs'
import {
  addAnalysisBasisInputs,
  addHopInputs,
  addSamplesOutput,
  addSizes,
  addStft,
} from './stft'

function addSplit(graph: GraphBuilder, value: Value, count: number): Value[] {
  return graph.addMultiOutputNode('Split', [value], count, {
    num_outputs: count,
  })
}

/** Filters each low bin over time, with complex `coefficients` of its own per STFT frame. */
function addDeepFilter(
  graph: GraphBuilder,
  lowBins: Value,
  coefficients: Value
): Value {
  const byTap = graph.transpose(
    graph.reshape(coefficients, [LOW_BIN_COUNT, 2 * TAP_COUNT, 1, -1]),
    [1, 0, 2, 3]
  )
  const parts = addSplit(graph, byTap, 2 * TAP_COUNT)
  const delayedBins = Array.from({ length: TAP_COUNT }, (_, tap) =>
    graph.slice(lowBins, 3, tap, tap + 1 - TAP_COUNT || undefined)
  )
  // Each sum is the complex spectrum times one part of the coefficients.
  const [timesReal, timesImaginary] = [0, 1].map((part) => {
    const products = delayedBins.map((bins, tap) =>
      graph.addNode('Mul', [bins, parts[2 * tap + part]])
    )
    return addSplit(graph, graph.addNode('Sum', products), 2)
  })
  return graph.concat(
    [
      graph.addNode('Sub', [timesReal[0], timesImaginary[1]]),
      graph.addNode('Add', [timesReal[1], timesImaginary[0]]),
    ],
    0
  )
}

/** Applies the network's `filters` to every channel. */
export function buildDeepFilterGraph(sampleFormat: SampleFormat): GraphBuilder {
  const graph = new GraphBuilder()
  const basis = addAnalysisBasisInputs(graph)
  const bandIndices = graph.addInput('bandIndices', 'int32', ['bin', 1])
  const filters = graph.transpose(
    graph.addInput('filters', 'float32', ['stftFrame', FILTER_SIZE]),
    [1, 0]
  )
  const spectrum = addStft(graph, basis, addHopInputs(graph, sampleFormat))

  const lowBins = graph.addNode('Slice', [
    addDeepFilter(
      graph,
      addLowBins(graph, spectrum),
      graph.slice(filters, 0, BAND_COUNT)
    ),
    graph.addIntegers([0]),
    addSizes(graph, spectrum, 1, 2),
    graph.addIntegers([1]),
  ])
  const highBins = graph.addNode('Mul', [
    graph.addNode('Slice', [
      spectrum,
      graph.addIntegers([LOW_BIN_COUNT, LOOKAHEAD_COUNT]),
      graph.addIntegers([Number.MAX_SAFE_INTEGER, -LOOKAHEAD_COUNT]),
      graph.addIntegers([1, 3]),
    ]),
    graph.addNode('Gather', [
      filters,
      graph.slice(bandIndices, 0, LOW_BIN_COUNT),
    ]),
  ])
  addSamplesOutput(
    graph,
    basis,
    graph.concat([lowBins, highBins], 1),
    sampleFormat
  )
  return graph
}
