import { renameSync } from 'node:fs'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { readAudioFrames } from '@/audio/readAudioFrames'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import { createNodeFileStorage } from '../../dev/node/fileStorage'
import {
  createTestServices,
  getRecording,
  importAndClean,
  importSpeech,
  launchApp,
  relaunchApp,
} from '../support/app'
import { readFreeUsed } from '../support/cleaning'
import { listDataFiles } from '../support/storage'
import { createTemporaryDirectory } from '../support/temporaryDirectory'

const NEWER_VALUE = JSON.stringify({ formatVersion: 99, value: 'tombstone' })

async function createStoredLibrary() {
  const services = createTestServices()
  const app = await launchApp(services)
  const ids = [await importAndClean(app), await importSpeech(app)]
  await app.shutDown()
  return { services, values: services.keyValueStorage.values, ids }
}

describe.each([
  ['is not JSON', '{"formatVersion":1,"val'],
  ['lacks fields', '{"formatVersion":1,"value":{"id":"a"}}'],
  ['has a newer format', NEWER_VALUE],
])('a record that %s', (_, json) => {
  test('costs that record only', async () => {
    const { services, values, ids } = await createStoredLibrary()
    values.set(`recording/${ids[0]}/record`, json)
    const { library } = await launchApp(services)
    const { recordingIds, recoverableIds, newerFormatCount } =
      library.store.getState()
    expect(recordingIds).toEqual([ids[1]])
    expect(recoverableIds.length + newerFormatCount).toBe(1)
  })

  test('keeps its value and its files', async () => {
    const { services, values, ids } = await createStoredLibrary()
    values.set(`recording/${ids[0]}/record`, json)
    const expected = [new Map(values), listDataFiles(services)]
    await launchApp(services)
    expect([values, listDataFiles(services)]).toEqual(expected)
  })
})

describe.each(['getAllKeys', 'getItem', 'getMany'] as const)(
  'when %s fails at launch',
  (method) => {
    async function launchWithFailedRead() {
      const stored = await createStoredLibrary()
      const { services, values } = stored
      const expected = [new Map(values), listDataFiles(services)]
      jest
        .spyOn(services.keyValueStorage, method)
        .mockRejectedValueOnce(new Error('I/O error'))
      return { ...stored, expected, app: await launchApp(services) }
    }

    test('nothing is written or deleted', async () => {
      const { app, services, values, expected } = await launchWithFailedRead()
      expect(app.launchStore.getState().status).toBe('unreadable')
      expect([values, listDataFiles(services)]).toEqual(expected)
    })

    test('a second attempt opens the library', async () => {
      const { app } = await launchWithFailedRead()
      await app.launch()
      expect(app.library.store.getState().recordingIds).toHaveLength(2)
    })
  }
)

test('an emptied key-value store does not make the app delete audio', async () => {
  const { services, values } = await createStoredLibrary()
  const expectedFiles = listDataFiles(services)
  values.clear()
  await launchApp(services)
  expect(listDataFiles(services)).toEqual(expectedFiles)
})

test('an entitlement of a newer format is left untouched', async () => {
  const { services, values } = await createStoredLibrary()
  values.set('entitlement', NEWER_VALUE)
  const app = await launchApp(services)
  await expect(app.premium.buy()).rejects.toThrow('not been loaded')
  expect(values.get('entitlement')).toBe(NEWER_VALUE)
})

test('a corrupt entitlement is recounted from the recordings', async () => {
  const { services, values } = await createStoredLibrary()
  values.set('entitlement', '{')
  expect(readFreeUsed(await launchApp(services))).toBe(1)
})

test('recordings are listed newest first after a relaunch', async () => {
  const { services, ids } = await createStoredLibrary()
  const app = await relaunchApp(await launchApp(services))
  expect(app.library.store.getState().recordingIds).toEqual([ids[1], ids[0]])
})

test('a recording plays after the storage root is renamed', async () => {
  const { services, ids } = await createStoredLibrary()
  const newRoot = createTemporaryDirectory()
  renameSync(
    fileURLToPath(services.fileStorage.getDataUri('')),
    join(newRoot, 'data')
  )
  const fileStorage = createNodeFileStorage(newRoot)
  const app = await launchApp({ ...services, fileStorage })
  const audio = getRecordingAudio(fileStorage, getRecording(app, ids[0]))
  const [samples] = await readAudioFrames(app.services, audio, 'cleaned', {
    startFrame: 0,
    frameCount: 2400,
  })
  expect(Math.max(...samples)).toBeGreaterThan(0.05)
})
