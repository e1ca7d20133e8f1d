import { AppError } from '@/services/errors'
import {
  importSpeech,
  launchApp,
  relaunchApp,
  waitForJobs,
} from '../../../test/support/app'
import {
  createSegments,
  launchWithSpeechModel,
  loadTranscripts,
  transcribeRecording,
} from '../../../test/support/transcription'
import { createDraft } from './completeDraft'
import { createTranscriptStorage } from './transcriptStorage'

async function launchWithTranscript() {
  const { app, services } = await launchWithSpeechModel()
  const recordingId = await importSpeech(app, { durationSec: 35 })
  const { finished } = await transcribeRecording(app, recordingId)
  const { values } = services.keyValueStorage
  const pageKey = [...values.keys()].find((key) => key.includes('/pages/'))!
  return { app, services, recordingId, finished: finished!, values, pageKey }
}

test('a 3-hour transcript is saved chunk by chunk in small writes', async () => {
  const { app, services, recordingId } = await launchWithTranscript()
  const target = { recordingId, version: 'cleaned' } as const
  const storage = createTranscriptStorage(app.library)
  const segments = createSegments(
    Array(2700).fill('Ten words make a line of about this many letters.')
  )
  const draft = createDraft('en-US')
  const setItem = jest.spyOn(services.keyValueStorage, 'setItem')

  for (let count = 9; count <= segments.length; count += 9) {
    await storage.writeDraft(
      target,
      { ...draft, segments: segments.slice(0, count) },
      count - 9
    )
  }

  expect(
    Math.max(...setItem.mock.calls.map(([, json]) => json.length))
  ).toBeLessThan(25_000)
  expect((await storage.readTranscripts(target)).draft?.segments).toEqual(
    segments
  )
})

test('a crash at any write of a remake leaves one whole transcript and no orphan', async () => {
  const { app, services, recordingId, finished, values } =
    await launchWithTranscript()
  const { keyValueStorage, transcriber } = services
  const keyCount = values.size
  const snapshots: Map<string, string>[] = []
  const { setItem } = keyValueStorage
  keyValueStorage.setItem = async (key, value) => {
    await setItem(key, value)
    snapshots.push(new Map(values))
  }
  transcriber.recognizeChunk = ({ offsetMs }) =>
    createSegments([`Remade at ${offsetMs}.`], offsetMs)
  const remade = (await transcribeRecording(app, recordingId)).finished!
  keyValueStorage.setItem = setItem
  await app.shutDown()

  expect(remade.segments).not.toEqual(finished.segments)
  for (const snapshot of snapshots) {
    values.clear()
    snapshot.forEach((value, key) => values.set(key, value))
    const relaunchedApp = await launchApp(services)
    await waitForJobs(relaunchedApp)

    expect(await loadTranscripts(relaunchedApp, recordingId)).toEqual({
      finished: remade,
      draft: null,
    })
    expect(values.size).toBe(keyCount)
  }
})

test('a full disk is shown, and keeps the old transcript', async () => {
  const { app, services, recordingId, finished } = await launchWithTranscript()
  services.transcriber.recognizeChunk = () => {
    services.keyValueStorage.setItem = () =>
      Promise.reject(new AppError('storage_full', 'freeBytes is 0'))
    return createSegments(['Remade.'])
  }

  const transcripts = await transcribeRecording(app, recordingId)

  expect(transcripts).toMatchObject({
    finished,
    draft: { failure: { code: 'storage_full' } },
  })
})

test('a transcript with a corrupt page reads as absent', async () => {
  const { app, recordingId, values, pageKey } = await launchWithTranscript()
  values.set(pageKey, '{')

  const { finished } = await loadTranscripts(
    await relaunchApp(app),
    recordingId
  )

  expect(finished).toBeNull()
})

test('a transcript of a newer format is not overwritten', async () => {
  const { app, recordingId, values, pageKey } = await launchWithTranscript()
  values.set(pageKey, JSON.stringify({ formatVersion: 99, value: [] }))
  const { transcription } = await relaunchApp(app)
  const before = new Map(values)

  const result = await transcription.startTranscription({
    recordingId,
    version: 'original',
  })

  expect(result.outcome).toBe('failed')
  expect(values).toEqual(before)
})

test('an unreadable draft does not fail the launch', async () => {
  const { app, recordingId, values } = await launchWithTranscript()
  values.set(
    `recording/${recordingId}/transcript/original/draft`,
    JSON.stringify({ formatVersion: 99, value: {} })
  )

  const { launchStore } = await relaunchApp(app)

  expect(launchStore.getState().status).toBe('ready')
})
