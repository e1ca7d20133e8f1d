import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useAppStores } from '@/features/appStoresContext'
import type { TranscriptTarget } from '@/features/transcription/transcript'
import type { Failure } from '@/services/errors'
import { spacing } from '@/theme'
import { useFailureMessage } from './useFailureMessage'
import { useStartTranscription } from './useStartTranscription'

interface TranscriptionFailureProps {
  target: TranscriptTarget
  failure: Failure
}

export function TranscriptionFailure({
  target,
  failure,
}: TranscriptionFailureProps): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const { transcription } = useAppStores()
  const { startTranscription } = useStartTranscription(target.recordingId)
  const getFailureMessage = useFailureMessage()
  return (
    <View style={styles.container}>
      <Notice
        tone="error"
        title={t('failed.title', {
          version: t(`common:audioVersion.${target.version}`),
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
          onPress={() => void startTranscription(target.version)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.xs, gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
})
