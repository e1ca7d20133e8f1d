import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Notice } from '@/components/Notice'
import { useAppStores } from '@/features/appStoresContext'
import { usePlayerState } from '@/features/playback/usePlayerState'
import type { Recording } from '@/features/recordings/recording'
import { useFormatters } from '@/i18n'
import { hasLoweredSuggestion } from '@/screens/adjustCleanup/strengthSuggestion'
import { spacing } from '@/theme'
import { AnalysisCard } from './AnalysisCard'
import { CleaningCard } from './CleaningCard'
import { FailureCard } from './FailureCard'
import { VerdictCard } from './VerdictCard'

function renderStatusCard(recording: Recording): ReactElement | null {
  const { id, cleaningRequest, failure, analysis, cleanup } = recording
  if (cleaningRequest) return <CleaningCard recording={recording} />
  if (failure) return <FailureCard recording={recording} failure={failure} />
  if (!analysis) return <AnalysisCard recordingId={id} />
  if (!cleanup) return <VerdictCard recording={recording} analysis={analysis} />
  return null
}

/** The recording's status, then what applies to the version that is selected. */
export function StatusCards({
  recording,
}: {
  recording: Recording
}): ReactElement | null {
  const { t } = useTranslation(['recording', 'common'])
  const { formatFailure } = useFormatters()
  const navigation = useNavigation()
  const { player, recordingActions } = useAppStores()
  const { id: recordingId, cleanup } = recording
  const audioVersion = usePlayerState(
    recordingId,
    (state) => state.audioVersion
  )
  const playbackFailure = usePlayerState(recordingId, (state) => state.failure)
  const adjustAction = {
    label: t('adjust.title'),
    onPress: () => navigation.navigate('AdjustCleanup', { recordingId }),
  }

  async function retryPlayback(): Promise<void> {
    // Unreadable storage fails again on playing, where it is shown.
    await recordingActions.prepareRecording(recordingId).catch(() => undefined)
    if (player.store.getState().recordingId === recordingId) player.play()
  }

  function renderNotice(): ReactElement | null {
    if (playbackFailure) {
      return (
        <Notice
          tone="error"
          title={t('failure.playbackTitle')}
          message={
            playbackFailure.code === 'file_missing'
              ? t('failure.playbackFileMissing')
              : formatFailure(playbackFailure)
          }
          action={{
            label: t('common:retry'),
            onPress: () => void retryPlayback(),
          }}
        />
      )
    }
    if (audioVersion === 'removed') {
      return (
        <Notice
          tone="warning"
          icon="ear"
          message={t('removedHint')}
          action={adjustAction}
        />
      )
    }
    if (
      cleanup &&
      hasLoweredSuggestion(cleanup) &&
      cleanup.strength === cleanup.suggestedStrength
    ) {
      const strength = t(`strength.${cleanup.strength}`)
      return (
        <Notice
          message={t('strengthLowered', { strength })}
          action={adjustAction}
        />
      )
    }
    return null
  }

  const statusCard = renderStatusCard(recording)
  const notice = renderNotice()
  if (!statusCard && !notice) return null
  return (
    <View style={styles.cards}>
      {statusCard}
      {notice}
    </View>
  )
}

const styles = StyleSheet.create({
  cards: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
    gap: spacing.md,
  },
})
