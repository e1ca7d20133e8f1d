import { BAND_COUNT, LOW_BIN_COUNT } from '@/audio/denoise/graphContract'
import type { Value } from '../onnx/graphBuilder'
import {
  addConv,
  addGroupedLinear,
  addSeparableConv,
  BIN_PADDING,
  CHANNEL_COUNT,
  createWeights,
  type Network,
} from './layers'

/** Returns the band maps at 32, 16, 8 and 8 bins. */
export function addBandEncoder(network: Network, features: Value): Value[] {
  const { graph } = network
  const bands = graph.reshape(graph.slice(features, 2, 0, BAND_COUNT), [
    0,
    1,
    -1,
    BAND_COUNT,
  ])
  const map0 = graph.addNode('Relu', [
    addConv(
      network,
      bands,
      'enc/erb_conv0/1/Conv',
      [CHANNEL_COUNT, 1, 3, 3],
      BIN_PADDING
    ),
  ])
  const map1 = addSeparableConv(
    network,
    map0,
    ['enc/erb_conv1/0/Conv', 'enc/erb_conv1/1/Conv'],
    2
  )
  const map2 = addSeparableConv(
    network,
    map1,
    ['enc/erb_conv2/Conv', 'enc/erb_conv2/Conv_1'],
    2
  )
  const map3 = addSeparableConv(
    network,
    map2,
    ['enc/erb_conv3/0/Conv', 'enc/erb_conv3/1/Conv'],
    1
  )
  return [map0, map1, map2, map3]
}

/** Folds the grouped and the pointwise convolution of `df_conv0` into one. */
export function addLowBinInputConv(network: Network, features: Value): Value {
  const { graph, readWeight } = network
  const kernelSize = 9
  const grouped = readWeight('enc/df_conv0/1/Conv', 1, [CHANNEL_COUNT, 1, 3, 3])
  const pointwise = readWeight('enc/df_conv0/2/Conv', 1, [
    CHANNEL_COUNT,
    CHANNEL_COUNT,
    1,
    1,
  ])
  const bias = readWeight('enc/df_conv0/2/Conv', 2, [CHANNEL_COUNT])
  const groupSize = CHANNEL_COUNT / 2
  const folded = createWeights(
    [CHANNEL_COUNT, 2, kernelSize],
    (output, part, tap) => {
      let sum = 0
      for (
        let channel = part * groupSize;
        channel < (part + 1) * groupSize;
        channel++
      ) {
        sum +=
          pointwise[output * CHANNEL_COUNT + channel] *
          grouped[channel * kernelSize + tap]
      }
      return sum
    }
  )
  const lowBins = graph.transpose(
    graph.reshape(graph.slice(features, 2, BAND_COUNT), [
      0,
      0,
      2,
      LOW_BIN_COUNT,
    ]),
    [0, 2, 1, 3]
  )
  const weight = graph.addFloats(folded, [CHANNEL_COUNT, 2, 3, 3])
  return graph.addNode('Relu', [
    graph.addNode(
      'Conv',
      [lowBins, weight, graph.addFloats(bias)],
      BIN_PADDING
    ),
  ])
}

/** Returns the input of the recurrent layers, `[step, segment, 512]`. */
export function addEmbedding(
  network: Network,
  bandMap: Value,
  lowBinMap: Value
): Value {
  const { graph } = network
  const flatten = (map: Value): Value =>
    graph.reshape(graph.transpose(map, [0, 2, 3, 1]), [0, 0, -1])
  const halved = addSeparableConv(
    network,
    lowBinMap,
    ['enc/df_conv1/Conv', 'enc/df_conv1/Conv_1'],
    2
  )
  const projected = addGroupedLinear(
    network,
    flatten(halved),
    'enc/df_fc_emb/0/Einsum',
    [32, 96, 16]
  )
  const sum = graph.addNode('Add', [
    flatten(bandMap),
    graph.addNode('Relu', [projected]),
  ])
  return graph.transpose(sum, [1, 0, 2])
}
