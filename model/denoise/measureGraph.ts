import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder } from '../onnx/graphBuilder'
import { addReshape, addSamplesInput, addSizes } from './stft'

/** Measures a block of hops, for `src/audio/denoise/excerpt.ts`. */
export function buildMeasureGraph(sampleFormat: SampleFormat): GraphBuilder {
  const graph = new GraphBuilder()
  const axis = (index: number): string => graph.addIntegers([index])
  const { samples, rows } = addSamplesInput(graph, sampleFormat)
  const frames = addReshape(graph, rows, [-1, addSizes(graph, samples, 2, 3)])
  // [channel, hop, hopFrame]
  const hops = addReshape(graph, graph.transpose(frames, [1, 0]), [
    -1,
    addSizes(graph, samples, 0, 2),
  ])
  const means = graph.addNode('ReduceMean', [hops, axis(2)])
  const centered = graph.addNode('Sub', [hops, means])
  const squares = graph.addNode('Mul', [centered, centered])
  const variances = graph.addNode('ReduceMean', [squares, axis(2)])
  const hopPowers = graph.addNode('ReduceSum', [variances, axis(0)])
  const meanSums = graph.addNode('ReduceSum', [means, axis(1)])
  const channels = graph.reshape(centered, [0, -1])
  const covariance = graph.addNode('Gemm', [channels, channels], { transB: 1 })

  graph.addOutput('hopPowers', 'float32', [1, 'hop', 1], hopPowers)
  graph.addOutput('meanSums', 'float32', ['channel', 1, 1], meanSums)
  graph.addOutput('covariance', 'float32', ['channel', 'channel'], covariance)
  return graph
}
