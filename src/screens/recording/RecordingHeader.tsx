import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MenuButton } from '@/components/MenuButton'
import { ScreenHeader } from '@/components/ScreenHeader'
import type { Recording } from '@/features/recordings/recording'
import { joinDetails, useFormatters } from '@/i18n'
import { useLayoutClass } from '@/theme'

interface RecordingHeaderProps {
  recording: Recording
  onBack?(): void
}

export function RecordingHeader({
  recording,
  onBack,
}: RecordingHeaderProps): ReactElement {
  const { t } = useTranslation(['recording', 'common'])
  const navigation = useNavigation()
  const { hasLargeText } = useLayoutClass()
  const { formatTitle, formatDate, formatSampleRate, formatChannels } =
    useFormatters()
  const { id: recordingId, title, importedAt, sampleRate, channels } = recording

  return (
    <ScreenHeader
      title={formatTitle(title)}
      subtitle={joinDetails(
        !hasLargeText && formatDate(importedAt),
        sampleRate > 0 && formatSampleRate(sampleRate),
        channels > 0 && formatChannels(channels)
      )}
      onBack={onBack}
      trailing={
        <MenuButton
          icon="ellipsis"
          label={t('moreActions')}
          items={[
            {
              label: t('common:rename'),
              icon: 'pencil',
              onPress: () =>
                navigation.navigate('RenameRecording', { recordingId }),
            },
            {
              label: t('common:delete'),
              icon: 'trash-2',
              isDestructive: true,
              onPress: () =>
                navigation.navigate('DeleteRecording', { recordingId }),
            },
          ]}
        />
      }
    />
  )
}
