import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import { searchLibrary, type SearchResult } from './searchLibrary'

/** Returns `null` without a query. The last result stays until the next is ready. */
export function useLibrarySearch(query: string): SearchResult | null {
  const stores = useAppStores()
  const hasQuery = query.trim() !== ''
  const recordings = useStore(stores.library.store, (state) =>
    hasQuery ? state.recordings : null
  )
  const [result, setResult] = useState<SearchResult | null>(null)
  if (!hasQuery && result) setResult(null)

  useEffect(() => {
    if (!recordings) return
    let isCurrent = true
    void searchLibrary(stores, query).then((nextResult) => {
      if (isCurrent) setResult(nextResult)
    })
    return () => {
      isCurrent = false
    }
  }, [stores, query, recordings])

  return result
}
