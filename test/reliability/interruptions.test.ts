import { readFileSync } from 'node:fs'
import type { AppStores } from '@/features/appStores'
import { AppError } from '@/services/errors'
import {
  cleanRecording,
  createTestServices,
  getRecording,
  importAndClean,
  importFile,
  importSpeech,
  launchApp,
  waitForJobs,
  type TestServices,
} from '../support/app'
import { runCleanups } from '../support/cleanups'
import { createNeuralTestServices, readFreeUsed } from '../support/cleaning'
import { writeSpeechFile, type SpeechFileOptions } from '../support/signals'
import {
  getSourcePath,
  interceptWrites,
  listCacheFiles,
  listDataFiles,
  readDenoisedBytes,
} from '../support/storage'
import { loadTranscripts, transcribeRecording } from '../support/transcription'

/** Two chunks, so that one checkpoint falls in the middle. */
const SPEECH = { durationSec: 34 }

/** The write methods that fail from the moment of the fault. */
const FAULTS = {
  'a crash': [
    'setItem',
    'removeMany',
    'writeBytes',
    'flushFile',
    'copyFile',
    'deletePath',
  ],
  'a full disk': ['setItem', 'writeBytes', 'flushFile', 'copyFile'],
}

interface Scenario {
  createServices?(): TestServices
  speech?: SpeechFileOptions
  /** Runs while the storage still works. */
  prepare?(app: AppStores, id: string): Promise<unknown>
  isImported: boolean
  run(app: AppStores, id: string, path: string): Promise<unknown>
  /** Checks the relaunched app, once its resumed jobs have ended. */
  check(app: AppStores, id: string, path: string): Promise<void>
}

/** Runs `scenario` once per storage write, with the fault starting at that write. */
async function interruptEachWrite(
  failingMethods: string[],
  scenario: Scenario
) {
  for (let faultIndex = 0; ; faultIndex++) {
    const services = (scenario.createServices ?? createTestServices)()
    const path = writeSpeechFile(scenario.speech ?? SPEECH)
    let remainingWriteCount = Infinity
    const app = await launchApp(
      interceptWrites(services, (method) => {
        if (failingMethods.includes(method) && remainingWriteCount-- <= 0) {
          throw new AppError('storage_full', `fault at write ${faultIndex}`)
        }
      })
    )
    const id = scenario.isImported
      ? (await importFile(app, path)).recordingId
      : ''
    await scenario.prepare?.(app, id)

    remainingWriteCount = faultIndex
    await scenario.run(app, id, path).catch(() => undefined)
    await app.shutDown()
    if (remainingWriteCount >= 0) return expect(faultIndex).toBeGreaterThan(0)

    const relaunchedApp = await launchApp(services)
    await waitForJobs(relaunchedApp)
    expect(relaunchedApp.launchStore.getState().status).toBe('ready')
    for (const recordingId of relaunchedApp.library.store.getState()
      .recordingIds) {
      const source = readFileSync(getSourcePath(relaunchedApp, recordingId))
      expect(source.equals(readFileSync(path))).toBe(true)
    }
    await scenario.check(relaunchedApp, id, path)
    await runCleanups()
  }
}

