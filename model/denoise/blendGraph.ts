import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder } from '../onnx/graphBuilder'
import { convertFromFloat, convertToFloat } from '../pcm/nodes'

/** Computes `first + weight × (second − first)`. */
export function buildBlendGraph(sampleFormat: SampleFormat): GraphBuilder {
  const graph = new GraphBuilder()
  const [first, second] = ['first', 'second'].map((name) =>
    convertToFloat(
      graph,
      graph.addInput(name, sampleFormat, ['sample']),
      sampleFormat
    )
  )
  const change = graph.addNode('Mul', [
    graph.addNode('Sub', [second, first]),
    graph.addInput('weight', 'float32', [1]),
  ])
  const blended = graph.addNode('Add', [first, change])
  graph.addOutput(
    'blended',
    sampleFormat,
    ['sample'],
    convertFromFloat(graph, blended, sampleFormat)
  )
  return graph
}
