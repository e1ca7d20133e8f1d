import { screen } from '@testing-library/react-native'
import type { DeviceType } from '@/services/system'
import { renderApp } from '../../../test/support/renderApp'
import { launchWithServices, pressButton } from '../../../test/support/screens'

async function openSettings(deviceType: DeviceType = 'iphone') {
  const { app, services } = await launchWithServices()
  services.device.type = deviceType
  await renderApp(app)
  await pressButton('Settings')
  await screen.findByRole('button', { name: /^Storage used, 0.B/ })
  return services
}

test('an iPhone reads "this iPhone"', async () => {
  await openSettings('iphone')

  expect(screen.getByText('Your audio stays on this iPhone')).toBeOnTheScreen()
})

test.each(['tablet', 'phone'] as const)(
  'a %s reads "this device", not "this iPhone"',
  async (deviceType) => {
    await openSettings(deviceType)

    expect(
      screen.getByText('Your audio stays on this device')
    ).toBeOnTheScreen()
    expect(screen.queryByText(/iPhone/)).toBeNull()
  }
)

test('opening Settings does not contact the store', async () => {
  const { billing } = await openSettings()

  expect(billing.requestCount).toBe(0)
})

test('a purchase from Settings shows there afterwards', async () => {
  await openSettings()

  await pressButton(/^Get Premium/)
  await pressButton(/^Buy/)
  await pressButton('Continue')

  expect(
    await screen.findByLabelText('Stillvoice Premium, Unlocked')
  ).toBeOnTheScreen()
})

test('Restore confirms an earlier purchase', async () => {
  const { billing } = await openSettings()
  billing.ownership = 'owned'

  await pressButton('Restore purchase')

  expect(await screen.findByText('Premium restored')).toBeOnTheScreen()
})

test('Restore reports an unreachable store', async () => {
  const { billing } = await openSettings()
  billing.outcome = 'unavailable'

  await pressButton('Restore purchase')

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen()
})

test('the speech model is deleted after a confirmation', async () => {
  const { speechModelProvider } = await openSettings()
  speechModelProvider.installedLanguages = ['en-US']

  await pressButton('Delete speech model cache')
  await pressButton('Delete')

  await screen.findByText('Speech model released')
  expect(await speechModelProvider.isReady('en-US')).toBe(false)
})

test.each([
  [/^DeepFilterNet/, /Hendrik Schröter/],
  [/^Figtree/, /SIL OPEN FONT LICENSE/],
])('the license of %s can be read', async (name, text) => {
  await openSettings()

  await pressButton('Open-source licenses')
  await pressButton(name)

  expect(await screen.findByText(text)).toBeOnTheScreen()
})
