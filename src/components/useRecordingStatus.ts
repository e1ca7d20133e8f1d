import { useTranslation } from 'react-i18next'
import { useJob } from '@/features/jobs/useJob'
import type { Recording } from '@/features/recordings/recording'
import { useFormatters } from '@/i18n'
import type { Tone } from '@/theme'
import type { IconName } from './Icon'

export interface StatusAppearance {
  label: string
  tone: Tone
  icon: IconName
  /** From 0 to 1, while a job runs. */
  progress?: number
}

/** Follows only the jobs of `recording`, so their progress re-renders one row. */
export function useRecordingStatus(recording: Recording): StatusAppearance {
  const { t } = useTranslation()
  const { formatPercent } = useFormatters()
  const analysisJob = useJob(recording.id, 'analysis')
  const cleaningJob = useJob(recording.id, 'cleaning')

  if (recording.cleaningRequest) {
    if (!cleaningJob || cleaningJob.phase === 'waiting') {
      return { label: t('status.waiting'), tone: 'neutral', icon: 'clock' }
    }
    const { progress } = cleaningJob
    const label = t('status.cleaning', { percent: formatPercent(progress) })
    return { label, tone: 'accent', icon: 'sparkles', progress }
  }
  if (analysisJob && !recording.analysis) {
    const { progress } = analysisJob
    return {
      label: t('status.analyzing'),
      tone: 'neutral',
      icon: 'audio-waveform',
      progress,
    }
  }
  switch (recording.status) {
    case 'cleaned':
      return { label: t('status.cleaned'), tone: 'accent', icon: 'audio-lines' }
    case 'clean_already':
      return recording.analysis?.isSilent
        ? { label: t('status.silent'), tone: 'neutral', icon: 'volume-off' }
        : { label: t('status.cleanAlready'), tone: 'success', icon: 'check' }
    case 'failed':
      return {
        label: t('status.failed'),
        tone: 'error',
        icon: 'triangle-alert',
      }
    default:
      return {
        label: t('status.imported'),
        tone: 'neutral',
        icon: 'audio-waveform',
      }
  }
}
