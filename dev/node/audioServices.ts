import type { AudioServices } from '@/services/services'
import { createAacEncoder } from '../aacEncoder'
import { createFfmpegDecoder } from './ffmpegDecoder'
import { createNodeFileStorage } from './fileStorage'
import {
  createNodeInferenceRuntime,
  type NodeInferenceOptions,
} from './inferenceRuntime'

export function createNodeAudioServices(
  rootDirectory: string,
  inferenceOptions: NodeInferenceOptions
): AudioServices {
  const fileStorage = createNodeFileStorage(rootDirectory)
  return {
    fileStorage,
    inferenceRuntime: createNodeInferenceRuntime(inferenceOptions),
    platformDecoder: createFfmpegDecoder(),
    aacEncoder: createAacEncoder(fileStorage),
  }
}
