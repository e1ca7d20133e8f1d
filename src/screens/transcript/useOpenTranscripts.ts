import { useCallback, useEffect, useState } from 'react'
import { useAppStores } from '@/features/appStoresContext'

/** Loads the transcripts. Returns a function that tries again once that has failed. */
export function useOpenTranscripts(recordingId: string): (() => void) | null {
  const { transcription } = useAppStores()
  const [hasFailed, setHasFailed] = useState(false)

  const openTranscripts = useCallback(() => {
    transcription.openTranscripts(recordingId).then(
      () => setHasFailed(false),
      () => setHasFailed(true)
    )
  }, [transcription, recordingId])

  useEffect(() => {
    openTranscripts()
    // Transcribe asks again, and reports a failure then.
    transcription.setup.loadLanguages().catch(() => undefined)
  }, [transcription, openTranscripts])

  return hasFailed ? openTranscripts : null
}
