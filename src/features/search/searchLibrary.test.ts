import { importSpeech, launchApp } from '../../../test/support/app'
import {
  createSegments,
  launchWithSpeechModel,
  transcribeRecording,
} from '../../../test/support/transcription'
import { searchLibrary } from './searchLibrary'

test('matches titles, ignoring case and accents', async () => {
  const app = await launchApp()
  const recordingId = await importSpeech(app, { name: 'Café notes.wav' })
  await importSpeech(app, { name: 'Lecture.wav' })

  expect((await searchLibrary(app, ' CAFE ')).recordingIds).toEqual([
    recordingId,
  ])
})

test('lists transcript matches after title matches', async () => {
  const { app, services } = await launchWithSpeechModel()
  services.transcriber.recognizeChunk = () =>
    createSegments(['The tram is late.'])
  const titleMatchId = await importSpeech(app, { name: 'Tram stop.wav' })
  const transcriptMatchId = await importSpeech(app, { name: 'Interview.wav' })
  await transcribeRecording(app, transcriptMatchId)

  expect(await searchLibrary(app, 'tram')).toEqual({
    recordingIds: [titleMatchId, transcriptMatchId],
    transcriptMatchIds: new Set([transcriptMatchId]),
  })
})

test('still matches titles when the transcripts cannot be read', async () => {
  const app = await launchApp()
  const recordingId = await importSpeech(app, { name: 'Lecture.wav' })
  app.services.keyValueStorage.getAllKeys = () =>
    Promise.reject(new Error('read failed'))

  expect((await searchLibrary(app, 'lecture')).recordingIds).toEqual([
    recordingId,
  ])
})
