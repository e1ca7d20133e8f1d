import { readAudioFrames } from '@/audio/readAudioFrames'
import type { AudioVersion } from '@/audio/recordingAudio'
import type { AppStores } from '@/features/appStores'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import type { FakeAudioOutput } from '../../dev/fakes/audioOutput'
import {
  createTestServices,
  getRecording,
  importAndClean,
  launchApp,
  waitUntil,
} from './app'
import type { SpeechFileOptions } from './signals'

/** Launches the app with one cleaned 8 kHz recording open in the player. */
export async function openCleanedRecording(options?: SpeechFileOptions) {
  const services = createTestServices()
  const app = await launchApp(services)
  const recordingId = await importAndClean(app, options)
  await app.player.openRecording(recordingId)
  const { audioOutput, mediaSession } = services
  return { app, player: app.player, recordingId, audioOutput, mediaSession }
}

export function waitForBlocks(output: FakeAudioOutput, blockCount: number) {
  return waitUntil(() => output.queuedBlocks.length >= blockCount)
}

/** Plays blocks without an underrun, and returns their first channel. */
export async function playBlocks(output: FakeAudioOutput, blockCount: number) {
  const samples: number[] = []
  for (let index = 0; index < blockCount; index++) {
    await waitForBlocks(output, Math.min(2, blockCount - index))
    samples.push(...output.queuedBlocks[0].channels[0])
    output.playBlock()
  }
  return Float32Array.from(samples)
}

/** Reads each channel of a version from disk, without the player. */
export function readVersion(
  app: AppStores,
  recordingId: string,
  audioVersion: AudioVersion,
  startSec: number,
  durationSec: number
) {
  const recording = getRecording(app, recordingId)
  const audio = getRecordingAudio(app.services.fileStorage, recording)
  return readAudioFrames(app.services, audio, audioVersion, {
    startFrame: Math.round(startSec * recording.sampleRate),
    frameCount: Math.round(durationSec * recording.sampleRate),
  })
}
