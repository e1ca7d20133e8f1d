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
