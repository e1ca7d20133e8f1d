import { InferenceSession, Tensor } from 'onnxruntime-node'
import {
  createGraphRunner,
  SESSION_OPTIONS,
} from '@/services/createGraphRunner'
import type { InferenceRuntime } from '@/services/inferenceRuntime'

export interface NodeInferenceOptions {
  readGraph(graphName: string): Uint8Array
  hasNeuralModel: boolean
}

/** Runs graphs on the calling thread, as onnxruntime-node does. */
export function createNodeInferenceRuntime({
  readGraph,
  hasNeuralModel,
}: NodeInferenceOptions): InferenceRuntime {
  return {
    hasNeuralModel,
    threadCount: 1,
    runGraph: createGraphRunner({
      Tensor,
      createSession: (graphName) =>
        InferenceSession.create(readGraph(graphName), SESSION_OPTIONS),
    }),
  }
}
