import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { MenuButton } from '@/components/MenuButton'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import {
  PLAYBACK_SPEEDS,
  SKIP_INTERVAL_SEC,
} from '@/features/playback/playerState'
import { usePlayerState } from '@/features/playback/usePlayerState'
import type { Recording } from '@/features/recordings/recording'
import { useFormatters } from '@/i18n'
import { useTheme } from '@/theme'
import { PlayPauseIcon, SkipIcon } from './TransportIcons'

export function TransportControls({
  recording,
}: {
  recording: Recording
}): ReactElement {
  const { t } = useTranslation('recording')
  const { formatNumber } = useFormatters()
  const { accent, text } = useTheme()
  const navigation = useNavigation()
  const { player } = useAppStores()
  const recordingId = recording.id
  const isPlaying = usePlayerState(recordingId, (state) => state.isPlaying)
  const speed = usePlayerState(recordingId, (state) => state.speed)
  const isDisabled = !recording.analysis
  const iconColor = isDisabled ? text.disabled : text.title

  function formatSpeed(value: number): string {
    return `${formatNumber(value)}×`
  }

  return (
    <View style={styles.row}>
      <MenuButton
        variant="round"
        label={t('transport.speed', { speed: formatSpeed(speed) })}
        isDisabled={isDisabled}
        items={PLAYBACK_SPEEDS.map((value) => ({
          label: formatSpeed(value),
          isSelected: value === speed,
          onPress: () => player.setSpeed(value),
        }))}
      >
        <Typography
          variant={Number.isInteger(speed) ? 'labelStrong' : 'captionStrong'}
          color={iconColor}
          maxFontSizeMultiplier={1.2}
          numberOfLines={1}
        >
          {formatSpeed(speed)}
        </Typography>
      </MenuButton>
      <IconButton
        label={t('transport.skipBackward', { seconds: SKIP_INTERVAL_SEC })}
        isDisabled={isDisabled}
        onPress={() => player.skipBy(-SKIP_INTERVAL_SEC)}
      >
        <SkipIcon direction="backward" color={iconColor} />
      </IconButton>
      <IconButton
        variant="primary"
        label={t(isPlaying ? 'transport.pause' : 'transport.play')}
        isDisabled={isDisabled}
        onPress={isPlaying ? player.pause : player.play}
      >
        <PlayPauseIcon
          isPlaying={isPlaying}
          color={isDisabled ? text.disabled : accent.onSolid}
        />
      </IconButton>
      <IconButton
        label={t('transport.skipForward', { seconds: SKIP_INTERVAL_SEC })}
        isDisabled={isDisabled}
        onPress={() => player.skipBy(SKIP_INTERVAL_SEC)}
      >
        <SkipIcon direction="forward" color={iconColor} />
      </IconButton>
      <IconButton
        variant="round"
        icon="sliders-horizontal"
        label={t('adjust.title')}
        isDisabled={!recording.cleanup}
        onPress={() => navigation.navigate('AdjustCleanup', { recordingId })}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
