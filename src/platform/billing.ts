import NetInfo from '@react-native-community/netinfo'
import { nativeStoreClient } from '@stillvoice/billing'
import type { Billing } from '@/services/billing'
import { createBillingAdapter } from './billingAdapter'

/** The same id in App Store Connect and in the Play Console. */
const PREMIUM_PRODUCT_ID = 'app.stillvoice.premium'

/** Android's own verdict, which is false behind a captive portal. */
async function isInternetReachable(): Promise<boolean> {
  const state = await NetInfo.refresh()
  return state.isInternetReachable === true
}

export function createBilling(): Billing {
  return createBillingAdapter(
    nativeStoreClient,
    PREMIUM_PRODUCT_ID,
    isInternetReachable
  )
}
