import { fromBinary } from '@bufbuild/protobuf'
import { ModelProtoSchema, type TensorProto } from 'onnx-buf'
import type { PublishedGraphs } from './modelArchive'

/**
 * Returns input `inputIndex` of a node of the published graphs. `layerName` is
 * the graph's name followed by the node's, as in `enc/emb_gru/GRU`.
 */
export type WeightReader = (
  layerName: string,
  inputIndex: number,
  shape: number[]
) => Float32Array

export function createWeightReader(graphs: PublishedGraphs): WeightReader {
  const layerInputs = new Map<string, (TensorProto | undefined)[]>()
  for (const [graphName, bytes] of Object.entries(graphs)) {
    const { initializer, node: nodes } = fromBinary(
      ModelProtoSchema,
      bytes
    ).graph!
    const tensors = new Map(initializer.map((tensor) => [tensor.name, tensor]))
    for (const { name, opType, input, output, attribute } of nodes) {
      if (opType === 'Constant') tensors.set(output[0], attribute[0].t!)
      const inputs = input.map((inputName) => tensors.get(inputName))
      layerInputs.set(graphName + name, inputs)
    }
  }

  return (layerName, inputIndex, shape) => {
    const tensor = layerInputs.get(layerName)?.[inputIndex]
    if (tensor?.dims.join() !== shape.join()) {
      throw new Error(
        `${layerName} input ${inputIndex}: expected shape [${shape}], got [${tensor?.dims}]`
      )
    }
    // The copy aligns the bytes for floats.
    return new Float32Array(new Uint8Array(tensor.rawData).buffer)
  }
}
