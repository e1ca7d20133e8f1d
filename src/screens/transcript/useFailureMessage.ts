import { useTranslation } from 'react-i18next'
import { useFormatters } from '@/i18n'
import type { Failure } from '@/services/errors'

/** Like `formatFailure`, whose message for a full disk speaks of cleaning. */
export function useFailureMessage(): (failure: Failure) => string {
  const { t } = useTranslation('transcript')
  const { formatFailure } = useFormatters()
  return (failure) =>
    failure.code === 'storage_full'
      ? t('failed.storageFull')
      : formatFailure(failure)
}
