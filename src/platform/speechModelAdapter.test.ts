import { createSpeechModelAdapter } from './speechModelAdapter'

const createRejection = (message) => () => Promise.reject(new Error(message))
const rejectDevice = createRejection('unsupported_device: requires iOS 26')

function setUpProvider({
  downloadModel = async () => 'completed',
  ...overrides
} = {}) {
  const task = { downloadModel: jest.fn(downloadModel), cancel: jest.fn() }
  const recognition = {
    isModelInstalled: jest.fn(async () => true),
    releaseModels: jest.fn(async () => undefined),
    createTask: () => task,
    ...overrides,
  }
  const provider = createSpeechModelAdapter(recognition)
  const controller = new AbortController()
  const onProgress = jest.fn()
  const startDownload = () =>
    provider.download('en-US', { signal: controller.signal, onProgress })
  return { provider, recognition, task, controller, onProgress, startDownload }
}

describe('getSupportedLanguages', () => {
  test('returns each language once, sorted', async () => {
    const { provider } = setUpProvider({
      getSupportedLanguages: async () => ['fr-FR', 'en-US', 'fr-FR'],
    })

    expect(await provider.getSupportedLanguages()).toEqual(['en-US', 'fr-FR'])
  })

  test('is empty on an unsupported device', async () => {
    const { provider } = setUpProvider({ getSupportedLanguages: rejectDevice })

    expect(await provider.getSupportedLanguages()).toEqual([])
  })

  test('rejects when the service fails', async () => {
    const { provider } = setUpProvider({
      getSupportedLanguages: createRejection('recognition_failed: error 11'),
    })

    await expect(provider.getSupportedLanguages()).rejects.toMatchObject({
      code: 'recognition_failed',
    })
  })
})

describe('isReady', () => {
  test('asks the system each time', async () => {
    const { provider, recognition } = setUpProvider()
    await provider.isReady('en-US')

    recognition.isModelInstalled.mockResolvedValue(false)

    expect(await provider.isReady('en-US')).toBe(false)
  })

  test.each(['unsupported_device', 'unsupported_language'])(
    'is false after the native error %s',
    async (code) => {
      const { provider } = setUpProvider({
        isModelInstalled: createRejection(`${code}: detail`),
      })

      expect(await provider.isReady('tlh')).toBe(false)
    }
  )
})

describe('download', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test('is installed when the system lists the model', async () => {
    expect(await setUpProvider().startDownload()).toBe('installed')
  })

  test('is scheduled when the system defers it', async () => {
    const { startDownload } = setUpProvider({
      downloadModel: async () => 'scheduled',
    })

    expect(await startDownload()).toBe('scheduled')
  })

  test('waits until the system lists a downloaded model', async () => {
    const { recognition, startDownload } = setUpProvider()
    recognition.isModelInstalled.mockResolvedValueOnce(false)

    const download = startDownload()
    await jest.runAllTimersAsync()

    expect(await download).toBe('installed')
  })

  test('is scheduled when the system never lists the model', async () => {
    const { startDownload } = setUpProvider({
      isModelInstalled: async () => false,
    })

    const download = startDownload()
    await jest.runAllTimersAsync()

    expect(await download).toBe('scheduled')
  })

  test('reports progress until the signal aborts', async () => {
    const { task, controller, onProgress, startDownload } = setUpProvider({
      downloadModel: () => new Promise(() => undefined),
    })
    const download = startDownload()
    const [, reportProgress] = task.downloadModel.mock.calls[0]

    reportProgress(0.25)
    controller.abort()
    reportProgress(0.5)
    await Promise.allSettled([download])

    expect(onProgress.mock.calls).toEqual([[0.25]])
  })

  test('rejects with cancelled when the signal aborts', async () => {
    const { controller, startDownload } = setUpProvider({
      downloadModel: () => new Promise(() => undefined),
    })
    const download = startDownload()

    controller.abort()

    await expect(download).rejects.toMatchObject({ code: 'cancelled' })
  })

  test.each([
    ['unsupported_language: error 12', 'download_refused'],
    ['permission_denied: error 9', 'download_refused'],
    ['recognition_failed: error 2', 'download_failed'],
    ['Error Domain=NSURLErrorDomain Code=-1009', 'download_failed'],
  ])('maps the native error %j to %s', async (message, code) => {
    const { startDownload } = setUpProvider({
      downloadModel: createRejection(message),
    })

    await expect(startDownload()).rejects.toMatchObject({ code })
  })
})

test('clearCache releases the models', async () => {
  const { provider, recognition } = setUpProvider()

  await provider.clearCache()

  expect(recognition.releaseModels).toHaveBeenCalledTimes(1)
})
