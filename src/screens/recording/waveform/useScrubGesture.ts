import {
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
  type ComposedGesture,
} from 'react-native-gesture-handler'
import {
  clamp,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

/** Shorter than the 10 points after which a scroll or the back swipe begins. */
const ACTIVATION_DISTANCE = 4
const VERTICAL_FAILURE_DISTANCE = 12

interface ScrubOptions {
  width: number
  durationSec: number
  isEnabled: boolean
  /** Receives each whole second under the finger, and `null` on release. */
  onScrubChange(scrubSec: number | null): void
  onSeek(positionSec: number): void
}

interface Scrub {
  gesture: ComposedGesture
  /** From 0 to 1 during a drag, otherwise `null`. */
  scrubProgress: SharedValue<number | null>
}

/** A tap seeks. A drag moves the playhead on the UI thread, and seeks on release. */
export function useScrubGesture({
  width,
  durationSec,
  isEnabled,
  onScrubChange,
  onSeek,
}: ScrubOptions): Scrub {
  const scrubProgress = useSharedValue<number | null>(null)

  function getProgress(x: number): number {
    'worklet'
    return clamp(x / width, 0, 1)
  }

  function moveScrub({ x }: { x: number }): void {
    'worklet'
    const previous = scrubProgress.get()
    const scrubSec = Math.floor(getProgress(x) * durationSec)
    scrubProgress.set(getProgress(x))
    if (previous === null || scrubSec !== Math.floor(previous * durationSec)) {
      scheduleOnRN(onScrubChange, scrubSec)
    }
  }

  // The playhead is released after the seek, so that it cannot jump back.
  function endScrub(positionSec: number | null): void {
    if (positionSec !== null) onSeek(positionSec)
    scrubProgress.set(null)
    onScrubChange(null)
  }

  const drag = usePanGesture({
    testID: 'waveform-drag',
    enabled: isEnabled,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-VERTICAL_FAILURE_DISTANCE, VERTICAL_FAILURE_DISTANCE],
    onActivate: moveScrub,
    onUpdate: moveScrub,
    onDeactivate: ({ x, canceled }) => {
      'worklet'
      scheduleOnRN(endScrub, canceled ? null : getProgress(x) * durationSec)
    },
  })
  const tap = useTapGesture({
    enabled: isEnabled,
    maxDistance: VERTICAL_FAILURE_DISTANCE,
    onActivate: ({ x }) => {
      'worklet'
      scheduleOnRN(onSeek, getProgress(x) * durationSec)
    },
  })

  return { gesture: useCompetingGestures(drag, tap), scrubProgress }
}
