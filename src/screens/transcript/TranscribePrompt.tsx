import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { useAppStores } from '@/features/appStoresContext'
import type { TranscriptTarget } from '@/features/transcription/transcript'
import { useDeviceName } from '@/i18n'
import { useTranscriptionLanguageName } from '@/screens/language/useTranscriptionLanguageName'
import { useStepMessage } from '@/screens/speechModel/useStepMessage'
import { PanelMessage } from './PanelMessage'
import { useStartTranscription } from './useStartTranscription'

export function TranscribePrompt({
  recordingId,
  version,
}: TranscriptTarget): ReactElement {
  const { t } = useTranslation('transcript')
  const navigation = useNavigation()
  const unsupportedMessage = useStepMessage('unsupported_device')
  const device = useDeviceName()
  const language = useTranscriptionLanguageName()
  const { startTranscription } = useStartTranscription(recordingId)
  const { setup } = useAppStores().transcription
  const isUnsupported = useStore(
    setup.store,
    ({ supportedLanguages }) => supportedLanguages?.length === 0
  )

  if (isUnsupported) return <PanelMessage message={unsupportedMessage} />
  return (
    <PanelMessage message={t(`intro.${version}`, { device })}>
      <Button
        variant="tonal"
        icon="captions"
        label={t('transcribe')}
        onPress={() => void startTranscription(version)}
      />
      {language && (
        <Button
          variant="text"
          size="small"
          icon="languages"
          label={language}
          accessibilityLabel={t('language.change', { language })}
          onPress={() => navigation.navigate('Language')}
        />
      )}
    </PanelMessage>
  )
}
