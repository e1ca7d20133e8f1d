import { useEffect } from 'react'
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { useAppStores } from '@/features/appStoresContext'
import type { Recording } from '@/features/recordings/recording'

/** In a longer recording, one block moves the playhead too little to animate. */
const MAX_ANIMATED_DURATION_SEC = 120

/** Follows the player's position, from 0 to 1, without rendering. */
export function usePlayedProgress({
  id,
  durationSec,
}: Recording): SharedValue<number> {
  const { player } = useAppStores()
  const progress = useSharedValue(0)

  useEffect(() => {
    function getProgress(): number {
      const { recordingId, positionSec } = player.store.getState()
      if (recordingId !== id || durationSec === 0) return 0
      return Math.min(positionSec / durationSec, 1)
    }

    progress.set(getProgress())
    return player.store.subscribe((state, previous) => {
      const advanceSec = state.positionSec - previous.positionSec
      if (advanceSec === 0) return
      const isAnimated =
        state.isPlaying &&
        state.seekCount === previous.seekCount &&
        durationSec <= MAX_ANIMATED_DURATION_SEC
      progress.set(
        isAnimated
          ? withTiming(getProgress(), {
              duration: (1000 * advanceSec) / state.speed,
              easing: Easing.linear,
            })
          : getProgress()
      )
    })
  }, [player, progress, id, durationSec])

  return progress
}
