import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'
import { useFormatters } from '@/i18n'

export function FreeUpSpaceScreen({
  route,
}: StaticScreenProps<{
  recordingId: string
  derivedBytes: number
}>): ReactElement {
  const { recordingId, derivedBytes } = route.params
  const { t } = useTranslation('settings')
  const { library, recordingActions } = useAppStores()
  const { formatBytes, formatTitle } = useFormatters()
  const showToast = useToast()
  // Read once, so that the wording does not change as the audio is deleted.
  const [recording] = useState(() => library.getRecording(recordingId))
  const title = formatTitle(recording?.title ?? '')
  const size = formatBytes(derivedBytes)

  return (
    <ConfirmDialog
      icon="hard-drive"
      title={t('freeUp.title', { size })}
      message={t(
        recording?.cleanup ? 'freeUp.cleanedMessage' : 'freeUp.message',
        { title }
      )}
      confirmLabel={t('freeUp.action')}
      failureMessage={t('freeUp.failure')}
      onConfirm={async () => {
        await recordingActions.freeUpSpace(recordingId)
        showToast(t('freeUp.success', { size }))
      }}
    />
  )
}
