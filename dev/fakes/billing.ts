import type { Billing, Ownership, PurchaseOutcome } from '@/services/billing'

export interface FakeBilling extends Billing {
  /** The next purchase's outcome. `unavailable` makes every call fail. */
  outcome: PurchaseOutcome
  /** How long the store takes to answer. */
  delayMs: number
  /** What the store has on record. */
  ownership: Ownership
  /** How many times the app has contacted the store. */
  requestCount: number
  /** Changes the record and notifies the app, as an approval or refund does. */
  setOwnership(ownership: Ownership): void
}

export function createFakeBilling(): FakeBilling {
  const listeners = new Set<(ownership: Ownership) => void>()

  async function contactStore(): Promise<boolean> {
    billing.requestCount += 1
    if (billing.delayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, billing.delayMs))
    }
    return billing.outcome !== 'unavailable'
  }

  const billing: FakeBilling = {
    outcome: 'ok',
    delayMs: 0,
    ownership: 'not_owned',
    requestCount: 0,

    getProduct: async () =>
      (await contactStore())
        ? { outcome: 'ok', localizedPrice: '$9.99' }
        : { outcome: 'unavailable' },

    async buy() {
      await contactStore()
      if (billing.outcome === 'ok') billing.ownership = 'owned'
      if (billing.outcome === 'pending') billing.ownership = 'pending'
      return billing.outcome
    },

    async restore() {
      if (!(await contactStore())) return 'unavailable'
      return billing.ownership === 'owned' ? 'ok' : billing.ownership
    },

    getOwnership: async () =>
      (await contactStore()) ? billing.ownership : 'unavailable',

    subscribeToOwnership(listener) {
      billing.requestCount += 1
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },

    setOwnership(ownership) {
      billing.ownership = ownership
      listeners.forEach((listener) => listener(ownership))
    },
  }
  return billing
}
