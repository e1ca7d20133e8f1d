/**
 * The STFT of both methods. A spectrum is `[2, bin, channel, stftFrame]`, real
 * part first: with time innermost, both DFT stages are plain matrix products.
 * `src/audio/denoise/stftBasis.ts` computes their matrices.
 */
import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder, Value } from '../onnx/graphBuilder'
import { convertFromFloat, convertToFloat } from '../pcm/nodes'

export interface AnalysisBasis {
  window: Value
  columnDft: Value
  rowDfts: Value
  outputIndices: Value
}

/** Returns the sizes of the axes of `value` from `start` up to `end`. */
export function addSizes(
  graph: GraphBuilder,
  value: Value,
  start: number,
  end: number
): Value {
  return graph.addNode('Shape', [value], { start, end })
}

/** Reshapes `value` to the concatenation of `sizes`, known at run time or now. */
export function addReshape(
  graph: GraphBuilder,
  value: Value,
  sizes: (Value | number)[]
): Value {
  const parts = sizes.map((size) =>
    typeof size === 'number' ? graph.addIntegers([size]) : size
  )
  return graph.addNode('Reshape', [value, graph.concat(parts, 0)])
}

export function addAnalysisBasisInputs(graph: GraphBuilder): AnalysisBasis {
  return {
    window: graph.addInput('window', 'float32', ['row', 'column', 1]),
    columnDft: graph.addInput('columnDft', 'float32', ['keptPart', 'row']),
    rowDfts: graph.addInput('rowDfts', 'float32', ['kept', 'width', 'width']),
    outputIndices: graph.addInput('outputIndices', 'int32', [2, 'bin']),
  }
}

/**
 * Declares `samples`, `[hop, hopFrame, channel]`, and returns them as floats
 * with one row per hop: ONNX Runtime broadcasts slowly along a short last axis.
 */
export function addSamplesInput(
  graph: GraphBuilder,
  sampleFormat: SampleFormat
): { samples: Value; rows: Value } {
  const shape = ['hop', 'hopFrame', 'channel']
  const samples = graph.addInput('samples', sampleFormat, shape)
  const rows = convertToFloat(
    graph,
    graph.reshape(samples, [0, -1]),
    sampleFormat
  )
  return { samples, rows }
}

/** Declares the inputs of `getHopInputs`; returns `[hopFrame, channel, hop]`. */
export function addHopInputs(
  graph: GraphBuilder,
  sampleFormat: SampleFormat
): Value {
  const { samples, rows } = addSamplesInput(graph, sampleFormat)
  const hops = addReshape(graph, graph.transpose(rows, [1, 0]), [
    addSizes(graph, samples, 1, 3),
    -1,
  ])
  const dcOffsets = graph.addInput('dcOffsets', 'float32', ['channel'])
  return graph.addNode('Sub', [hops, graph.reshape(dcOffsets, [-1, 1])])
}

/** Returns the spectrum of each two consecutive `hops`, divided by their length. */
export function addStft(
  graph: GraphBuilder,
  basis: AnalysisBasis,
  hops: Value
): Value {
  const frames = graph.concat(
    [graph.slice(hops, 2, 0, -1), graph.slice(hops, 2, 1)],
    0
  )
  const grid = addReshape(graph, frames, [
    addSizes(graph, basis.window, 0, 2),
    -1,
  ])
  const windowed = graph.addNode('Mul', [grid, basis.window])
  const rows = graph.addNode('MatMul', [
    basis.columnDft,
    graph.reshape(windowed, [0, -1]),
  ])
  const outputs = graph.addNode('MatMul', [
    basis.rowDfts,
    addReshape(graph, rows, [addSizes(graph, basis.rowDfts, 0, 2), -1]),
  ])
  return graph.addNode('Gather', [
    addReshape(graph, outputs, [-1, addSizes(graph, frames, 1, 3)]),
    basis.outputIndices,
  ])
}

/** Returns the squared magnitudes of `spectrum`, `[1, bin, channel, stftFrame]`. */
export function addPower(graph: GraphBuilder, spectrum: Value): Value {
  const squares = graph.addNode('Mul', [spectrum, spectrum])
  return graph.addNode(
    'Add',
    graph.addMultiOutputNode('Split', [squares], 2, { num_outputs: 2 })
  )
}

/** Inverts `addStft`, and outputs the hops between the frames' centers and their powers. */
export function addSamplesOutput(
  graph: GraphBuilder,
  basis: AnalysisBasis,
  spectrum: Value,
  sampleFormat: SampleFormat
): void {
  const indices = graph.addInput('spectrumIndices', 'int32', ['kept', 'width'])
  const inverseDft = graph.addInput('inverseColumnDft', 'float32', [
    'keptPart',
    'row',
  ])
  const outputs = graph.addNode('Gather', [
    graph.addNode('Flatten', [spectrum], { axis: 2 }),
    indices,
  ])
  const rows = graph.addNode('MatMul', [
    graph.transpose(basis.rowDfts, [0, 2, 1]),
    outputs,
  ])
  const grid = graph.addNode('MatMul', [
    graph.transpose(inverseDft, [1, 0]),
    addReshape(graph, rows, [addSizes(graph, inverseDft, 0, 1), -1]),
  ])
  const windowed = graph.addNode('Mul', [
    addReshape(graph, grid, [addSizes(graph, basis.window, 0, 2), -1]),
    basis.window,
  ])

  const halves = addReshape(graph, windowed, [
    2,
    -1,
    addSizes(graph, spectrum, 2, 4),
  ])
  const sliceHalf = (half: number, start: number, end: number): Value =>
    graph.addNode('Slice', [
      halves,
      graph.addIntegers([half, start]),
      graph.addIntegers([half + 1, end]),
      graph.addIntegers([0, 3]),
    ])
  const hops = graph.addNode('Add', [
    sliceHalf(1, 0, -1),
    sliceHalf(0, 1, Number.MAX_SAFE_INTEGER),
  ])
  const meanSquares = graph.addNode('ReduceMean', [
    graph.addNode('Mul', [hops, hops]),
    graph.addIntegers([1]),
  ])
  const hopPowers = graph.addNode('ReduceSum', [
    meanSquares,
    graph.addIntegers([2]),
  ])
  graph.addOutput('hopPowers', 'float32', [1, 1, 1, 'outputHop'], hopPowers)
  const interleaved = graph.transpose(
    graph.addNode('Flatten', [hops], { axis: 3 }),
    [1, 0]
  )
  graph.addOutput(
    'denoised',
    sampleFormat,
    ['outputHop', 'hopSample'],
    convertFromFloat(graph, interleaved, sampleFormat)
  )
}
