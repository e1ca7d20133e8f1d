import { useEffect } from 'react'
import { useAppStores } from '@/features/appStoresContext'

/** Prepares the recording, and keeps it open in the player while mounted. */
export function usePlaybackSession(recordingId: string): void {
  const { player, recordingActions } = useAppStores()

  useEffect(() => {
    void player.openRecording(recordingId)
    // Unreadable storage fails again on playing, where it is shown.
    recordingActions.prepareRecording(recordingId).catch(() => undefined)
    return () => {
      // The next screen may have opened its recording before this one left.
      if (player.store.getState().recordingId !== recordingId) return
      void player.closeRecording()
    }
  }, [player, recordingActions, recordingId])
}
