import type {
  PurchaseRecord,
  PurchaseStatus,
  StoreClient,
} from '@stillvoice/billing'
import type {
  Billing,
  Ownership,
  PurchaseOutcome,
  RestoreOutcome,
} from '@/services/billing'

/** A status that is missing here says nothing definite about ownership. */
const OWNERSHIP_BY_STATUS: Partial<Record<PurchaseStatus, Ownership>> = {
  purchased: 'owned',
  pending: 'pending',
  revoked: 'not_owned',
  not_listed: 'not_owned',
}

const PURCHASE_OUTCOME_BY_STATUS: Partial<
  Record<PurchaseStatus, PurchaseOutcome>
> = {
  purchased: 'ok',
  pending: 'pending',
  cancelled: 'cancelled',
}

const RESTORE_OUTCOME_BY_STATUS: Partial<
  Record<PurchaseStatus, RestoreOutcome>
> = {
  purchased: 'ok',
  pending: 'pending',
  revoked: 'not_owned',
  not_listed: 'not_owned',
  // Definite only here, directly after a sync.
  not_recorded: 'not_owned',
}

const toUnavailable = (): 'unavailable' => 'unavailable'

/** `isInternetReachable` is called only for Google Play. */
export function createBillingAdapter(
  storeClient: StoreClient,
  productId: string,
  isInternetReachable: () => Promise<boolean>
): Billing {
  const listeners = new Set<(ownership: Ownership) => void>()

  function acknowledgeRecord({ acknowledgementToken }: PurchaseRecord): void {
    if (acknowledgementToken === undefined) return
    // The user has paid either way. After a failure, the next query tries again.
    storeClient.acknowledgePurchase(acknowledgementToken).catch(() => undefined)
  }

  /** A price alone does not prove it, because Google Play caches prices too. */
  async function assertStoreIsReachable(): Promise<void> {
    if (!(await isInternetReachable())) {
      throw new Error('isInternetReachable is false')
    }
    await storeClient.getLocalizedPrice(productId)
  }

  async function queryStatus(): Promise<PurchaseStatus> {
    let record = await storeClient.getPurchase(productId)
    if (record.status === 'not_listed') {
      // Google Play answers from a cache, which can be empty while offline.
      await assertStoreIsReachable()
      record = await storeClient.getPurchase(productId)
    }
    acknowledgeRecord(record)
    return record.status
  }

  async function getOwnership(): Promise<Ownership | 'unavailable'> {
    try {
      return OWNERSHIP_BY_STATUS[await queryStatus()] ?? 'unavailable'
    } catch {
      return 'unavailable'
    }
  }

  async function runPurchase(): Promise<PurchaseOutcome> {
    const record = await storeClient.purchaseProduct(productId)
    acknowledgeRecord(record)
    const status =
      record.status === 'already_owned' ? await queryStatus() : record.status
    return PURCHASE_OUTCOME_BY_STATUS[status] ?? 'unavailable'
  }

  async function runRestore(): Promise<RestoreOutcome> {
    const isSynced = await storeClient.syncPurchases()
    if (!isSynced) return 'cancelled'
    return RESTORE_OUTCOME_BY_STATUS[await queryStatus()] ?? 'unavailable'
  }

  async function handleUpdate(record: PurchaseRecord): Promise<void> {
    acknowledgeRecord(record)
    // A revoked transaction may predate a second purchase of the product.
    const isSuperseded =
      record.status === 'revoked' && (await getOwnership()) === 'owned'
    const ownership = isSuperseded
      ? 'owned'
      : OWNERSHIP_BY_STATUS[record.status]
    if (ownership) listeners.forEach((listener) => listener(ownership))
  }

  return {
    async getProduct() {
      try {
        const localizedPrice = await storeClient.getLocalizedPrice(productId)
        return { outcome: 'ok', localizedPrice }
      } catch {
        return { outcome: 'unavailable' }
      }
    },

    buy: () => runPurchase().catch(toUnavailable),

    restore: () => runRestore().catch(toUnavailable),

    getOwnership,

    subscribeToOwnership(listener) {
      if (listeners.size === 0) {
        storeClient.startObserving(
          productId,
          (record) => void handleUpdate(record)
        )
      }
      listeners.add(listener)
      return () => {
        listeners.delete(listener)
        if (listeners.size === 0) storeClient.stopObserving()
      }
    },
  }
}
