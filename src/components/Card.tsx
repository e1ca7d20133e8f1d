import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { createStyles, radius, spacing } from '@/theme'

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />
}

const useStyles = createStyles((theme) => ({
  card: {
    padding: spacing.lg,
    gap: spacing.md,
    borderRadius: radius.card,
    backgroundColor: theme.surface.card,
  },
}))
