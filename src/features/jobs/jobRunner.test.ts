import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { createJobRunner, type JobContext } from './jobRunner'

function createBackgroundRunner() {
  const services = createFakeServices()
  services.appLifecycle.setInForeground(false)
  return { ...services, jobs: createJobRunner(services) }
}

const waitForForeground = (context: JobContext) => context.waitForForeground()

test('the wake lock is held while a job exists', async () => {
  const { jobs, wakeLock } = createBackgroundRunner()
  await jobs.runJob('a', 'export', async () =>
    expect(wakeLock.isHeld).toBe(true)
  )
  expect(wakeLock.isHeld).toBe(false)
})

test('a failed job releases the wake lock', async () => {
  const { jobs, wakeLock } = createBackgroundRunner()
  await expect(
    jobs.runJob('a', 'export', () => Promise.reject(new Error('failed')))
  ).rejects.toThrow('failed')
  expect(wakeLock.isHeld).toBe(false)
})

test('a cancelled job releases the wake lock', async () => {
  const { jobs, wakeLock } = createBackgroundRunner()
  void jobs.runJob('a', 'cleaning', waitForForeground)
  await jobs.cancelJobs('a')
  expect(wakeLock.isHeld).toBe(false)
})

test('an export does not wait for the cleaning queue', async () => {
  const { jobs } = createBackgroundRunner()
  void jobs.runJob('a', 'cleaning', waitForForeground)
  const run = jest.fn()
  await jobs.runJob('b', 'export', run)
  expect(run).toHaveBeenCalledTimes(1)
})

test('a job that is cancelled while waiting never runs', async () => {
  const { jobs } = createBackgroundRunner()
  void jobs.runJob('a', 'cleaning', waitForForeground)
  const run = jest.fn()
  void jobs.runJob('b', 'transcription:original', run)
  await jobs.cancelJobs('b')
  await jobs.cancelJobs('a')
  expect(run).not.toHaveBeenCalled()
})
