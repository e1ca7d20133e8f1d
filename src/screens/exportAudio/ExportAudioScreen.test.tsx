import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { probeAudioFile } from '@/audio/probeAudioFile'
import {
  createTestServices,
  importAndClean,
  importSpeech,
  launchApp,
} from '../../../test/support/app'
import {
  decodeSource,
  readAllSamples,
} from '../../../test/support/decodedAudio'
import { declareThreeHours, getPeak } from '../../../test/support/exportAudio'
import { renderApp } from '../../../test/support/renderApp'
import { pressButton } from '../../../test/support/screens'
import type { SpeechFileOptions } from '../../../test/support/signals'
import { listCacheFiles } from '../../../test/support/storage'

interface SheetOptions extends SpeechFileOptions {
  hasPremium?: boolean
  isCleaned?: boolean
  isThreeHours?: boolean
  language?: string
}

async function openExportSheet({
  hasPremium = false,
  isCleaned = false,
  isThreeHours = false,
  language = 'en-US',
  ...speech
}: SheetOptions = {}) {
  const services = createTestServices()
  services.device.languageTags = [language]
  const app = await launchApp(services)
  if (hasPremium) await app.premium.buy()
  const recordingId = await (isCleaned ? importAndClean : importSpeech)(app, {
    sampleRate: 48000,
    ...speech,
  })
  if (isThreeHours) await declareThreeHours(app, recordingId)
  const view = await renderApp(app)
  await view.navigate('ExportAudio', { recordingId })
  return {
    ...view,
    app,
    services,
    recordingId,
    sharedFiles: services.shareSheet.sharedFiles,
  }
}

function getFormatOption(name: string) {
  return screen.getByRole('radio', { name: new RegExp(`^${name}`) })
}

function selectFormat(name: string) {
  return act(async () => fireEvent.press(getFormatOption(name)))
}

