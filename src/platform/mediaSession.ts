import pLimit from 'p-limit'
import {
  AudioManager,
  PlaybackNotificationManager,
  type PlaybackControlName,
} from 'react-native-audio-api'
import type { MediaSession, NowPlaying } from '@/services/mediaSession'
import { subscribeToOutputDisconnect } from './audioRoute'

/** iOS enables track controls by default, and Android none after each `hide`. */
const CONTROL_STATES: [PlaybackControlName, boolean][] = [
  ['play', true],
  ['pause', true],
  ['skipBackward', true],
  ['skipForward', true],
  ['seekTo', true],
  ['previousTrack', false],
  ['nextTrack', false],
]

export function createMediaSession(): MediaSession {
  const runExclusively = pLimit(1)
  let isShown = false

  async function showControls(nowPlaying: NowPlaying): Promise<void> {
    const { title, durationSec, positionSec, speed, isPlaying } = nowPlaying
    if (!isShown) {
      isShown = true
      for (const [control, isEnabled] of CONTROL_STATES) {
        await PlaybackNotificationManager.enableControl(control, isEnabled)
      }
    }
    await PlaybackNotificationManager.show({
      title,
      duration: durationSec,
      elapsedTime: positionSec,
      // iOS advances the elapsed time by this rate, whatever the state.
      speed: isPlaying ? speed : 0,
      state: isPlaying ? 'playing' : 'paused',
    })
  }

  function hideControls(): Promise<void> {
    isShown = false
    return PlaybackNotificationManager.hide()
  }

  return {
    setNowPlaying(nowPlaying) {
      // On Android this takes the audio focus. A pause keeps it, so that the
      // end of a call is reported.
      if (nowPlaying?.isPlaying) AudioManager.observeAudioInterruptions(true)
      if (!nowPlaying) AudioManager.observeAudioInterruptions(false)
      runExclusively(() =>
        nowPlaying ? showControls(nowPlaying) : hideControls()
      ).catch(() => {
        // Playback continues without the controls; the next update retries.
        isShown = false
      })
    },

    subscribe(listener) {
      const controls = PlaybackNotificationManager
      const subscriptions = [
        controls.addEventListener('playbackNotificationPlay', () =>
          listener({ type: 'play' })
        ),
        controls.addEventListener('playbackNotificationPause', () =>
          listener({ type: 'pause' })
        ),
        controls.addEventListener('playbackNotificationDismissed', () =>
          listener({ type: 'pause' })
        ),
        controls.addEventListener('playbackNotificationSkipBackward', () =>
          listener({ type: 'skipBackward' })
        ),
        controls.addEventListener('playbackNotificationSkipForward', () =>
          listener({ type: 'skipForward' })
        ),
        controls.addEventListener('playbackNotificationSeekTo', ({ value }) =>
          listener({ type: 'seek', positionSec: value })
        ),
        AudioManager.addSystemEventListener(
          'interruption',
          ({ type, shouldResume }) =>
            listener(
              type === 'began'
                ? { type: 'interruptionBegan' }
                : { type: 'interruptionEnded', shouldResume }
            )
        ),
        {
          remove: subscribeToOutputDisconnect(() =>
            listener({ type: 'pause' })
          ),
        },
      ]
      return () => subscriptions.forEach((item) => item.remove())
    },
  }
}
