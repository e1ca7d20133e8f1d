import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { createAppStores } from '@/features/appStores'
import {
  createTestServices,
  getRecording,
  importAndClean,
  importSpeech,
  launchApp,
  relaunchApp,
  setFreeUsed,
} from '../../../test/support/app'
import { startPausedCleaning } from '../../../test/support/cleaning'
import { addCleanup } from '../../../test/support/cleanups'
import { renderApp } from '../../../test/support/renderApp'
import {
  findRow,
  launchWithServices,
  pressButton,
} from '../../../test/support/screens'

test('a fresh install shows the empty state and "0 of 10 free used"', async () => {
  const app = createAppStores(createTestServices())
  addCleanup(() => app.shutDown())

  await renderApp(app)

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen()
  expect(screen.getByText('0 of 10 free used')).toBeOnTheScreen()
})

test('the splash screen stays until the stored state is loaded', async () => {
  const services = createTestServices()
  const hideSplashScreen = jest.spyOn(services.device, 'hideSplashScreen')
  let finishRead: (keys: string[]) => void = () => {}
  jest
    .spyOn(services.keyValueStorage, 'getAllKeys')
    .mockReturnValueOnce(new Promise((resolve) => (finishRead = resolve)))
  await renderApp(createAppStores(services))
  expect(hideSplashScreen).not.toHaveBeenCalled()

  finishRead([])

  await waitFor(() => expect(hideSplashScreen).toHaveBeenCalledTimes(1))
})

test('follows the language of the device', async () => {
  const services = createTestServices()
  services.device.languageTags = ['fr-FR']

  await renderApp(await launchApp(services))

  expect(screen.getByText('Aucun enregistrement')).toBeOnTheScreen()
})

test('a row reads its title, duration, date and status', async () => {
  const app = await launchApp()
  await importAndClean(app, { name: 'Café notes.wav' })

  await renderApp(app)

  expect(await findRow('Café notes')).toHaveAccessibleName(
    'Café notes, 3 seconds, Today, Cleaned'
  )
})

test('a recording that is queued behind another shows Waiting', async () => {
  const { app, services } = await launchWithServices()
  await startPausedCleaning(
    app,
    services,
    await importSpeech(app, { name: 'First.wav' })
  )
  await app.cleaner.startCleaning(
    await importSpeech(app, { name: 'Second.wav' })
  )

  await renderApp(app)

  expect(await findRow('First')).toHaveAccessibleName(/Cleaning 0%$/)
  expect(await findRow('Second')).toHaveAccessibleName(/Waiting$/)
})

test('progress re-renders only its own row', async () => {
  const { app, services } = await launchWithServices()
  const recordingId = await importSpeech(app, { name: 'Busy.wav' })
  await importSpeech(app, { name: 'Idle.wav' })
  await startPausedCleaning(app, services, recordingId)
  await renderApp(app)
  const idleProps = (await findRow('Idle')).props

  act(() =>
    app.jobs.store.setState({
      [`${recordingId}/cleaning`]: { phase: 'running', progress: 0.42 },
    })
  )

  expect(screen.getByText('Cleaning 42%')).toBeOnTheScreen()
  expect((await findRow('Idle')).props).toBe(idleProps)
})

test('of 1,000 recordings, only those near the viewport are rendered', async () => {
  const app = await launchApp()
  const template = getRecording(app, await importSpeech(app))
  const recordingIds = Array.from({ length: 1000 }, (_, index) => String(index))
  const recordings = Object.fromEntries(
    recordingIds.map((id) => [id, { ...template, id }])
  )
  app.library.store.setState({ recordingIds, recordings })

  await renderApp(app)

  expect((await screen.findAllByText('Memo')).length).toBeLessThan(30)
})

describe('search', () => {
  async function searchFor(query: string) {
    const app = await launchApp()
    await importSpeech(app, { name: 'Café notes.wav' })
    await importSpeech(app, { name: 'Lecture.wav' })
    await renderApp(app)
    await act(async () =>
      fireEvent.changeText(screen.getByRole('searchbox'), query)
    )
  }

  test('keeps only the matching rows', async () => {
    await searchFor('cafe')

    await waitFor(() => expect(screen.queryByText('Lecture')).toBeNull())
    expect(screen.getByText('Café notes')).toBeOnTheScreen()
  })

  test('says when nothing matches', async () => {
    await searchFor('harbour')

    expect(
      await screen.findByText(/No title or transcript contains “harbour”/)
    ).toBeOnTheScreen()
  })

  test('shows every row again once cleared', async () => {
    await searchFor('harbour')
    await screen.findByText('No matches')

    await pressButton('Clear search')

    expect(await findRow('Lecture')).toBeOnTheScreen()
  })
})

test('at the limit, the counter opens the Paywall', async () => {
  const app = await launchApp()
  await setFreeUsed(app, 10)
  await renderApp(app)

  await pressButton('10 of 10 free used, Get Premium')

  expect(
    await screen.findByText(/You’ve used your 10 free recordings/)
  ).toBeOnTheScreen()
})

test('Premium has no counter', async () => {
  const app = await launchApp()
  await app.premium.buy()

  await renderApp(app)

  expect(screen.queryByText(/free used/)).toBeNull()
})

describe('unreadable data', () => {
  async function renderAfterFailedRead() {
    const { app, services } = await launchWithServices()
    await importSpeech(app)
    jest
      .spyOn(services.keyValueStorage, 'getMany')
      .mockRejectedValueOnce(new Error('read failed'))
    await renderApp(await relaunchApp(app))
  }

  test('a failed read says so, and offers no import', async () => {
    await renderAfterFailedRead()

    expect(
      screen.getByText('Your library couldn’t be opened')
    ).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull()
  })

  test('Retry opens the library', async () => {
    await renderAfterFailedRead()

    await pressButton('Retry')

    expect(await findRow('Memo')).toBeOnTheScreen()
  })

  test('Recover lists a recording whose record was lost', async () => {
    const { app, services } = await launchWithServices()
    await importSpeech(app)
    services.keyValueStorage.values.clear()
    await renderApp(await relaunchApp(app))

    await pressButton('Recover')

    expect(await findRow('Untitled recording')).toBeOnTheScreen()
    expect(screen.queryByText(/couldn’t be opened/)).toBeNull()
  })

  test('a corrupt record is reported beside the others', async () => {
    const { app, services } = await launchWithServices()
    await importSpeech(app)
    services.keyValueStorage.values.set('recording/corrupt/record', '{')

    await renderApp(await relaunchApp(app))

    expect(screen.getByText('1 recording couldn’t be opened')).toBeOnTheScreen()
    expect(await findRow('Memo')).toBeOnTheScreen()
  })
})
