import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles } from '@/theme'

/** Clears the top and side insets. Content scrolls under the bottom one. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.screen}>{children}</View>
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.surface.background },
}))
