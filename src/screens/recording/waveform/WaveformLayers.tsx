import { memo, useCallback, useMemo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated'
import { readWaveform } from '@/audio/levels/waveform'
import type { RecordingAudio } from '@/audio/recordingAudio'
import { getBarCount } from '@/components/barGeometry'
import { useAudioMeasurement } from '@/features/playback/useAudioMeasurement'
import { usePlayerState } from '@/features/playback/usePlayerState'
import type { Recording } from '@/features/recordings/recording'
import type { AudioServices } from '@/services/services'
import { useTheme } from '@/theme'
import { Bars } from './Bars'

const UNPLAYED_OPACITY = 0.5

interface WaveformLayersProps {
  recording: Recording
  width: number
  height: number
  /** The position of the playhead, from 0 to 1. */
  progress: DerivedValue<number>
}

/** The Original, then the selected version, then its played part in full color. */
export const WaveformLayers = memo(function WaveformLayers({
  recording,
  width,
  height,
  progress,
}: WaveformLayersProps): ReactElement {
  const theme = useTheme()
  const audioVersion = usePlayerState(
    recording.id,
    (state) => state.audioVersion
  )
  const barCount = getBarCount(width)
  const flatHeights = useMemo(
    () => new Array<number>(barCount).fill(0),
    [barCount]
  )
  const readBars = useCallback(
    (services: AudioServices, audio: RecordingAudio) =>
      readWaveform(services, audio, barCount),
    [barCount]
  )
  const waveform = useAudioMeasurement(recording, readBars)
  const heights = waveform?.[audioVersion] ?? flatHeights
  const color = theme.audioVersion[audioVersion]

  // Opposite translations move the clipping edge without a layout pass.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * width }],
  }))
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - progress.get()) * width }],
  }))

  const size = { width, height }
  return (
    <View key={heights.length} style={size}>
      <Bars
        {...size}
        heights={waveform?.original ?? flatHeights}
        color={theme.line.track}
      />
      <Bars
        {...size}
        heights={heights}
        color={color}
        opacity={waveform ? UNPLAYED_OPACITY : 0}
      />
      <Animated.View style={[size, styles.clip, clipStyle]}>
        <Animated.View style={[size, playedStyle]}>
          <Bars
            {...size}
            heights={heights}
            color={color}
            opacity={waveform ? 1 : 0}
          />
        </Animated.View>
      </Animated.View>
    </View>
  )
})

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
})
