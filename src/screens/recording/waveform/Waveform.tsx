import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'
import { useAppStores } from '@/features/appStoresContext'
import { usePlayerState } from '@/features/playback/usePlayerState'
import type { Recording } from '@/features/recordings/recording'
import { useFormatters } from '@/i18n'
import { KNOB_SIZE, Playhead } from './Playhead'
import { usePlayedProgress } from './usePlayedProgress'
import { useScrubGesture } from './useScrubGesture'
import { WaveformLayers } from './WaveformLayers'

/** A screen reader crosses the recording in this many adjustments. */
const ADJUSTMENT_COUNT = 20
const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const BOTTOM_PADDING = 4

interface WaveformProps {
  recording: Recording
  height: number
  scrubSec: number | null
  onScrubChange(scrubSec: number | null): void
}

export function Waveform({
  recording,
  height,
  scrubSec,
  onScrubChange,
}: WaveformProps): ReactElement {
  const { t } = useTranslation('recording')
  const { formatSpokenDuration } = useFormatters()
  const { player } = useAppStores()
  const [width, setWidth] = useState(0)
  const { id, durationSec } = recording
  const isEnabled = recording.analysis !== null
  const playedSec = usePlayerState(id, (state) => Math.floor(state.positionSec))
  const playedProgress = usePlayedProgress(recording)
  const { gesture, scrubProgress } = useScrubGesture({
    width,
    durationSec,
    isEnabled,
    onScrubChange,
    onSeek: player.seekTo,
  })
  const progress = useDerivedValue(
    () => scrubProgress.get() ?? playedProgress.get()
  )

  function adjustPosition(actionName: string): void {
    const stepSec = Math.ceil(durationSec / ADJUSTMENT_COUNT)
    player.skipBy(actionName === 'increment' ? stepSec : -stepSec)
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={t('position.label')}
        aria-disabled={!isEnabled}
        aria-valuetext={t('position.value', {
          position: formatSpokenDuration(playedSec),
          duration: formatSpokenDuration(durationSec),
        })}
        accessibilityActions={ADJUSTMENT_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          adjustPosition(nativeEvent.actionName)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <View style={styles.drawing}>
            <WaveformLayers
              recording={recording}
              width={width}
              height={height - KNOB_SIZE - BOTTOM_PADDING}
              progress={progress}
            />
            {isEnabled && (
              <Playhead progress={progress} width={width} scrubSec={scrubSec} />
            )}
          </View>
        )}
      </View>
    </GestureDetector>
  )
}

const styles = StyleSheet.create({
  drawing: {
    position: 'absolute',
    inset: 0,
    paddingTop: KNOB_SIZE,
    pointerEvents: 'none',
  },
})
