import { act, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { getPcmUris } from '@/features/recordings/recordingFiles'
import {
  getRecording,
  importSpeech,
  setFreeUsed,
} from '../../../../test/support/app'
import { startPausedCleaning } from '../../../../test/support/cleaning'
import { openRecordingScreen } from '../../../../test/support/recordingScreen'
import { pressButton } from '../../../../test/support/screens'

async function openPausedCleaning() {
  const context = await openRecordingScreen()
  const { app, services, recordingId } = context
  await act(() => startPausedCleaning(app, services, recordingId))
  return context
}

function changeRecording({ app, recordingId }, getChanges) {
  return act(() => app.library.updateRecording(recordingId, getChanges))
}

test('Clean ends with Cleaned selected, and says so to screen readers', async () => {
  await openRecordingScreen()

  await pressButton('Clean')

  await screen.findByRole('radio', { name: 'Cleaned', checked: true })
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringContaining('Cleaning finished')
  )
})

test('Clean at the free limit opens the Paywall', async () => {
  const { app, getRouteName } = await openRecordingScreen()
  await act(() => setFreeUsed(app, 10))

  await pressButton('Clean')

  await waitFor(() => expect(getRouteName()).toBe('Paywall'))
})

test('Clean without enough storage names the shortfall', async () => {
  const { services } = await openRecordingScreen()
  services.fileStorage.getFreeBytes = async () => 20_000_000

  await pressButton('Clean')

  expect(
    await screen.findByText(/Not enough storage to clean.*Free up 80\sMB/)
  ).toBeOnTheScreen()
})

test.each([
  ['Already clean', { noiseDbfs: -75 }],
  ['A very quiet voice', { noiseDbfs: -65, speechDbfs: -55 }],
])('"%s" offers Clean anyway and export', async (title, options) => {
  await openRecordingScreen(options)

  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Clean anyway' })).toBeEnabled()
  expect(screen.getByRole('button', { name: 'Export audio' })).toBeEnabled()
})

test('a silent recording offers no cleaning', async () => {
  await openRecordingScreen({ noiseDbfs: -200, speechDbfs: -200 })

  expect(screen.getByText('No sound')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Clean/ })).toBeNull()
})

test('a cleaning behind another job shows as waiting', async () => {
  const { app, services } = await openRecordingScreen()
  await act(async () =>
    startPausedCleaning(app, services, await importSpeech(app))
  )

  await pressButton('Clean')

  expect(await screen.findByText('Waiting to clean')).toBeOnTheScreen()
})

test('a cleaning shows its elapsed and remaining time', async () => {
  const { app, recordingId } = await openPausedCleaning()

  act(() =>
    app.cleaner.store.setState({
      [recordingId]: { elapsedSec: 51, remainingSec: 70 },
    })
  )

  expect(screen.getByText('Paused at 0%')).toBeOnTheScreen()
  expect(screen.getByText('0:51 elapsed · about 1 min left')).toBeOnTheScreen()
})

test('confirming Cancel returns to ready to clean', async () => {
  await openPausedCleaning()

  await pressButton('Cancel cleaning')
  await pressButton('Stop')

  expect(await screen.findByText('Ready to clean')).toBeOnTheScreen()
})

test('declining Cancel keeps the cleaning', async () => {
  const { app, recordingId, getRouteName } = await openPausedCleaning()

  await pressButton('Cancel cleaning')
  await pressButton('Keep cleaning')

  await waitFor(() => expect(getRouteName()).toBe('Recording'))
  expect(getRecording(app, recordingId).status).toBe('cleaning')
})

test('the Cancel dialog closes when the cleaning completes', async () => {
  const { services, getRouteName } = await openPausedCleaning()
  await pressButton('Cancel cleaning')

  await act(async () => services.appLifecycle.setInForeground(true))

  await waitFor(() => expect(getRouteName()).toBe('Recording'))
})

test('Retry repeats a cleaning that failed', async () => {
  const { services } = await openRecordingScreen()
  jest
    .spyOn(services.fileStorage, 'writeBytes')
    .mockRejectedValueOnce(new Error('write failed'))
  await pressButton('Clean')
  await screen.findByText('Couldn’t clean this recording')

  await pressButton('Retry')

  expect(
    await screen.findByRole('radio', { name: 'Cleaned', checked: true })
  ).toBeOnTheScreen()
})

test('the failure of a second cleaning can be dismissed', async () => {
  const context = await openRecordingScreen({ isCleaned: true })
  await changeRecording(context, () => ({
    failure: { code: 'unknown', message: '', method: 'neural' },
  }))
  expect(screen.getByText(/still have the previous result/)).toBeOnTheScreen()

  await pressButton('Dismiss')

  await waitFor(() =>
    expect(screen.queryByText('Couldn’t clean it again')).toBeNull()
  )
})

test('a lowered strength is explained', async () => {
  const context = await openRecordingScreen({ isCleaned: true })

  await changeRecording(context, ({ cleanup }) => ({
    cleanup: { ...cleanup, strength: 'light', suggestedStrength: 'light' },
  }))

  expect(screen.getByText(/Light to keep a distant voice/)).toBeOnTheScreen()
})

test('opening after Free up space analyzes again', async () => {
  const { app, recordingId, goBack, openRecording } = await openRecordingScreen(
    { isCleaned: true }
  )
  await goBack()
  await act(() => app.recordingActions.freeUpSpace(recordingId))

  await openRecording(recordingId)

  expect(await screen.findByText('Ready to clean')).toBeOnTheScreen()
})

test('Retry restores missing audio and plays it', async () => {
  const { services, recordingId } = await openRecordingScreen()
  const { fileStorage, audioOutput } = services
  await fileStorage.deletePath(
    getPcmUris(fileStorage, recordingId, 'original').uri
  )
  await pressButton('Play')

  await pressButton('Retry')

  await waitFor(() => expect(audioOutput.queuedBlocks).not.toEqual([]))
})
