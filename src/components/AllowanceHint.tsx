import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { usesFreeRecording } from '@/features/cleaning/freeLimit'
import { FREE_RECORDING_LIMIT } from '@/features/premium/entitlement'
import {
  useEntitlement,
  useFreeRemaining,
} from '@/features/premium/useEntitlement'
import type { Recording } from '@/features/recordings/recording'
import { Typography } from './Typography'

/** The line under Clean that says what it costs. Premium has none. */
export function AllowanceHint({
  recording,
}: {
  recording: Recording
}): ReactElement | null {
  const { t } = useTranslation()
  const entitlement = useEntitlement()
  const freeRemaining = useFreeRemaining()
  if (entitlement.premium) return null

  function getHint(): string {
    if (!usesFreeRecording(recording, entitlement)) return t('allowance.free')
    return freeRemaining === 0
      ? t('allowance.limitReached', { limit: FREE_RECORDING_LIMIT })
      : t('allowance.uses', { count: freeRemaining })
  }

  return (
    <Typography variant="label" isMuted isCentered>
      {getHint()}
    </Typography>
  )
}
