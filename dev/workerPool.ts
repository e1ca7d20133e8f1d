import pLimit from 'p-limit'
import type { InferenceRuntime } from '@/services/inferenceRuntime'

type RunGraph = InferenceRuntime['runGraph']

/** Gives each run to an idle worker, preferring the one that was used last. */
export function createWorkerPool(workers: RunGraph[]): RunGraph {
  const idleWorkers = [...workers]
  const limitConcurrency = pLimit(workers.length)

  return (graphName, inputs) =>
    limitConcurrency(async () => {
      const [runInWorker] = idleWorkers.splice(0, 1)
      try {
        return await runInWorker(graphName, inputs)
      } finally {
        idleWorkers.unshift(runInWorker)
      }
    })
}
