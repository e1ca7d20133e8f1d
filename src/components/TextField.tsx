import { useState, type ReactElement, type ReactNode } from 'react'
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native'
import {
  createStyles,
  fonts,
  MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  textVariants,
  useTheme,
} from '@/theme'
import { Icon, type IconName } from './Icon'

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'onFocus' | 'onBlur'
> {
  /** Read by screen readers. */
  label: string
  icon?: IconName
  trailing?: ReactNode
  style?: StyleProp<ViewStyle>
}

export function TextField({
  label,
  icon,
  trailing,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      {icon && <Icon name={icon} size={18} color={theme.text.muted} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={theme.text.muted}
        cursorColor={theme.accent.solid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        disableFullscreenUI
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {trailing}
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  field: {
    paddingLeft: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: theme.surface.control,
  },
  focused: { boxShadow: `inset 0 0 0 1.5px ${theme.accent.solid}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: 0,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: textVariants.body.fontSize,
    color: theme.text.title,
    // The field draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
