import { transfer, wrap } from 'comlink'
import nodeEndpoint from 'comlink/dist/umd/node-adapter'
import { join } from 'node:path'
import { Worker } from 'node:worker_threads'
import type { InferenceRuntime, TensorMap } from '@/services/inferenceRuntime'
import { createWorkerPool } from '../workerPool'
import { getBuiltGraphs } from './builtGraphs'

type RunGraph = InferenceRuntime['runGraph']

/** Posting a view would copy its whole buffer, so only its own part is copied. */
function copyForTransfer(inputs: TensorMap): TensorMap {
  const copies = Object.entries(inputs).map(
    ([name, { data, dims }]) => [name, { data: data.slice(), dims }] as const
  )
  const buffers = copies.map(([, { data }]) => data.buffer)
  return transfer(Object.fromEntries(copies), buffers)
}

function startWorker(): RunGraph {
  const worker = new Worker(join(__dirname, 'inferenceWorker.ts'), {
    execArgv: ['--require', require.resolve('tsx/cjs')],
  })
  const runInWorker = wrap<RunGraph>(nodeEndpoint(worker))
  // An idle worker must not keep the process alive.
  worker.unref()
  return (graphName, inputs) => {
    worker.ref()
    return runInWorker(graphName, copyForTransfer(inputs)).finally(() =>
      worker.unref()
    )
  }
}

/** Runs the built graphs off the JS thread and side by side, as a phone does. */
export function createWorkerInferenceRuntime(
  threadCount: number
): InferenceRuntime {
  return {
    hasNeuralModel: getBuiltGraphs().hasNeuralModel,
    threadCount,
    runGraph: createWorkerPool(
      Array.from({ length: threadCount }, startWorker)
    ),
  }
}
