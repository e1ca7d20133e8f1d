import { createContext, useContext } from 'react'
import type { AppStores } from './appStores'

export const AppStoresContext = createContext<AppStores | null>(null)

export function useAppStores(): AppStores {
  const stores = useContext(AppStoresContext)
  if (!stores) throw new Error('useAppStores needs an AppStoresContext')
  return stores
}
