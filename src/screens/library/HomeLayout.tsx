import { useState, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { createStyles, useLayoutClass } from '@/theme'
import { LibraryPane } from './LibraryPane'
import { createLibraryViewStore, LibraryViewContext } from './libraryView'

interface HomeLayoutProps {
  openRecordingId: string | undefined
  /** The stack of the Library and Recording routes. */
  children: ReactNode
}

export function HomeLayout({
  openRecordingId,
  children,
}: HomeLayoutProps): ReactElement {
  const styles = useStyles()
  const { isWide } = useLayoutClass()
  const [viewStore] = useState(createLibraryViewStore)
  return (
    <LibraryViewContext value={viewStore}>
      <View style={styles.panes}>
        {isWide && (
          <View style={styles.sidebar}>
            <LibraryPane openRecordingId={openRecordingId} />
          </View>
        )}
        <View style={styles.stack}>{children}</View>
      </View>
    </LibraryViewContext>
  )
}

const useStyles = createStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  sidebar: {
    width: '38%',
    minWidth: 330,
    maxWidth: 380,
    borderRightWidth: 1,
    borderRightColor: theme.line.border,
  },
  stack: { flex: 1 },
}))
