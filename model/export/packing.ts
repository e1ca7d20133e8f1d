import { BITS_PER_SAMPLE, BYTES_PER_SAMPLE } from '@/audio/export/pcm24Encoder'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { convertFromFloat, quantize } from '../pcm/nodes'

function addSamplesInput(graph: GraphBuilder): Value {
  return graph.addInput('samples', 'float32', ['channels', 'frames'])
}

export function buildPackInt16Graph(): GraphBuilder {
  const graph = new GraphBuilder()
  const amplified = graph.addNode('Mul', [
    addSamplesInput(graph),
    graph.addInput('gain', 'float32', []),
  ])
  const interleaved = graph.reshape(graph.transpose(amplified, [1, 0]), [-1])
  const packed = convertFromFloat(graph, interleaved, 'int16')
  graph.addOutput('packed', 'int16', ['samples'], packed)
  return graph
}

/** Interleaves samples as 24-bit integers, in the byte order of `byteScales`. */
export function buildPackInt24Graph(): GraphBuilder {
  const graph = new GraphBuilder()
  const integers = quantize(graph, addSamplesInput(graph), BITS_PER_SAMPLE)
  const shifted = graph.addNode('Mul', [
    graph.reshape(integers, [0, 1, -1]),
    graph.addInput('byteScales', 'float32', [BYTES_PER_SAMPLE, 1]),
  ])
  // The cast from int32 keeps the low byte of the two's complement.
  const bytes = graph.cast(
    graph.cast(graph.addNode('Floor', [shifted]), 'int32'),
    'uint8'
  )
  const packed = graph.transpose(
    graph.addNode('Flatten', [bytes], { axis: 2 }),
    [1, 0]
  )
  graph.addOutput('packed', 'uint8', ['frames', 'frameBytes'], packed)
  return graph
}
