import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs'
import { InferenceSession, Tensor } from 'onnxruntime-react-native'
import { Platform } from 'react-native'
import {
  createGraphRunner,
  SESSION_OPTIONS,
} from '@/services/createGraphRunner'
import type { InferenceRuntime } from '@/services/inferenceRuntime'

/** Most phones have two fast cores. Each `run()` starts a thread of its own. */
const THREAD_COUNT = 2

/** Graphs load by path, because loading from bytes drops the session options. */
async function getGraphPath(graphName: string): Promise<string> {
  const fileName = `${graphName}.onnx`
  if (Platform.OS === 'ios') return `${MainBundlePath}/graphs/${fileName}`

  // An Android asset has no path. Copying it in each process, on first use,
  // replaces the graph of an earlier app version or of an interrupted copy.
  const path = `${CachesDirectoryPath}/${fileName}`
  await copyFileAssets(`graphs/${fileName}`, path)
  return path
}

export function createInferenceRuntime(): InferenceRuntime {
  return {
    // The Xcode and Gradle builds fail without neural.onnx.
    hasNeuralModel: true,
    threadCount: THREAD_COUNT,
    runGraph: createGraphRunner({
      Tensor,
      createSession: async (graphName) =>
        InferenceSession.create(await getGraphPath(graphName), SESSION_OPTIONS),
    }),
  }
}
