import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder } from '../onnx/graphBuilder'
import { convertFromFloat, weightColumns } from './nodes'

const BYTES_SHAPE = ['samples', 'bytesPerSample']

/** Decodes 8-bit samples through a table of their 256 values. */
export function buildLookUpSamples(builder: GraphBuilder): void {
  const bytes = builder.addInput('bytes', 'uint8', ['samples'])
  const table = builder.addInput('table', 'int16', [256])
  const indices = builder.cast(bytes, 'int32')
  const samples = builder.addNode('GatherElements', [table, indices])
  builder.addOutput('samples', 'int16', ['samples'], samples)
}

/**
 * Decodes two's-complement integers of any width and byte order, as the sum of
 * their bytes weighted by `byteWeights`, less 2 where the sign bit is set.
 */
export function buildDecodeIntegers(
  builder: GraphBuilder,
  sampleFormat: SampleFormat
): void {
  const bytes = builder.addInput('bytes', 'uint8', BYTES_SHAPE)
  const weights = builder.addInput('byteWeights', 'float32', ['bytesPerSample'])
  const unsigned = weightColumns(
    builder,
    builder.cast(bytes, 'float32'),
    weights
  )
  const signBits = builder.addNode('GreaterOrEqual', [
    unsigned,
    builder.addScalar(1),
  ])
  const signValues = builder.addNode('Mul', [
    builder.cast(signBits, 'float32'),
    builder.addScalar(2),
  ])
  const floats = builder.addNode('Sub', [unsigned, signValues])
  const samples = convertFromFloat(builder, floats, sampleFormat)
  builder.addOutput('samples', sampleFormat, ['samples'], samples)
}

/** Swaps the byte order of each sample. */
export function buildReverseBytes(builder: GraphBuilder): void {
  const bytes = builder.addInput('bytes', 'uint8', BYTES_SHAPE)
  const [start, end, axis, step] = [-1, Number.MIN_SAFE_INTEGER, 1, -1].map(
    (value) => builder.addIntegers([value])
  )
  const reversed = builder.addNode('Slice', [bytes, start, end, axis, step])
  builder.addOutput('reversed', 'uint8', BYTES_SHAPE, reversed)
}

export function buildNarrowFloats(builder: GraphBuilder): void {
  const doubles = builder.addInput('doubles', 'float64', ['samples'])
  const samples = builder.cast(doubles, 'float32')
  builder.addOutput('samples', 'float32', ['samples'], samples)
}

/** Replaces NaN with 0 and saturates the rest, infinities included, at ±1. */
export function buildSanitizeFloats(builder: GraphBuilder): void {
  const floats = builder.addInput('floats', 'float32', ['samples'])
  const numbers = builder.addNode('Where', [
    builder.addNode('IsNaN', [floats]),
    builder.addScalar(0),
    floats,
  ])
  const samples = convertFromFloat(builder, numbers, 'float32')
  builder.addOutput('samples', 'float32', ['samples'], samples)
}
