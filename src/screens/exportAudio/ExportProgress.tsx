import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useJob } from '@/features/jobs/useJob'
import { useFormatters } from '@/i18n'
import { spacing } from '@/theme'

interface ExportProgressProps {
  recordingId: string
  label: string
  onCancel(): void
}

/**
 * Cancel sits beside the bar, away from the middle of the Export button that it
 * replaces, so that a double tap does not cancel.
 */
export function ExportProgress({
  recordingId,
  label,
  onCancel,
}: ExportProgressProps): ReactElement {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  // The job ends before the share sheet opens.
  const job = useJob(recordingId, 'export')
  const progress = job?.progress ?? 1
  useAnnouncement(label)

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        <View style={styles.labels}>
          <Typography variant="labelStrong" style={styles.label}>
            {label}
          </Typography>
          <Typography variant="label" isMuted isTabular>
            {formatPercent(progress)}
          </Typography>
        </View>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button
        variant="outline"
        label={t('cancel')}
        isDisabled={!job}
        onPress={onCancel}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  status: { flex: 1, gap: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  label: { flex: 1 },
})
