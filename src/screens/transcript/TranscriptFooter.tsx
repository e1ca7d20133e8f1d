import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Typography } from '@/components/Typography'
import type { Recording } from '@/features/recordings/recording'
import {
  canTranscribe,
  type TranscriptVersion,
  type VersionTranscripts,
} from '@/features/transcription/transcript'
import { joinDetails, useFormatters } from '@/i18n'
import { getLanguageName } from '@/screens/language/languageNames'
import { spacing } from '@/theme'
import { PanelMessage } from './PanelMessage'
import { TranscribePrompt } from './TranscribePrompt'
import { useStartTranscription } from './useStartTranscription'

interface TranscriptFooterProps extends VersionTranscripts {
  recording: Recording
  version: TranscriptVersion
}

/** What follows the text, or stands in for it while there is none. */
export function TranscriptFooter({
  recording,
  version,
  finished,
  draft,
}: TranscriptFooterProps): ReactElement | null {
  const { t, i18n } = useTranslation('transcript')
  const { formatDate } = useFormatters()
  const { confirmTranscription } = useStartTranscription(recording.id)
  const hasAudio = canTranscribe(recording, version)

  if (draft) {
    const isAwaitingText =
      !finished && !draft.failure && draft.segments.length === 0
    return isAwaitingText ? <PanelMessage message={t('progress.hint')} /> : null
  }
  if (!finished) {
    if (!hasAudio) return <PanelMessage message={t('audioUnavailable')} />
    return <TranscribePrompt recordingId={recording.id} version={version} />
  }

  const isEmpty = finished.segments.length === 0
  const againButton = hasAudio && (
    <Button
      variant={isEmpty ? 'tonal' : 'text'}
      size="small"
      label={t('transcribeAgain')}
      onPress={() => void confirmTranscription(version)}
    />
  )
  if (isEmpty)
    return <PanelMessage message={t('noSpeech')}>{againButton}</PanelMessage>
  return (
    <View style={styles.details}>
      <Typography variant="caption" isMuted isCentered>
        {joinDetails(
          getLanguageName(finished.language, i18n.language),
          formatDate(finished.createdAt)
        )}
      </Typography>
      {againButton}
    </View>
  )
}

const styles = StyleSheet.create({
  details: {
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
  },
})
