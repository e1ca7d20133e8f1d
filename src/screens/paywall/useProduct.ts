import { useEffect, useState } from 'react'
import { useAppStores } from '@/features/appStoresContext'
import type { ProductResult } from '@/services/billing'

export interface ProductQuery {
  /** `null` while the store is being asked. */
  product: ProductResult | null
  reloadProduct(): void
}

export function useProduct(): ProductQuery {
  const { premium } = useAppStores()
  const [product, setProduct] = useState<ProductResult | null>(null)
  const isLoading = product === null

  useEffect(() => {
    if (isLoading) void premium.getProduct().then(setProduct)
  }, [premium, isLoading])

  return { product, reloadProduct: () => setProduct(null) }
}
