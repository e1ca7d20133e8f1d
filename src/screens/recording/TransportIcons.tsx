import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { SKIP_INTERVAL_SEC } from '@/features/playback/playerState'

const PLAY_PATH = 'M8 4.5v15L20 12z'
const PAUSE_PATH = 'M6 5h3v14H6zM15 5h3v14h-3z'

/** Filled, unlike the outlines of the icon font. */
export function PlayPauseIcon({
  isPlaying,
  color,
}: {
  isPlaying: boolean
  color: string
}): ReactElement {
  return (
    <Svg width={28} height={28} viewBox="0 0 24 24">
      <Path
        d={isPlaying ? PAUSE_PATH : PLAY_PATH}
        fill={color}
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
    </Svg>
  )
}

export function SkipIcon({
  direction,
  color,
}: {
  direction: 'backward' | 'forward'
  color: string
}): ReactElement {
  return (
    <View aria-hidden style={styles.skipIcon}>
      <Icon
        name={direction === 'backward' ? 'rotate-ccw' : 'rotate-cw'}
        size={32}
        color={color}
      />
      <Typography
        variant="captionStrong"
        color={color}
        allowFontScaling={false}
        style={styles.skipLabel}
      >
        {SKIP_INTERVAL_SEC}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  skipIcon: { alignItems: 'center', justifyContent: 'center' },
  skipLabel: { position: 'absolute', paddingTop: 1, fontSize: 11 },
})
