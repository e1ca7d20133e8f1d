import type { StaticScreenProps } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'
import { useFormatters } from '@/i18n'

export function DeleteRecordingScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactElement {
  const { recordingId } = route.params
  const { t } = useTranslation(['library', 'common'])
  const { library, recordingActions } = useAppStores()
  const { formatTitle } = useFormatters()
  const showToast = useToast()
  // Read once: the dialog outlives the recording by a moment.
  const [title] = useState(() =>
    formatTitle(library.getRecording(recordingId)?.title ?? '')
  )

  return (
    <ConfirmDialog
      icon="trash-2"
      title={t('delete.title')}
      message={t('delete.message', { title })}
      confirmLabel={t('common:delete')}
      failureMessage={t('delete.failure')}
      onConfirm={async () => {
        await recordingActions.deleteRecording(recordingId)
        showToast(t('delete.success'))
      }}
    />
  )
}
