import { act, screen, waitFor } from '@testing-library/react-native'
import { getRecording } from '../../../test/support/app'
import {
  openRecordingScreen,
  pressRadio,
} from '../../../test/support/recordingScreen'
import { failWrites, pressButton } from '../../../test/support/screens'

async function openSheet() {
  const context = await openRecordingScreen({ isCleaned: true })
  await pressButton('Adjust cleanup')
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

  await pressRadio('Max')

  expect(getRecording(app, recordingId)).toMatchObject({
    cleanup: { strength: 'max' },
    cleaningRequest: null,
  })
})

test('choosing a strength while on Original switches to Cleaned', async () => {
  const { app } = await openSheet()
  await act(async () => app.player.selectVersion('original'))

  await pressRadio('Max')

  expect(app.player.store.getState().audioVersion).toBe('cleaned')
})

test('a strength that cannot be stored is reported', async () => {
  const { services } = await openSheet()
  failWrites(services)

  await pressRadio('Max')

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
})

test('a build without the neural model says so', async () => {
  await openSheet()

  expect(screen.getByRole('radio', { name: /^Everything/ })).toBeDisabled()
  expect(screen.getByText(/doesn’t include the voice model/)).toBeOnTheScreen()
})

test('choosing another method starts nothing by itself', async () => {
  const { app, recordingId } = await openSheetOnNeuralResult()

  await pressRadio(/^Steady noise only/)

  expect(getRecording(app, recordingId).cleaningRequest).toBeNull()
})

test('Clean again replaces the result and closes the sheet', async () => {
  const { app, recordingId, getRouteName } = await openSheetOnNeuralResult()

  await pressRadio(/^Steady noise only/)
  await pressButton('Clean again')

  await waitFor(() =>
    expect(getRecording(app, recordingId).cleanup.method).toBe('spectral')
  )
  expect(getRouteName()).toBe('Recording')
})
