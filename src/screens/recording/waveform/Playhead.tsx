import { useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, {
  clamp,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated'
import { Typography } from '@/components/Typography'
import { useFormatters } from '@/i18n'
import { createStyles, radius, spacing, useTheme } from '@/theme'

export const KNOB_SIZE = 10

interface PlayheadProps {
  /** From 0 to 1, across `width`. */
  progress: DerivedValue<number>
  width: number
  /** The time to show above the playhead, during a scrub. */
  scrubSec: number | null
}

function ScrubLabel({
  progress,
  width,
  scrubSec,
}: PlayheadProps & { scrubSec: number }): ReactElement {
  const styles = useStyles()
  const { text } = useTheme()
  const { formatDuration } = useFormatters()
  const [labelWidth, setLabelWidth] = useState(0)
  const labelStyle = useAnimatedStyle(() => {
    const centeredX = progress.get() * width - labelWidth / 2
    return {
      opacity: labelWidth > 0 ? 1 : 0,
      transform: [{ translateX: clamp(centeredX, 0, width - labelWidth) }],
    }
  })

  return (
    <Animated.View
      style={[styles.label, labelStyle]}
      onLayout={({ nativeEvent }) => setLabelWidth(nativeEvent.layout.width)}
    >
      <Typography variant="labelStrong" color={text.inverse} isTabular>
        {formatDuration(scrubSec)}
      </Typography>
    </Animated.View>
  )
}

export function Playhead({
  progress,
  width,
  scrubSec,
}: PlayheadProps): ReactElement {
  const styles = useStyles()
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * width }],
  }))

  return (
    <>
      <Animated.View style={[styles.playhead, playheadStyle]}>
        <View style={styles.knob} />
        <View style={styles.line} />
      </Animated.View>
      {scrubSec !== null && (
        <ScrubLabel progress={progress} width={width} scrubSec={scrubSec} />
      )}
    </>
  )
}

const useStyles = createStyles((theme) => ({
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -KNOB_SIZE / 2,
    alignItems: 'center',
  },
  knob: {
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    borderRadius: radius.round,
    backgroundColor: theme.text.title,
  },
  line: {
    flex: 1,
    width: 2,
    marginTop: -1,
    borderRadius: 1,
    backgroundColor: theme.text.title,
  },
  label: {
    position: 'absolute',
    top: -spacing.sm,
    left: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.button,
    backgroundColor: theme.surface.inverse,
  },
}))
