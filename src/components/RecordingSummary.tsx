import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing, useLayoutClass } from '@/theme'
import { Badge } from './Badge'
import { IconTile } from './IconTile'
import { Typography } from './Typography'
import type { StatusAppearance } from './useRecordingStatus'

interface RecordingSummaryProps {
  title: string
  details: string
  status: StatusAppearance
}

/** The content of a row in the library and in the Import sheet. */
export function RecordingSummary({
  title,
  details,
  status,
}: RecordingSummaryProps): ReactElement {
  const { hasLargeText } = useLayoutClass()
  return (
    <View style={styles.summary}>
      <IconTile
        icon={status.icon}
        tone={status.tone}
        progress={status.progress}
      />
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={hasLargeText ? 2 : 1}>
          {title}
        </Typography>
        <View style={styles.details}>
          {details !== '' && (
            <Typography variant="label" isMuted style={styles.detailsText}>
              {details}
            </Typography>
          )}
          <Badge label={status.label} tone={status.tone} />
        </View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  detailsText: { flexShrink: 1 },
})
