import { z } from 'zod'

export const FREE_RECORDING_LIMIT = 10

export const ENTITLEMENT_KEY = 'entitlement'

export const entitlementSchema = z.object({
  premium: z.boolean(),
  purchasedAt: z.iso.datetime().nullable(),
  /** `started` until the store answers; `pending` while it awaits payment. */
  openPurchase: z.enum(['started', 'pending']).nullable(),
  /** Ids instead of a number, so that counting twice has no effect. */
  countedRecordingIds: z.array(z.string()),
})

export type Entitlement = z.infer<typeof entitlementSchema>

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  purchasedAt: null,
  openPurchase: null,
  countedRecordingIds: [],
}

export function getFreeUsed(entitlement: Entitlement): number {
  return entitlement.countedRecordingIds.length
}
