import { createAppStores, type AppStores } from '@/features/appStores'
import {
  createFakeAppLifecycle,
  type FakeAppLifecycle,
} from '../../dev/fakes/system'
import {
  createTestServices,
  getRecording,
  importSpeech,
  launchApp,
  waitForJobs,
  type TestServices,
} from '../support/app'

const JOB_STARTERS = {
  cleaning: (app: AppStores, id: string) => app.cleaner.startCleaning(id),
  async analysis(app: AppStores, id: string) {
    await app.recordingActions.freeUpSpace(id)
    await app.recordingActions.prepareRecording(id)
  },
}

// The timers of a crashed launch must never fire.
beforeEach(() => jest.useFakeTimers({ advanceTimers: true }))
afterEach(() => jest.useRealTimers())

/** Launches an app that stops for good in its first graph, as a native crash does. */
async function launchUntilCrash(
  services: TestServices,
  startJob?: (app: AppStores) => unknown
) {
  const appLifecycle = createFakeAppLifecycle()
  await new Promise<void>((resolve) => {
    const inferenceRuntime = {
      ...services.inferenceRuntime,
      runGraph: () => new Promise<never>(() => resolve()),
    }
    const app = createAppStores({ ...services, appLifecycle, inferenceRuntime })
    void app.launch().then(() => startJob?.(app))
  })
  return appLifecycle
}

/** Crashes a job three times, calling `beforeExit` each time, and relaunches. */
async function crashRepeatedly(
  kind: string,
  beforeExit?: (appLifecycle: FakeAppLifecycle) => void
) {
  const services = createTestServices()
  const firstApp = await launchApp(services)
  const id = await importSpeech(firstApp)
  await firstApp.shutDown()
  for (const startJob of [
    (app) => JOB_STARTERS[kind](app, id),
    undefined,
    undefined,
  ]) {
    const appLifecycle = await launchUntilCrash(services, startJob)
    beforeExit?.(appLifecycle)
    jest.clearAllTimers()
  }
  const app = await launchApp(services)
  await waitForJobs(app)
  return { app, id }
}

test.each(Object.keys(JOB_STARTERS))(
  'after three crashes in a row, the %s fails instead of resuming',
  async (kind) => {
    const { app, id } = await crashRepeatedly(kind)
    expect(getRecording(app, id).status).toBe('failed')
  }
)

test('Retry runs a job that crashed three times', async () => {
  const { app, id } = await crashRepeatedly('cleaning')
  await app.recordingActions.retryRecording(id)
  await waitForJobs(app)
  expect(getRecording(app, id).status).toBe('cleaned')
})

test.each([
  ['in the background', (appLifecycle) => appLifecycle.setInForeground(false)],
  ['after 30 s of work', () => jest.advanceTimersByTime(30_000)],
])('a cleaning whose process ends %s always resumes', async (_, beforeExit) => {
  const { app, id } = await crashRepeatedly('cleaning', beforeExit)
  expect(getRecording(app, id).status).toBe('cleaned')
})
