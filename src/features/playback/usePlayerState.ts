import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import { CLOSED_PLAYER_STATE, type PlayerState } from './playerState'

/** Selects from the player's state, which reads as closed for another recording. */
export function usePlayerState<Value>(
  recordingId: string,
  selectValue: (state: PlayerState) => Value
): Value {
  const { player } = useAppStores()
  return useStore(player.store, (state) =>
    selectValue(state.recordingId === recordingId ? state : CLOSED_PLAYER_STATE)
  )
}
