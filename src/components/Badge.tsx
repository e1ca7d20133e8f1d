import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, spacing, useTheme, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: IconName
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const { fill, text } = useTheme().status[tone]
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} color={text} />}
      <Typography variant="captionStrong" color={text} isTabular>
        {label}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
})
