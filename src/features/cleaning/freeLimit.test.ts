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
  readFreeUsed,
  startPausedCleaning,
} from '../../../test/support/cleaning'

async function launchWithFreeUsed(freeUsed: number) {
  const services = createTestServices()
  const app = await launchApp(services)
  await setFreeUsed(app, freeUsed)
  return { services, app, id: await importSpeech(app) }
}

test('acceptance 10: at freeUsed 10, no processing starts', async () => {
  const { app, id } = await launchWithFreeUsed(10)
  expect(await app.cleaner.startCleaning(id)).toEqual({
    outcome: 'limit_reached',
  })
  expect(app.jobs.hasJobs(id)).toBe(false)
})

test('Premium cleans past the limit without counting', async () => {
  const { app, id } = await launchWithFreeUsed(10)
  await app.premium.buy()
  await cleanRecording(app, id)
  expect(getRecording(app, id).status).toBe('cleaned')
  expect(readFreeUsed(app)).toBe(10)
})

test('of two jobs started together at freeUsed 9, one reaches the limit', async () => {
  const { app, id } = await launchWithFreeUsed(9)
  const ids = [id, await importSpeech(app)]
  const results = await Promise.all(
    ids.map((each) => app.cleaner.startCleaning(each))
  )
  expect(results.map(({ outcome }) => outcome)).toEqual([
    'started',
    'limit_reached',
  ])
})

test('a queued job repeats the check when it starts', async () => {
  const { services, app, id } = await launchWithFreeUsed(10)
  const queuedId = await importSpeech(app)
  await app.premium.buy()
  await startPausedCleaning(app, services, id)
  await app.cleaner.startCleaning(queuedId)
  services.billing.setOwnership('not_owned')
  services.appLifecycle.setInForeground(true)
  await waitForJobs(app)
  expect(getRecording(app, queuedId).failure?.code).toBe('premium_required')
})

test('deleting a recording does not refund its count', async () => {
  const app = await launchApp()
  await app.recordingActions.deleteRecording(await importAndClean(app))
  expect(readFreeUsed(await relaunchApp(app))).toBe(1)
})

test('after Free up space, a counted recording cleans again at the limit', async () => {
  const { app, id } = await launchWithFreeUsed(9)
  await cleanRecording(app, id)
  await app.recordingActions.freeUpSpace(id)
  await app.recordingActions.prepareRecording(id)
  await cleanRecording(app, id)
  expect(getRecording(app, id).status).toBe('cleaned')
  expect(readFreeUsed(app)).toBe(10)
})
