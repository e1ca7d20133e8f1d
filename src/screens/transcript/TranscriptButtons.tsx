import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'
import { formatPlainText } from '@/features/transcription/transcriptFormats'
import { useTranscripts } from '@/features/transcription/useTranscripts'
import { useSelectedVersion } from './useSelectedVersion'

/** Copy and Export, for the finished transcript of the selected version. */
export function TranscriptButtons({
  recordingId,
}: {
  recordingId: string
}): ReactElement {
  const { t } = useTranslation('transcript')
  const navigation = useNavigation()
  const { clipboard } = useAppStores().services
  const showToast = useToast()
  const version = useSelectedVersion()
  const transcripts = useTranscripts(recordingId)
  const segments = (version && transcripts?.[version].finished?.segments) ?? []

  function copyTranscript(): void {
    clipboard.setText(formatPlainText(segments))
    showToast(t('copy.done'))
  }

  return (
    <>
      <IconButton
        variant="tonal"
        icon="copy"
        label={t('copy.action')}
        isDisabled={segments.length === 0}
        onPress={copyTranscript}
      />
      <IconButton
        variant="tonal"
        icon="file-text"
        label={t('export.title')}
        isDisabled={segments.length === 0}
        onPress={() =>
          version &&
          navigation.navigate('ExportTranscript', { recordingId, version })
        }
      />
    </>
  )
}
