import type { ReactElement } from 'react'
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import {
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  useTheme,
  type Theme,
} from '@/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

export type ButtonVariant =
  'primary' | 'tonal' | 'outline' | 'text' | 'destructive'

interface ButtonProps {
  label: string
  onPress(): void
  variant?: ButtonVariant
  size?: 'regular' | 'small'
  icon?: IconName
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
}

interface ButtonColors {
  text: string
  fill?: string
  border?: string
}

function getColors(
  theme: Theme,
  variant: ButtonVariant,
  isDisabled: boolean
): ButtonColors {
  if (isDisabled) {
    const fill = variant === 'text' ? undefined : theme.surface.control
    return { text: theme.text.disabled, fill }
  }
  switch (variant) {
    case 'primary':
      return { text: theme.accent.onSolid, fill: theme.accent.solid }
    case 'tonal':
      return { text: theme.accent.onTonal, fill: theme.accent.tonal }
    case 'outline':
      return {
        text: theme.text.title,
        fill: theme.surface.raised,
        border: theme.line.border,
      }
    case 'text':
      return { text: theme.accent.onTonal }
    case 'destructive':
      return { text: theme.text.inverse, fill: theme.status.error.text }
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = getColors(useTheme(), variant, isDisabled)
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        size === 'small' && styles.small,
        { backgroundColor: colors.fill },
        colors.border !== undefined && {
          borderWidth: 1,
          borderColor: colors.border,
        },
        pressed && styles.pressed,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors.text} />}
      {!isLoading && icon && <Icon name={icon} color={colors.text} />}
      <Typography
        variant={size === 'small' ? 'labelStrong' : 'bodyStrong'}
        color={colors.text}
        isCentered
        style={styles.label}
      >
        {label}
      </Typography>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  small: { minHeight: sizes.touchTarget },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
})
