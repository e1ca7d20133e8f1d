import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useIsPremium } from '@/features/premium/useEntitlement'
import type { Analysis } from '@/features/recordings/recording'
import { getVerdict } from '@/features/recordings/verdict'
import { useFormatters } from '@/i18n'
import { Typography } from './Typography'
import { useAnnouncement } from './useAnnouncement'

/** From this ratio the noise is audible, but no longer in the way of the voice. */
const MIN_SLIGHT_NOISE_SNR_DB = 22

/** Says what the analysis found, and announces it. */
export function VerdictMessage({
  analysis,
}: {
  analysis: Analysis
}): ReactElement {
  const { t } = useTranslation()
  const { formatLevel } = useFormatters()
  const isPremium = useIsPremium()
  const snr = formatLevel(analysis.snrDb)
  const isSlightlyNoisy = analysis.snrDb >= MIN_SLIGHT_NOISE_SNR_DB
  const message = {
    noisy: t(isSlightlyNoisy ? 'verdict.slightlyNoisy' : 'verdict.noisy', {
      snr,
    }),
    clean: t(isPremium ? 'verdict.cleanPremium' : 'verdict.clean'),
    quiet_voice: t('verdict.quietVoice', { snr }),
    silent: t('verdict.silent'),
  }[getVerdict(analysis)]
  useAnnouncement(message)
  return <Typography>{message}</Typography>
}
