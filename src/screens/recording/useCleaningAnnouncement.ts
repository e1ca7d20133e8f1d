import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnnouncement } from '@/components/useAnnouncement'
import type { Recording } from '@/features/recordings/recording'

/** Announces each cleaning that completes while the screen is open. */
export function useCleaningAnnouncement(recording?: Recording): void {
  const { t } = useTranslation('recording')
  const method = recording?.cleanup?.method
  const [previousMethod, setPreviousMethod] = useState(method)
  if (recording?.cleaningRequest && method !== previousMethod) {
    setPreviousMethod(method)
  }
  useAnnouncement(
    method && method !== previousMethod ? t('cleaning.finished') : null
  )
}
