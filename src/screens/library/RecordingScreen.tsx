import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useRecording } from '@/features/recordings/useRecording'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { RecordingPane } from '@/screens/recording/RecordingPane'
import { useLayoutClass } from '@/theme'

export function RecordingScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactElement | null {
  const { recordingId } = route.params
  const { isWide } = useLayoutClass()
  const closeScreen = useCloseScreen()
  const isDeleted = useRecording(recordingId) === undefined

  useEffect(() => {
    if (isDeleted) closeScreen()
  }, [isDeleted, closeScreen])

  if (isDeleted) return null
  return (
    <RecordingPane
      key={recordingId}
      recordingId={recordingId}
      onBack={isWide ? undefined : closeScreen}
    />
  )
}
