import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import { getFreeRemaining } from '@/features/cleaning/freeLimit'
import type { Entitlement } from './entitlement'

export function useEntitlement(): Entitlement {
  return useStore(useAppStores().premium.store)
}

export function useIsPremium(): boolean {
  return useStore(useAppStores().premium.store, ({ premium }) => premium)
}

/** Returns the free recordings that are neither used nor reserved by a job. */
export function useFreeRemaining(): number {
  const entitlement = useEntitlement()
  return useStore(useAppStores().library.store, ({ recordings }) =>
    getFreeRemaining(Object.values(recordings), entitlement)
  )
}
