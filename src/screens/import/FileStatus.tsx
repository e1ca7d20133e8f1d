import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { NoiseMeterCard } from '@/components/NoiseMeterCard'
import { Notice } from '@/components/Notice'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { VerdictMessage } from '@/components/VerdictMessage'
import type { ImportItem } from '@/features/import/importer'
import { useJob } from '@/features/jobs/useJob'
import { useRecording } from '@/features/recordings/useRecording'
import { useDeviceName, useFormatters } from '@/i18n'
import { spacing } from '@/theme'

/** The body of the sheet for one file: its progress, then its verdict or failure. */
export function FileStatus({ item }: { item: ImportItem }): ReactElement {
  const { t } = useTranslation('importAudio')
  const { formatFailure } = useFormatters()
  const recording = useRecording(item.recordingId)

  if (item.rejection) {
    return (
      <Notice
        tone="error"
        title={t('rejected')}
        message={formatFailure(item.rejection)}
      />
    )
  }
  if (recording?.analysis) {
    return (
      <>
        <NoiseMeterCard analysis={recording.analysis} />
        <VerdictMessage analysis={recording.analysis} />
      </>
    )
  }
  if (recording?.failure) {
    return (
      <Notice
        tone="error"
        title={t('analysisFailed')}
        message={formatFailure(recording.failure)}
      />
    )
  }
  return (
    <StepProgress
      recordingId={item.recordingId}
      step={recording ? 'analysis' : 'copy'}
    />
  )
}

function StepProgress({
  recordingId,
  step,
}: {
  recordingId: string
  step: 'copy' | 'analysis'
}): ReactElement {
  const { t } = useTranslation('importAudio')
  const { formatPercent } = useFormatters()
  const device = useDeviceName()
  const progress = useJob(recordingId, step)?.progress ?? 0
  const title = t(`${step}.title`)
  useAnnouncement(title)
  return (
    <Card>
      <View style={styles.titleRow}>
        <Typography variant="heading" style={styles.title}>
          {title}
        </Typography>
        <Typography variant="bodyStrong" isMuted isTabular>
          {formatPercent(progress)}
        </Typography>
      </View>
      <ProgressBar key={step} label={title} progress={progress} />
      <Typography variant="label" isMuted>
        {t(`${step}.hint`, { device })}
      </Typography>
    </Card>
  )
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  title: { flex: 1 },
})
