import type { StoreApi } from 'zustand/vanilla'
import { createPersistedStore } from '@/features/storage/persistedStore'
import type {
  Ownership,
  ProductResult,
  PurchaseOutcome,
  RestoreOutcome,
} from '@/services/billing'
import type { Services } from '@/services/services'
import {
  ENTITLEMENT_KEY,
  entitlementSchema,
  FREE_ENTITLEMENT,
  getOwnershipChanges,
  type Entitlement,
} from './entitlement'

const OWNERSHIP_BY_OUTCOME: Partial<Record<RestoreOutcome, Ownership>> = {
  ok: 'owned',
  pending: 'pending',
  not_owned: 'not_owned',
}

export interface Premium {
  store: StoreApi<Entitlement>
  load(): Promise<void>
  /** Follows the store, if the user has owned Premium or begun a purchase. */
  start(): void
  stop(): void
  getProduct(): Promise<ProductResult>
  /** A second call joins the purchase that is under way. */
  buy(): Promise<PurchaseOutcome>
  restore(): Promise<RestoreOutcome>
  countRecordings(recordingIds: string[]): Promise<void>
}

export function createPremium({
  keyValueStorage,
  billing,
  appLifecycle,
  haptics,
}: Pick<
  Services,
  'keyValueStorage' | 'billing' | 'appLifecycle' | 'haptics'
>): Premium {
  const { store, load, update, forceUpdate } = createPersistedStore(
    keyValueStorage,
    ENTITLEMENT_KEY,
    entitlementSchema,
    FREE_ENTITLEMENT
  )
  let unsubscribeFromBilling: (() => void) | undefined
  let unsubscribeFromLifecycle: (() => void) | undefined
  let activePurchase: Promise<PurchaseOutcome> | undefined

  /** A full disk must not withhold a purchase; each refresh writes it again. */
  function applyOwnership(ownership: Ownership): Promise<void> {
    return forceUpdate((entitlement) =>
      getOwnershipChanges(entitlement, ownership)
    )
  }

  function subscribeToBilling(): void {
    unsubscribeFromBilling ??= billing.subscribeToOwnership(
      (ownership) => void applyOwnership(ownership)
    )
  }

  async function refreshOwnership(): Promise<void> {
    const entitlement = store.getState()
    if (activePurchase) return
    if (!entitlement.purchasedAt && !entitlement.openPurchase) return
    subscribeToBilling()
    const ownership = await billing.getOwnership()
    const isOutdated =
      activePurchase !== undefined ||
      store.getState().premium !== entitlement.premium
    if (ownership === 'unavailable' || isOutdated) return
    await applyOwnership(ownership)
  }

  async function applyOutcome(outcome: RestoreOutcome): Promise<void> {
    const ownership = OWNERSHIP_BY_OUTCOME[outcome]
    if (!ownership) return
    // The answer to the user's own request restarts the pending timeout.
    await forceUpdate((entitlement) =>
      getOwnershipChanges({ ...entitlement, pendingSince: null }, ownership)
    )
    if (ownership === 'owned') haptics.playSuccess()
    if (ownership !== 'not_owned') subscribeToBilling()
  }

  async function runPurchase(): Promise<PurchaseOutcome> {
    // Stored first, so that a launch after a crash in mid-purchase asks the store.
    const { openPurchase } = store.getState()
    await update(() => ({ openPurchase: openPurchase ?? 'started' }))
    const outcome = await billing.buy()
    if (outcome === 'cancelled') await forceUpdate(() => ({ openPurchase }))
    await applyOutcome(outcome)
    return outcome
  }

  return {
    store,
    load,

    start() {
      void refreshOwnership()
      unsubscribeFromLifecycle = appLifecycle.subscribe((isInForeground) => {
        if (isInForeground) void refreshOwnership()
      })
    },

    stop() {
      unsubscribeFromLifecycle?.()
      unsubscribeFromBilling?.()
      unsubscribeFromBilling = undefined
    },

    getProduct: () => billing.getProduct(),

    buy() {
      activePurchase ??= runPurchase().finally(() => {
        activePurchase = undefined
      })
      return activePurchase
    },

    async restore() {
      const outcome = await billing.restore()
      await applyOutcome(outcome)
      return outcome
    },

    countRecordings: (recordingIds) =>
      update(({ countedRecordingIds }) => ({
        countedRecordingIds: [
          ...new Set([...countedRecordingIds, ...recordingIds]),
        ],
      })),
  }
}
