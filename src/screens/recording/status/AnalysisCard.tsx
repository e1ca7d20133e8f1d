import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useJob } from '@/features/jobs/useJob'
import { useFormatters } from '@/i18n'
import { ProgressCard } from './ProgressCard'

export function AnalysisCard({
  recordingId,
}: {
  recordingId: string
}): ReactElement {
  const { t } = useTranslation('recording')
  const { formatPercent } = useFormatters()
  const progress = useJob(recordingId, 'analysis')?.progress ?? 0
  return (
    <ProgressCard
      title={t('analyzing.title', { percent: formatPercent(progress) })}
      detail={t('analyzing.detail')}
      label={t('analyzing.label')}
      progress={progress}
    />
  )
}
