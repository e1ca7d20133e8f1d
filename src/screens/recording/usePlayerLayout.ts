import { useWindowDimensions } from 'react-native'
import { useLayoutClass } from '@/theme'

const MIN_TWO_COLUMN_WIDTH = 640

export interface PlayerLayout {
  /** Relative to the transcript. With `scrolling`, the two scroll together. */
  placement: 'above' | 'beside' | 'scrolling'
  waveformHeight: number
  /** The bottom bar has room for a one-word label only. */
  hasNarrowBar: boolean
}

export function usePlayerLayout(): PlayerLayout {
  const { width } = useWindowDimensions()
  const { isWide, isShort, hasLargeText } = useLayoutClass()
  const hasNarrowBar = isShort || hasLargeText
  if (isWide) return { placement: 'above', waveformHeight: 124, hasNarrowBar }
  if (isShort && width >= MIN_TWO_COLUMN_WIDTH) {
    return { placement: 'beside', waveformHeight: 124, hasNarrowBar }
  }
  return {
    placement: isShort || hasLargeText ? 'scrolling' : 'above',
    waveformHeight: isShort ? 60 : 104,
    hasNarrowBar,
  }
}
