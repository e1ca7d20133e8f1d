/**
 * DeepFilterNet3's encoder and two decoders as one graph. It runs a short block
 * of steps for a batch of independent segments, and carries state between runs.
 */
import {
  BAND_COUNT,
  FEATURE_COUNT,
  FILTER_SIZE,
  GRU_LAYER_COUNT,
  GRU_SIZE,
} from '@/audio/denoise/graphContract'
import { GraphBuilder, type Value } from '../onnx/graphBuilder'
import { addBandEncoder, addEmbedding, addLowBinInputConv } from './encoder'
import { addGru } from './gru'
import {
  addConv,
  addGroupedLinear,
  addSeparableConv,
  addSeparableUpsampling,
  addSkipConnection,
  BIN_PADDING,
  CHANNEL_COUNT,
  type Network,
  type Precision,
} from './layers'
import { addPathway } from './pathway'
import type { WeightReader } from './weights'

/** Returns the inputs of the two decoders, each `[segment, step, size]`. */
function addRecurrentLayers(
  network: Network,
  embedding: Value
): { bandCode: Value; lowBinCode: Value } {
  const { graph } = network
  const stateShape = [GRU_LAYER_COUNT, 'segment', GRU_SIZE]
  const states = graph.addInput('gruState', 'float32', stateShape)
  const nextStates: Value[] = []

  function addGrus(input: Value, ...layerNames: string[]): Value {
    return layerNames.reduce((value, layerName) => {
      const state = graph.addNode('Gather', [
        states,
        graph.addIntegers([nextStates.length], []),
      ])
      const { output, nextState } = addGru(network, value, state, layerName)
      nextStates.push(graph.reshape(nextState, [1, -1, GRU_SIZE]))
      return output
    }, input)
  }
  const addDense = (
    input: Value,
    layerName: string,
    shape: [number, number, number]
  ): Value =>
    graph.addNode('Relu', [addGroupedLinear(network, input, layerName, shape)])

  let shared = addDense(
    embedding,
    'enc/emb_gru/linear_in/0/Einsum',
    [16, 32, 16]
  )
  shared = addGrus(shared, 'enc/emb_gru/GRU')
  shared = addDense(shared, 'enc/emb_gru/linear_out/0/Einsum', [16, 16, 32])

  let bands = addDense(shared, 'erb_dec/emb_gru/linear_in/Einsum', [16, 32, 16])
  bands = addGrus(bands, 'erb_dec/emb_gru/GRU', 'erb_dec/emb_gru/GRU_1')
  bands = addDense(bands, 'erb_dec/emb_gru/linear_out/Einsum', [16, 16, 32])

  let lowBins = addDense(
    shared,
    'df_dec/df_gru/linear_in/linear_in.0/Einsum',
    [8, 64, 32]
  )
  lowBins = addGrus(lowBins, 'df_dec/df_gru/gru/GRU', 'df_dec/df_gru/gru/GRU_1')
  lowBins = graph.addNode('Add', [
    lowBins,
    addGroupedLinear(network, shared, 'df_dec/df_skip/Einsum', [16, 32, 16]),
  ])

  graph.addOutput(
    'nextGruState',
    'float32',
    stateShape,
    graph.concat(nextStates, 0)
  )
  return {
    bandCode: graph.transpose(bands, [1, 0, 2]),
    lowBinCode: graph.transpose(lowBins, [1, 0, 2]),
  }
}

/** Returns the band gains, `[segment, step, band]`. */
function addBandDecoder(network: Network, code: Value, maps: Value[]): Value {
  const { graph } = network
  let map = graph.transpose(
    graph.reshape(code, [0, 0, -1, CHANNEL_COUNT]),
    [0, 3, 1, 2]
  )
  map = addSkipConnection(network, map, maps[3], 'erb_dec/conv3p/0/Conv')
  map = addSeparableConv(
    network,
    map,
    ['erb_dec/convt3/Conv', 'erb_dec/convt3/Conv_1'],
    1
  )
  map = addSkipConnection(network, map, maps[2], 'erb_dec/conv2p/Conv')
  map = addSeparableUpsampling(network, map, [
    'erb_dec/convt2/0/ConvTranspose',
    'erb_dec/convt2/1/Conv',
  ])
  map = addSkipConnection(network, map, maps[1], 'erb_dec/conv1p/Conv')
  map = addSeparableUpsampling(network, map, [
    'erb_dec/convt1/ConvTranspose',
    'erb_dec/convt1/Conv',
  ])
  map = addSkipConnection(network, map, maps[0], 'erb_dec/conv0p/Conv')
  map = addConv(
    network,
    map,
    'erb_dec/conv0_out/0/Conv',
    [1, CHANNEL_COUNT, 1, 3],
    BIN_PADDING
  )
  return graph.addNode('Sigmoid', [graph.reshape(map, [0, -1, BAND_COUNT])])
}

/** Returns the filter coefficients, `[segment, step, lowBin × coefficient]`. */
function addLowBinDecoder(
  network: Network,
  code: Value,
  lowBinMap: Value
): Value {
  const { graph } = network
  const projected = addGroupedLinear(
    network,
    code,
    'df_dec/df_out/df_out.0/Einsum',
    [16, 16, 60]
  )
  return graph.addNode('Add', [
    graph.addNode('Tanh', [projected]),
    addPathway(network, lowBinMap),
  ])
}

/** `features` start with `HISTORY_COUNT` rows that precede the first step's. */
export function buildNetworkGraph(
  readWeight: WeightReader,
  precision: Precision
): GraphBuilder {
  const graph = new GraphBuilder()
  const network = { graph, readWeight, precision }
  const features = graph.addInput('features', 'float32', [
    'segment',
    'row',
    FEATURE_COUNT,
  ])
  const bandMaps = addBandEncoder(network, features)
  const lowBinMap = addLowBinInputConv(network, features)
  const embedding = addEmbedding(network, bandMaps[3], lowBinMap)
  const { bandCode, lowBinCode } = addRecurrentLayers(network, embedding)
  const gains = addBandDecoder(network, bandCode, bandMaps)
  const coefficients = addLowBinDecoder(network, lowBinCode, lowBinMap)
  graph.addOutput(
    'filters',
    'float32',
    ['segment', 'step', FILTER_SIZE],
    graph.concat([gains, coefficients], 2)
  )
  return graph
}
