import { useWindowDimensions } from 'react-native'
import { useLayoutClass } from '@/theme'

const MIN_TWO_COLUMN_WIDTH = 640

export interface PlayerLayout {
  /** Relative to the transcript. With `scrolling`, the two scroll together. */
  placement: 'above' | 'beside' | 'scrolling'
  waveformHeight: number
}

export function usePlayerLayout(): PlayerLayout {
  const { width } = useWindowDimensions()
  const { isWide, isShort, hasLargeText } = useLayoutClass()
  if (isWide) return { placement: 'above', waveformHeight: 124 }
  if (isShort && width >= MIN_TWO_COLUMN_WIDTH) {
    return { placement: 'beside', waveformHeight: 124 }
  }
  if (isShort || hasLargeText) {
    return { placement: 'scrolling', waveformHeight: 72 }
  }
  return { placement: 'above', waveformHeight: 104 }
}
