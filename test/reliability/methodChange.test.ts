import type { AppStores } from '@/features/appStores'
import {
  cleanRecording,
  getRecording,
  importSpeech,
  launchApp,
  setFreeUsed,
  waitForJobs,
} from '../support/app'
import {
  createNeuralTestServices,
  readFreeUsed,
  waitForPause,
} from '../support/cleaning'
import { listDataFiles, readDenoisedBytes } from '../support/storage'

/** Cleans with the spectral method; each test then changes to the neural one. */
async function launchWithCleanup() {
  const services = createNeuralTestServices()
  const app = await launchApp(services)
  const id = await importSpeech(app, { durationSec: 1 })
  await cleanRecording(app, id, 'spectral')
  return { services, app, id }
}

function readResult(app: AppStores, id: string) {
  const { status, cleanup } = getRecording(app, id)
  const bytes = readDenoisedBytes(app, id).toString('base64')
  return { status, cleanup, bytes, files: listDataFiles(app.services) }
}

test('the new result replaces the old one and its files', async () => {
  const { services, app, id } = await launchWithCleanup()
  await cleanRecording(app, id, 'neural')
  expect(getRecording(app, id).cleanup?.method).toBe('neural')
  expect(listDataFiles(services).join()).not.toContain('spectral')
})

test('the old result stays while the new one is incomplete', async () => {
  const { services, app, id } = await launchWithCleanup()
  const expected = readResult(app, id)
  services.appLifecycle.setInForeground(false)
  await app.cleaner.startCleaning(id, 'neural')
  await waitForPause(app, id)
  expect(readResult(app, id)).toEqual(expected)
})

test('Cancel keeps the old result and deletes the new samples', async () => {
  const { services, app, id } = await launchWithCleanup()
  const expected = readResult(app, id)
  let cancellation
  jest.spyOn(services.fileStorage, 'flushFile').mockImplementation(async () => {
    cancellation ??= app.cleaner.cancelCleaning(id)
  })
  await cleanRecording(app, id, 'neural')
  await cancellation
  expect(readResult(app, id)).toEqual(expected)
})

describe('after a failure', () => {
  async function launchWithFailure() {
    const { services, app, id } = await launchWithCleanup()
    const expected = readResult(app, id)
    jest
      .spyOn(services.fileStorage, 'flushFile')
      .mockRejectedValueOnce(new Error('I/O error'))
    await cleanRecording(app, id, 'neural')
    return { app, id, expected }
  }

  test('the old result stays and the new samples are deleted', async () => {
    const { app, id, expected } = await launchWithFailure()
    expect(readResult(app, id)).toEqual(expected)
  })

  test('Retry uses the method that failed', async () => {
    const { app, id } = await launchWithFailure()
    await app.recordingActions.retryRecording(id)
    await waitForJobs(app)
    expect(getRecording(app, id)).toMatchObject({
      cleanup: { method: 'neural' },
      failure: null,
    })
  })
})

test('at the free limit, the change is neither stopped nor counted', async () => {
  const { app, id } = await launchWithCleanup()
  await setFreeUsed(app, 9)
  await cleanRecording(app, id, 'neural')
  expect(getRecording(app, id).cleanup?.method).toBe('neural')
  expect(readFreeUsed(app)).toBe(10)
})

test('a chosen strength is kept', async () => {
  const { app, id } = await launchWithCleanup()
  await app.cleaner.setStrength(id, 'max')
  await cleanRecording(app, id, 'neural')
  expect(getRecording(app, id).cleanup?.strength).toBe('max')
})
