import { AppError } from '@/services/errors'
import { FIXED_TEXT } from '../../../dev/fakes/transcriber'
import {
  cleanRecording,
  getRecording,
  importAndClean,
  importSpeech,
  relaunchApp,
  waitForJobs,
  waitUntil,
  type TestServices,
} from '../../../test/support/app'
import {
  launchWithSpeechModel,
  loadTranscripts,
  parseSrt,
  readSharedText,
  startTranscription,
  transcribeRecording,
} from '../../../test/support/transcription'
import { shareTranscript } from './shareTranscript'
import { isStale } from './transcript'

/** Returns the app with a recording of three chunks. */
async function launchWithRecording() {
  const { app, services } = await launchWithSpeechModel()
  const recordingId = await importSpeech(app, { durationSec: 65 })
  const target = { recordingId, version: 'original' } as const
  return {
    app,
    services,
    transcriber: services.transcriber,
    recordingId,
    target,
  }
}

/** Calls `callback` once, while the first chunk is being recognized. */
function runDuringFirstChunk(
  { transcriber }: TestServices,
  callback: () => void
) {
  const { recognizeChunk } = transcriber
  transcriber.recognizeChunk = (chunk) => {
    transcriber.recognizeChunk = recognizeChunk
    callback()
    return recognizeChunk(chunk)
  }
}

async function startAndHoldSecondChunk({
  app,
  services,
  transcriber,
  recordingId,
}: Awaited<ReturnType<typeof launchWithRecording>>) {
  transcriber.chunkOffsetsMs = []
  runDuringFirstChunk(services, () => (transcriber.delayMs = Infinity))
  await startTranscription(app, recordingId)
  await waitUntil(() => transcriber.chunkOffsetsMs.length === 2)
  transcriber.delayMs = 0
}

function getTranscriptKeys({ keyValueStorage }: TestServices) {
  return [...keyValueStorage.values.keys()].filter((key) =>
    key.includes('/transcript/')
  )
}

test('chunks are merged with absolute times', async () => {
  const { app, transcriber, recordingId } = await launchWithRecording()

  const { finished } = await transcribeRecording(app, recordingId)

  expect(transcriber.chunkOffsetsMs).toHaveLength(3)
  expect(finished?.segments).toEqual(
    transcriber.chunkOffsetsMs.map((offsetMs) => ({
      startMs: offsetMs + 500,
      endMs: offsetMs + 4000,
      text: FIXED_TEXT,
    }))
  )
})

test('acceptance 8: the SRT export parses and starts with the first segment', async () => {
  const { app, services, recordingId } = await launchWithRecording()
  const { segments } = (await transcribeRecording(app, recordingId)).finished!

  await shareTranscript(
    app.exporter,
    recordingId,
    'Café notes',
    segments,
    'srt'
  )

  const cues = parseSrt(readSharedText(services))
  expect(cues).toHaveLength(segments.length)
  expect(cues[0].start).toBe(segments[0].startMs)
})

test('text is published as each chunk arrives', async () => {
  const context = await launchWithRecording()

  await startAndHoldSecondChunk(context)

  const { draft } = await loadTranscripts(context.app, context.recordingId)
  expect(draft?.segments).toHaveLength(1)
})

test('a double tap starts one transcription', async () => {
  const { app, transcriber, recordingId } = await launchWithRecording()

  await Promise.all([
    startTranscription(app, recordingId),
    startTranscription(app, recordingId),
  ])
  await waitForJobs(app)

  expect(transcriber.chunkOffsetsMs).toHaveLength(3)
})

test('Cancel leaves nothing stored', async () => {
  const context = await launchWithRecording()
  await startAndHoldSecondChunk(context)

  await context.app.transcription.cancelTranscription(context.target)

  expect(getTranscriptKeys(context.services)).toEqual([])
})

test('deleting the recording during a transcription leaves nothing stored', async () => {
  const context = await launchWithRecording()
  await startAndHoldSecondChunk(context)

  await context.app.recordingActions.deleteRecording(context.recordingId)

  expect(getTranscriptKeys(context.services)).toEqual([])
})

test('a relaunch resumes at the interrupted chunk', async () => {
  const context = await launchWithRecording()
  await startAndHoldSecondChunk(context)

  const app = await relaunchApp(context.app)
  await waitForJobs(app)

  const [, interruptedMs, resumedMs] = context.transcriber.chunkOffsetsMs
  expect(resumedMs).toBe(interruptedMs)
  expect(
    (await loadTranscripts(app, context.recordingId)).finished?.segments
  ).toHaveLength(3)
})

