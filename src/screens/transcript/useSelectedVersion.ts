import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import type { TranscriptVersion } from '@/features/transcription/transcript'

/** Follows the listening switch; `null` for Removed, which has no transcript. */
export function useSelectedVersion(): TranscriptVersion | null {
  const { player } = useAppStores()
  return useStore(player.store, ({ audioVersion }) =>
    audioVersion === 'removed' ? null : audioVersion
  )
}
