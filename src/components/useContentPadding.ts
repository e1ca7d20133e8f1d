import { useWindowDimensions, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { sizes, spacing } from '@/theme'

/** Centers the scrolling content of a full-window `Screen` in a readable column. */
export function useContentPadding(): ViewStyle {
  const { width } = useWindowDimensions()
  const { left, right, bottom } = useSafeAreaInsets()
  return {
    paddingTop: spacing.xs,
    paddingBottom: bottom + spacing.xxl,
    paddingHorizontal: Math.max(
      (width - left - right - sizes.contentWidth) / 2,
      spacing.gutter
    ),
  }
}
