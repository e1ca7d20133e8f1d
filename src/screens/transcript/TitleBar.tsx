import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Badge } from '@/components/Badge'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import {
  createStyles,
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  useTheme,
} from '@/theme'

interface TitleBarProps {
  /** `undefined` unless two transcripts have been compared. */
  differenceCount: number | undefined
  onOpenDifferences(): void
  /** `undefined` while there is nothing to search. */
  onOpenSearch: (() => void) | undefined
}

export function TitleBar({
  differenceCount,
  onOpenDifferences,
  onOpenSearch,
}: TitleBarProps): ReactElement {
  const { t } = useTranslation('transcript')
  const styles = useStyles()
  const { accent } = useTheme()
  const countLabel = differenceCount
    ? t('differences.count', { count: differenceCount })
    : null
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Typography variant="heading" role="heading">
          {t('title')}
        </Typography>
        {differenceCount === 0 && (
          <Badge label={t('differences.none')} icon="equal" />
        )}
        {countLabel && (
          <Pressable
            role="button"
            aria-label={countLabel}
            accessibilityHint={t('differences.hint')}
            onPress={() => onOpenDifferences()}
            style={({ pressed }) => [
              styles.touchTarget,
              pressed && styles.pressed,
            ]}
          >
            <View style={styles.chip}>
              <Typography variant="labelStrong" color={accent.onTonal}>
                {countLabel}
              </Typography>
              <Icon name="chevrons-up-down" size={14} color={accent.onTonal} />
            </View>
          </Pressable>
        )}
      </View>
      {onOpenSearch && (
        <IconButton
          icon="search"
          label={t('search.open')}
          onPress={onOpenSearch}
        />
      )}
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.sm,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: theme.accent.tonal,
  },
}))
