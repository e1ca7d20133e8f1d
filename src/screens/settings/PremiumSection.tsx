import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/ListGroup'
import { ListRow } from '@/components/ListRow'
import { useToast } from '@/components/Toast'
import { useFreeUsage } from '@/components/useFreeUsage'
import { useIsPremium } from '@/features/premium/useEntitlement'
import { usePaywall } from '@/navigation/usePaywall'
import { StoreNotice } from '@/screens/paywall/StoreNotice'
import { useStoreRequest } from '@/screens/paywall/useStoreRequest'

export function PremiumSection(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const isPremium = useIsPremium()
  const freeUsage = useFreeUsage()
  const openPaywall = usePaywall()
  const showToast = useToast()
  const { sendRequest, activeKind, outcome } = useStoreRequest()

  async function restorePurchase(): Promise<void> {
    if ((await sendRequest('restore')) === 'ok') showToast(t('restored'))
  }

  return (
    <>
      <ListGroup>
        {isPremium ? (
          <ListRow
            icon="badge-check"
            label={t('premium')}
            value={t('premiumActive')}
          />
        ) : (
          <ListRow
            icon="sparkles"
            label={t('common:getPremium')}
            value={freeUsage.label}
            onPress={() => void openPaywall('settings')}
          />
        )}
        <ListRow
          icon="refresh-cw"
          label={t('restore')}
          trailingIcon={null}
          isLoading={activeKind === 'restore'}
          onPress={() => void restorePurchase()}
        />
      </ListGroup>
      <StoreNotice
        outcome={isPremium && outcome === 'not_owned' ? null : outcome}
      />
    </>
  )
}
