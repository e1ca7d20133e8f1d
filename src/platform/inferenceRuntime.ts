import {
  CachesDirectoryPath,
  copyFileAssets,
  MainBundlePath,
} from '@dr.pogodin/react-native-fs'
import { InferenceSession, Tensor } from 'onnxruntime-react-native'
import { Platform } from 'react-native'
import { createGraphRunner } from '@/services/createGraphRunner'
import type { InferenceRuntime } from '@/services/inferenceRuntime'

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // Most phones have two fast cores. A slow third one would delay each operator.
  intraOpNumThreads: 2,
  // Each session would keep an arena of its peak size until the app exits.
  enableCpuMemArena: false,
  // A pattern is cached per input shape, and shapes vary with the recording.
  enableMemPattern: false,
}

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
    runGraph: createGraphRunner({
      Tensor,
      createSession: async (graphName) =>
        InferenceSession.create(await getGraphPath(graphName), SESSION_OPTIONS),
    }),
  }
}
