import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { State } from 'react-native-gesture-handler'
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils'
import { createTestServices } from '../../../test/support/app'
import {
  openRecordingScreen,
  pressRadio,
} from '../../../test/support/recordingScreen'
import { TABLET_WINDOW } from '../../../test/support/renderApp'
import { chooseMenuItem, pressButton } from '../../../test/support/screens'

const REMOVED_HINT = 'If you can follow speech here, the cleanup took too much.'

function getWaveform() {
  return screen.getByRole('adjustable', { name: 'Playback position' })
}

test('before cleaning, only the Original is available', async () => {
  await openRecordingScreen()

  expect(screen.getByRole('radio', { name: 'Original' })).toBeChecked()
  expect(screen.getByRole('radio', { name: 'Cleaned' })).toBeDisabled()
  expect(screen.getByRole('radio', { name: 'Removed' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Adjust cleanup' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Export audio' })).toBeDisabled()
})

test('Removed shows its hint, and switching plays a haptic', async () => {
  const { services } = await openRecordingScreen({ isCleaned: true })
  expect(screen.queryByText(REMOVED_HINT)).toBeNull()

  await pressRadio('Removed')

  expect(screen.getByText(REMOVED_HINT)).toBeOnTheScreen()
  expect(services.haptics.events.at(-1)).toBe('selection')
})

test('the noise label shows the floor before and after cleaning', async () => {
  await openRecordingScreen({ isCleaned: true })

  const label = screen.getByText(/^Noise/).props.children
  const [beforeDb, afterDb] = label.match(/\d+/g).map(Number)

  expect(Math.abs(beforeDb - 35)).toBeLessThanOrEqual(1)
  expect(afterDb).toBeGreaterThan(beforeDb + 10)
})

test('Play starts the output and becomes Pause', async () => {
  const { services } = await openRecordingScreen()

  await pressButton('Play')

  await waitFor(() => expect(services.audioOutput.queuedBlocks).not.toEqual([]))
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('skipping updates the elapsed and remaining times', async () => {
  await openRecordingScreen({ durationSec: 40 })

  await pressButton('Forward 15 seconds')
  await pressButton('Forward 15 seconds')
  await pressButton('Back 15 seconds')

  const options = { includeHiddenElements: true }
  expect(screen.getByText('0:15', options)).toBeOnTheScreen()
  expect(screen.getByText('−0:25', options)).toBeOnTheScreen()
})

test('dragging the waveform seeks to where it is released', async () => {
  const { app } = await openRecordingScreen({ durationSec: 40 })
  await act(async () =>
    fireEvent(getWaveform(), 'layout', {
      nativeEvent: { layout: { width: 400 } },
    })
  )

  await act(async () =>
    fireGestureHandler(getByGestureTestId('waveform-drag'), [
      { state: State.BEGAN, x: 10 },
      { state: State.ACTIVE, x: 100 },
      { state: State.END, x: 300 },
    ])
  )

  await waitFor(() => expect(app.player.store.getState().positionSec).toBe(30))
})

test('a screen reader adjusts the position by a twentieth', async () => {
  await openRecordingScreen({ durationSec: 40 })

  fireEvent(getWaveform(), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  })

  expect(getWaveform()).toHaveAccessibilityValue({
    text: '2 seconds of 40 seconds',
  })
})

test('the speed menu sets the speed', async () => {
  const { app } = await openRecordingScreen()

  await pressButton('Playback speed, 1×')
  await chooseMenuItem('1.5×')

  await waitFor(() => expect(app.player.store.getState().speed).toBe(1.5))
})

test.each([
  ['Rename', 'RenameRecording'],
  ['Delete', 'DeleteRecording'],
])('the menu item %s opens %s', async (label, routeName) => {
  const { getRouteName } = await openRecordingScreen()

  await pressButton('More actions')
  await chooseMenuItem(label)

  await waitFor(() => expect(getRouteName()).toBe(routeName))
})

test.each([
  ['a rotated phone', { width: 844, height: 390 }],
  ['a small window', { width: 320, height: 568 }],
  ['large text', { width: 390, height: 844, fontScale: 2 }],
  ['two panes', TABLET_WINDOW],
])('playback continues on changing to %s', async (_, windowSize) => {
  const { resizeWindow } = await openRecordingScreen()
  await pressButton('Play')

  await resizeWindow(windowSize)

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('leaving the screen stops playback', async () => {
  const { services } = await openRecordingScreen()
  await pressButton('Play')

  await pressButton('Back')

  await waitFor(() => expect(services.audioOutput.format).toBeNull())
})

test('the screen follows a French device', async () => {
  const services = createTestServices()
  services.device.languageTags = ['fr-FR']

  await openRecordingScreen({ services })

  expect(screen.getByText('Prêt à nettoyer')).toBeOnTheScreen()
})
