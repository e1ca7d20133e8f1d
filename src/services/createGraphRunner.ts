import type {
  InferenceSession,
  Tensor as OnnxTensor,
  TensorConstructor,
} from 'onnxruntime-common'
import type { InferenceRuntime, TensorData } from './inferenceRuntime'

/** For the phone and for Node, so that benchmarks measure what ships. */
export const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // A GRU step is too small to split, so whole runs overlap instead.
  intraOpNumThreads: 1,
  // The GRU steps allocate many small tensors, which the arena serves faster.
  enableCpuMemArena: true,
  // A pattern is cached per input shape, and shapes vary with the recording.
  enableMemPattern: false,
}

/** The parts of ONNX Runtime that differ between the phone, Node and the web. */
export interface OnnxBackend {
  Tensor: TensorConstructor
  createSession(graphName: string): Promise<InferenceSession>
}

/** Returns a `runGraph` that keeps one session per graph. */
export function createGraphRunner(
  backend: OnnxBackend
): InferenceRuntime['runGraph'] {
  const sessions = new Map<string, Promise<InferenceSession>>()

  function getSession(graphName: string): Promise<InferenceSession> {
    let session = sessions.get(graphName)
    if (!session) {
      session = backend.createSession(graphName)
      sessions.set(graphName, session)
      session.catch(() => sessions.delete(graphName))
    }
    return session
  }

  return async (graphName, inputs) => {
    const session = await getSession(graphName)
    const feeds: Record<string, OnnxTensor> = {}
    for (const [name, { data, dims }] of Object.entries(inputs)) {
      // onnxruntime-react-native ignores byteOffset.
      const alignedData = data.byteOffset === 0 ? data : data.slice()
      feeds[name] = new backend.Tensor(alignedData as Float32Array, dims)
    }
    const outputs = await session.run(feeds)
    return Object.fromEntries(
      Object.entries(outputs).map(([name, { data, dims }]) => [
        name,
        { data: data as TensorData, dims },
      ])
    )
  }
}
