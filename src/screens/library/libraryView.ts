import { createContext, useContext } from 'react'
import { createStore, type StoreApi } from 'zustand/vanilla'

/** What the library keeps when it moves between a screen and the sidebar. */
export interface LibraryView {
  query: string
  firstVisibleIndex: number
}

export function createLibraryViewStore(): StoreApi<LibraryView> {
  return createStore(() => ({ query: '', firstVisibleIndex: 0 }))
}

export const LibraryViewContext = createContext<StoreApi<LibraryView> | null>(
  null
)

export function useLibraryViewStore(): StoreApi<LibraryView> {
  const store = useContext(LibraryViewContext)
  if (!store) throw new Error('useLibraryViewStore needs a LibraryViewContext')
  return store
}
