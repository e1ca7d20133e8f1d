import { useEffect, useState } from 'react'
import type { RecordingAudio } from '@/audio/recordingAudio'
import { useAppStores } from '@/features/appStoresContext'
import type { Recording } from '@/features/recordings/recording'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import type { AudioServices } from '@/services/services'

/**
 * Runs `measureAudio`, which must be stable, whenever the recording's audio
 * changes, and keeps the previous result meanwhile. Returns `null` before the
 * first result and while the audio is unreadable.
 */
export function useAudioMeasurement<Result>(
  { id, analysis, cleanup }: Recording,
  measureAudio: (
    services: AudioServices,
    audio: RecordingAudio
  ) => Promise<Result | null>
): Result | null {
  const { services, library } = useAppStores()
  const [result, setResult] = useState<Result | null>(null)

  useEffect(() => {
    const recording = library.getRecording(id)
    if (!recording?.analysis) return
    let isCurrent = true
    const audio = getRecordingAudio(services.fileStorage, recording)
    void measureAudio(services, audio)
      .catch(() => null)
      .then((value) => isCurrent && setResult(value))
    return () => {
      isCurrent = false
    }
  }, [services, library, measureAudio, id, analysis, cleanup])

  return analysis ? result : null
}
