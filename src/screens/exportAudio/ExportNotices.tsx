import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { ExportPlan } from '@/audio/export/exportPlan'
import { Notice } from '@/components/Notice'
import { useFormatters } from '@/i18n'
import type { PcmFormat } from '@/services/audioCodecs'
import type { Failure } from '@/services/errors'

export function FailureNotice({ failure }: { failure: Failure }): ReactElement {
  const { t } = useTranslation(['exportAudio', 'errors'])
  const { formatBytes, formatFailure } = useFormatters()
  const { code, shortfallBytes } = failure

  if (code === 'storage_full') {
    const message = shortfallBytes
      ? t('errors:shortfall', { size: formatBytes(shortfallBytes) })
      : t('failures.storage')
    return (
      <Notice
        tone="error"
        title={t('failures.storageTitle')}
        message={message}
      />
    )
  }
  const message =
    code === 'unknown' ? t('failures.unknown') : formatFailure(failure)
  return <Notice tone="error" title={t('failures.title')} message={message} />
}

interface PlanNoticeProps {
  source: PcmFormat
  plan: ExportPlan
}

/** Says how the selected format falls short of the source, if it does. */
export function PlanNotice({
  source,
  plan,
}: PlanNoticeProps): ReactElement | null {
  const { t } = useTranslation('exportAudio')
  const { formatChannels, formatSampleRate } = useFormatters()

  if (plan.isTooLarge) {
    return <Notice tone="warning" message={t('notices.tooLarge')} />
  }
  const message = [
    plan.isResampled &&
      t('notices.resampled', {
        sourceRate: formatSampleRate(source.sampleRate),
        rate: formatSampleRate(plan.output.sampleRate),
      }),
    plan.isDownmixed &&
      t('notices.downmixed', { channels: formatChannels(source.channelCount) }),
  ]
    .filter(Boolean)
    .join('\n')
  return message ? <Notice tone="neutral" message={message} /> : null
}
