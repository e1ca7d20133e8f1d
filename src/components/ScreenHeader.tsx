import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { sizes, spacing } from '@/theme'
import { IconButton } from './IconButton'
import { Typography } from './Typography'

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** Without it there is no back button. */
  onBack?(): void
  /** One icon button. */
  trailing?: ReactNode
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon="arrow-left" label={t('back')} onPress={onBack} />
        )}
      </View>
      <View style={styles.text}>
        <Typography
          variant="heading"
          role="heading"
          isCentered
          numberOfLines={1}
        >
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="caption" isMuted isCentered numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </View>
      <View style={styles.side}>{trailing}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  side: { minWidth: sizes.touchTarget },
  text: { flex: 1 },
})
