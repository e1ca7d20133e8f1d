import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'

export function DeleteSpeechModelScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { speechModelProvider } = useAppStores().services
  const showToast = useToast()
  return (
    <ConfirmDialog
      icon="trash-2"
      title={t('deleteModel.title')}
      message={t('deleteModel.message')}
      confirmLabel={t('common:delete')}
      failureMessage={t('deleteModel.failure')}
      onConfirm={async () => {
        await speechModelProvider.clearCache()
        showToast(t('deleteModel.success'))
      }}
    />
  )
}
