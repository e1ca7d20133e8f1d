import type { ReactElement } from 'react'
import { useLayoutClass } from '@/theme'
import { LibraryPane } from './LibraryPane'
import { NoSelection } from './NoSelection'

/** In a wide window the library is the sidebar, and this route is the empty pane. */
export function LibraryScreen(): ReactElement {
  return useLayoutClass().isWide ? <NoSelection /> : <LibraryPane />
}
