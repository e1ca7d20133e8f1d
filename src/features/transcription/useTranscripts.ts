import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import type { RecordingTranscripts } from './transcript'

/** Returns `undefined` until `openTranscripts` has loaded them. */
export function useTranscripts(
  recordingId: string
): RecordingTranscripts | undefined {
  const { transcription } = useAppStores()
  return useStore(transcription.store, (state) => state[recordingId])
}
