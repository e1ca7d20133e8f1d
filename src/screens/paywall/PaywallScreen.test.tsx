import { act, screen } from '@testing-library/react-native'
import { setFreeUsed } from '../../../test/support/app'
import { renderApp } from '../../../test/support/renderApp'
import {
  failWrites,
  launchWithServices,
  pickFiles,
  pressButton,
} from '../../../test/support/screens'
import { writeSpeechFile } from '../../../test/support/signals'

const BUY = 'Buy for $9.99'
const UNAVAILABLE = 'Purchases are unavailable right now; try again later.'

describe('at the free limit', () => {
  async function pressClean() {
    const { app, services } = await launchWithServices()
    await setFreeUsed(app, 10)
    await renderApp(app)
    await pickFiles(services, writeSpeechFile())
    await pressButton('Clean')
    await screen.findByRole('button', { name: BUY })
    return app
  }

  test('Clean opens the Paywall, and no processing starts', async () => {
    const app = await pressClean()

    expect(app.jobs.store.getState()).toEqual({})
    expect(
      Object.values(app.library.store.getState().recordings)
    ).toMatchObject([{ status: 'ready_to_clean' }])
  })

  test('after a purchase, the cleaning starts', async () => {
    await pressClean()

    await pressButton(BUY)
    await pressButton('Continue')

    expect(
      await screen.findByRole('radio', { name: 'Cleaned', disabled: false })
    ).toBeOnTheScreen()
  })

  test('Close returns to the Import sheet without cleaning', async () => {
    const app = await pressClean()

    await pressButton('Close')

    expect(await screen.findByRole('button', { name: 'Clean' })).toBeEnabled()
    expect(app.jobs.store.getState()).toEqual({})
  })
})

describe('store outcomes', () => {
  async function openPaywall(billingFields = {}) {
    const { app, services } = await launchWithServices()
    Object.assign(services.billing, billingFields)
    const { navigate } = await renderApp(app)
    await navigate('Paywall', { reason: 'settings' })
    return { app, services, billing: services.billing }
  }

  test('Buy waits for the price', async () => {
    await openPaywall({ getProduct: () => new Promise(() => {}) })

    expect(
      screen.getByRole('button', { name: 'Getting the price' })
    ).toBeDisabled()
  })

  test('Buy and Restore are disabled during a purchase', async () => {
    await openPaywall({ buy: () => new Promise(() => {}) })

    await pressButton(BUY)

    expect(screen.getByRole('button', { name: BUY })).toBeBusy()
    expect(
      screen.getByRole('button', { name: 'Restore Purchase' })
    ).toBeDisabled()
  })

  test('a cancelled purchase can be tried again', async () => {
    const { app } = await openPaywall({ outcome: 'cancelled' })

    await pressButton(BUY)

    await screen.findByRole('button', { name: BUY, disabled: false })
    expect(app.premium.store.getState().premium).toBe(false)
  })

  test('a pending purchase unlocks once it is approved', async () => {
    const { billing } = await openPaywall({ outcome: 'pending' })
    await pressButton(BUY)
    await screen.findByText(/waiting for approval/)

    await act(async () => billing.setOwnership('owned'))

    expect(await screen.findByText('Premium is yours')).toBeOnTheScreen()
  })

  test('a store that fails during the purchase changes nothing', async () => {
    const { app, billing } = await openPaywall()
    billing.outcome = 'unavailable'

    await pressButton(BUY)

    expect(await screen.findByText(UNAVAILABLE)).toBeOnTheScreen()
    expect(app.premium.store.getState().premium).toBe(false)
  })

  test('Retry asks an unreachable store for the price again', async () => {
    const { billing } = await openPaywall({ outcome: 'unavailable' })
    await screen.findByText(UNAVAILABLE)
    billing.outcome = 'ok'

    await pressButton('Retry')

    expect(await screen.findByRole('button', { name: BUY })).toBeEnabled()
    expect(screen.queryByText(UNAVAILABLE)).toBeNull()
  })

  test('Restore unlocks an earlier purchase', async () => {
    await openPaywall({ ownership: 'owned' })

    await pressButton('Restore Purchase')

    expect(await screen.findByText('Premium is yours')).toBeOnTheScreen()
  })

  test('Restore says when there is nothing to restore', async () => {
    await openPaywall()

    await pressButton('Restore Purchase')

    expect(await screen.findByText(/no purchase to restore/)).toBeOnTheScreen()
  })

  test('a purchase that cannot be saved says so', async () => {
    const { services } = await openPaywall()
    failWrites(services)

    await pressButton(BUY)

    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen()
  })
})
