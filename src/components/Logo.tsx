import type { ReactElement } from 'react'
import Svg, { Circle, Rect } from 'react-native-svg'
import { brandColors } from '@/theme'

const BAR_HEIGHTS = [10, 18, 7]

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Rect width={32} height={32} rx={9} fill={brandColors.fill} />
      {BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={9.5 + 5 * index}
          y={16 - height / 2}
          width={3}
          height={height}
          rx={1.5}
          fill={brandColors.onFill}
        />
      ))}
      {[6.5, 25.5].map((x) => (
        <Circle
          key={x}
          cx={x}
          cy={16}
          r={1.3}
          fill={brandColors.onFill}
          opacity={0.55}
        />
      ))}
    </Svg>
  )
}
