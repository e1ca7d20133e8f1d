export type TensorData =
  | Float32Array
  | Float64Array
  | Int16Array
  | Int32Array
  | Uint8Array
  | BigInt64Array

export interface Tensor {
  data: TensorData
  dims: readonly number[]
}

export type TensorMap = Record<string, Tensor>

/** Runs the ONNX graphs that `model/` generates, off the JS thread. */
export interface InferenceRuntime {
  /** False when the build had no model archive, as a preview may not. */
  hasNeuralModel: boolean
  /** How many runs can usefully overlap. Each uses one thread. */
  threadCount: number
  /** Loads `<graphName>.onnx` on first use. Inputs stay valid and unchanged. */
  runGraph(graphName: string, inputs: TensorMap): Promise<TensorMap>
}
