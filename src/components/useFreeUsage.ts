import { useTranslation } from 'react-i18next'
import {
  FREE_RECORDING_LIMIT,
  getFreeUsed,
} from '@/features/premium/entitlement'
import { useEntitlement } from '@/features/premium/useEntitlement'

interface FreeUsage {
  /** At most `FREE_RECORDING_LIMIT`, which the stored count can exceed. */
  freeUsed: number
  /** "2 of 10 free used". */
  label: string
}

export function useFreeUsage(): FreeUsage {
  const { t } = useTranslation()
  const freeUsed = Math.min(getFreeUsed(useEntitlement()), FREE_RECORDING_LIMIT)
  const label = t('freeUsed', { used: freeUsed, limit: FREE_RECORDING_LIMIT })
  return { freeUsed, label }
}
