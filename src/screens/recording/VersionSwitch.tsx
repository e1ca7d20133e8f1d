import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AUDIO_VERSIONS } from '@/audio/recordingAudio'
import { SegmentedControl } from '@/components/SegmentedControl'
import { useAppStores } from '@/features/appStoresContext'
import { usePlayerState } from '@/features/playback/usePlayerState'
import type { Recording } from '@/features/recordings/recording'
import { useTheme } from '@/theme'

export function VersionSwitch({
  recording,
}: {
  recording: Recording
}): ReactElement {
  const { t } = useTranslation(['recording', 'common'])
  const theme = useTheme()
  const { player, services } = useAppStores()
  const selectedVersion = usePlayerState(
    recording.id,
    (state) => state.audioVersion
  )

  return (
    <SegmentedControl
      label={t('versionSwitch')}
      segments={AUDIO_VERSIONS.map((audioVersion) => ({
        value: audioVersion,
        label: t(`common:audioVersion.${audioVersion}`),
        dotColor: theme.audioVersion[audioVersion],
        isDisabled: audioVersion !== 'original' && !recording.cleanup,
      }))}
      value={selectedVersion}
      onChange={(audioVersion) => {
        player.selectVersion(audioVersion)
        services.haptics.playSelection()
      }}
    />
  )
}
