import { act, fireEvent, screen } from '@testing-library/react-native'
import {
  cleanRecording,
  createTestServices,
  importSpeech,
  launchApp,
} from './app'
import { renderApp } from './renderApp'
import type { SpeechFileOptions } from './signals'

/** Imports one recording and opens its screen. */
export async function openRecordingScreen({
  isCleaned = false,
  services = createTestServices(),
  ...options
}: SpeechFileOptions & {
  isCleaned?: boolean
  services?: ReturnType<typeof createTestServices>
} = {}) {
  const app = await launchApp(services)
  const recordingId = await importSpeech(app, options)
  if (isCleaned) await cleanRecording(app, recordingId)
  const navigation = await renderApp(app)
  await navigation.openRecording(recordingId)
  if (isCleaned) await screen.findByText(/→/)
  return { app, services, recordingId, ...navigation }
}

export async function pressRadio(name: string | RegExp) {
  const radio = await screen.findByRole('radio', { name })
  await act(async () => fireEvent.press(radio))
}
