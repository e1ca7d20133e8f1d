import { expose } from 'comlink'
import wasmUrl from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url'
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm'
import { createGraphRunner } from '@/services/createGraphRunner'

env.wasm.wasmPaths = { wasm: wasmUrl }
env.wasm.numThreads = 1
env.logLevel = 'error'

expose(
  createGraphRunner({
    Tensor,
    createSession: (graphName) => InferenceSession.create(`/${graphName}.onnx`),
  })
)
