import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { Divider } from '@/components/Divider'
import { RecordingSummary } from '@/components/RecordingSummary'
import { Typography } from '@/components/Typography'
import {
  useRecordingStatus,
  type StatusAppearance,
} from '@/components/useRecordingStatus'
import type { ImportItem } from '@/features/import/importer'
import { useJob } from '@/features/jobs/useJob'
import type { Recording } from '@/features/recordings/recording'
import { useRecording } from '@/features/recordings/useRecording'
import { joinDetails, useFormatters } from '@/i18n'
import { useOpenRecording } from '@/navigation/useOpenRecording'
import { PRESSED_OPACITY, sizes, spacing, useTheme } from '@/theme'

/** The body of the sheet for several files. */
export function FileList({ items }: { items: ImportItem[] }): ReactElement {
  return (
    <View>
      {items.map((item, index) => (
        <FileRow key={item.recordingId} item={item} hasDivider={index > 0} />
      ))}
    </View>
  )
}

function FileRow({
  item,
  hasDivider,
}: {
  item: ImportItem
  hasDivider: boolean
}): ReactElement {
  const theme = useTheme()
  const { formatFailure } = useFormatters()
  const recording = useRecording(item.recordingId)
  const failure = item.rejection ?? recording?.failure
  return (
    <View>
      {hasDivider && <Divider style={styles.indented} />}
      {recording ? (
        <CopiedFile recording={recording} />
      ) : (
        <UncopiedFile item={item} />
      )}
      {failure && (
        <Typography
          variant="label"
          color={theme.status.error.text}
          style={[styles.indented, styles.failure]}
        >
          {formatFailure(failure)}
        </Typography>
      )}
    </View>
  )
}

function UncopiedFile({ item }: { item: ImportItem }): ReactElement {
  const { t } = useTranslation(['common', 'importAudio'])
  const { formatPercent, formatTitle } = useFormatters()
  const job = useJob(item.recordingId, 'copy')

  function getStatus(): StatusAppearance {
    if (item.rejection)
      return {
        label: t('importAudio:rejectedBadge'),
        tone: 'error',
        icon: 'file-x',
      }
    if (job?.phase !== 'running')
      return { label: t('status.waiting'), tone: 'neutral', icon: 'clock' }
    return {
      label: t('status.copying'),
      tone: 'neutral',
      icon: 'file-up',
      progress: job.progress,
    }
  }

  return (
    <View accessible>
      <RecordingSummary
        title={formatTitle(item.title)}
        details={job?.phase === 'running' ? formatPercent(job.progress) : ''}
        status={getStatus()}
      />
    </View>
  )
}

function CopiedFile({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation()
  const { formatDuration, formatLevel, formatTitle } = useFormatters()
  const openRecording = useOpenRecording()
  const status = useRecordingStatus(recording)
  const { analysis, durationSec } = recording
  return (
    <Pressable
      role="button"
      onPress={() => openRecording(recording.id)}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <RecordingSummary
        title={formatTitle(recording.title)}
        details={joinDetails(
          durationSec > 0 && formatDuration(durationSec),
          analysis &&
            !analysis.isSilent &&
            `${formatLevel(analysis.noiseFloorDbfs)} ${t('noise.unit')}`
        )}
        status={
          recording.status === 'ready_to_clean'
            ? { ...status, label: t('status.noisy'), tone: 'warning' }
            : status
        }
      />
    </Pressable>
  )
}

const styles = StyleSheet.create({
  indented: { marginLeft: sizes.touchTarget + spacing.md },
  failure: { marginTop: -spacing.xs, marginBottom: spacing.md },
  pressed: { opacity: PRESSED_OPACITY },
})
