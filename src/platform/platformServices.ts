import * as fileSystem from '@dr.pogodin/react-native-fs'
import { createAsyncStorage } from '@react-native-async-storage/async-storage'
import {
  nativeAudioCodecs,
  nativeFileAccess,
  nativeIncomingFiles,
} from '@stillvoice/audio'
import { Platform } from 'react-native'
import type { Services } from '@/services/services'
import { createAacEncoder, createAudioDecoder } from './audioCodecs'
import { createAudioOutput } from './audioOutput'
import { createBilling } from './billing'
import { createFilePicker } from './filePicker'
import { createFileStorage } from './fileStorage'
import { createIncomingFiles } from './incomingFiles'
import { createInferenceRuntime } from './inferenceRuntime'
import { createMediaSession } from './mediaSession'
import { createSpeechModelProvider, createTranscriber } from './speech'
import {
  createAppLifecycle,
  createClipboard,
  createDevice,
  createHaptics,
  createNetworkState,
  createShareSheet,
  createWakeLock,
} from './system'

/**
 * async-storage keeps its database in this directory too. BackupExclusion.swift
 * and data_extraction_rules.xml exclude it from backups.
 */
const DATA_DIRECTORY =
  Platform.OS === 'ios'
    ? `${fileSystem.LibraryDirectoryPath}/Application Support`
    : fileSystem.DocumentDirectoryPath

export function createPlatformServices(): Services {
  return {
    fileStorage: createFileStorage({
      fileAccess: nativeFileAccess,
      fileSystem,
      dataDirectory: `${DATA_DIRECTORY}/data`,
      cacheDirectory: fileSystem.CachesDirectoryPath,
    }),
    keyValueStorage: createAsyncStorage('stillvoice'),
    inferenceRuntime: createInferenceRuntime(),
    platformDecoder: createAudioDecoder(nativeAudioCodecs),
    aacEncoder: createAacEncoder(nativeAudioCodecs),
    audioOutput: createAudioOutput(),
    mediaSession: createMediaSession(),
    transcriber: createTranscriber(),
    speechModelProvider: createSpeechModelProvider(),
    billing: createBilling(),
    filePicker: createFilePicker(),
    incomingFiles: createIncomingFiles(nativeIncomingFiles),
    shareSheet: createShareSheet(),
    clipboard: createClipboard(),
    networkState: createNetworkState(),
    appLifecycle: createAppLifecycle(),
    haptics: createHaptics(),
    wakeLock: createWakeLock(),
    device: createDevice(),
  }
}
