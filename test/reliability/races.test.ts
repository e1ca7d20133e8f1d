import { existsSync, rmSync } from 'node:fs'
import { dirname, join } from 'node:path'
import {
  cleanRecording,
  createTestServices,
  getRecording,
  importAndClean,
  importSpeech,
  launchApp,
  waitForJobs,
  waitUntil,
} from '../support/app'
import { readFreeUsed, startPausedCleaning } from '../support/cleaning'
import {
  getPcmPath,
  getSourcePath,
  listDataFiles,
  readDenoisedBytes,
} from '../support/storage'

test('a double tap on Clean counts once', async () => {
  const app = await launchApp()
  const id = await importSpeech(app)
  await Promise.all([cleanRecording(app, id), cleanRecording(app, id)])
  expect(readFreeUsed(app)).toBe(1)
})

test('Clean straight after Cancel cleans', async () => {
  const app = await launchApp()
  const id = await importSpeech(app)
  await app.cleaner.startCleaning(id)
  await Promise.all([app.cleaner.cancelCleaning(id), cleanRecording(app, id)])
  expect(getRecording(app, id).status).toBe('cleaned')
})

test.each(['analysis', 'cleaning'] as const)(
  'deleting during %s leaves no file and no key',
  async (kind) => {
    const app = await launchApp()
    const completion = importAndClean(app, { durationSec: 65 }).catch(
      () => undefined
    )
    const getId = () => app.library.store.getState().recordingIds[0]
    await waitUntil(() => app.jobs.getJob(getId(), kind)?.phase === 'running')
    await app.recordingActions.deleteRecording(getId())
    await completion
    expect(listDataFiles(app.services)).toEqual([])
    expect(await app.services.keyValueStorage.getAllKeys()).toEqual([])
  }
)

test('Clean during a deletion leaves no file', async () => {
  const app = await launchApp()
  const id = await importSpeech(app)
  await Promise.all([
    app.recordingActions.deleteRecording(id),
    app.cleaner.startCleaning(id),
  ])
  await waitForJobs(app)
  expect(listDataFiles(app.services)).toEqual([])
})

test('importing does not wait for a cleaning', async () => {
  const services = createTestServices()
  const app = await launchApp(services)
  await startPausedCleaning(app, services, await importSpeech(app))
  expect(getRecording(app, await importSpeech(app)).status).toBe(
    'ready_to_clean'
  )
})

test('switching quickly between background and foreground does not change the result', async () => {
  const services = createTestServices()
  const app = await launchApp(services)
  const expectedBytes = readDenoisedBytes(
    app,
    await importAndClean(app, { durationSec: 65 })
  )
  const { appLifecycle } = services
  const timer = setInterval(
    () => appLifecycle.setInForeground(!appLifecycle.isInForeground()),
    3
  )
  const id = await importAndClean(app, { durationSec: 65 })
  clearInterval(timer)
  expect(readDenoisedBytes(app, id).equals(expectedBytes)).toBe(true)
})

test.each(['original', 'denoised'] as const)(
  'opening a recording whose %s file is missing makes it ready_to_clean',
  async (name) => {
    const app = await launchApp()
    const id = await importAndClean(app)
    rmSync(getPcmPath(app, id, name))
    await app.recordingActions.prepareRecording(id)
    expect(getRecording(app, id).status).toBe('ready_to_clean')
  }
)

test('opening a recording whose level file is missing measures it again', async () => {
  const app = await launchApp()
  const id = await importSpeech(app)
  const levelsPath = join(
    dirname(getPcmPath(app, id, 'original')),
    'levels.bin'
  )
  rmSync(levelsPath)
  await app.recordingActions.prepareRecording(id)
  expect(existsSync(levelsPath)).toBe(true)
})

test('Retry leaves the failure of a repeated analysis as the only one', async () => {
  const app = await launchApp()
  const id = await importSpeech(app)
  rmSync(getPcmPath(app, id, 'original'))
  await cleanRecording(app, id)
  rmSync(getSourcePath(app, id))
  expect(await app.recordingActions.retryRecording(id)).toBeNull()
  expect(getRecording(app, id).failure?.code).toBe('file_missing')
})

test('Retry after the decoded audio went missing decodes and cleans', async () => {
  const app = await launchApp()
  const id = await importSpeech(app)
  rmSync(getPcmPath(app, id, 'original'))
  await cleanRecording(app, id)
  await app.recordingActions.retryRecording(id)
  await waitForJobs(app)
  expect(getRecording(app, id).status).toBe('cleaned')
})

test('Free up space keeps the decoded audio when the source is missing', async () => {
  const app = await launchApp()
  const id = await importAndClean(app)
  rmSync(getSourcePath(app, id))
  await expect(app.recordingActions.freeUpSpace(id)).rejects.toMatchObject({
    code: 'file_missing',
  })
  expect(readDenoisedBytes(app, id).length).toBeGreaterThan(0)
})

test('Free up space is refused during a cleaning', async () => {
  const services = createTestServices()
  const app = await launchApp(services)
  const id = await importSpeech(app)
  await startPausedCleaning(app, services, id)
  await expect(app.recordingActions.freeUpSpace(id)).rejects.toThrow(
    'running job'
  )
})
