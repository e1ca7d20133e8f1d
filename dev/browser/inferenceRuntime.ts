import { wrap } from 'comlink'
import type { InferenceRuntime } from '@/services/inferenceRuntime'
import { createWorkerPool } from '../workerPool'

/** Set by vite.config.mts. */
declare const HAS_NEURAL_MODEL: boolean

const THREAD_COUNT = 2

function startWorker(): InferenceRuntime['runGraph'] {
  const worker = new Worker(new URL('./inferenceWorker.ts', import.meta.url), {
    type: 'module',
  })
  return wrap<InferenceRuntime['runGraph']>(worker)
}

export function createBrowserInferenceRuntime(): InferenceRuntime {
  // With one worker more, playback never waits for a cleaning job's long run.
  const workers = Array.from({ length: THREAD_COUNT + 1 }, startWorker)
  return {
    hasNeuralModel: HAS_NEURAL_MODEL,
    threadCount: THREAD_COUNT,
    runGraph: createWorkerPool(workers),
  }
}
