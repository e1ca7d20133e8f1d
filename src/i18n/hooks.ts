import { createContext, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStores } from '@/features/appStoresContext'
import type { Formatters } from './formatters'

/** Intl objects are slow to create on Hermes, so the app shares one set. */
export const FormattersContext = createContext<Formatters | null>(null)

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext)
  if (!formatters) throw new Error('useFormatters needs a FormattersContext')
  return formatters
}

/** Returns "this iPhone" on an iPhone, and "this device" on any other. */
export function useDeviceName(): string {
  const { t } = useTranslation()
  const { device } = useAppStores().services
  return t(device.type === 'iphone' ? 'thisIphone' : 'thisDevice')
}
