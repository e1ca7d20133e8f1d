import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { spacing, useLayoutClass } from '@/theme'

interface ProgressCardProps {
  title: string
  detail: string
  /** Names the task for screen readers, without a percentage. */
  label: string
  progress: number
  note?: string
  button?: ReactNode
}

export function ProgressCard({
  title,
  detail,
  label,
  progress,
  note,
  button,
}: ProgressCardProps): ReactElement {
  const { hasLargeText } = useLayoutClass()
  return (
    <Card>
      <View style={styles.titleRow}>
        <View style={styles.text}>
          <Typography variant="heading" isTabular>
            {title}
          </Typography>
          <Typography variant="label" isMuted isTabular>
            {detail}
          </Typography>
        </View>
        {!hasLargeText && button}
      </View>
      <ProgressBar label={label} progress={progress} />
      {!!note && (
        <Typography variant="caption" isMuted>
          {note}
        </Typography>
      )}
      {hasLargeText && button}
    </Card>
  )
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
})
