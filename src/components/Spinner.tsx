import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { spacing, useTheme } from '@/theme'

/** The wrapper carries `label`, since a native `ActivityIndicator` ignores `aria-label`. */
export function Spinner({ label }: { label: string }): ReactElement {
  const { text } = useTheme()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.spinner}
    >
      <ActivityIndicator aria-hidden color={text.muted} />
    </View>
  )
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxxl } })
