import type { ReactElement } from 'react'
import { ActivityIndicator, Pressable, View } from 'react-native'
import { joinLabels } from '@/i18n'
import { createStyles, spacing, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

interface ListRowProps {
  label: string
  description?: string
  /** Shown at the end, or below the label when both do not fit. */
  value?: string
  icon?: IconName
  /** Makes the row one of a set of choices; the chosen one has a check mark. */
  isSelected?: boolean
  /** Defaults to a chevron on a row that can be pressed and is no choice. */
  trailingIcon?: IconName | null
  onPress?(): void
  isDestructive?: boolean
  isLoading?: boolean
}

export function ListRow({
  label,
  description,
  value,
  icon,
  onPress,
  isSelected,
  trailingIcon = onPress && isSelected === undefined ? 'chevron-right' : null,
  isDestructive = false,
  isLoading = false,
}: ListRowProps): ReactElement {
  const styles = useStyles()
  const { accent, status, text } = useTheme()
  const destructiveColor = isDestructive ? status.error.text : undefined
  const accessibilityLabel = joinLabels(label, description, value)
  const content = (
    <>
      {icon && <Icon name={icon} color={destructiveColor ?? text.muted} />}
      <View style={styles.text}>
        <View style={styles.shrinkable}>
          <Typography
            variant={isSelected ? 'bodyStrong' : 'body'}
            color={destructiveColor ?? text.title}
          >
            {label}
          </Typography>
          {!!description && (
            <Typography variant="label" isMuted>
              {description}
            </Typography>
          )}
        </View>
        {!!value && (
          <Typography isMuted style={styles.shrinkable}>
            {value}
          </Typography>
        )}
      </View>
      {isSelected && <Icon name="check" color={accent.solid} />}
      {isLoading && <ActivityIndicator aria-hidden color={text.muted} />}
      {!isLoading && trailingIcon && (
        <View style={styles.trailingIcon}>
          <Icon name={trailingIcon} size={18} color={text.muted} />
        </View>
      )}
    </>
  )

  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    )
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  )
}

const useStyles = createStyles((theme) => ({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { backgroundColor: theme.surface.pressed },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
  trailingIcon: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
}))
