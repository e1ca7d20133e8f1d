import { useWindowDimensions } from 'react-native'

const MIN_WIDE_WIDTH = 768
const MIN_TALL_HEIGHT = 600
const MIN_LARGE_FONT_SCALE = 1.3

export interface LayoutClass {
  /** Two panes fit, and sheets become centered dialogs. */
  isWide: boolean
  /** A rotated phone, or a very small one. */
  isShort: boolean
  /** Short and wider than high: blocks should sit side by side. */
  isLandscapePhone: boolean
  /** Text is large enough that rows of text should stack. */
  hasLargeText: boolean
}

export function useLayoutClass(): LayoutClass {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isWide: width >= MIN_WIDE_WIDTH && height >= MIN_TALL_HEIGHT,
    isShort: height < MIN_TALL_HEIGHT,
    isLandscapePhone: height < MIN_TALL_HEIGHT && width > height,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  }
}
