import { InferenceSession, Tensor } from 'onnxruntime-node'
import { createGraphRunner } from '@/services/createGraphRunner'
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
          intraOpNumThreads: threadCount,
        }),
    }),
  }
}
