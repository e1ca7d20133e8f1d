import { act, screen, waitFor } from '@testing-library/react-native'
import { waitForJobs } from '../../test/support/app'
import { startPausedCleaning } from '../../test/support/cleaning'
import { openRecordingScreen } from '../../test/support/recordingScreen'
import { pressButton } from '../../test/support/screens'

/** Completes the cleaning, which closes its Cancel dialog, under the Paywall. */
async function closeCoveredDialog() {
  const context = await openRecordingScreen()
  const { app, services, recordingId, navigate } = context
  await act(() => startPausedCleaning(app, services, recordingId))
  await pressButton('Cancel cleaning')
  await navigate('Paywall', { reason: 'settings' })
  await act(async () => {
    services.appLifecycle.setInForeground(true)
    await waitForJobs(app)
  })
  return context
}

test('a covered dialog stays in the stack', async () => {
  await closeCoveredDialog()

  expect(
    screen.getByText('Keep cleaning', { includeHiddenElements: true })
  ).toBeOnTheScreen()
})

test('a covered dialog closes once it is uncovered', async () => {
  const { goBack, getRouteName } = await closeCoveredDialog()

  await goBack()

  await waitFor(() => expect(getRouteName()).toBe('Recording'))
})
