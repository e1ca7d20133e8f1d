import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import {
  brandColors,
  createStyles,
  motion,
  radius,
  spacing,
  useTheme,
} from '@/theme'
import { Typography } from './Typography'

const THUMB_SIZE = 26
const THUMB_TRAVEL = 20
const THUMB_INSET = 2

interface SwitchRowProps {
  label: string
  description?: string
  value: boolean
  onChange(value: boolean): void
  isDisabled?: boolean
}

/** The whole row is the control. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: motion.durationMs,
        }),
      },
    ],
  }))
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Typography color={theme.text.title}>{label}</Typography>
        {!!description && (
          <Typography variant="label" isMuted>
            {description}
          </Typography>
        )}
      </View>
      <View
        style={[
          styles.track,
          value && styles.activeTrack,
          isDisabled && styles.disabled,
        ]}
      >
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  )
}

const useStyles = createStyles((theme) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { backgroundColor: theme.surface.pressed },
  text: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radius.round,
    backgroundColor: theme.text.disabled,
  },
  activeTrack: { backgroundColor: theme.accent.solid },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: brandColors.onFill,
    boxShadow: theme.shadow.thumb,
  },
}))
