import { createDraft } from '@/features/transcription/completeDraft'
import {
  transcriptHeaderSchema,
  TRANSCRIPT_VERSIONS,
} from '@/features/transcription/transcript'
import { buildSearchIndex } from '@/features/transcription/transcriptSearch'
import { createTranscriptStorage } from '@/features/transcription/transcriptStorage'
import {
  createTestServices,
  importSpeech,
  launchApp,
  relaunchApp,
} from '../support/app'
import { createSegments, loadTranscripts } from '../support/transcription'

/** The largest row that Android's SQLite cursor can read. */
const MAX_VALUE_BYTES = 2_000_000

/** Three hours of speech, at two bytes per letter. */
const SEGMENTS = createSegments(
  Array.from(
    { length: 2700 },
    (_, index) =>
      `Преобразование Фурье раскладывает сигнал на частоты, как в примере ${index}.`
  )
)

test('20 lectures with two transcripts each survive a relaunch on a store limited to 2 MB values', async () => {
  const services = createTestServices()
  const { setItem } = services.keyValueStorage
  services.keyValueStorage.setItem = async (key, value) => {
    if (Buffer.byteLength(value) > MAX_VALUE_BYTES) {
      throw new Error(`value of key "${key}" exceeds ${MAX_VALUE_BYTES} bytes`)
    }
    await setItem(key, value)
  }
  const app = await launchApp(services)
  await app.premium.buy()
  const storage = createTranscriptStorage(app.library)
  const { text } = await buildSearchIndex(SEGMENTS)
  for (let index = 0; index < 20; index++) {
    const recordingId = await importSpeech(app, { durationSec: 1 })
    for (const version of TRANSCRIPT_VERSIONS) {
      const target = { recordingId, version }
      const draft = { ...createDraft('ru-RU'), segments: SEGMENTS }
      const header = transcriptHeaderSchema.parse(draft)
      await storage.writeDraft(target, draft, 0)
      await storage.writeFinished(
        target,
        { ...header, segments: SEGMENTS },
        text
      )
    }
  }

  services.billing.outcome = 'unavailable'
  const relaunchedApp = await relaunchApp(app)
  const segmentCounts = []
  for (const id of relaunchedApp.library.store.getState().recordingIds) {
    for (const version of TRANSCRIPT_VERSIONS) {
      const { finished } = await loadTranscripts(relaunchedApp, id, version)
      segmentCounts.push(finished?.segments.length)
    }
  }
  expect(segmentCounts).toEqual(Array(40).fill(SEGMENTS.length))
  expect(relaunchedApp.premium.store.getState().premium).toBe(true)
})
