import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'
import { BAR_WIDTH, getBarsPath } from '@/components/barGeometry'
import { motion } from '@/theme'

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface BarsProps {
  /** From 0 to 1. Key the component by their count, which cannot animate. */
  heights: number[]
  width: number
  height: number
  color: string
  opacity?: number
}

/** One layer of the waveform, which animates to each new set of heights. */
export function Bars({
  heights,
  width,
  height,
  color,
  opacity = 1,
}: BarsProps): ReactElement {
  const animatedHeights = useSharedValue(heights)
  useEffect(() => {
    animatedHeights.set(withTiming(heights, { duration: motion.durationMs }))
  }, [animatedHeights, heights])
  const animatedProps = useAnimatedProps(() => ({
    d: getBarsPath(animatedHeights.get(), width, height),
  }))

  return (
    <Svg width={width} height={height} style={styles.layer}>
      <AnimatedPath
        animatedProps={animatedProps}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  )
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, left: 0 },
})
