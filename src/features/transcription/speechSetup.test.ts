import {
  createTestServices,
  importAndClean,
  launchApp,
  relaunchApp,
  waitUntil,
} from '../../../test/support/app'
import { STALL_TIMEOUT_MS } from './speechSetup'

async function launchSetup() {
  const services = createTestServices()
  const app = await launchApp(services)
  const { setup } = app.transcription
  await setup.checkSetup()
  return { ...services, app, setup, provider: services.speechModelProvider }
}

afterEach(() => jest.useRealTimers())

test('acceptance 6: offline without a model, Transcribe creates and downloads nothing', async () => {
  const { app, setup, provider, networkState, keyValueStorage } =
    await launchSetup()
  const recordingId = await importAndClean(app)
  const keys = await keyValueStorage.getAllKeys()
  networkState.isOnline = false

  const result = await app.transcription.startTranscription({
    recordingId,
    version: 'cleaned',
  })

  expect(result.outcome).toBe('setup_required')
  expect(setup.store.getState().step).toBe('offline')
  expect(provider.downloadCount).toBe(0)
  expect(await keyValueStorage.getAllKeys()).toEqual(keys)
})

test('an installed model works offline', async () => {
  const { setup, networkState } = await launchSetup()
  await setup.downloadModel()
  networkState.isOnline = false

  expect(await setup.checkSetup()).toBe('ready')
})

test('going offline after the consent starts no download', async () => {
  const { setup, provider, networkState } = await launchSetup()
  networkState.isOnline = false

  expect(await setup.downloadModel()).toBe('offline')
  expect(provider.downloadCount).toBe(0)
})

test.each([
  ['installed', 'ready'],
  ['scheduled', 'scheduled'],
  ['failed', 'download_failed'],
  ['refused', 'download_refused'],
] as const)('a download that is %s leads to %s', async (outcome, step) => {
  const { setup, provider } = await launchSetup()
  provider.downloadOutcome = outcome

  expect(await setup.downloadModel()).toBe(step)
})

test('a download without progress is shown as stalled', async () => {
  const { setup, provider } = await launchSetup()
  provider.downloadOutcome = 'stalled'
  jest.useFakeTimers()

  void setup.downloadModel()
  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS)

  expect(setup.store.getState()).toMatchObject({
    step: 'stalled',
    downloadProgress: 0.4,
  })
})

test('a slow download that keeps advancing completes', async () => {
  const { setup, provider } = await launchSetup()
  provider.stepDelayMs = 2 * STALL_TIMEOUT_MS
  jest.useFakeTimers()

  const download = setup.downloadModel()
  await jest.runAllTimersAsync()

  expect(await download).toBe('ready')
})

test('a cancelled download asks for consent again', async () => {
  const { setup, provider } = await launchSetup()
  provider.downloadOutcome = 'stalled'
  const download = setup.downloadModel()
  await waitUntil(() => setup.store.getState().downloadProgress > 0)

  setup.cancelDownload()

  expect(await download).toBeNull()
  expect(await setup.checkSetup()).toBe('consent')
})

test('a model that the OS removed is asked for again', async () => {
  const { setup, provider } = await launchSetup()
  await setup.downloadModel()

  await provider.clearCache()

  expect(await setup.checkSetup()).toBe('consent')
})

test('a device without languages is unsupported', async () => {
  const { setup, provider } = await launchSetup()
  provider.supportedLanguages = []

  expect(await setup.checkSetup()).toBe('unsupported_device')
})

test('an unsupported device language needs a choice', async () => {
  const { setup, device } = await launchSetup()
  device.languageTags = ['cy-GB']

  expect(await setup.checkSetup()).toBe('unsupported_language')
})

test('a speech service that does not answer is reported', async () => {
  const { setup, provider } = await launchSetup()
  provider.isReady = () => Promise.reject(new Error('service died'))

  expect(await setup.checkSetup()).toBe('check_failed')
})

test('the chosen language survives a relaunch', async () => {
  const { app, setup } = await launchSetup()
  await setup.selectLanguage('ja-JP')

  const { transcription } = await relaunchApp(app)
  await transcription.setup.loadLanguages()

  expect(transcription.setup.store.getState().language).toBe('ja-JP')
})

test('the permission is explained before it is requested', async () => {
  const { setup, transcriber } = await launchSetup()
  transcriber.permissionStatus = 'undetermined'

  expect(await setup.downloadModel()).toBe('permission_rationale')
  expect(transcriber.permissionStatus).toBe('undetermined')
})

test.each([
  ['granted', 'ready'],
  ['denied', 'permission_denied'],
] as const)('a permission that is %s leads to %s', async (answer, step) => {
  const { setup, transcriber } = await launchSetup()
  transcriber.permissionAnswer = answer

  expect(await setup.requestPermission()).toBe(step)
})
