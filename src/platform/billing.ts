import { nativeStoreClient } from '@stillvoice/billing'
import type { Billing } from '@/services/billing'
import { createBillingAdapter } from './billingAdapter'

/** The same id in App Store Connect and in the Play Console. */
const PREMIUM_PRODUCT_ID = 'app.stillvoice.premium'

export function createBilling(): Billing {
  return createBillingAdapter(nativeStoreClient, PREMIUM_PRODUCT_ID)
}
