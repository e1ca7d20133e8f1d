import {
  BIN_COUNT,
  BINS_PER_DB,
  HISTOGRAM_COLUMNS,
  MIN_LEVEL_DBFS,
  MIN_SILENT_RUN_WINDOWS,
} from '@/audio/levels/levelHistogram'
import type { GraphBuilder, Value } from '../onnx/graphBuilder'
import { clip, maskAbove } from './nodes'

function pad(
  builder: GraphBuilder,
  values: Value,
  counts: [before: number, after: number],
  padValue: number
): Value {
  const padding = [builder.addIntegers(counts), builder.addScalar(padValue)]
  return builder.addNode('Pad', [values, ...padding])
}

/** Returns, for each span of `MIN_SILENT_RUN_WINDOWS`, 1 if `mask` is all 0 in it. */
function maskEmptySpans(builder: GraphBuilder, mask: Value): Value {
  const totals = builder.addNode('CumSum', [
    pad(builder, mask, [1, 0], 0),
    builder.addIntegers([0], []),
  ])
  const spanSums = builder.addNode('Sub', [
    builder.slice(totals, 0, MIN_SILENT_RUN_WINDOWS),
    builder.slice(totals, 0, 0, -MIN_SILENT_RUN_WINDOWS),
  ])
  return builder.addNode('Sub', [
    builder.addScalar(1),
    maskAbove(builder, spanSums),
  ])
}

/** Returns 1 for each window that no span of digital silence covers, else 0. */
function maskCountedWindows(builder: GraphBuilder, powers: Value): Value {
  const padCount = MIN_SILENT_RUN_WINDOWS - 1
  const signalMask = pad(
    builder,
    maskAbove(builder, powers),
    [padCount, padCount],
    1
  )
  const silentSpanMask = maskEmptySpans(builder, signalMask)
  return maskEmptySpans(builder, silentSpanMask)
}

function getBinIndices(builder: GraphBuilder, powers: Value): Value {
  const minPower = builder.addScalar(10 ** (MIN_LEVEL_DBFS / 10))
  const ratios = builder.addNode('Div', [
    builder.addNode('Max', [powers, minPower]),
    minPower,
  ])
  const bins = builder.addNode('Mul', [
    builder.addNode('Log', [ratios]),
    builder.addScalar((10 / Math.LN10) * BINS_PER_DB),
  ])
  return builder.cast(clip(builder, bins, 0, BIN_COUNT - 1), 'int32')
}

/**
 * Adds windows `start` to `end` to a `LevelHistogram`. The windows around them
 * only show how long a run of digital silence is.
 */
export function buildBinWindows(builder: GraphBuilder): void {
  const powers = builder.addInput('powers', 'float32', ['windows'])
  const originalPowers = builder.addInput('originalPowers', 'float32', [
    'windows',
  ])
  const bounds = ['start', 'end'].map((name) =>
    builder.addInput(name, 'int32', [1])
  )
  const sliceBlock = (values: Value): Value =>
    builder.addNode('Slice', [values, ...bounds])

  const mask = maskCountedWindows(builder, originalPowers)
  const addends = {
    counts: mask,
    powerSums: builder.addNode('Mul', [powers, mask]),
    originalPowerSums: builder.addNode('Mul', [originalPowers, mask]),
  }
  const indices = getBinIndices(builder, sliceBlock(powers))
  const zeros = builder.addNode('ConstantOfShape', [
    builder.addIntegers([BIN_COUNT]),
  ])
  for (const column of HISTOGRAM_COLUMNS) {
    const blockSums = builder.addNode(
      'ScatterElements',
      [zeros, indices, sliceBlock(addends[column])],
      { reduction: 'add' }
    )
    const previousSums = builder.addInput(`previous_${column}`, 'float32', [
      BIN_COUNT,
    ])
    const sums = builder.addNode('Add', [previousSums, blockSums])
    builder.addOutput(column, 'float32', [BIN_COUNT], sums)
  }
}
