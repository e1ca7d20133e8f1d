import { importSpeech, relaunchApp } from '../../../test/support/app'
import {
  createSegments,
  launchWithSpeechModel,
  transcribeRecording,
} from '../../../test/support/transcription'

async function launchWithTranscripts(texts: string[]) {
  const { app, services } = await launchWithSpeechModel()
  const recordingIds = []
  for (const text of texts) {
    services.transcriber.recognizeChunk = () => createSegments([text])
    recordingIds.push(await importSpeech(app))
    await transcribeRecording(app, recordingIds.at(-1)!)
  }
  return { app, services, recordingIds }
}

test('a search finds stored transcripts, ignoring case and accents', async () => {
  const { app, recordingIds } = await launchWithTranscripts([
    'At the Café.',
    'At the stall.',
  ])

  const { transcription } = await relaunchApp(app)

  expect(await transcription.searchTranscripts('CAFE')).toEqual(
    new Set([recordingIds[0]])
  )
})

test('a search follows a transcript that is made again', async () => {
  const { app, services, recordingIds } = await launchWithTranscripts([
    'The red.',
  ])
  await app.transcription.searchTranscripts('red')
  services.transcriber.recognizeChunk = () => createSegments(['The rent.'])

  await transcribeRecording(app, recordingIds[0])

  expect((await app.transcription.searchTranscripts('red')).size).toBe(0)
  expect((await app.transcription.searchTranscripts('rent')).size).toBe(1)
})

test('a search omits a deleted recording', async () => {
  const { app, recordingIds } = await launchWithTranscripts(['The rent.'])

  await app.recordingActions.deleteRecording(recordingIds[0])

  expect((await app.transcription.searchTranscripts('rent')).size).toBe(0)
})
