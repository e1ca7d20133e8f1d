import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { useFreeUsage } from '@/components/useFreeUsage'
import { FREE_RECORDING_LIMIT } from '@/features/premium/entitlement'
import { usePaywall } from '@/navigation/usePaywall'
import {
  createStyles,
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  useLayoutClass,
  useTheme,
} from '@/theme'

/** "2 of 10 free used". Pressing it opens the Paywall. */
export function FreeCounter(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const theme = useTheme()
  const { isLandscapePhone } = useLayoutClass()
  const openPaywall = usePaywall()
  const { freeUsed, label } = useFreeUsage()
  const isLimitReached = freeUsed === FREE_RECORDING_LIMIT

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${t('getPremium')}`}
      onPress={() => void openPaywall(isLimitReached ? 'limit' : 'settings')}
      style={({ pressed }) => [
        styles.counter,
        !isLandscapePhone && styles.stacked,
        pressed && styles.pressed,
      ]}
    >
      <Typography variant="label" isMuted>
        {label}
      </Typography>
      {isLimitReached ? (
        <View style={styles.row}>
          <Typography variant="labelStrong" color={theme.accent.onTonal}>
            {t('getPremium')}
          </Typography>
          <Icon name="chevron-right" size={16} color={theme.accent.onTonal} />
        </View>
      ) : (
        <View style={styles.row}>
          {Array.from({ length: FREE_RECORDING_LIMIT }, (_, index) => (
            <View
              key={index}
              style={[styles.mark, index < freeUsed && styles.usedMark]}
            />
          ))}
        </View>
      )}
    </Pressable>
  )
}

const useStyles = createStyles((theme) => ({
  counter: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    paddingHorizontal: spacing.sm - 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  // The touch target takes in the bar's gap and padding.
  stacked: { marginVertical: -spacing.sm, paddingVertical: spacing.sm },
  pressed: { opacity: PRESSED_OPACITY },
  row: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: 3 },
  mark: {
    width: 9,
    height: 6,
    borderRadius: radius.round,
    backgroundColor: theme.line.track,
  },
  usedMark: { backgroundColor: theme.accent.solid },
}))
