import type { InferenceRuntime } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import { createAacEncoder } from '../aacEncoder'
import { createFfmpegDecoder } from './ffmpegDecoder'
import { createNodeFileStorage } from './fileStorage'

export function createNodeAudioServices(
  rootDirectory: string,
  inferenceRuntime: InferenceRuntime
): AudioServices {
  const fileStorage = createNodeFileStorage(rootDirectory)
  return {
    fileStorage,
    inferenceRuntime,
    platformDecoder: createFfmpegDecoder(),
    aacEncoder: createAacEncoder(fileStorage),
  }
}
