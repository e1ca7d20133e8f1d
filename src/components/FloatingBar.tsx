import { useId, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { createStyles, radius, spacing, useTheme } from '@/theme'

const FADE_HEIGHT = 24

interface FloatingBarProps {
  children: ReactNode
  direction?: 'row' | 'column'
  /** Reports how much of the bottom of the screen the bar covers. */
  onHeightChange?(height: number): void
}

/** Floats over the bottom of its parent; content fades out beneath it. */
export function FloatingBar({
  children,
  direction = 'row',
  onHeightChange,
}: FloatingBarProps): ReactElement {
  const styles = useStyles()
  const { background } = useTheme().surface
  const insets = useSafeAreaInsets()
  const gradientId = useId()
  return (
    <View
      style={[
        styles.container,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
      onLayout={({ nativeEvent }) =>
        onHeightChange?.(nativeEvent.layout.height)
      }
    >
      <View style={[StyleSheet.absoluteFill, styles.fade]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x2={0}
              y2={FADE_HEIGHT}
            >
              <Stop offset="0" stopColor={background} stopOpacity={0} />
              <Stop offset="1" stopColor={background} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={[styles.bar, { flexDirection: direction }]}>{children}</View>
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  fade: { pointerEvents: 'none' },
  bar: {
    width: '100%',
    maxWidth: 500,
    padding: spacing.sm,
    gap: spacing.sm,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: theme.line.border,
    backgroundColor: theme.surface.raised,
    boxShadow: theme.shadow.floating,
  },
}))