test('a chunk that the OS stops in the background is repeated in the foreground', async () => {
  const { app, services, recordingId } = await launchWithRecording()
  runDuringFirstChunk(services, () => {
    services.appLifecycle.setInForeground(false)
    throw new AppError('recognition_failed', 'the recognizer was suspended')
  })
  const { completion } = await startTranscription(app, recordingId)
  await waitUntil(
    () =>
      app.jobs.getJob(recordingId, 'transcription:original')?.phase === 'paused'
  )

  services.appLifecycle.setInForeground(true)
  await completion

  expect(
    (await loadTranscripts(app, recordingId)).finished?.segments
  ).toHaveLength(3)
})

describe('after a failure in the second chunk', () => {
  async function launchAndFail() {
    const context = await launchWithRecording()
    runDuringFirstChunk(
      context.services,
      () => (context.transcriber.errorCode = 'recognition_failed')
    )
    await transcribeRecording(context.app, context.recordingId)
    context.transcriber.errorCode = null
    return context
  }

  test('the failure and the text so far survive a relaunch', async () => {
    const { app, recordingId } = await launchAndFail()

    const { draft } = await loadTranscripts(await relaunchApp(app), recordingId)

    expect(draft?.failure?.code).toBe('recognition_failed')
    expect(draft?.segments).toHaveLength(1)
  })

  test('Retry continues from that chunk', async () => {
    const { app, transcriber, recordingId } = await launchAndFail()

    const { finished } = await transcribeRecording(app, recordingId)

    expect(finished?.segments).toHaveLength(3)
    expect(transcriber.chunkOffsetsMs).toHaveLength(4)
  })

  test('Retry in another language starts over', async () => {
    const { app, transcriber, recordingId } = await launchAndFail()
    await app.transcription.setup.selectLanguage('fr-FR')

    const { finished } = await transcribeRecording(app, recordingId)

    expect(finished?.language).toBe('fr-FR')
    expect(transcriber.chunkOffsetsMs[2]).toBe(0)
  })
})

describe('making a transcript again', () => {
  test('keeps the old one when it is cancelled', async () => {
    const context = await launchWithRecording()
    const before = await transcribeRecording(context.app, context.recordingId)
    await startAndHoldSecondChunk(context)

    await context.app.transcription.cancelTranscription(context.target)

    expect(
      await loadTranscripts(await relaunchApp(context.app), context.recordingId)
    ).toEqual(before)
  })

  test('removes the pages of the old one when it completes', async () => {
    const { app, services, recordingId } = await launchWithRecording()
    await transcribeRecording(app, recordingId)
    const keyCount = getTranscriptKeys(services).length

    await transcribeRecording(app, recordingId)

    expect(getTranscriptKeys(services)).toHaveLength(keyCount)
  })
})

test('only the Cleaned transcript is stale after a change of strength', async () => {
  const { app } = await launchWithSpeechModel()
  const recordingId = await importAndClean(app)
  const original = await transcribeRecording(app, recordingId, 'original')
  const cleaned = await transcribeRecording(app, recordingId, 'cleaned')

  await app.cleaner.setStrength(recordingId, 'max')

  const recording = getRecording(app, recordingId)
  expect(isStale(original.finished!, recording)).toBe(false)
  expect(isStale(cleaned.finished!, recording)).toBe(true)
})

test('a resumed Cleaned transcript keeps the strength that it began with', async () => {
  const { app, services, transcriber, recordingId } =
    await launchWithRecording()
  await cleanRecording(app, recordingId)
  await app.cleaner.setStrength(recordingId, 'light')
  runDuringFirstChunk(
    services,
    () => (transcriber.errorCode = 'recognition_failed')
  )
  await transcribeRecording(app, recordingId, 'cleaned')
  transcriber.errorCode = null
  await app.cleaner.setStrength(recordingId, 'max')

  const { finished } = await transcribeRecording(app, recordingId, 'cleaned')

  expect(finished?.cleanup?.strength).toBe('light')
})

test('a recording without speech gets a finished, empty transcript', async () => {
  const { app, transcriber, recordingId } = await launchWithRecording()
  transcriber.recognizeChunk = () => []

  const { finished } = await transcribeRecording(app, recordingId)

  expect(finished?.segments).toEqual([])
})
