import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import { useJob } from '@/features/jobs/useJob'
import {
  getJobKind,
  type TranscriptTarget,
} from '@/features/transcription/transcript'
import { useFormatters } from '@/i18n'
import { radius, spacing } from '@/theme'

export function TranscriptionProgress(target: TranscriptTarget): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const { formatPercent } = useFormatters()
  const { transcription } = useAppStores()
  const { phase = 'waiting', progress = 0 } =
    useJob(target.recordingId, getJobKind(target.version)) ?? {}
  const { recordingId, version } = target

  useEffect(
    () =>
      transcription.store.subscribe((state, previous) => {
        const [finished, previousFinished] = [state, previous].map(
          (item) => item[recordingId]?.[version].finished
        )
        if (finished !== previousFinished)
          AccessibilityInfo.announceForAccessibility(t('progress.done'))
      }),
    [transcription, recordingId, version, t]
  )

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Typography variant="labelStrong" isTabular>
          {t(`progress.${phase}`, {
            version: t(`common:audioVersion.${target.version}`),
            percent: formatPercent(progress),
          })}
        </Typography>
        <ProgressBar label={t('progress.label')} progress={progress} />
      </View>
      <Button
        variant="outline"
        size="small"
        label={t('common:cancel')}
        accessibilityLabel={t('progress.cancel')}
        onPress={() => void transcription.cancelTranscription(target)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    marginBottom: spacing.xs,
    borderRadius: radius.bar,
  },
  status: { flex: 1, gap: spacing.sm - 2 },
})
