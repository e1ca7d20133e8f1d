import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'
import {
  MAX_FONT_SCALE,
  textVariants,
  useTheme,
  type TextVariant,
} from '@/theme'

interface TypographyProps extends TextProps {
  variant?: TextVariant
  /** A theme color. Bold variants default to `text.title`, others to `text.body`. */
  color?: string
  isMuted?: boolean
  isCentered?: boolean
  /** Gives digits equal widths, so that a running time does not jitter. */
  isTabular?: boolean
}

const REGULAR_VARIANTS: TextVariant[] = [
  'body',
  'transcript',
  'label',
  'caption',
]

export function Typography({
  variant = 'body',
  color,
  isMuted,
  isCentered,
  isTabular,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { text } = useTheme()
  const variantColor = REGULAR_VARIANTS.includes(variant)
    ? text.body
    : text.title
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        textVariants[variant],
        { color: color ?? (isMuted ? text.muted : variantColor) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
