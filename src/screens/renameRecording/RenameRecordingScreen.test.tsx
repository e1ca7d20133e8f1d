import { fireEvent, screen } from '@testing-library/react-native'
import { importSpeech } from '../../../test/support/app'
import { renderApp } from '../../../test/support/renderApp'
import {
  failWrites,
  findRow,
  launchWithServices,
  pressButton,
  runRowAction,
} from '../../../test/support/screens'

async function typeName(text: string) {
  const { app, services } = await launchWithServices()
  await importSpeech(app)
  const { goBack } = await renderApp(app)
  await runRowAction('Memo', 'rename')
  fireEvent.changeText(await screen.findByLabelText('Name'), text)
  return { services, goBack }
}

test('Save shows the new name in the library', async () => {
  await typeName('  Interview ')

  await pressButton('Save')

  expect(await findRow('Interview')).toBeOnTheScreen()
})

test('a blank name cannot be saved', async () => {
  await typeName('  ')

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled()
})

test('an unchanged name closes without a question', async () => {
  await typeName('Memo')

  await pressButton('Cancel')

  expect(await findRow('Memo')).toBeOnTheScreen()
})

test('going back asks first, and Keep editing keeps the text', async () => {
  const { goBack } = await typeName('Interview')

  await goBack()
  await pressButton('Keep editing')

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Interview')
})

test('Discard keeps the old name', async () => {
  await typeName('Interview')

  await pressButton('Cancel')
  await pressButton('Discard')

  expect(await findRow('Memo')).toBeOnTheScreen()
})

test('a failed save is shown, and keeps the text', async () => {
  const { services } = await typeName('Interview')
  failWrites(services)

  await pressButton('Save')

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Interview')
})
