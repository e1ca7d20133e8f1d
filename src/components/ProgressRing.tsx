import type { ReactElement } from 'react'
import Svg, { Circle, Path } from 'react-native-svg'

const SIZE = 24
const CENTER = SIZE / 2
const RADIUS = 9.5
const STROKE_WIDTH = 2.5
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
/** Two half circles, clockwise from the top. */
const RING_PATH = `M${CENTER} ${CENTER - RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS} a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number
  color: string
}

export function ProgressRing({
  progress,
  color,
}: ProgressRingProps): ReactElement {
  const stroke = { stroke: color, strokeWidth: STROKE_WIDTH, fill: 'none' }
  return (
    <Svg width={SIZE} height={SIZE}>
      <Circle {...stroke} cx={CENTER} cy={CENTER} r={RADIUS} opacity={0.22} />
      <Path
        {...stroke}
        d={RING_PATH}
        strokeLinecap="round"
        strokeDasharray={[
          Math.max(progress, 0.02) * CIRCUMFERENCE,
          CIRCUMFERENCE,
        ]}
      />
    </Svg>
  )
}
