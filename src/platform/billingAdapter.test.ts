import { createBillingAdapter } from './billingAdapter'

const PRODUCT_ID = 'premium'
const PAID = { status: 'purchased', acknowledgementToken: 'token-1' }

const rejectRequest = () => Promise.reject(new Error('store is unreachable'))
const waitUntilIdle = () => new Promise((resolve) => setImmediate(resolve))

function setUpBilling({
  stored = {},
  purchase = {},
  isOnline = true,
  ...overrides
} = {}) {
  const storeClient = {
    getLocalizedPrice: jest.fn(async () => '9,99 €'),
    purchaseProduct: jest.fn(async () => purchase),
    getPurchase: jest.fn(async () => stored),
    syncPurchases: jest.fn(async () => true),
    acknowledgePurchase: jest.fn(async () => undefined),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
    ...overrides,
  }
  const billing = createBillingAdapter(
    storeClient,
    PRODUCT_ID,
    async () => isOnline
  )
  return { storeClient, billing }
}

test('creating the adapter does not contact the store', () => {
  const { storeClient } = setUpBilling()

  for (const method of Object.values(storeClient)) {
    expect(method).not.toHaveBeenCalled()
  }
})

describe('getProduct', () => {
  test("returns the store's localized price", async () => {
    const { billing } = setUpBilling()

    expect(await billing.getProduct()).toEqual({
      outcome: 'ok',
      localizedPrice: '9,99 €',
    })
  })

  test('is unavailable when the store is unreachable', async () => {
    const { billing } = setUpBilling({ getLocalizedPrice: rejectRequest })

    expect(await billing.getProduct()).toEqual({ outcome: 'unavailable' })
  })
})

