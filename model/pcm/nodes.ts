import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder, Value } from '../onnx/graphBuilder'

export const SAMPLE_FORMATS: SampleFormat[] = ['int16', 'float32']

const INT16_SCALE = 32768

export function clip(
  builder: GraphBuilder,
  value: Value,
  min: number,
  max: number
): Value {
  const bounds = [builder.addScalar(min), builder.addScalar(max)]
  return builder.addNode('Clip', [value, ...bounds])
}

export function addReduction(
  builder: GraphBuilder,
  operator: 'ReduceSum' | 'ReduceMean' | 'ReduceMax' | 'ReduceMin',
  value: Value,
  axis: number
): Value {
  return builder.addNode(operator, [value, builder.addIntegers([axis])])
}

/** Returns 1 where `value` exceeds `threshold`, and 0 elsewhere. */
export function maskAbove(
  builder: GraphBuilder,
  value: Value,
  threshold = builder.addScalar(0)
): Value {
  return builder.cast(builder.addNode('Greater', [value, threshold]), 'float32')
}

/** Returns the dot product of each row of the matrix `rows` with `weights`. */
export function weightColumns(
  builder: GraphBuilder,
  rows: Value,
  weights: Value
): Value {
  // With a 1-D operand, MatMul runs one product per row, 30 times slower.
  const weightColumn = builder.reshape(weights, [-1, 1])
  return builder.reshape(builder.addNode('MatMul', [rows, weightColumn]), [-1])
}

/** Multiplies a tensor of any shape by one number. */
function scaleTensor(
  builder: GraphBuilder,
  value: Value,
  factor: Value
): Value {
  // Broadcasting over a last axis of size 1, as mono has, is 50 times slower.
  const product = builder.addNode('Mul', [builder.reshape(value, [-1]), factor])
  return builder.addNode('Reshape', [
    product,
    builder.addNode('Shape', [value]),
  ])
}

/** Converts stored samples of any shape to floats with a full scale of ±1. */
export function convertToFloat(
  builder: GraphBuilder,
  samples: Value,
  sampleFormat: SampleFormat
): Value {
  if (sampleFormat === 'float32') return samples
  const scale = builder.addScalar(1 / INT16_SCALE)
  return scaleTensor(builder, builder.cast(samples, 'float32'), scale)
}

/** Scales floats to whole numbers of `bitCount` bits (at most 24), still as floats. */
export function quantize(
  builder: GraphBuilder,
  floats: Value,
  bitCount: number
): Value {
  const scale = 2 ** (bitCount - 1)
  const scaled = scaleTensor(builder, floats, builder.addScalar(scale))
  return builder.addNode('Round', [clip(builder, scaled, -scale, scale - 1)])
}

/** Converts floats of any shape to stored samples, rounding and saturating. */
export function convertFromFloat(
  builder: GraphBuilder,
  floats: Value,
  sampleFormat: SampleFormat
): Value {
  if (sampleFormat === 'float32') return clip(builder, floats, -1, 1)
  return builder.cast(quantize(builder, floats, 16), 'int16')
}

/**
 * Declares the inputs that `readMixInputs` supplies, and returns the selected
 * version as floats of shape [frames, channels].
 */
export function addVersionMix(
  builder: GraphBuilder,
  sampleFormat: SampleFormat
): Value {
  const terms = ['original', 'denoised'].map((name) => {
    const samples = builder.addInput(name, sampleFormat, ['frames', 'channels'])
    const gain = builder.addInput(`${name}Gain`, 'float32', [1])
    const floats = convertToFloat(builder, samples, sampleFormat)
    return scaleTensor(builder, floats, gain)
  })
  return builder.addNode('Add', terms)
}
