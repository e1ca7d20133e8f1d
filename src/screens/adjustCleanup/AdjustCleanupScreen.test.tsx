import { act, screen, waitFor } from '@testing-library/react-native'
import { getRecording } from '../../../test/support/app'
import {
  openRecordingScreen,
  pressControl,
} from '../../../test/support/recordingScreen'

async function openSheet() {
  const context = await openRecordingScreen({ isCleaned: true })
  await pressControl('button', 'Adjust cleanup')
  return context
}

/** Labels the result as neural, so that the spectral method is the other one. */
async function openSheetOnNeuralResult() {
  const context = await openSheet()
  await act(() =>
    context.app.library.updateRecording(context.recordingId, ({ cleanup }) => ({
      cleanup: { ...cleanup, method: 'neural' },
    }))
  )
  return context
}

test('choosing a strength stores it without another cleaning', async () => {
  const { app, recordingId } = await openSheet()

  await pressControl('radio', 'Max')

  expect(getRecording(app, recordingId)).toMatchObject({
    cleanup: { strength: 'max' },
    cleaningRequest: null,
  })
})

test('choosing a strength while on Original switches to Cleaned', async () => {
  const { app } = await openSheet()
  await act(async () => app.player.selectVersion('original'))

  await pressControl('radio', 'Max')

  expect(app.player.store.getState().audioVersion).toBe('cleaned')
})

test('a strength that cannot be stored is reported', async () => {
  const { services } = await openSheet()
  services.keyValueStorage.setItem = () => Promise.reject(new Error('full'))

  await pressControl('radio', 'Max')

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
})

test('a build without the neural model says so', async () => {
  await openSheet()

  expect(screen.getByRole('radio', { name: /^Everything/ })).toBeDisabled()
  expect(screen.getByText(/doesn’t include the voice model/)).toBeOnTheScreen()
})

test('choosing another method starts nothing by itself', async () => {
  const { app, recordingId } = await openSheetOnNeuralResult()

  await pressControl('radio', /^Steady noise only/)

  expect(getRecording(app, recordingId).cleaningRequest).toBeNull()
})

test('Clean again replaces the result and closes the sheet', async () => {
  const { app, recordingId, getRouteName } = await openSheetOnNeuralResult()

  await pressControl('radio', /^Steady noise only/)
  await pressControl('button', 'Clean again')

  await waitFor(() =>
    expect(getRecording(app, recordingId).cleanup.method).toBe('spectral')
  )
  expect(getRouteName()).toBe('Recording')
})
