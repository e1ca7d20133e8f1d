import {
  cleanRecording,
  createTestServices,
  getRecording,
  importAndClean,
  importSpeech,
  launchApp,
  relaunchApp,
  setFreeUsed,
  waitForJobs,
} from '../../../test/support/app'
import {
  pauseAfterFirstChunk,
  readFreeUsed,
  startPausedCleaning,
  waitForPause,
} from '../../../test/support/cleaning'
import { interceptWrites, listDataFiles } from '../../../test/support/storage'

async function launchWithRecording(options = {}) {
  const services = createTestServices()
  const app = await launchApp(services)
  return { services, app, id: await importSpeech(app, options) }
}

/** Makes inference fail until the returned function is called. */
function failInference(services: ReturnType<typeof createTestServices>) {
  const { inferenceRuntime } = services
  services.inferenceRuntime = {
    ...inferenceRuntime,
    runGraph: () => Promise.reject(new Error('out of memory')),
  }
  return () => (services.inferenceRuntime = inferenceRuntime)
}

async function launchPausedAfterFirstChunk() {
  const services = createTestServices()
  const app = await launchApp(pauseAfterFirstChunk(services))
  const id = await importSpeech(app, { durationSec: 75 })
  await app.cleaner.startCleaning(id)
  await waitForPause(app, id)
  return { services, app, id }
}

test('acceptance 4: cleaning with freeUsed 2 ends as cleaned with freeUsed 3', async () => {
  const { app, id } = await launchWithRecording()
  await setFreeUsed(app, 2)
  await cleanRecording(app, id)
  expect(getRecording(app, id)).toMatchObject({
    status: 'cleaned',
    countedAgainstFree: true,
  })
  expect(readFreeUsed(app)).toBe(3)
})

test('"Clean anyway" counts like any cleaning', async () => {
  const { app, id } = await launchWithRecording({ noiseDbfs: -75 })
  await cleanRecording(app, id)
  expect(readFreeUsed(app)).toBe(1)
})

test.each([
  [-35, 'ready_to_clean'],
  [-75, 'clean_already'],
])(
  'with noise at %d dBFS, Cancel returns to %s uncounted',
  async (noiseDbfs, expectedStatus) => {
    const { services, app, id } = await launchWithRecording({ noiseDbfs })
    await startPausedCleaning(app, services, id)
    await app.cleaner.cancelCleaning(id)
    expect(getRecording(app, id).status).toBe(expectedStatus)
    expect(readFreeUsed(app)).toBe(0)
  }
)

test('Cancel deletes the partial output', async () => {
  const { services, app, id } = await launchPausedAfterFirstChunk()
  await app.cleaner.cancelCleaning(id)
  expect(listDataFiles(services).join()).not.toContain('spectral')
})

test('an error ends as failed and is not counted', async () => {
  const { services, app, id } = await launchWithRecording()
  failInference(services)
  await cleanRecording(app, id)
  expect(getRecording(app, id).status).toBe('failed')
  expect(readFreeUsed(app)).toBe(0)
})

test('Retry repeats a failed cleaning', async () => {
  const { services, app, id } = await launchWithRecording()
  const restoreInference = failInference(services)
  await cleanRecording(app, id)
  restoreInference()
  await app.recordingActions.retryRecording(id)
  await waitForJobs(app)
  expect(getRecording(app, id)).toMatchObject({
    status: 'cleaned',
    failure: null,
  })
})

test('too little free space refuses the job and changes nothing', async () => {
  const { services, app, id } = await launchWithRecording()
  services.fileStorage.getFreeBytes = async () => 1000
  expect(await app.cleaner.startCleaning(id)).toMatchObject({
    outcome: 'refused',
    failure: { code: 'storage_full' },
  })
  expect(getRecording(app, id).status).toBe('ready_to_clean')
})

test('the background pauses the job at a chunk boundary', async () => {
  const { app, id } = await launchPausedAfterFirstChunk()
  expect(app.jobs.getJob(id, 'cleaning')?.progress).toBeCloseTo(30 / 75, 1)
})

test('a relaunch resumes after the last checkpoint', async () => {
  const { services, app, id } = await launchPausedAfterFirstChunk()
  const relaunchedApp = await relaunchApp(app)
  await waitForPause(relaunchedApp, id)
  expect(relaunchedApp.jobs.getJob(id, 'cleaning')?.progress).toBeCloseTo(
    30 / 75,
    1
  )
  services.appLifecycle.setInForeground(true)
  await waitForJobs(relaunchedApp)
  expect(getRecording(relaunchedApp, id).status).toBe('cleaned')
})

test('a second job waits for the first', async () => {
  const { services, app, id } = await launchWithRecording()
  const secondId = await importSpeech(app)
  await startPausedCleaning(app, services, id)
  await app.cleaner.startCleaning(secondId)
  expect(app.jobs.getJob(secondId, 'cleaning')?.phase).toBe('waiting')
})

test('progress writes the record only at the start and the end', async () => {
  const writtenKeys: unknown[] = []
  const app = await launchApp(
    interceptWrites(
      createTestServices(),
      (_, target) => void writtenKeys.push(target)
    )
  )
  const id = await importSpeech(app, { durationSec: 75 })
  writtenKeys.length = 0
  await cleanRecording(app, id)
  expect(
    writtenKeys.filter((key) => key === `recording/${id}/record`)
  ).toHaveLength(2)
})

test('a chosen strength survives a relaunch', async () => {
  const app = await launchApp()
  const id = await importAndClean(app)
  await app.cleaner.setStrength(id, 'light')
  expect(getRecording(await relaunchApp(app), id).cleanup?.strength).toBe(
    'light'
  )
})

test('the neural method is refused in a build without its model', async () => {
  const { app, id } = await launchWithRecording()
  expect(await app.cleaner.startCleaning(id, 'neural')).toMatchObject({
    outcome: 'refused',
  })
})
