import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import type { Recording } from './recording'

/** Returns `undefined` once the recording has been deleted. */
export function useRecording(recordingId: string): Recording | undefined {
  const { library } = useAppStores()
  return useStore(library.store, ({ recordings }) => recordings[recordingId])
}
