import type { ReactElement } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import {
  PRESSED_OPACITY,
  radius,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '@/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'
import { useAnnouncement } from './useAnnouncement'

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'info',
  accent: 'info',
  success: 'circle-check',
  warning: 'triangle-alert',
  error: 'circle-alert',
}

interface NoticeProps {
  message: string
  title?: string
  tone?: Tone
  icon?: IconName
  action?: { label: string; onPress(): void }
}

/** An inline message. Screen readers announce it when its tone is `error`. */
export function Notice({
  message,
  title,
  tone = 'neutral',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { text, fill, border } = useTheme().status[tone]
  useAnnouncement(tone === 'error' ? message : null)
  return (
    <View
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.text}>
        {!!title && (
          <Typography variant="labelStrong" color={text}>
            {title}
          </Typography>
        )}
        <Typography variant="label" color={text}>
          {message}
        </Typography>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={({ pressed }) => [styles.action, pressed && styles.pressed]}
          >
            <Typography
              variant="labelStrong"
              color={text}
              style={styles.actionLabel}
            >
              {action.label}
            </Typography>
            <Icon name="chevron-right" size={16} color={text} />
          </Pressable>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm + 2,
    padding: spacing.md,
    borderRadius: radius.bar,
    borderWidth: 1,
  },
  text: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    // The touch target overlaps the padding, so that the label sits close.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  actionLabel: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
})
