import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder, Value } from '../onnx/graphBuilder'
import { convertToFloat, weightColumns } from './nodes'

// The axes of the windows inside a graph.
const CHANNEL_AXIS = 0
const WINDOW_AXIS = 1
const FRAME_AXIS = 2

/** A channel 20 dB below a window's loudest one does not dilute its mean. */
const MIN_LIVE_POWER_RATIO = 0.01

/** The whole windows that 2 s contain at any alignment and sample rate. */
const MIN_SILENT_RUN_WINDOWS = 98

function reduce(
  builder: GraphBuilder,
  operator: 'ReduceMean' | 'ReduceSum' | 'ReduceMax',
  value: Value,
  axis: number
): Value {
  return builder.addNode(operator, [value, builder.addIntegers([axis])])
}

/** Returns 1 where `value` exceeds `threshold`, and 0 elsewhere. */
function maskAbove(
  builder: GraphBuilder,
  value: Value,
  threshold = builder.addScalar(0)
): Value {
  return builder.cast(builder.addNode('Greater', [value, threshold]), 'float32')
}

/** Sums `value` along `axis` and divides by the ones in `mask`, or by 1. */
function averageOverMask(
  builder: GraphBuilder,
  value: Value,
  mask: Value,
  axis: number
): Value {
  const count = builder.addNode('Max', [
    reduce(builder, 'ReduceSum', mask, axis),
    builder.addScalar(1),
  ])
  const sum = reduce(builder, 'ReduceSum', value, axis)
  return builder.addNode('Div', [sum, count])
}

/**
 * Subtracts each channel's mean over the block. A window loses at most its own
 * mean, so no level rises and digital silence stays zero.
 */
function removeDcOffset(builder: GraphBuilder, windows: Value): Value {
  const means = reduce(builder, 'ReduceMean', windows, FRAME_AXIS)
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
  return reduce(builder, 'ReduceMean', product, FRAME_AXIS)
}

/** Outputs one row per window: each of `columns`, averaged over live channels. */
function addLevelsOutput(builder: GraphBuilder, columns: Value[]): void {
  const [originalPowers] = columns
  const threshold = builder.addNode('Mul', [
    reduce(builder, 'ReduceMax', originalPowers, CHANNEL_AXIS),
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

/** Returns 0 for the windows in a long run of digital silence, else 1. */
function maskLongSilence(builder: GraphBuilder, powers: Value): Value {
  const padCount = MIN_SILENT_RUN_WINDOWS - 1
  const maxPool = { kernel_shape: [MIN_SILENT_RUN_WINDOWS] }
  const signalMask = builder.addNode('Pad', [
    builder.reshape(maskAbove(builder, powers), [1, 1, -1]),
    builder.addIntegers([0, 0, padCount, 0, 0, padCount]),
    builder.addScalar(1),
  ])
  // A morphological closing: a sliding maximum, then a sliding minimum.
  const dilated = builder.addNode('MaxPool', [signalMask], maxPool)
  const negated = builder.addNode('Neg', [dilated])
  const eroded = builder.addNode('MaxPool', [negated], maxPool)
  return builder.reshape(builder.addNode('Neg', [eroded]), [-1])
}

/**
 * Sorts windows by descending `powers`. Those in long digital silence of the
 * original come last, after the first `rankedCount`.
 */
export function buildRankWindows(builder: GraphBuilder): void {
  const shape = ['windows']
  const powers = builder.addInput('powers', 'float32', shape)
  const originalPowers = builder.addInput('originalPowers', 'float32', shape)
  const mask = maskLongSilence(builder, originalPowers)
  const keys = builder.addNode('Where', [
    builder.cast(mask, 'bool'),
    powers,
    builder.addScalar(-1),
  ])
  const [sortedPowers, indices] = builder.addMultiOutputNode(
    'TopK',
    [keys, builder.addNode('Shape', [keys])],
    2
  )
  const gathered = builder.addNode('Gather', [originalPowers, indices])
  const rankedCount = reduce(builder, 'ReduceSum', mask, 0)
  builder.addOutput('rankedPowers', 'float32', shape, sortedPowers)
  builder.addOutput('rankedOriginalPowers', 'float32', shape, gathered)
  builder.addOutput('rankedCount', 'float32', [1], rankedCount)
}
