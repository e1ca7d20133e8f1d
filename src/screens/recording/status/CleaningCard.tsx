import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { useAppStores } from '@/features/appStoresContext'
import { useJob } from '@/features/jobs/useJob'
import type { Recording } from '@/features/recordings/recording'
import { joinDetails, useFormatters } from '@/i18n'
import { ProgressCard } from './ProgressCard'

/** Estimates are rounded up to this, so that they do not flicker. */
const ESTIMATE_STEP_SEC = 5

export function CleaningCard({
  recording,
}: {
  recording: Recording
}): ReactElement {
  const { t } = useTranslation(['recording', 'common'])
  const { formatDuration, formatPercent } = useFormatters()
  const navigation = useNavigation()
  const { cleaner } = useAppStores()
  const recordingId = recording.id
  const job = useJob(recordingId, 'cleaning')
  const timing = useStore(cleaner.store, (timings) => timings[recordingId])
  const { phase = 'running', progress = 0 } = job ?? {}
  const isCleaningAgain = recording.cleanup !== null

  function getTitle(): string {
    const percent = formatPercent(progress)
    if (phase === 'waiting') return t('cleaning.waitingTitle')
    if (phase === 'paused') return t('cleaning.pausedTitle', { percent })
    return t(isCleaningAgain ? 'cleaning.againTitle' : 'cleaning.title', {
      percent,
    })
  }

  function formatEstimate(remainingSec: number): string {
    const stepCount = Math.max(Math.ceil(remainingSec / ESTIMATE_STEP_SEC), 1)
    const seconds = stepCount * ESTIMATE_STEP_SEC
    return seconds < 60
      ? t('cleaning.secondsLeft', { seconds })
      : t('cleaning.minutesLeft', { minutes: Math.round(seconds / 60) })
  }

  function getDetail(): string {
    if (phase === 'waiting') return t('cleaning.waitingDetail')
    const { elapsedSec = 0, remainingSec = null } = timing ?? {}
    return joinDetails(
      t('cleaning.elapsed', { time: formatDuration(elapsedSec) }),
      remainingSec !== null && formatEstimate(remainingSec)
    )
  }

  return (
    <ProgressCard
      title={getTitle()}
      detail={getDetail()}
      label={t('cleaning.label')}
      progress={progress}
      note={t(isCleaningAgain ? 'cleaning.againNote' : 'cleaning.resumeNote')}
      button={
        <Button
          variant="outline"
          size="small"
          label={t('common:cancel')}
          accessibilityLabel={t('cleaning.cancel')}
          onPress={() => navigation.navigate('CancelCleaning', { recordingId })}
        />
      }
    />
  )
}
