import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { joinLabels } from '@/i18n'
import {
  createStyles,
  PRESSED_OPACITY,
  radius,
  spacing,
  useLayoutClass,
} from '@/theme'
import { Badge } from './Badge'
import type { IconName } from './Icon'
import { Typography } from './Typography'

interface OptionCardProps {
  title: string
  description?: string
  badge?: { label: string; icon?: IconName }
  isSelected: boolean
  isDisabled?: boolean
  onPress(): void
}

/** One choice of a radio group. */
export function OptionCard({
  title,
  description,
  badge,
  isSelected,
  isDisabled,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles()
  const { hasLargeText } = useLayoutClass()
  return (
    <Pressable
      role="radio"
      aria-label={joinLabels(title, description, badge?.label)}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.card,
        isSelected && styles.selectedCard,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.text}>
        <Typography variant="bodyStrong">{title}</Typography>
        {!!description && (
          <Typography variant="label" isMuted>
            {description}
          </Typography>
        )}
        {badge && hasLargeText && <Badge {...badge} />}
      </View>
      {badge && !hasLargeText && <Badge {...badge} />}
    </Pressable>
  )
}

const useStyles = createStyles((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.md,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: theme.line.border,
  },
  selectedCard: {
    borderColor: theme.accent.solid,
    boxShadow: `inset 0 0 0 1px ${theme.accent.solid}`,
    backgroundColor: theme.surface.selected,
  },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: 0.5 },
  radio: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    borderColor: theme.text.muted,
  },
  selectedRadio: {
    borderWidth: 7,
    borderColor: theme.accent.solid,
    backgroundColor: theme.accent.onSolid,
  },
  text: { flex: 1, alignItems: 'flex-start' },
}))
