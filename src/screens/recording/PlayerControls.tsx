import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Recording } from '@/features/recordings/recording'
import { spacing } from '@/theme'
import { TimeRow } from './TimeRow'
import { TransportControls } from './TransportControls'
import { VersionSwitch } from './VersionSwitch'
import { Waveform } from './waveform/Waveform'

interface PlayerControlsProps {
  recording: Recording
  waveformHeight: number
  /** Leaves only the version switch, to make room for the keyboard. */
  isCollapsed: boolean
}

export function PlayerControls({
  recording,
  waveformHeight,
  isCollapsed,
}: PlayerControlsProps): ReactElement {
  const [scrubSec, setScrubSec] = useState<number | null>(null)
  return (
    <View style={styles.controls}>
      <VersionSwitch recording={recording} />
      {!isCollapsed && (
        <>
          <View style={styles.timeline}>
            <Waveform
              recording={recording}
              height={waveformHeight}
              scrubSec={scrubSec}
              onScrubChange={setScrubSec}
            />
            <TimeRow recording={recording} scrubSec={scrubSec} />
          </View>
          <TransportControls recording={recording} />
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
    gap: spacing.md,
  },
  timeline: { gap: spacing.xs },
})
