import { nativeSpeechRecognition } from '@stillvoice/speech'
import { PermissionsAndroid, Platform } from 'react-native'
import type {
  PermissionStatus,
  SpeechModelProvider,
  Transcriber,
} from '@/services/speech'
import { createSpeechModelAdapter } from './speechModelAdapter'
import { transcribePcm } from './speechRecognition'

const MICROPHONE_PERMISSION = 'android.permission.RECORD_AUDIO'

/** Android reveals an earlier denial only in its answer to a new request. */
async function getPermissionStatus(): Promise<PermissionStatus> {
  if (Platform.OS !== 'android') return 'granted'
  const isGranted = await PermissionsAndroid.check(MICROPHONE_PERMISSION)
  return isGranted ? 'granted' : 'undetermined'
}

async function requestPermission(): Promise<PermissionStatus> {
  if (Platform.OS !== 'android') return 'granted'
  const result = await PermissionsAndroid.request(MICROPHONE_PERMISSION)
  return result === 'granted' ? 'granted' : 'denied'
}

export function createTranscriber(): Transcriber {
  return {
    getPermissionStatus,
    requestPermission,
    transcribe: (pcmChunk, offsetMs, options) =>
      transcribePcm(nativeSpeechRecognition, pcmChunk, offsetMs, options),
  }
}

export function createSpeechModelProvider(): SpeechModelProvider {
  return createSpeechModelAdapter(nativeSpeechRecognition)
}
