import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useAppStores } from '@/features/appStoresContext'
import type { Recording } from '@/features/recordings/recording'
import {
  canTranscribe,
  getOtherVersion,
  isStale,
  type RecordingTranscripts,
  type TranscriptVersion,
} from '@/features/transcription/transcript'
import { spacing } from '@/theme'
import { useFailureMessage } from './useFailureMessage'
import { useStartTranscription } from './useStartTranscription'

interface TranscriptNoticesProps {
  recording: Recording
  transcripts: RecordingTranscripts
  version: TranscriptVersion
  isSideBySide: boolean
}

/** Shows the most pressing of: a failure, a stale transcript, the other version. */
export function TranscriptNotices({
  recording,
  transcripts,
  version,
  isSideBySide,
}: TranscriptNoticesProps): ReactElement | null {
  const { t } = useTranslation(['transcript', 'common'])
  const { transcription } = useAppStores()
  const { startTranscription } = useStartTranscription(recording.id)
  const getFailureMessage = useFailureMessage()
  const otherVersion = getOtherVersion(version)
  const other = transcripts[otherVersion]
  const { cleaned } = transcripts

  // The other version's failure counts too: it may have been started from here.
  const failedVersion = [version, otherVersion].find(
    (item) => transcripts[item].draft?.failure && canTranscribe(recording, item)
  )
  const failure = failedVersion && transcripts[failedVersion].draft?.failure
  if (failure) {
    const target = { recordingId: recording.id, version: failedVersion }
    return (
      <View style={styles.container}>
        <Notice
          tone="error"
          title={t('failed.title', {
            version: t(`common:audioVersion.${failedVersion}`),
          })}
          message={getFailureMessage(failure)}
        />
        <View style={styles.actions}>
          <Button
            variant="outline"
            size="small"
            label={t('failed.discard')}
            style={styles.action}
            onPress={() => void transcription.cancelTranscription(target)}
          />
          <Button
            variant="tonal"
            size="small"
            label={t('common:retry')}
            style={styles.action}
            onPress={() => void startTranscription(failedVersion)}
          />
        </View>
      </View>
    )
  }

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
  container: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
})
