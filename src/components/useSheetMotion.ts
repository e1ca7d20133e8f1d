import { useEffect } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { motion } from '@/theme'

const DISMISS_DISTANCE = 96
const DISMISS_VELOCITY = 800
const DRAG_SLOP = 12

interface SheetMotion {
  style: ReturnType<typeof useAnimatedStyle<ViewStyle>>
  headerDrag: PanGesture
  bodyDrag: PanGesture
  /** Slides the sheet out, then calls `onClose`. */
  dismiss(): void
}

interface SheetMotionOptions {
  /** A centered sheet neither slides nor drags. */
  isCentered: boolean
  /** A body that scrolls leaves its drags to the scroll view. */
  canBodyScroll: boolean
  onClose(): void
}

function useDrag(
  offset: SharedValue<number>,
  slideOut: () => void,
  isEnabled: boolean
): PanGesture {
  return usePanGesture({
    enabled: isEnabled,
    activeOffsetY: DRAG_SLOP,
    onUpdate: ({ translationY }) => {
      offset.set(Math.max(translationY, 0))
    },
    onDeactivate: ({ velocityY }) => {
      if (offset.get() > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        slideOut()
      } else {
        offset.set(withTiming(0, { duration: motion.durationMs }))
      }
    },
  })
}

export function useSheetMotion({
  isCentered,
  canBodyScroll,
  onClose,
}: SheetMotionOptions): SheetMotion {
  const { height } = useWindowDimensions()
  const offset = useSharedValue(isCentered ? 0 : height)

  useEffect(() => {
    offset.set(
      withTiming(0, {
        duration: motion.sheetDurationMs,
        easing: Easing.out(Easing.cubic),
      })
    )
  }, [offset])

  function slideOut(): void {
    'worklet'
    offset.set(
      withTiming(height, { duration: motion.durationMs }, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose)
      })
    )
  }

  return {
    style: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateY: offset.get() }],
    })),
    headerDrag: useDrag(offset, slideOut, !isCentered),
    bodyDrag: useDrag(offset, slideOut, !isCentered && !canBodyScroll),
    dismiss: () => (isCentered ? onClose() : slideOut()),
  }
}
