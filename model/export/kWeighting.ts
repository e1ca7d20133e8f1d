import { FILTER_MEMORY_CELL_COUNT } from '@/audio/export/loudness/constants'
import { FILTER_STATE_COUNT } from '@/audio/export/loudness/kWeighting'
import type { GraphBuilder, Shape, Value } from '../onnx/graphBuilder'
import { addReduction } from '../pcm/nodes'

/** ITU-R BS.1770: loudness in LUFS is the K-weighted power in dB plus this. */
export const LOUDNESS_OFFSET_DB = -0.691

export function getWeightedPower(loudnessLufs: number): number {
  return 10 ** ((loudnessLufs - LOUDNESS_OFFSET_DB) / 10)
}

/** Filters with the matrices of `designKWeighting`, which become graph inputs. */
function addKWeighting(graph: GraphBuilder, cells: Value): Value {
  const addMatrix = (name: string, ...shape: Shape): Value =>
    graph.addInput(name, 'float32', shape)
  const inputToOutput = addMatrix('inputToOutput', 'cellFrames', 'cellFrames')
  const inputToState = addMatrix(
    'inputToState',
    'cellFrames',
    FILTER_STATE_COUNT
  )
  const stateToOutput = addMatrix(
    'stateToOutput',
    FILTER_STATE_COUNT,
    'cellFrames'
  )
  const stateDecay = graph.reshape(
    addMatrix(
      'stateDecay',
      FILTER_MEMORY_CELL_COUNT * FILTER_STATE_COUNT,
      FILTER_STATE_COUNT
    ),
    [FILTER_MEMORY_CELL_COUNT, FILTER_STATE_COUNT, FILTER_STATE_COUNT]
  )

  const stateInputs = graph.addNode('MatMul', [cells, inputToState])
  // A cell's start state sums what remains of the earlier cells' contributions.
  const startStates = graph.addNode(
    'Conv',
    [
      graph.transpose(stateInputs, [0, 2, 1]),
      graph.transpose(stateDecay, [2, 1, 0]),
    ],
    { pads: [FILTER_MEMORY_CELL_COUNT, 0] }
  )
  const stateRows = graph.transpose(
    graph.slice(startStates, 2, 0, -1),
    [0, 2, 1]
  )
  return graph.addNode('Add', [
    graph.addNode('MatMul', [cells, inputToOutput]),
    graph.addNode('MatMul', [stateRows, stateToOutput]),
  ])
}

/**
 * Returns each cell's K-weighted power, summed over the channels. The first
 * `FILTER_MEMORY_CELL_COUNT` values lack the filter's state.
 */
export function addCellPowers(graph: GraphBuilder, cells: Value): Value {
  const weighted = addKWeighting(graph, cells)
  const squares = graph.addNode('Mul', [weighted, weighted])
  const channelPowers = addReduction(graph, 'ReduceMean', squares, 2)
  return graph.reshape(addReduction(graph, 'ReduceSum', channelPowers, 0), [-1])
}
