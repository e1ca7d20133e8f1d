import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AudioVersion } from '@/audio/recordingAudio'
import type { CoreStores } from '@/features/coreStores'
import type { Recording } from '@/features/recordings/recording'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import type { Preferences } from '@/features/settings/preferences'
import { toFailure } from '@/services/errors'
import { createBlockQueue, type PlaybackSource } from './blockQueue'
import { connectMediaControls } from './mediaControls'
import { CLOSED_PLAYER_STATE, type PlayerState } from './playerState'
import { createStoredPosition } from './storedPosition'

/** While playing, the position is stored once per this much audio. */
const POSITION_WRITE_INTERVAL_SEC = 30

/** Plays one recording at a time. An action that cannot apply does nothing. */
export interface Player {
  store: StoreApi<PlayerState>
  /** Opens it paused; resolves once its remembered position is restored. */
  openRecording(recordingId: string): Promise<void>
  closeRecording(): Promise<void>
  /** At the end of the recording, starts again from its beginning. */
  play(): void
  pause(): void
  seekTo(positionSec: number): void
  skipBy(offsetSec: number): void
  selectVersion(audioVersion: AudioVersion): void
  setSpeed(speed: number): void
}

export function createPlayer(core: CoreStores): Player {
  const { services, library, preferences } = core
  const store = createStore<PlayerState>(() => CLOSED_PLAYER_STATE)
  const storedPosition = createStoredPosition(library)
  const queue = createBlockQueue(services, {
    onPositionChange: handlePositionChange,
    onEnd: pause,
    onError(error) {
      pause()
      store.setState({ failure: toFailure(error) })
    },
  })
  let unsubscribers: (() => void)[] = []
  let isRestoringPosition = false

  function getRecording(): Recording | undefined {
    const { recordingId } = store.getState()
    return recordingId === null ? undefined : library.getRecording(recordingId)
  }

  function getSource(recording: Recording): PlaybackSource {
    return {
      audio: getRecordingAudio(services.fileStorage, recording),
      audioVersion: store.getState().audioVersion,
    }
  }

  async function savePosition(): Promise<void> {
    const { recordingId, positionSec } = store.getState()
    if (recordingId === null || isRestoringPosition) return
    await storedPosition.write(recordingId, positionSec)
  }

  /** A choice applies at once, even where it cannot be stored. */
  function savePreferences(changes: Partial<Preferences>): void {
    preferences.update(() => changes).catch(() => undefined)
  }

  function handlePositionChange(positionSec: number): void {
    const previousSec = store.getState().positionSec
    store.setState({ positionSec })
    if (
      Math.floor(positionSec / POSITION_WRITE_INTERVAL_SEC) !==
      Math.floor(previousSec / POSITION_WRITE_INTERVAL_SEC)
    ) {
      void savePosition()
    }
  }

  function handleRecordingChange(
    recording: Recording | undefined,
    previous: Recording | undefined
  ): void {
    if (!recording) return void closeRecording()
    const { analysis, cleanup } = recording
    if (analysis === previous?.analysis && cleanup === previous.cleanup) return
    if (!analysis) pause()
    if (!cleanup) store.setState({ audioVersion: 'original' })
    if (cleanup && !previous?.cleanup) {
      store.setState({ audioVersion: 'cleaned' })
      savePreferences({ lastPlaybackVersion: 'cleaned' })
    }
    store.setState({ failure: null })
    if (analysis) queue.setSource(getSource(recording))
  }

  async function openRecording(recordingId: string): Promise<void> {
    const recording = library.getRecording(recordingId)
    if (!recording || recordingId === store.getState().recordingId) return
    void closeRecording()
    const { lastPlaybackVersion, playbackSpeed } = preferences.store.getState()
    isRestoringPosition = true
    store.setState({
      recordingId,
      audioVersion: recording.cleanup ? lastPlaybackVersion : 'original',
      speed: playbackSpeed,
    })
    unsubscribers = [
      connectMediaControls(core, player, recordingId),
      services.appLifecycle.subscribe(() => void savePosition()),
      library.store.subscribe(({ recordings }, previous) =>
        handleRecordingChange(
          recordings[recordingId],
          previous.recordings[recordingId]
        )
      ),
    ]

    const positionSec = await storedPosition.read(recordingId)
    if (!isRestoringPosition || getRecording()?.id !== recordingId) return
    seekTo(positionSec < recording.durationSec ? positionSec : 0)
  }

  async function closeRecording(): Promise<void> {
    unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe())
    const completions = [queue.close(), savePosition()]
    store.setState(CLOSED_PLAYER_STATE)
    await Promise.all(completions)
  }

  function play(): void {
    const recording = getRecording()
    if (!recording?.analysis || store.getState().isPlaying) return
    if (store.getState().positionSec >= recording.durationSec) seekTo(0)
    const { positionSec, speed } = store.getState()
    store.setState({ isPlaying: true, failure: null })
    queue.start(getSource(recording), positionSec, speed)
  }

  function pause(): void {
    if (!store.getState().isPlaying) return
    void queue.stop()
    store.setState({ isPlaying: false })
    void savePosition()
  }

  function seekTo(targetSec: number): void {
    const recording = getRecording()
    if (!recording || Number.isNaN(targetSec)) return
    const positionSec = Math.min(Math.max(targetSec, 0), recording.durationSec)
    isRestoringPosition = false
    store.setState(({ seekCount }) => ({
      positionSec,
      seekCount: seekCount + 1,
    }))
    queue.seekTo(positionSec)
  }

  const player: Player = {
    store,
    openRecording,
    closeRecording,
    play,
    pause,
    seekTo,
    skipBy: (offsetSec) => seekTo(store.getState().positionSec + offsetSec),

    selectVersion(audioVersion) {
      const recording = getRecording()
      if (!recording?.cleanup) return
      if (audioVersion === store.getState().audioVersion) return
      store.setState({ audioVersion })
      queue.setSource(getSource(recording))
      savePreferences({ lastPlaybackVersion: audioVersion })
    },

    setSpeed(speed) {
      store.setState({ speed })
      queue.setSpeed(speed)
      savePreferences({ playbackSpeed: speed })
    },
  }
  return player
}