describe('buy', () => {
  test.each([
    ['purchased', 'ok'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['unverified', 'unavailable'],
    ['revoked', 'unavailable'],
    ['not_listed', 'unavailable'],
  ])('maps the status %s to %s', async (status, expected) => {
    const { billing } = setUpBilling({ purchase: { status } })

    expect(await billing.buy()).toBe(expected)
  })

  test.each([
    ['purchased', 'ok'],
    ['pending', 'pending'],
    ['not_listed', 'unavailable'],
  ])(
    'maps already_owned with the stored status %s to %s',
    async (status, expected) => {
      const { billing } = setUpBilling({
        purchase: { status: 'already_owned' },
        stored: { status },
      })

      expect(await billing.buy()).toBe(expected)
    }
  )

  test('is unavailable when the store is unreachable', async () => {
    const { billing } = setUpBilling({ purchaseProduct: rejectRequest })

    expect(await billing.buy()).toBe('unavailable')
  })

  test('acknowledges the purchase', async () => {
    const { billing, storeClient } = setUpBilling({ purchase: PAID })

    await billing.buy()

    expect(storeClient.acknowledgePurchase.mock.calls).toEqual([['token-1']])
  })

  test('succeeds when the acknowledgement fails', async () => {
    const { billing } = setUpBilling({
      purchase: PAID,
      acknowledgePurchase: rejectRequest,
    })

    expect(await billing.buy()).toBe('ok')
  })
})

describe('restore', () => {
  test.each([
    ['purchased', 'ok'],
    ['pending', 'pending'],
    ['revoked', 'not_owned'],
    ['not_listed', 'not_owned'],
    ['not_recorded', 'not_owned'],
    ['unverified', 'unavailable'],
  ])('maps the status %s to %s', async (status, expected) => {
    const { billing } = setUpBilling({ stored: { status } })

    expect(await billing.restore()).toBe(expected)
  })

  test('is cancelled when the user declines to sign in', async () => {
    const { billing } = setUpBilling({ syncPurchases: async () => false })

    expect(await billing.restore()).toBe('cancelled')
  })

  test('is unavailable when the cache is empty and the device is offline', async () => {
    const { billing } = setUpBilling({
      stored: { status: 'not_listed' },
      isOnline: false,
    })

    expect(await billing.restore()).toBe('unavailable')
  })

  test('is unavailable when the sync fails', async () => {
    const { billing } = setUpBilling({
      stored: { status: 'not_recorded' },
      syncPurchases: rejectRequest,
    })

    expect(await billing.restore()).toBe('unavailable')
  })
})

describe('getOwnership', () => {
  test.each([
    ['purchased', 'owned'],
    ['pending', 'pending'],
    ['revoked', 'not_owned'],
    ['not_listed', 'not_owned'],
    ['not_recorded', 'unavailable'],
    ['unverified', 'unavailable'],
  ])('maps the status %s to %s', async (status, expected) => {
    const { billing } = setUpBilling({ stored: { status } })

    expect(await billing.getOwnership()).toBe(expected)
  })

  test('never asks the user to sign in', async () => {
    const { billing, storeClient } = setUpBilling({
      stored: { status: 'not_recorded' },
    })

    await billing.getOwnership()

    expect(storeClient.syncPurchases).not.toHaveBeenCalled()
  })

  test('is unavailable when the query fails', async () => {
    const { billing } = setUpBilling({ getPurchase: rejectRequest })

    expect(await billing.getOwnership()).toBe('unavailable')
  })

  test('is unavailable when the cache is empty and the store is unreachable', async () => {
    const { billing } = setUpBilling({
      stored: { status: 'not_listed' },
      getLocalizedPrice: rejectRequest,
    })

    expect(await billing.getOwnership()).toBe('unavailable')
  })

  test('is unavailable offline, even when the price is cached', async () => {
    const { billing } = setUpBilling({
      stored: { status: 'not_listed' },
      isOnline: false,
    })

    expect(await billing.getOwnership()).toBe('unavailable')
  })

  test('finds a purchase that enters the cache once the store is reached', async () => {
    const { billing, storeClient } = setUpBilling({ stored: PAID })
    storeClient.getPurchase.mockResolvedValueOnce({ status: 'not_listed' })

    expect(await billing.getOwnership()).toBe('owned')
  })

  test('reports a cached purchase while the store is unreachable', async () => {
    const { billing } = setUpBilling({
      stored: PAID,
      getLocalizedPrice: rejectRequest,
    })

    expect(await billing.getOwnership()).toBe('owned')
  })

  test('acknowledges a purchase that is still unacknowledged', async () => {
    const { billing, storeClient } = setUpBilling({ stored: PAID })

    await billing.getOwnership()

    expect(storeClient.acknowledgePurchase.mock.calls).toEqual([['token-1']])
  })

  test('does not acknowledge a record that has no token', async () => {
    const { billing, storeClient } = setUpBilling({
      stored: { status: 'pending' },
    })

    await billing.getOwnership()

    expect(storeClient.acknowledgePurchase).not.toHaveBeenCalled()
  })
})

describe('subscribeToOwnership', () => {
  async function emitUpdate(record, options) {
    const { billing, storeClient } = setUpBilling(options)
    const ownerships = []
    billing.subscribeToOwnership((ownership) => ownerships.push(ownership))
    const [, nativeListener] = storeClient.startObserving.mock.calls[0]
    nativeListener(record)
    await waitUntilIdle()
    return { ownerships, storeClient }
  }

  test('reports an approved purchase', async () => {
    const { ownerships } = await emitUpdate(PAID)

    expect(ownerships).toEqual(['owned'])
  })

  test('acknowledges an approved purchase', async () => {
    const { storeClient } = await emitUpdate(PAID)

    expect(storeClient.acknowledgePurchase.mock.calls).toEqual([['token-1']])
  })

  test('reports a refund', async () => {
    const refund = { status: 'revoked' }

    const { ownerships } = await emitUpdate(refund, { stored: refund })

    expect(ownerships).toEqual(['not_owned'])
  })

  test('reports a refund whose transaction is no longer recorded', async () => {
    const { ownerships } = await emitUpdate(
      { status: 'revoked' },
      { stored: { status: 'not_recorded' } }
    )

    expect(ownerships).toEqual(['not_owned'])
  })

  test('keeps a second purchase when the first one is refunded', async () => {
    const { ownerships } = await emitUpdate(
      { status: 'revoked' },
      { stored: PAID }
    )

    expect(ownerships).toEqual(['owned'])
  })

  test('reports nothing for an unverified transaction', async () => {
    const { ownerships } = await emitUpdate({ status: 'unverified' })

    expect(ownerships).toEqual([])
  })

  test('observes the store until the last listener unsubscribes', () => {
    const { billing, storeClient } = setUpBilling()
    const unsubscribeFirst = billing.subscribeToOwnership(() => undefined)
    const unsubscribeSecond = billing.subscribeToOwnership(() => undefined)

    unsubscribeFirst()
    expect(storeClient.stopObserving).not.toHaveBeenCalled()
    unsubscribeSecond()
    expect(storeClient.stopObserving).toHaveBeenCalledTimes(1)
  })
})
