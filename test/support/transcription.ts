import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { parseSync } from 'subtitle'
import type { AppStores } from '@/features/appStores'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import { createTestServices, launchApp, type TestServices } from './app'

/** Launches the app with the English speech model installed. */
export async function launchWithSpeechModel(services = createTestServices()) {
  services.speechModelProvider.installedLanguages = ['en-US']
  return { app: await launchApp(services), services }
}

export async function startTranscription(
  app: AppStores,
  recordingId: string,
  version: TranscriptVersion = 'original'
) {
  const result = await app.transcription.startTranscription({
    recordingId,
    version,
  })
  if (result.outcome !== 'started') {
    throw new Error(`transcription did not start: ${JSON.stringify(result)}`)
  }
  return result
}

export async function loadTranscripts(
  app: AppStores,
  recordingId: string,
  version: TranscriptVersion = 'original'
) {
  await app.transcription.openTranscripts(recordingId)
  return app.transcription.store.getState()[recordingId]![version]
}

/** Downloads the speech model if needed, transcribes, and returns the result. */
export async function transcribeRecording(
  app: AppStores,
  recordingId: string,
  version: TranscriptVersion = 'original'
) {
  const { setup } = app.transcription
  if ((await setup.checkSetup()) === 'consent') await setup.downloadModel()
  const { completion } = await startTranscription(app, recordingId, version)
  await completion
  return loadTranscripts(app, recordingId, version)
}

/** Returns one result per line: each lasts 3 s, and one starts every 4 s. */
export function createSegments(lines: string[], offsetMs = 0) {
  return lines.map((text, index) => ({
    startMs: offsetMs + 4000 * index,
    endMs: offsetMs + 4000 * index + 3000,
    text,
  }))
}

/** Reads SRT with an independent parser, which throws on invalid syntax. */
export function parseSrt(srt: string) {
  return parseSync(srt).flatMap((node) =>
    node.type === 'cue' ? node.data : []
  )
}

export function readSharedText({ shareSheet }: TestServices) {
  const { uri } = shareSheet.sharedFiles.at(-1)!
  return readFileSync(
    uri.startsWith('file:') ? fileURLToPath(uri) : uri,
    'utf8'
  )
}
