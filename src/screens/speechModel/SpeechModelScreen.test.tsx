import { screen, waitFor } from '@testing-library/react-native'
import { FIXED_TEXT } from '../../../dev/fakes/transcriber'
import { createTestServices } from '../../../test/support/app'
import {
  openRecordingScreen,
  pressRadio,
} from '../../../test/support/recordingScreen'
import { pressButton } from '../../../test/support/screens'

async function pressTranscribe(services = createTestServices()) {
  const context = await openRecordingScreen({ isCleaned: true, services })
  await pressButton('Transcribe')
  return context
}

test('acceptance 6: offline, the dialog says to connect once and no transcript is created', async () => {
  const services = createTestServices()
  services.networkState.isOnline = false

  const { app, recordingId } = await pressTranscribe(services)

  expect(
    await screen.findByText(
      'Connect to the internet once to download the speech model.'
    )
  ).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Download|Retry/ })).toBeNull()
  expect(app.transcription.store.getState()[recordingId]?.cleaned).toEqual({
    finished: null,
    draft: null,
  })
})

test('Download installs the model and then transcribes', async () => {
  await pressTranscribe()
  await screen.findByText(
    'Transcription needs a one-time speech model download. Audio is not sent.'
  )

  await pressButton('Download')

  expect(await screen.findByText(FIXED_TEXT)).toBeOnTheScreen()
})

test('the model of the chosen language is downloaded', async () => {
  const { services } = await pressTranscribe()
  await pressButton('Language, English (US)')
  await pressRadio('French (Canada)')

  await pressButton('Download')

  await screen.findByText(FIXED_TEXT)
  expect(services.speechModelProvider.installedLanguages).toEqual(['fr-CA'])
})

test('a failed download offers Download and Cancel again', async () => {
  const { services } = await pressTranscribe()
  services.speechModelProvider.downloadOutcome = 'failed'

  await pressButton('Download')

  await screen.findByText('The download failed')
  expect(screen.getByRole('button', { name: 'Download' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeEnabled()
})

test('closing the dialog cancels the download', async () => {
  const { services, goBack } = await pressTranscribe()
  services.speechModelProvider.downloadOutcome = 'stalled'
  const download = jest.spyOn(services.speechModelProvider, 'download')
  await pressButton('Download')
  await screen.findByText('40%')

  await goBack()

  await waitFor(() =>
    expect(download.mock.calls[0][1].signal.aborted).toBe(true)
  )
})

test('a denied permission leads to the system settings', async () => {
  const { services } = await pressTranscribe()
  Object.assign(services.transcriber, {
    permissionStatus: 'undetermined',
    permissionAnswer: 'denied',
  })
  const openAppSettings = jest.spyOn(services.device, 'openAppSettings')
  await pressButton('Download')
  await pressButton('Continue')

  await pressButton('Open Settings')

  expect(openAppSettings).toHaveBeenCalledTimes(1)
})

test('an unsupported device explains itself in place of the button', async () => {
  const services = createTestServices()
  services.speechModelProvider.supportedLanguages = []

  await openRecordingScreen({ services })

  expect(
    await screen.findByText(/not available on this device/)
  ).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Transcribe' })).toBeNull()
})
