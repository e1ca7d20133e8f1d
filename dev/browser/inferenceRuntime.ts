import { wrap } from 'comlink'
import pLimit from 'p-limit'
import type { InferenceRuntime } from '@/services/inferenceRuntime'

/** Set by vite.config.mts. */
declare const HAS_NEURAL_MODEL: boolean

/** With two, playback never waits for a cleaning job's long run. */
const WORKER_COUNT = 2

export function createBrowserInferenceRuntime(): InferenceRuntime {
  const idleWorkers = Array.from({ length: WORKER_COUNT }, () =>
    wrap<InferenceRuntime['runGraph']>(
      new Worker(new URL('./inferenceWorker.ts', import.meta.url), {
        type: 'module',
      })
    )
  )
  const limitConcurrency = pLimit(WORKER_COUNT)

  return {
    hasNeuralModel: HAS_NEURAL_MODEL,
    runGraph: (graphName, inputs) =>
      limitConcurrency(async () => {
        const [runInWorker] = idleWorkers.splice(0, 1)
        try {
          return await runInWorker(graphName, inputs)
        } finally {
          idleWorkers.unshift(runInWorker)
        }
      }),
  }
}
