import {
  Lucide,
  type LucideIconName,
} from '@react-native-vector-icons/lucide/static'
import type { ReactElement } from 'react'
import { useTheme } from '@/theme'

export type IconName = LucideIconName

interface IconProps {
  name: IconName
  size?: number
  color?: string
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const theme = useTheme()
  return (
    <Lucide
      aria-hidden
      name={name}
      size={size}
      color={color ?? theme.text.body}
      style={{ lineHeight: size }}
    />
  )
}
