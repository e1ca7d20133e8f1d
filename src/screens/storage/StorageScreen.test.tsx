import { screen } from '@testing-library/react-native'
import type { AppStores } from '@/features/appStores'
import {
  getRecording,
  importAndClean,
  importSpeech,
  launchApp,
} from '../../../test/support/app'
import { startPausedCleaning } from '../../../test/support/cleaning'
import { renderApp } from '../../../test/support/renderApp'
import { launchWithServices, pressButton } from '../../../test/support/screens'

async function openStorage(app: AppStores) {
  const { navigate } = await renderApp(app)
  await navigate('Storage')
}

test('an empty library says that nothing is stored', async () => {
  await openStorage(await launchApp())

  expect(await screen.findByText('Nothing stored yet')).toBeOnTheScreen()
})

test('Free up space leaves only the imported file, after a confirmation', async () => {
  const app = await launchApp()
  const recordingId = await importAndClean(app)
  await openStorage(app)

  await pressButton('Free up space, Memo')
  await screen.findByText(/cleaning it again is free/)
  await pressButton('Free up space')

  expect(
    await screen.findByText(/^48.kB · Imported file only/)
  ).toBeOnTheScreen()
  expect(getRecording(app, recordingId).cleanup).toBeNull()
})

test('a recording that is being cleaned cannot be freed', async () => {
  const { app, services } = await launchWithServices()
  await startPausedCleaning(app, services, await importSpeech(app))

  await openStorage(app)

  expect(await screen.findByText(/In use/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Free up/ })).toBeNull()
})

test('a failed measurement is shown', async () => {
  const { app, services } = await launchWithServices()
  await importSpeech(app)
  services.fileStorage.getDirectorySize = () =>
    Promise.reject(new Error('read failed'))

  await openStorage(app)

  expect(
    await screen.findByText('Storage couldn’t be measured')
  ).toBeOnTheScreen()
})
