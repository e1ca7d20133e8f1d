import { createFakeServices } from '../../../dev/fakes/fakeServices'
import { waitUntil } from '../../../test/support/app'
import { createPremium } from './premium'

async function launchPremium(services = createFakeServices()) {
  const premium = createPremium(services)
  await premium.load()
  premium.start()
  // Lets the launch's query of the store complete.
  await new Promise((resolve) => setImmediate(resolve))
  const isPremium = () => premium.store.getState().premium
  return { services, billing: services.billing, premium, isPremium }
}

test('a free user’s launch does not contact the store', async () => {
  const { billing } = await launchPremium()
  expect(billing.requestCount).toBe(0)
})

test.each([
  ['ok', true],
  ['cancelled', false],
  ['pending', false],
  ['unavailable', false],
] as const)(
  'a purchase with outcome %s sets premium to %s',
  async (outcome, expectedPremium) => {
    const { billing, premium, isPremium } = await launchPremium()
    billing.outcome = outcome
    expect(await premium.buy()).toBe(outcome)
    expect(isPremium()).toBe(expectedPremium)
  }
)

test.each([
  ['owned', 'ok', true],
  ['not_owned', 'not_owned', false],
] as const)(
  'restoring with ownership %s gives %s',
  async (ownership, expectedOutcome, expectedPremium) => {
    const { billing, premium, isPremium } = await launchPremium()
    billing.ownership = ownership
    expect(await premium.restore()).toBe(expectedOutcome)
    expect(isPremium()).toBe(expectedPremium)
  }
)

test('a double tap on Buy makes one purchase', async () => {
  const { billing, premium } = await launchPremium()
  const buy = jest.spyOn(billing, 'buy')
  await Promise.all([premium.buy(), premium.buy()])
  expect(buy).toHaveBeenCalledTimes(1)
})

test('a pending purchase grants Premium when it is approved', async () => {
  const { billing, premium, isPremium } = await launchPremium()
  billing.outcome = 'pending'
  await premium.buy()
  billing.setOwnership('owned')
  await waitUntil(isPremium)
  expect(premium.store.getState().openPurchase).toBeNull()
})

test('a purchase that completed after a crash is found at the next launch', async () => {
  const { services, billing, premium } = await launchPremium()
  billing.buy = () => new Promise(() => (billing.ownership = 'owned'))
  void premium.buy()
  await waitUntil(() => billing.ownership === 'owned')
  expect((await launchPremium(services)).isPremium()).toBe(true)
})

test('Premium stays when the store is unreachable at launch', async () => {
  const { services, billing, premium } = await launchPremium()
  await premium.buy()
  billing.outcome = 'unavailable'
  expect((await launchPremium(services)).isPremium()).toBe(true)
})

test('a refund revokes Premium at the next launch', async () => {
  const { services, billing, premium } = await launchPremium()
  await premium.buy()
  billing.ownership = 'not_owned'
  expect((await launchPremium(services)).isPremium()).toBe(false)
})

test('after a cancelled purchase, a launch does not contact the store', async () => {
  const { services, billing, premium } = await launchPremium()
  billing.outcome = 'cancelled'
  await premium.buy()
  billing.requestCount = 0
  await launchPremium(services)
  expect(billing.requestCount).toBe(0)
})

describe('when the disk fills during a purchase', () => {
  async function buyOnFullDisk() {
    const launched = await launchPremium()
    const { services, billing, premium } = launched
    const setItem = jest.spyOn(services.keyValueStorage, 'setItem')
    const { buy } = billing
    billing.buy = () => {
      setItem.mockRejectedValue(new Error('database or disk is full'))
      return buy()
    }
    await premium.buy()
    setItem.mockRestore()
    return launched
  }

  test('Premium is granted at once', async () => {
    expect((await buyOnFullDisk()).isPremium()).toBe(true)
  })

  test('Premium is stored at the next return to the foreground', async () => {
    const { services, billing } = await buyOnFullDisk()
    services.appLifecycle.setInForeground(true)
    await new Promise((resolve) => setImmediate(resolve))
    billing.outcome = 'unavailable'
    expect((await launchPremium(services)).isPremium()).toBe(true)
  })
})

describe('a day after a purchase became pending', () => {
  afterEach(() => jest.useRealTimers())

  async function launchNextDay() {
    const { services, billing, premium } = await launchPremium()
    billing.outcome = 'pending'
    await premium.buy()
    premium.stop()
    jest.useFakeTimers({
      now: Date.now() + 25 * 3_600_000,
      doNotFake: ['setImmediate', 'setTimeout'],
    })
    return launchPremium(services)
  }

  test('it is no longer shown as pending', async () => {
    const { premium } = await launchNextDay()
    expect(premium.store.getState().openPurchase).not.toBe('pending')
  })

  test('its approval still grants Premium', async () => {
    const { services, billing } = await launchNextDay()
    billing.ownership = 'owned'
    expect((await launchPremium(services)).isPremium()).toBe(true)
  })

  test('a new request is shown as pending', async () => {
    const { premium } = await launchNextDay()
    await premium.buy()
    expect(premium.store.getState().openPurchase).toBe('pending')
  })
})

test('Premium returns when the user signs in to the store again', async () => {
  const { services, billing, premium } = await launchPremium()
  await premium.buy()
  billing.ownership = 'not_owned'
  await launchPremium(services)
  billing.ownership = 'owned'
  expect((await launchPremium(services)).isPremium()).toBe(true)
})
