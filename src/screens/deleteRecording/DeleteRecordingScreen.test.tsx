import { fireEvent, screen } from '@testing-library/react-native'
import { importSpeech } from '../../../test/support/app'
import { renderApp } from '../../../test/support/renderApp'
import {
  chooseMenuItem,
  failWrites,
  findRow,
  launchWithServices,
  pressButton,
  runRowAction,
} from '../../../test/support/screens'

async function renderLibrary() {
  const { app, services } = await launchWithServices()
  await importSpeech(app)
  await renderApp(app)
  return services
}

test('confirming deletes the recording, without a swipe', async () => {
  await renderLibrary()

  await runRowAction('Memo', 'delete')
  await pressButton('Delete')

  expect(await screen.findByText('No recordings yet')).toBeOnTheScreen()
})

test('a long press leads to the confirmation', async () => {
  await renderLibrary()

  fireEvent(await findRow('Memo'), 'longPress')
  await chooseMenuItem('Delete')

  expect(await screen.findByText('Delete this recording?')).toBeOnTheScreen()
})

test('Cancel keeps the recording', async () => {
  await renderLibrary()

  await runRowAction('Memo', 'delete')
  await pressButton('Cancel')

  expect(await findRow('Memo')).toBeOnTheScreen()
})

test('a failed deletion is shown', async () => {
  const services = await renderLibrary()
  failWrites(services)
  services.fileStorage.deletePath = () =>
    Promise.reject(new Error('deletePath failed'))

  await runRowAction('Memo', 'delete')
  await pressButton('Delete')

  expect(await screen.findByText(/couldn’t be deleted/)).toBeOnTheScreen()
})
