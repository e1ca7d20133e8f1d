import type { DenoiseMethod } from '@/audio/cleanupSettings'
import { createAppStores, type AppStores } from '@/features/appStores'
import type { Services } from '@/services/services'
import { createFakeServices } from '../../dev/fakes/fakeServices'
import { createExternalFile } from '../../dev/node/externalFile'
import { createTestAudioServices } from './audioServices'
import { addCleanup } from './cleanups'
import { writeSpeechFile, type SpeechFileOptions } from './signals'

/** Returns real audio services on temporary storage, and fakes for the rest. */
export function createTestServices() {
  return { ...createFakeServices(), ...createTestAudioServices() }
}

export type TestServices = ReturnType<typeof createTestServices>

export async function launchApp(services: Services = createTestServices()) {
  const app = createAppStores(services)
  addCleanup(() => app.shutDown())
  await app.launch()
  return app
}

export async function relaunchApp(app: AppStores) {
  await app.shutDown()
  return launchApp(app.services)
}

export function getRecording(app: AppStores, recordingId: string) {
  const recording = app.library.getRecording(recordingId)
  if (!recording) throw new Error(`recordingId ${recordingId} is unknown`)
  return recording
}

export async function importFile(app: AppStores, path: string) {
  const [item] = await app.importer.importFiles([createExternalFile(path)])
  return item
}

/** Imports synthesized speech, noisy by default, and returns its id. */
export async function importSpeech(
  app: AppStores,
  options?: SpeechFileOptions
) {
  const { recordingId } = await importFile(app, writeSpeechFile(options))
  app.importer.clearItems()
  return recordingId
}

export async function cleanRecording(
  app: AppStores,
  recordingId: string,
  method?: DenoiseMethod
) {
  const result = await app.cleaner.startCleaning(recordingId, method)
  if (result.outcome !== 'started') {
    throw new Error(`cleaning did not start: ${JSON.stringify(result)}`)
  }
  await result.completion
}

export async function importAndClean(
  app: AppStores,
  options?: SpeechFileOptions
) {
  const recordingId = await importSpeech(app, options)
  await cleanRecording(app, recordingId)
  return recordingId
}

export function setFreeUsed(app: AppStores, freeUsed: number) {
  return app.premium.countRecordings(
    Array.from({ length: freeUsed }, (_, index) => `deleted-${index}`)
  )
}

export async function waitUntil(isMet: () => boolean, timeoutMs = 60_000) {
  const deadlineMs = Date.now() + timeoutMs
  while (!isMet()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`condition not met within timeoutMs ${timeoutMs}`)
    }
    await new Promise((resolve) => setTimeout(resolve, 2))
  }
}

export function waitForJobs(app: AppStores) {
  return waitUntil(() => Object.keys(app.jobs.store.getState()).length === 0)
}
