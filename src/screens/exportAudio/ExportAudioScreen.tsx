import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useRecording } from '@/features/recordings/useRecording'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { ExportSheet } from './ExportSheet'

/** Closes when the recording, or its decoded audio, is deleted. */
export function ExportAudioScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactElement | null {
  const recording = useRecording(route.params.recordingId)
  const closeScreen = useCloseScreen()
  const hasAudio = !!recording?.analysis

  useEffect(() => {
    if (!hasAudio) closeScreen()
  }, [hasAudio, closeScreen])

  return hasAudio ? <ExportSheet recording={recording} /> : null
}
