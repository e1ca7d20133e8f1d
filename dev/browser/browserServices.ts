import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import type { Services } from '@/services/services'
import { createAacEncoder } from '../aacEncoder'
import { createWebAudioOutput } from './audioOutput'
import { browserFilePicker } from './externalFiles'
import { createBrowserFileStorage, getBlob } from './fileStorage'
import { createBrowserInferenceRuntime } from './inferenceRuntime'
import { mediabunnyDecoder } from './mediabunnyDecoder'

export type BrowserServices = Pick<
  Services,
  | 'fileStorage'
  | 'keyValueStorage'
  | 'inferenceRuntime'
  | 'platformDecoder'
  | 'aacEncoder'
  | 'audioOutput'
  | 'filePicker'
  | 'shareSheet'
  | 'clipboard'
>

async function downloadFile({ uri }: { uri: string }): Promise<void> {
  const file = await getBlob(uri)
  const link = document.createElement('a')
  link.href = URL.createObjectURL(file)
  link.download = file.name
  link.click()
}

/** Returns the services that a browser can provide for real. */
export function createBrowserServices(): BrowserServices {
  const fileStorage = createBrowserFileStorage()
  return {
    fileStorage,
    keyValueStorage: createAsyncStorage('stillvoice'),
    inferenceRuntime: createBrowserInferenceRuntime(),
    platformDecoder: mediabunnyDecoder,
    aacEncoder: createAacEncoder(fileStorage),
    audioOutput: createWebAudioOutput(),
    filePicker: browserFilePicker,
    shareSheet: { shareFile: downloadFile },
    clipboard: { setText: (text) => void navigator.clipboard.writeText(text) },
  }
}
