import { transcribePcm } from './speechRecognition'

const SAMPLE_RATE = 16_000
const TWO_SECONDS = new Int16Array(2 * SAMPLE_RATE)

function setUpRecognizer(runSession) {
  const task = {
    readSampleCount: 0,
    recognizeSpeech: jest.fn(async (pcm) => {
      const { runs, readSampleCount } = await runSession(pcm)
      task.readSampleCount = readSampleCount
      return runs
    }),
    cancel: jest.fn(),
  }
  const controller = new AbortController()
  const runTranscription = (pcmChunk = TWO_SECONDS) =>
    transcribePcm({ createTask: () => task }, pcmChunk, 30_000, {
      language: 'fr-FR',
      signal: controller.signal,
    })
  return { task, controller, runTranscription }
}

const recognizeAll = async (pcm) => ({
  runs: [{ text: 'Bonjour', startMs: 200, endMs: 700 }],
  readSampleCount: pcm.byteLength / 2,
})
const stallForever = () => new Promise(() => undefined)

test('returns segments with absolute times', async () => {
  const { runTranscription } = setUpRecognizer(recognizeAll)

  expect(await runTranscription()).toEqual([
    { text: 'Bonjour', startMs: 30_200, endMs: 30_700 },
  ])
})

test('passes only the samples of a view, with their rate and language', async () => {
  const { task, runTranscription } = setUpRecognizer(recognizeAll)
  const view = TWO_SECONDS.map((_sample, index) => index).subarray(100, 5000)

  await runTranscription(view)

  const [pcm, sampleRate, language] = task.recognizeSpeech.mock.calls[0]
  expect([new Int16Array(pcm), sampleRate, language]).toEqual([
    view.slice(),
    SAMPLE_RATE,
    'fr-FR',
  ])
})

test('continues where a session stopped reading', async () => {
  const { runTranscription } = setUpRecognizer(async () => ({
    runs: [{ text: 'oui', startMs: 200 }],
    readSampleCount: SAMPLE_RATE,
  }))

  const segments = await runTranscription()

  expect(segments.map(({ startMs }) => startMs)).toEqual([30_200, 31_200])
})

describe('after a session that read 8 s of 10 s', () => {
  async function getSecondSessionStartMs(firstRuns) {
    const runSession = jest.fn(recognizeAll).mockResolvedValueOnce({
      runs: firstRuns,
      readSampleCount: 8 * SAMPLE_RATE,
    })
    const pcmChunk = new Int16Array(10 * SAMPLE_RATE)
    await setUpRecognizer(runSession).runTranscription(pcmChunk)
    const [pcm] = runSession.mock.calls[1]
    return (1000 * (pcmChunk.length - new Int16Array(pcm).length)) / SAMPLE_RATE
  }

  test('the next one starts 1 s after the last word', async () => {
    const runs = [
      { text: 'oui', startMs: 200 },
      { text: 'merci', startMs: 2500 },
    ]

    expect(await getSecondSessionStartMs(runs)).toBe(3500)
  })

  test('the next one repeats half of the audio if there were no words', async () => {
    expect(await getSecondSessionStartMs([])).toBe(4000)
  })

  test('the next one repeats no audio if the words have no times', async () => {
    expect(await getSecondSessionStartMs([{ text: 'oui' }])).toBe(8000)
  })
})

test('starts no second session after one that read all of the audio', async () => {
  const { task, runTranscription } = setUpRecognizer(recognizeAll)

  await runTranscription()

  expect(task.recognizeSpeech).toHaveBeenCalledTimes(1)
})

test('starts no session for audio shorter than 100 ms', async () => {
  const { task, runTranscription } = setUpRecognizer(recognizeAll)

  await runTranscription(new Int16Array(1599))

  expect(task.recognizeSpeech).not.toHaveBeenCalled()
})

test('rejects text from a recognizer that read none of the audio', async () => {
  const { runTranscription } = setUpRecognizer(async () => ({
    runs: [{ text: 'microphone input', startMs: 200 }],
    readSampleCount: 0,
  }))

  await expect(runTranscription()).rejects.toMatchObject({
    code: 'unsupported_device',
  })
})

test.each([
  ['speech_model_missing: no model for fr_FR', 'speech_model_missing'],
  [
    'com.example.RecognizerException: permission_denied: error 9\n\tat a.b',
    'permission_denied',
  ],
  ['Error Domain=SFSpeechErrorDomain Code=1', 'recognition_failed'],
])('maps the native error %j to %s', async (message, code) => {
  const { runTranscription } = setUpRecognizer(() =>
    Promise.reject(new Error(message))
  )

  await expect(runTranscription()).rejects.toMatchObject({ code })
})

test('an abort rejects without waiting for the recognizer', async () => {
  const { controller, runTranscription } = setUpRecognizer(stallForever)
  const transcription = runTranscription()

  controller.abort()

  await expect(transcription).rejects.toMatchObject({ code: 'cancelled' })
})

test('an abort cancels the native task', async () => {
  const { task, controller, runTranscription } = setUpRecognizer(stallForever)
  const transcription = runTranscription()

  controller.abort()
  await Promise.allSettled([transcription])

  expect(task.cancel).toHaveBeenCalledTimes(1)
})

test('an aborted signal starts no session', async () => {
  const { task, controller, runTranscription } = setUpRecognizer(recognizeAll)
  controller.abort()

  await Promise.allSettled([runTranscription()])

  expect(task.recognizeSpeech).not.toHaveBeenCalled()
})

test('a finished task no longer listens to the signal', async () => {
  const { task, controller, runTranscription } = setUpRecognizer(recognizeAll)
  await runTranscription()

  controller.abort()

  expect(task.cancel).not.toHaveBeenCalled()
})
