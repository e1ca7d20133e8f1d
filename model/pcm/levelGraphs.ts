import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder, Value } from '../onnx/graphBuilder'
import { addReduction, convertToFloat, maskAbove, weightColumns } from './nodes'

// The axes of the windows inside a graph.
const CHANNEL_AXIS = 0
const WINDOW_AXIS = 1
const FRAME_AXIS = 2

/** A channel 20 dB below a window's loudest one does not dilute its mean. */
const MIN_LIVE_POWER_RATIO = 0.01

/** Equals a ReduceMean over `FRAME_AXIS`, with a vectorized kernel. */
function averageFrames(builder: GraphBuilder, windows: Value): Value {
  return builder.addNode('GlobalAveragePool', [windows])
}

/** Sums `value` along `axis` and divides by the ones in `mask`, or by 1. */
function averageOverMask(
  builder: GraphBuilder,
  value: Value,
  mask: Value,
  axis: number
): Value {
  const count = builder.addNode('Max', [
    addReduction(builder, 'ReduceSum', mask, axis),
    builder.addScalar(1),
  ])
  const sum = addReduction(builder, 'ReduceSum', value, axis)
  return builder.addNode('Div', [sum, count])
}

/**
 * Subtracts each channel's mean over the block. A window loses at most its own
 * mean, so no level rises and digital silence stays zero.
 */
function removeDcOffset(builder: GraphBuilder, windows: Value): Value {
  const means = averageFrames(builder, windows)
  const nonzeroMask = maskAbove(builder, builder.addNode('Abs', [means]))
  const blockMeans = averageOverMask(builder, means, nonzeroMask, WINDOW_AXIS)
  const lowerBounds = builder.addNode('Min', [means, builder.addScalar(0)])
  const upperBounds = builder.addNode('Max', [means, builder.addScalar(0)])
  const offsets = builder.addNode('Min', [
    builder.addNode('Max', [blockMeans, lowerBounds]),
    upperBounds,
  ])
  return builder.addNode('Sub', [windows, offsets])
}

/** Declares an input of interleaved windows; returns them planar and DC-free. */
function addWindowsInput(
  builder: GraphBuilder,
  name: string,
  sampleFormat: SampleFormat
): Value {
  const shape = ['windows', 'framesPerWindow', 'channels']
  const samples = builder.addInput(name, sampleFormat, shape)
  const floats = convertToFloat(builder, samples, sampleFormat)
  return removeDcOffset(builder, builder.transpose(floats, [2, 0, 1]))
}

function averageProduct(
  builder: GraphBuilder,
  left: Value,
  right: Value
): Value {
  const product = builder.addNode('Mul', [left, right])
  return averageFrames(builder, product)
}

/** Outputs one row per window: each of `columns`, averaged over live channels. */
function addLevelsOutput(builder: GraphBuilder, columns: Value[]): void {
  const [originalPowers] = columns
  const threshold = builder.addNode('Mul', [
    addReduction(builder, 'ReduceMax', originalPowers, CHANNEL_AXIS),
    builder.addScalar(MIN_LIVE_POWER_RATIO),
  ])
  const liveMask = maskAbove(builder, originalPowers, threshold)
  const rows = builder.concat(columns, FRAME_AXIS)
  const means = averageOverMask(builder, rows, liveMask, CHANNEL_AXIS)
  const levels = builder.reshape(means, [-1, columns.length])
  builder.addOutput('levels', 'float32', ['windows', columns.length], levels)
}

export function buildMeasureOriginal(
  builder: GraphBuilder,
  sampleFormat: SampleFormat
): void {
  const original = addWindowsInput(builder, 'original', sampleFormat)
  addLevelsOutput(builder, [averageProduct(builder, original, original)])
}

export function buildMeasureCleanup(
  builder: GraphBuilder,
  sampleFormat: SampleFormat
): void {
  const original = addWindowsInput(builder, 'original', sampleFormat)
  const denoised = addWindowsInput(builder, 'denoised', sampleFormat)
  addLevelsOutput(builder, [
    averageProduct(builder, original, original),
    averageProduct(builder, original, denoised),
    averageProduct(builder, denoised, denoised),
  ])
}

/** Weights the columns of cleanup levels into the power of one mix. */
export function buildMixPowers(builder: GraphBuilder): void {
  const levels = builder.addInput('levels', 'float32', ['windows', 3])
  const weights = builder.addInput('weights', 'float32', [3])
  const sums = weightColumns(builder, levels, weights)
  // Rounding can leave a power just below zero.
  const powers = builder.addNode('Relu', [sums])
  builder.addOutput('powers', 'float32', ['windows'], powers)
}
