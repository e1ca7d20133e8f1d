import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { importSpeech, launchApp } from '../../../test/support/app'
import {
  PHONE_WINDOW,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp'
import {
  findRow,
  pressButton,
  runRowAction,
} from '../../../test/support/screens'

async function renderTwoRecordings(window = TABLET_WINDOW) {
  const app = await launchApp()
  const lectureId = await importSpeech(app, { name: 'Lecture.wav' })
  await importSpeech(app, { name: 'Memo.wav' })
  return { app, lectureId, ...(await renderApp(app, { window })) }
}

async function openRow(title: string) {
  fireEvent.press(await findRow(title))
  await screen.findByRole('heading', { name: title })
}

test('a tablet shows the recording beside the library, without Back', async () => {
  await renderTwoRecordings()

  await openRow('Lecture')

  expect(await findRow('Lecture')).toBeSelected()
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull()
})

test('a rotated phone keeps one pane', async () => {
  await renderTwoRecordings({ width: 844, height: 390 })

  await openRow('Lecture')

  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull()
})

test('choosing another row replaces the open recording', async () => {
  const { goBack } = await renderTwoRecordings()
  await openRow('Lecture')
  await openRow('Memo')

  await goBack()

  expect(screen.getByText('Choose a recording')).toBeOnTheScreen()
})

test('narrowing the window keeps the open recording playing', async () => {
  const { app, lectureId, resizeWindow } = await renderTwoRecordings()
  await openRow('Lecture')
  await pressButton('Play')
  await screen.findByRole('button', { name: 'Pause' })

  await resizeWindow(PHONE_WINDOW)

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen()
  expect(app.player.store.getState()).toMatchObject({
    recordingId: lectureId,
    isPlaying: true,
  })
})

test('widening the window keeps the search', async () => {
  const { resizeWindow } = await renderTwoRecordings(PHONE_WINDOW)
  await act(async () =>
    fireEvent.changeText(screen.getByRole('searchbox'), 'lec')
  )

  await resizeWindow(TABLET_WINDOW)

  expect(screen.getByRole('searchbox')).toHaveDisplayValue('lec')
})

test('deleting the open recording empties its pane', async () => {
  const { getRouteName } = await renderTwoRecordings()
  await openRow('Lecture')

  await runRowAction('Lecture', 'delete')
  await pressButton('Delete')

  await waitFor(() => expect(getRouteName()).toBe('Library'))
})
