import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/Typography'
import { spacing } from '@/theme'

interface PanelMessageProps {
  message: string
  /** The actions, centered below the message. */
  children?: ReactNode
}

export function PanelMessage({
  message,
  children,
}: PanelMessageProps): ReactElement {
  return (
    <View style={styles.container}>
      <Typography variant="label" isMuted isCentered style={styles.message}>
        {message}
      </Typography>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
  },
  message: { maxWidth: 360 },
  actions: { alignItems: 'center', gap: spacing.xs },
})