describe.each(Object.entries(FAULTS))(
  '%s at any write',
  (_, failingMethods) => {
    test('of an import leaves a complete recording or nothing', () =>
      interruptEachWrite(failingMethods, {
        isImported: false,
        run: (app, _id, path) => importFile(app, path),
        async check(app) {
          const [id] = app.library.store.getState().recordingIds
          if (!id) return expect(listDataFiles(app.services)).toEqual([])
          await app.recordingActions.prepareRecording(id)
          expect(getRecording(app, id)).toMatchObject({
            status: 'ready_to_clean',
            ...SPEECH,
          })
        },
      }))

    test('of a cleaning ends as an uninterrupted one does', async () => {
      const referenceApp = await launchApp()
      const expectedBytes = readDenoisedBytes(
        referenceApp,
        await importAndClean(referenceApp, SPEECH)
      )
      const expectedFileCount = listDataFiles(referenceApp.services).length
      await interruptEachWrite(failingMethods, {
        isImported: true,
        run: (app, id) => cleanRecording(app, id),
        async check(app, id) {
          if (getRecording(app, id).status === 'ready_to_clean')
            await cleanRecording(app, id)
          expect(readDenoisedBytes(app, id).equals(expectedBytes)).toBe(true)
          expect(readFreeUsed(app)).toBe(1)
          expect(listDataFiles(app.services)).toHaveLength(expectedFileCount)
        },
      })
    })

    test('of a change of method leaves one whole result', async () => {
      const speech = { durationSec: 1 }
      const referenceApp = await launchApp(createNeuralTestServices())
      const referenceId = await importSpeech(referenceApp, speech)
      const expectedBytes = {}
      for (const method of ['spectral', 'neural'] as const) {
        await cleanRecording(referenceApp, referenceId, method)
        expectedBytes[method] = readDenoisedBytes(referenceApp, referenceId)
      }
      const expectedFileCount = listDataFiles(referenceApp.services).length
      await interruptEachWrite(failingMethods, {
        createServices: createNeuralTestServices,
        speech,
        isImported: true,
        prepare: (app, id) => cleanRecording(app, id, 'spectral'),
        run: (app, id) => cleanRecording(app, id, 'neural'),
        async check(app, id) {
          const { method } = getRecording(app, id).cleanup!
          expect(readDenoisedBytes(app, id).equals(expectedBytes[method])).toBe(
            true
          )
          expect(readFreeUsed(app)).toBe(1)
          expect(listDataFiles(app.services)).toHaveLength(expectedFileCount)
        },
      })
    })

    test('of a transcription ends with each segment once', async () => {
      const referenceApp = await launchApp()
      const { recordingId } = await importFile(
        referenceApp,
        writeSpeechFile(SPEECH)
      )
      const expected = await transcribeRecording(referenceApp, recordingId)
      await interruptEachWrite(failingMethods, {
        isImported: true,
        run: (app, id) => transcribeRecording(app, id),
        async check(app, id) {
          const finished =
            (await loadTranscripts(app, id)).finished ??
            (await transcribeRecording(app, id)).finished
          expect(finished?.segments).toEqual(expected.finished?.segments)
        },
      })
    })

    test('of an export leaves no file', () =>
      interruptEachWrite(failingMethods, {
        isImported: true,
        prepare: (app) => app.premium.buy(),
        run: (app, id) =>
          app.exporter.exportAudio(id, {
            format: 'wav',
            normalizeLoudness: false,
          }),
        check: async (app) => expect(listCacheFiles(app.services)).toEqual([]),
      }))

    test('of a deletion leaves a usable recording or nothing', () =>
      interruptEachWrite(failingMethods, {
        isImported: true,
        prepare: (app, id) => transcribeRecording(app, id),
        run: (app, id) => app.recordingActions.deleteRecording(id),
        async check(app, id) {
          if (app.library.getRecording(id)) {
            await app.recordingActions.prepareRecording(id)
            return expect(getRecording(app, id).status).toBe('ready_to_clean')
          }
          expect(listDataFiles(app.services)).toEqual([])
          expect(
            (await app.services.keyValueStorage.getAllKeys()).join()
          ).not.toContain(id)
        },
      }))
  }
)

test('a disk that fills during a cleaning shows as a failure', async () => {
  let isFull = false
  const app = await launchApp(
    interceptWrites(createTestServices(), (method, target) => {
      isFull ||= method === 'writeBytes' && String(target).includes('spectral')
      if (isFull && FAULTS['a full disk'].includes(method)) {
        throw new AppError('storage_full', 'ENOSPC')
      }
    })
  )
  expect(getRecording(app, await importAndClean(app))).toMatchObject({
    status: 'failed',
    failure: { code: 'storage_full' },
  })
})
