import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '@/components/Notice'
import type { Recording } from '@/features/recordings/recording'
import {
  canTranscribe,
  getOtherVersion,
  isStale,
  type RecordingTranscripts,
  type TranscriptVersion,
} from '@/features/transcription/transcript'
import { spacing } from '@/theme'
import { useStartTranscription } from './useStartTranscription'

interface TranscriptNoticesProps {
  recording: Recording
  transcripts: RecordingTranscripts
  version: TranscriptVersion
  isSideBySide: boolean
}

/** Says that the Cleaned transcript is stale, or else offers the other version. */
export function TranscriptNotices({
  recording,
  transcripts,
  version,
  isSideBySide,
}: TranscriptNoticesProps): ReactElement | null {
  const { t } = useTranslation('transcript')

  const { startTranscription } = useStartTranscription(recording.id)

  const otherVersion = getOtherVersion(version)
  const other = transcripts[otherVersion]
  const { cleaned } = transcripts

  const isCleanedShown = version === 'cleaned' || isSideBySide
  if (
    isCleanedShown &&
    cleaned.finished &&
    !cleaned.draft &&
    isStale(cleaned.finished, recording)
  ) {
    return (
      <View style={styles.container}>
        <Notice
          icon="history"
          message={t('stale')}
          action={{
            label: t('transcribeAgain'),
            onPress: () => void startTranscription('cleaned'),
          }}
        />
      </View>
    )
  }

  if (
    transcripts[version].finished?.segments.length &&
    !other.finished &&
    !other.draft &&
    canTranscribe(recording, otherVersion)
  ) {
    return (
      <View style={styles.container}>
        <Notice
          tone="accent"
          icon="git-compare-arrows"
          message={t('offer.message')}
          action={{
            label: t(`offer.${otherVersion}`),
            onPress: () => void startTranscription(otherVersion),
          }}
        />
      </View>
    )
  }
  return null
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
})
