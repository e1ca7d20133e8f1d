import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useFormatters } from '@/i18n'
import { createStyles, motion, radius } from '@/theme'
import { useAnnouncement } from './useAnnouncement'

const ANNOUNCED_STEP = 0.25

interface ProgressBarProps {
  /** Names the task for screen readers, without a percentage. */
  label: string
  /** From 0 to 1. Screen readers announce each quarter. */
  progress: number
}

export function ProgressBar({
  label,
  progress,
}: ProgressBarProps): ReactElement {
  const styles = useStyles()
  const { formatPercent } = useFormatters()
  const percent = Math.round(progress * 100)
  const reachedStep = Math.floor(progress / ANNOUNCED_STEP) * ANNOUNCED_STEP
  useAnnouncement(
    reachedStep > 0 && reachedStep < 1
      ? `${label}, ${formatPercent(reachedStep)}`
      : null
  )
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: motion.durationMs }),
  }))

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  track: {
    height: 6,
    borderRadius: radius.round,
    overflow: 'hidden',
    backgroundColor: theme.line.track,
  },
  fill: {
    height: '100%',
    minWidth: 6,
    borderRadius: radius.round,
    backgroundColor: theme.accent.solid,
  },
}))
