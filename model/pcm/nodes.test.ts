import type { SampleFormat } from '@/services/audioCodecs'
import { createNodeInferenceRuntime } from '../../dev/node/inferenceRuntime'
import { GraphBuilder } from '../onnx/graphBuilder'
import { convertFromFloat } from './nodes'

async function convertSamples(values: number[], sampleFormat: SampleFormat) {
  const builder = new GraphBuilder()
  const floats = builder.addInput('floats', 'float32', ['samples'])
  builder.addOutput(
    'samples',
    sampleFormat,
    ['samples'],
    convertFromFloat(builder, floats, sampleFormat)
  )
  const runtime = createNodeInferenceRuntime({
    readGraph: (graphName) => builder.serialize(graphName),
    hasNeuralModel: false,
  })
  const { samples } = await runtime.runGraph('convert', {
    floats: { data: Float32Array.from(values), dims: [values.length] },
  })
  return [...samples.data]
}

test.each([
  ['int16', [32767, -32768, 32767, -32768]],
  ['float32', [1, -1, 1, -1]],
] as const)('conversion to %s saturates', async (sampleFormat, expected) => {
  expect(await convertSamples([1, -1, 1.2, -1.2], sampleFormat)).toEqual(
    expected
  )
})

test('conversion to int16 rounds to the nearest value', async () => {
  const values = [0.4, 0.6, -0.6, 99.9].map((value) => value / 32768)

  expect(await convertSamples(values, 'int16')).toEqual([0, 1, -1, 100])
})
