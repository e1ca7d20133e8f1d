import { useState, type ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated'
import {
  createStyles,
  motion,
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  useTheme,
} from '@/theme'
import { Typography } from './Typography'

const THUMB_INSET = 3

export interface Segment<Value> {
  value: Value
  label: string
  isDisabled?: boolean
  /** A dot of this color marks the segment while it is selected. */
  dotColor?: string
}

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string
  segments: Segment<Value>[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const [trackWidth, setTrackWidth] = useState(0)
  const thumbWidth = Math.max(trackWidth - 2 * THUMB_INSET, 0) / segments.length
  const selectedIndex = segments.findIndex((item) => item.value === value)
  const thumbIndex = useDerivedValue(() =>
    withTiming(selectedIndex, { duration: motion.durationMs })
  )
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbIndex.get() * thumbWidth }],
  }))

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={styles.track}
      onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
    >
      <Animated.View
        style={[styles.thumb, { width: thumbWidth }, thumbStyle]}
      />
      {segments.map((segment, index) => {
        const isSelected = index === selectedIndex
        return (
          <Pressable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            disabled={segment.isDisabled}
            onPress={() => !isSelected && onChange(segment.value)}
            style={({ pressed }) => [styles.segment, pressed && styles.pressed]}
          >
            {isSelected && segment.dotColor !== undefined && (
              <View
                style={[styles.dot, { backgroundColor: segment.dotColor }]}
              />
            )}
            <Typography
              variant="bodyStrong"
              isMuted={!isSelected}
              color={segment.isDisabled ? theme.text.disabled : undefined}
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.label}
            >
              {segment.label}
            </Typography>
          </Pressable>
        )
      })}
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: THUMB_INSET,
    borderRadius: radius.bar,
    backgroundColor: theme.surface.control,
  },
  thumb: {
    position: 'absolute',
    top: THUMB_INSET,
    bottom: THUMB_INSET,
    left: THUMB_INSET,
    borderRadius: radius.bar - THUMB_INSET,
    backgroundColor: theme.surface.thumb,
    boxShadow: theme.shadow.thumb,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  pressed: { opacity: PRESSED_OPACITY },
  dot: { width: 8, height: 8, borderRadius: radius.round },
  // iOS does not scale a line height, and so can shrink the font to 4 points.
  label: { flexShrink: 1, fontSize: 15, lineHeight: undefined },
}))