describe('a free user', () => {
  test('is offered M4A at the 48 kHz of the source (acceptance check 9)', async () => {
    await openExportSheet()

    expect(getFormatOption('M4A')).toBeChecked()
    expect(screen.getByText('48 kHz, same as source')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Export M4A' })).toBeEnabled()
  })

  test.each(['WAV', 'AIFF'])(
    'who taps %s sees the Paywall (acceptance check 9)',
    async (name) => {
      const { getRouteName } = await openExportSheet()

      await selectFormat(name)

      expect(getRouteName()).toBe('Paywall')
    }
  )

  test('who closes the Paywall keeps M4A', async () => {
    const { goBack } = await openExportSheet()
    await selectFormat('WAV')

    await goBack()

    expect(getFormatOption('M4A')).toBeChecked()
  })

  test('who buys Premium continues with the format they tapped', async () => {
    await openExportSheet()
    await selectFormat('AIFF')

    await pressButton(/^Buy/)
    await pressButton('Continue')

    await waitFor(() => expect(getFormatOption('AIFF')).toBeChecked())
  })
})

test('Premium exports a 24-bit AIFF at the source rate (acceptance check 11)', async () => {
  const { services, sharedFiles, getRouteName } = await openExportSheet({
    hasPremium: true,
    isCleaned: true,
    sampleRate: 44100,
  })
  await selectFormat('AIFF')

  await pressButton('Export AIFF')

  await waitFor(() => expect(getRouteName()).toBe('Library'))
  const bytes = readFileSync(fileURLToPath(sharedFiles[0].uri))
  expect(bytes.toString('ascii', 8, 16)).toBe('AIFFCOMM')
  expect(bytes.readUInt16BE(26)).toBe(24)
  expect(await probeAudioFile(services, sharedFiles[0].uri)).toMatchObject({
    sampleRate: 44100,
    durationSec: 3,
  })
})

test('a refund after choosing WAV leads to the Paywall', async () => {
  const { services, getRouteName } = await openExportSheet({ hasPremium: true })
  await selectFormat('WAV')
  await act(async () => services.billing.setOwnership('not_owned'))

  await pressButton('Export WAV')

  expect(getRouteName()).toBe('Paywall')
})

test.each([
  [true, 'Cleaned · 0:03 · Mono'],
  [false, 'Original · 0:03 · Mono'],
])(
  'with isCleaned %s, the sheet names the version: %s',
  async (isCleaned, subtitle) => {
    await openExportSheet({ isCleaned })

    expect(screen.getByText(subtitle)).toBeOnTheScreen()
  }
)

test('each format shows its size', async () => {
  await openExportSheet()

  expect(getFormatOption('M4A')).toHaveTextContent(/36 kB/)
  expect(getFormatOption('WAV')).toHaveTextContent(/432 kB/)
})

test.each([
  ['M4A', '48 kHz, from 96 kHz'],
  ['WAV', '96 kHz, same as source'],
])('%s of a 96 kHz source announces %s', async (name, expected) => {
  await openExportSheet({ hasPremium: true, sampleRate: 96000 })

  await selectFormat(name)

  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test('M4A of four channels announces the mix to mono', async () => {
  await openExportSheet({ channelCount: 4 })

  expect(
    screen.getByText(/mixes these 4 channels down to mono/)
  ).toBeOnTheScreen()
})

test('AIFF that is too large offers WAV in place of exporting', async () => {
  await openExportSheet({
    hasPremium: true,
    isThreeHours: true,
    channelCount: 2,
  })
  await selectFormat('AIFF')

  await pressButton('Choose WAV instead')

  expect(getFormatOption('WAV')).toBeChecked()
})

test('Premium is not offered for an AIFF that is too large', async () => {
  const { getRouteName } = await openExportSheet({
    isThreeHours: true,
    channelCount: 2,
  })

  await selectFormat('AIFF')

  expect(getRouteName()).toBe('ExportAudio')
})

test.each([
  [false, 0, 0.05],
  [true, 0.3, 0.9],
])(
  'with Normalize loudness pressed: %s, faint speech peaks between %d and %d',
  async (isPressed, minPeak, maxPeak) => {
    const { services, sharedFiles, getRouteName } = await openExportSheet({
      hasPremium: true,
      speechDbfs: -45,
      noiseDbfs: -65,
    })
    await selectFormat('WAV')
    if (isPressed)
      fireEvent.press(
        screen.getByRole('switch', { name: 'Normalize loudness' })
      )

    await pressButton('Export WAV')

    await waitFor(() => expect(getRouteName()).toBe('Library'))
    const peak = getPeak(
      await readAllSamples(
        services,
        await decodeSource(services, sharedFiles[0].uri)
      )
    )
    expect(peak).toBeGreaterThan(minPeak)
    expect(peak).toBeLessThan(maxPeak)
  }
)

describe('during an export', () => {
  async function startPausedExport() {
    const sheet = await openExportSheet({ hasPremium: true })
    await selectFormat('WAV')
    await act(async () => sheet.services.appLifecycle.setInForeground(false))
    await pressButton('Export WAV')
    await waitFor(() =>
      expect(sheet.app.jobs.getJob(sheet.recordingId, 'export')?.phase).toBe(
        'paused'
      )
    )
    return sheet
  }

  test('progress shows and the options are fixed', async () => {
    await startPausedExport()

    expect(
      screen.getByRole('progressbar', { name: 'Exporting WAV' })
    ).toBeOnTheScreen()
    expect(getFormatOption('M4A')).toBeDisabled()
    expect(screen.getByRole('switch')).toBeDisabled()
  })

  test('Cancel returns to the options and shares nothing', async () => {
    const { sharedFiles } = await startPausedExport()

    await pressButton('Cancel')

    expect(
      await screen.findByRole('button', { name: 'Export WAV' })
    ).toBeOnTheScreen()
    expect(sharedFiles).toEqual([])
  })

  test('closing the sheet cancels and leaves no file', async () => {
    const { app, services, recordingId, goBack } = await startPausedExport()

    await goBack()

    await waitFor(() => expect(app.jobs.hasJobs(recordingId)).toBe(false))
    expect(listCacheFiles(services)).toEqual([])
  })

  test('deleting the recording closes the sheet', async () => {
    const { app, recordingId, getRouteName } = await startPausedExport()

    await act(() => app.recordingActions.deleteRecording(recordingId))

    expect(getRouteName()).toBe('Library')
  })
})

test('a lack of storage shows how much to free', async () => {
  const { services } = await openExportSheet()
  services.fileStorage.getFreeBytes = async () => 50_000_000

  await pressButton('Export M4A')

  expect(await screen.findByText('Not enough storage')).toBeOnTheScreen()
  expect(screen.getByText('Free up 50 MB and try again.')).toBeOnTheScreen()
})

test('a failed export says so, and another format can be tried', async () => {
  const { services, sharedFiles, getRouteName } = await openExportSheet({
    hasPremium: true,
  })
  services.aacEncoder.openStream = () =>
    Promise.reject(new Error('encoder is busy'))
  await pressButton('Export M4A')
  await screen.findByText('The export didn’t finish')

  await selectFormat('WAV')
  await pressButton('Export WAV')

  await waitFor(() => expect(getRouteName()).toBe('Library'))
  expect(sharedFiles).toHaveLength(1)
})

test('the sheet is in French on a French device', async () => {
  await openExportSheet({ language: 'fr-FR', sampleRate: 44100 })

  expect(screen.getByText('44,1 kHz, inchangée')).toBeOnTheScreen()
})
