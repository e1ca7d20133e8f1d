import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { StoreNotice } from './StoreNotice'
import type { ProductQuery } from './useProduct'
import type { StoreRequest } from './useStoreRequest'

interface PurchaseActionsProps {
  productQuery: ProductQuery
  request: StoreRequest
}

/** Buy and Restore stay enabled while a purchase is pending: StoreKit never reports a declined one. */
export function PurchaseActions({
  productQuery,
  request,
}: PurchaseActionsProps): ReactElement {
  const { t } = useTranslation(['paywall', 'common'])
  const { product, reloadProduct } = productQuery
  const { sendRequest, activeKind, outcome } = request
  const isUnavailable = product?.outcome === 'unavailable'

  return (
    <>
      <StoreNotice
        outcome={outcome ?? (isUnavailable ? 'unavailable' : null)}
      />
      {isUnavailable ? (
        <Button
          label={t('common:retry')}
          icon="refresh-cw"
          onPress={reloadProduct}
        />
      ) : (
        <Button
          label={
            product
              ? t('buy', { price: product.localizedPrice })
              : t('loadingPrice')
          }
          isLoading={!product || activeKind === 'buy'}
          isDisabled={activeKind === 'restore'}
          onPress={() => void sendRequest('buy')}
        />
      )}
      <Button
        variant="text"
        label={t('restore')}
        isLoading={activeKind === 'restore'}
        isDisabled={activeKind === 'buy'}
        onPress={() => void sendRequest('restore')}
      />
    </>
  )
}
