import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, type Tone } from '@/theme'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Typography } from './Typography'

interface EmptyStateProps {
  icon: IconName
  tone?: Tone
  title: string
  message: string
  /** What to do next, usually a button. */
  children?: ReactNode
}

export function EmptyState({
  icon,
  tone = 'neutral',
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Typography variant="heading" role="heading" isCentered>
          {title}
        </Typography>
        <Typography isMuted isCentered>
          {message}
        </Typography>
      </View>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', padding: spacing.xxl, gap: spacing.lg },
  text: { maxWidth: 340, gap: spacing.xs },
})
