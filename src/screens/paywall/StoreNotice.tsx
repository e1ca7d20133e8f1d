import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/Notice'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useEntitlement } from '@/features/premium/useEntitlement'
import type { RequestOutcome } from './useStoreRequest'

/** Explains a store request that did not unlock Premium, or a pending purchase. */
export function StoreNotice({
  outcome,
}: {
  outcome: RequestOutcome | null
}): ReactElement | null {
  const { t } = useTranslation('paywall')
  const isPending = useEntitlement().openPurchase === 'pending'
  useAnnouncement(
    outcome === 'pending' || outcome === 'not_owned'
      ? t(`outcome.${outcome}`)
      : null
  )

  if (outcome === 'unavailable' || outcome === 'not_saved') {
    return <Notice tone="error" message={t(`outcome.${outcome}`)} />
  }
  if (isPending)
    return <Notice tone="warning" icon="clock" message={t('outcome.pending')} />
  if (outcome === 'not_owned')
    return <Notice message={t('outcome.not_owned')} />
  return null
}
