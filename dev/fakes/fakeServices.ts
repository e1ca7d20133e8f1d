import type { AudioServices, Services } from '@/services/services'
import type { DeviceType, ExternalFile } from '@/services/system'
import { version } from '../../package.json'
import { createFakeAudioOutput } from './audioOutput'
import { createFakeBilling } from './billing'
import { createFakeMediaSession } from './mediaSession'
import { createFakeSpeechModelProvider } from './speechModelProvider'
import {
  createFakeAppLifecycle,
  createFakeIncomingFiles,
  createFakeNetworkState,
  createMemoryKeyValueStorage,
} from './system'
import { createFakeTranscriber } from './transcriber'

export type FakeServices = ReturnType<typeof createFakeServices>

/** Returns a controllable stand-in for each service but the audio services. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- the inferred type keeps each fake's controls
export function createFakeServices() {
  const filePicker = {
    nextFiles: [] as ExternalFile[],
    pickAudioFiles: async (): Promise<ExternalFile[]> =>
      filePicker.nextFiles.splice(0),
  }
  const shareSheet = {
    sharedFiles: [] as { uri: string; mimeType: string }[],
    async shareFile(file: { uri: string; mimeType: string }): Promise<void> {
      shareSheet.sharedFiles.push(file)
    },
  }
  const clipboard = {
    text: '',
    setText(text: string): void {
      clipboard.text = text
    },
  }
  const haptics = {
    events: [] as string[],
    playSelection: (): void => void haptics.events.push('selection'),
    playSuccess: (): void => void haptics.events.push('success'),
  }
  const wakeLock = {
    isHeld: false,
    setHeld(isHeld: boolean): void {
      wakeLock.isHeld = isHeld
    },
  }

  return {
    keyValueStorage: createMemoryKeyValueStorage(),
    audioOutput: createFakeAudioOutput(),
    mediaSession: createFakeMediaSession(),
    transcriber: createFakeTranscriber(),
    speechModelProvider: createFakeSpeechModelProvider(),
    billing: createFakeBilling(),
    incomingFiles: createFakeIncomingFiles(),
    networkState: createFakeNetworkState(),
    appLifecycle: createFakeAppLifecycle(),
    filePicker,
    shareSheet,
    clipboard,
    haptics,
    wakeLock,
    device: {
      type: 'iphone' as DeviceType,
      appVersion: version,
      languageTags: ['en-US'],
      openAppSettings: async () => undefined,
      hideSplashScreen: async () => undefined,
    },
  } satisfies Omit<Services, keyof AudioServices>
}
