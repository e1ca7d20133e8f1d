import { fireEvent, screen } from '@testing-library/react-native'
import { createExternalFile } from '../../dev/node/externalFile'
import { createTestServices, launchApp, type TestServices } from './app'

export async function launchWithServices() {
  const services = createTestServices()
  return { app: await launchApp(services), services }
}

/** Waits for the button to be enabled, then presses it. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }))
}

/** An open menu waits for its size before it shows. */
export async function layOutMenu() {
  const [item] = await screen.findAllByRole('menuitem')
  const layout = { x: 0, y: 0, width: 200, height: 100 }
  fireEvent(item, 'layout', { nativeEvent: { layout } })
}

export async function chooseMenuItem(name: string) {
  await layOutMenu()
  fireEvent.press(screen.getByRole('menuitem', { name }))
}

export function findRow(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title},`) })
}

export async function runRowAction(
  title: string,
  actionName: 'rename' | 'delete'
) {
  fireEvent(await findRow(title), 'accessibilityAction', {
    nativeEvent: { actionName },
  })
}

export function pickFiles({ filePicker }: TestServices, ...paths: string[]) {
  filePicker.nextFiles = paths.map(createExternalFile)
  return pressButton('Import')
}

export function failWrites({ keyValueStorage }: TestServices) {
  keyValueStorage.setItem = () => Promise.reject(new Error('write failed'))
}
