import { useEffect } from 'react'
import { useWindowDimensions, type ViewStyle } from 'react-native'
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler'
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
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

  const dragConfig = {
    activeOffsetY: DRAG_SLOP,
    onUpdate: ({ translationY }: { translationY: number }) => {
      'worklet'
      offset.set(Math.max(translationY, 0))
    },
    onDeactivate: ({ velocityY }: { velocityY: number }) => {
      'worklet'
      if (offset.get() > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        slideOut()
      } else {
        offset.set(withTiming(0, { duration: motion.durationMs }))
      }
    },
  }

  return {
    style: useAnimatedStyle<ViewStyle>(() => ({
      transform: [{ translateY: offset.get() }],
    })),
    headerDrag: usePanGesture({ ...dragConfig, enabled: !isCentered }),
    bodyDrag: usePanGesture({
      ...dragConfig,
      enabled: !isCentered && !canBodyScroll,
    }),
    dismiss: () => (isCentered ? onClose() : slideOut()),
  }
}
