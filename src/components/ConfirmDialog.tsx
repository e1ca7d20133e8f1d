import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { Dialog } from './Dialog'
import type { IconName } from './Icon'
import { Notice } from './Notice'

interface ConfirmDialogProps {
  title: string
  message: string
  icon: IconName
  confirmLabel: string
  /** The dialog closes when it resolves, and shows `failureMessage` when it rejects. */
  onConfirm(): Promise<void>
  failureMessage: string
}

/** Asks before an action that deletes something. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  failureMessage,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation()
  const closeScreen = useCloseScreen()
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle')

  function runAction(): void {
    setStatus('running')
    onConfirm().then(closeScreen, () => setStatus('failed'))
  }

  return (
    <Dialog
      {...dialogProps}
      tone="error"
      actions={[
        {
          label: t('cancel'),
          onPress: closeScreen,
          isDisabled: status === 'running',
        },
        {
          label: confirmLabel,
          variant: 'destructive',
          onPress: runAction,
          isLoading: status === 'running',
        },
      ]}
    >
      {status === 'failed' && <Notice tone="error" message={failureMessage} />}
    </Dialog>
  )
}
