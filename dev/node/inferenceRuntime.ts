import { InferenceSession, Tensor } from 'onnxruntime-node'
import {
  createGraphRunner,
  SESSION_OPTIONS,
} from '@/services/createGraphRunner'
import type { InferenceRuntime } from '@/services/inferenceRuntime'

export interface NodeInferenceOptions {
  readGraph(graphName: string): Uint8Array
  hasNeuralModel: boolean
  threadCount: number
}

export function createNodeInferenceRuntime({
  readGraph,
  hasNeuralModel,
  threadCount,
}: NodeInferenceOptions): InferenceRuntime {
  return {
    hasNeuralModel,
    runGraph: createGraphRunner({
      Tensor,
      createSession: (graphName) =>
        InferenceSession.create(readGraph(graphName), {
          ...SESSION_OPTIONS,
          intraOpNumThreads: threadCount,
        }),
    }),
  }
}
