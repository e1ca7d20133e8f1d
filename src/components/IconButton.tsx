import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { PRESSED_OPACITY, radius, sizes, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'

const VARIANT_METRICS = {
  plain: { size: sizes.touchTarget, iconSize: 24, borderRadius: radius.round },
  round: { size: sizes.touchTarget, iconSize: 20, borderRadius: radius.round },
  smallRound: { size: 32, iconSize: 18, borderRadius: radius.round },
  tonal: { size: sizes.button, iconSize: 20, borderRadius: radius.button },
  primary: { size: 60, iconSize: 26, borderRadius: radius.round },
}

interface IconButtonProps {
  /** Read by screen readers. */
  label: string
  onPress(): void
  icon?: IconName
  /** Drawn in place of `icon`. */
  children?: ReactNode
  variant?: keyof typeof VARIANT_METRICS
  isDisabled?: boolean
}

export function IconButton({
  label,
  onPress,
  icon,
  children,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { accent, surface, text } = useTheme()
  const { size, iconSize, borderRadius } = VARIANT_METRICS[variant]
  const [color, enabledFill] = {
    plain: [text.body, undefined],
    round: [text.body, surface.control],
    smallRound: [text.muted, surface.control],
    tonal: [accent.onTonal, accent.tonal],
    primary: [accent.onSolid, accent.solid],
  }[variant]
  const fill = isDisabled && enabledFill ? surface.control : enabledFill

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.centered, styles.touchTarget]}
    >
      {({ pressed }) => (
        <View
          // Otherwise the pressed opacity reparents the icon in mid-touch.
          collapsable={false}
          style={[
            styles.centered,
            { width: size, height: size, borderRadius, backgroundColor: fill },
            pressed &&
              (fill ? styles.pressed : { backgroundColor: surface.pressed }),
          ]}
        >
          {icon && (
            <Icon
              name={icon}
              size={iconSize}
              color={isDisabled ? text.disabled : color}
            />
          )}
          {children}
        </View>
      )}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  touchTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
})
