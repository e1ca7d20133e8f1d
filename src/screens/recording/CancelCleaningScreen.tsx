import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { useAppStores } from '@/features/appStoresContext'
import { usesFreeRecording } from '@/features/cleaning/freeLimit'
import { useEntitlement } from '@/features/premium/useEntitlement'
import { useRecording } from '@/features/recordings/useRecording'
import { useCloseScreen } from '@/navigation/useCloseScreen'

export function CancelCleaningScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactElement {
  const { recordingId } = route.params
  const { t } = useTranslation('recording')
  const { cleaner } = useAppStores()
  const entitlement = useEntitlement()
  const closeScreen = useCloseScreen()
  const recording = useRecording(recordingId)
  const isCleaning = !!recording?.cleaningRequest

  useEffect(() => {
    if (!isCleaning) closeScreen()
  }, [isCleaning, closeScreen])

  function getMessage(): string {
    if (recording?.cleanup) return t('cancelCleaning.againMessage')
    const message = t('cancelCleaning.message')
    return recording && usesFreeRecording(recording, entitlement)
      ? `${message} ${t('cancelCleaning.freeNote')}`
      : message
  }

  return (
    <Dialog
      icon="circle-stop"
      tone="warning"
      title={t('cancelCleaning.title')}
      message={getMessage()}
      actions={[
        { label: t('cancelCleaning.keep'), onPress: closeScreen },
        {
          label: t('cancelCleaning.stop'),
          variant: 'destructive',
          onPress() {
            void cleaner.cancelCleaning(recordingId)
            closeScreen()
          },
        },
      ]}
    />
  )
}
