import { useNavigation } from '@react-navigation/native'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import { useTranscripts } from '@/features/transcription/useTranscripts'
import { useFailureMessage } from './useFailureMessage'

interface TranscriptionStarter {
  /** Starts at once unless something is missing or the language is in doubt. */
  startTranscription(version: TranscriptVersion): Promise<void>
  /** Opens the speech model dialog, where the language can be changed first. */
  confirmTranscription(version: TranscriptVersion): Promise<void>
}

export function useStartTranscription(
  recordingId: string
): TranscriptionStarter {
  const navigation = useNavigation()
  const { transcription } = useAppStores()
  const transcripts = useTranscripts(recordingId)
  const showToast = useToast()
  const getFailureMessage = useFailureMessage()

  async function confirmTranscription(
    version: TranscriptVersion
  ): Promise<void> {
    await transcription.setup.checkSetup()
    navigation.navigate('SpeechModel', { recordingId, version })
  }

  async function startTranscription(version: TranscriptVersion): Promise<void> {
    const { language } = transcription.setup.store.getState()
    const hasOtherLanguage = Object.values(transcripts ?? {})
      .flatMap(({ finished, draft }) => draft ?? finished ?? [])
      .some((transcript) => transcript.language !== language)
    if (hasOtherLanguage) return confirmTranscription(version)

    const result = await transcription.startTranscription({
      recordingId,
      version,
    })
    if (result.outcome === 'setup_required') {
      navigation.navigate('SpeechModel', { recordingId, version })
    } else if (result.outcome === 'failed') {
      showToast(getFailureMessage(result.failure), 'circle-alert')
    }
  }

  return { startTranscription, confirmTranscription }
}
