import type { CoreStores } from '@/features/coreStores'
import type { MediaCommand } from '@/services/mediaSession'
import type { Player } from './player'
import { SKIP_INTERVAL_SEC } from './playerState'

/**
 * Connects an open recording to the system's controls, which appear when it
 * first plays. Returns the function that disconnects and removes them.
 */
export function connectMediaControls(
  { services: { mediaSession }, library }: CoreStores,
  player: Player,
  recordingId: string
): () => void {
  let hasPlayed = false
  let isInterrupted = false

  function publishNowPlaying(): void {
    const recording = library.getRecording(recordingId)
    const { isPlaying, positionSec, speed } = player.store.getState()
    hasPlayed ||= isPlaying
    if (!recording || !hasPlayed) return
    const { title, durationSec } = recording
    mediaSession.setNowPlaying({
      title,
      durationSec,
      positionSec,
      speed,
      isPlaying,
    })
  }

  function handleCommand(command: MediaCommand): void {
    switch (command.type) {
      case 'play':
        return player.play()
      case 'pause':
        isInterrupted = false
        return player.pause()
      case 'seek':
        return player.seekTo(command.positionSec)
      case 'skipBackward':
        return player.skipBy(-SKIP_INTERVAL_SEC)
      case 'skipForward':
        return player.skipBy(SKIP_INTERVAL_SEC)
      case 'interruptionBegan':
        isInterrupted ||= player.store.getState().isPlaying
        return player.pause()
      case 'interruptionEnded':
        if (isInterrupted && command.shouldResume) player.play()
        isInterrupted = false
    }
  }

  const unsubscribers = [
    mediaSession.subscribe(handleCommand),
    player.store.subscribe((state, previous) => {
      if (state.isPlaying) isInterrupted = false
      if (
        state.isPlaying !== previous.isPlaying ||
        state.seekCount !== previous.seekCount ||
        state.speed !== previous.speed
      ) {
        publishNowPlaying()
      }
    }),
    library.store.subscribe(({ recordings }, previous) => {
      const previousTitle = previous.recordings[recordingId]?.title
      if (recordings[recordingId]?.title !== previousTitle) publishNowPlaying()
    }),
  ]

  return () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    if (hasPlayed) mediaSession.setNowPlaying(null)
  }
}
