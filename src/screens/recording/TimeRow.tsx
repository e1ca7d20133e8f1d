import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { measureCleanedNoiseFloor } from '@/audio/levels/noiseAnalysis'
import type { RecordingAudio } from '@/audio/recordingAudio'
import { Typography } from '@/components/Typography'
import { useAudioMeasurement } from '@/features/playback/useAudioMeasurement'
import { usePlayerState } from '@/features/playback/usePlayerState'
import type { Recording } from '@/features/recordings/recording'
import { useFormatters } from '@/i18n'
import type { AudioServices } from '@/services/services'
import { spacing, useLayoutClass } from '@/theme'

async function measureNoiseAfterCleaning(
  services: AudioServices,
  audio: RecordingAudio
): Promise<number | null> {
  return audio.denoised && measureCleanedNoiseFloor(services, audio)
}

function NoiseLabel({
  recording,
}: {
  recording: Recording
}): ReactElement | null {
  const { t } = useTranslation('recording')
  const { formatLevel } = useFormatters()
  const afterDbfs = useAudioMeasurement(recording, measureNoiseAfterCleaning)
  const { analysis } = recording
  if (!analysis || analysis.isSilent) return null

  const before = formatLevel(analysis.noiseFloorDbfs)
  const after = afterDbfs === null ? null : formatLevel(afterDbfs)
  return (
    <Typography
      variant="caption"
      isMuted
      isCentered
      aria-label={
        after ? t('noise.spokenChange', { before, after }) : undefined
      }
    >
      {after
        ? t('noise.change', { before, after })
        : t('noise.level', { before })}
    </Typography>
  )
}

interface TimeRowProps {
  recording: Recording
  /** Replaces the player's position during a scrub. */
  scrubSec: number | null
}

/** The times are hidden from screen readers, which get them from the waveform. */
export function TimeRow({ recording, scrubSec }: TimeRowProps): ReactElement {
  const { formatDuration } = useFormatters()
  const { hasLargeText } = useLayoutClass()
  const playedSec = usePlayerState(recording.id, (state) =>
    Math.floor(state.positionSec)
  )
  const elapsedSec = scrubSec ?? playedSec
  const remainingSec = Math.floor(recording.durationSec) - elapsedSec
  const noiseLabel = <NoiseLabel recording={recording} />

  return (
    <View>
      <View style={styles.row}>
        <Typography
          variant="captionStrong"
          isTabular
          aria-hidden
          style={styles.time}
        >
          {formatDuration(elapsedSec)}
        </Typography>
        {!hasLargeText && noiseLabel}
        <Typography
          variant="caption"
          isMuted
          isTabular
          aria-hidden
          style={[styles.time, styles.remainingTime]}
        >
          −{formatDuration(remainingSec)}
        </Typography>
      </View>
      {hasLargeText && noiseLabel}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  time: { flex: 1 },
  remainingTime: { textAlign: 'right' },
})
