import { useNavigation } from '@react-navigation/native'
import { useAppStores } from '@/features/appStoresContext'

export type PaywallReason = 'limit' | 'format' | 'settings'

/**
 * Returns a function that opens the Paywall. It resolves once the Paywall has
 * closed, to whether Premium is owned, so that the caller can continue.
 */
export function usePaywall(): (reason: PaywallReason) => Promise<boolean> {
  const navigation = useNavigation()
  const { premium } = useAppStores()

  return async function openPaywall(reason) {
    // A second tap arrives after the Paywall has taken the focus.
    if (!navigation.isFocused()) return false
    navigation.navigate('Paywall', { reason })
    await new Promise<void>((resolve) => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe()
        resolve()
      })
    })
    return premium.store.getState().premium
  }
}
