import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { createStyles, spacing, useTheme } from '@/theme'

interface LanguageRowProps {
  name: string
  description?: string
  isSelected: boolean
  onPress(): void
}

export function LanguageRow({
  name,
  description,
  isSelected,
  onPress,
}: LanguageRowProps): ReactElement {
  const styles = useStyles()
  const { accent, text } = useTheme()
  return (
    <Pressable
      role="radio"
      aria-label={description ? `${name}, ${description}` : name}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.text}>
        <Typography
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={text.title}
        >
          {name}
        </Typography>
        {!!description && (
          <Typography variant="label" isMuted>
            {description}
          </Typography>
        )}
      </View>
      {isSelected && <Icon name="check" color={accent.solid} />}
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
  text: { flex: 1 },
}))
