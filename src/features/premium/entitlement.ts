import { z } from 'zod'
import type { Ownership } from '@/services/billing'

export const FREE_RECORDING_LIMIT = 10

export const ENTITLEMENT_KEY = 'entitlement'

/** StoreKit never reports a declined Ask to Buy request, which lasts a day. */
const PENDING_TIMEOUT_MS = 24 * 3_600_000

export const entitlementSchema = z.object({
  premium: z.boolean(),
  /** Outlives a revocation, which may be only a sign-out from the store. */
  purchasedAt: z.iso.datetime().nullable(),
  /** `pending` while it awaits payment; `started` while its outcome is unknown. */
  openPurchase: z.enum(['started', 'pending']).nullable(),
  pendingSince: z.iso.datetime().nullable(),
  /** Ids instead of a number, so that counting twice has no effect. */
  countedRecordingIds: z.array(z.string()),
})

export type Entitlement = z.infer<typeof entitlementSchema>

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  purchasedAt: null,
  openPurchase: null,
  pendingSince: null,
  countedRecordingIds: [],
}

export function getFreeUsed(entitlement: Entitlement): number {
  return entitlement.countedRecordingIds.length
}

/** Returns the changes that the store's answer makes to `entitlement`. */
export function getOwnershipChanges(
  entitlement: Entitlement,
  ownership: Ownership
): Partial<Entitlement> {
  const now = new Date().toISOString()
  if (ownership === 'pending') {
    const pendingSince = entitlement.pendingSince ?? now
    const isExpired = Date.now() - Date.parse(pendingSince) > PENDING_TIMEOUT_MS
    const openPurchase = isExpired ? 'started' : 'pending'
    return { premium: false, openPurchase, pendingSince }
  }
  const premium = ownership === 'owned'
  return {
    premium,
    purchasedAt: entitlement.purchasedAt ?? (premium ? now : null),
    openPurchase: null,
    pendingSince: null,
  }
}
