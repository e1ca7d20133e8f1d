import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { Notice } from '@/components/Notice'
import { TextField } from '@/components/TextField'
import { useAppStores } from '@/features/appStoresContext'
import { useRecording } from '@/features/recordings/useRecording'
import { useCloseScreen } from '@/navigation/useCloseScreen'

export function RenameRecordingScreen({
  route,
}: StaticScreenProps<{ recordingId: string }>): ReactElement {
  const { recordingId } = route.params
  const { t } = useTranslation(['library', 'common'])
  const navigation = useNavigation()
  const closeScreen = useCloseScreen()
  const { recordingActions } = useAppStores()
  const savedTitle = useRecording(recordingId)?.title ?? ''
  const [text, setText] = useState(savedTitle)
  const [status, setStatus] = useState<
    'editing' | 'saving' | 'saved' | 'failed'
  >('editing')
  /** The navigation that is waiting for an answer to "Discard the new name?". */
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null
  )
  const title = text.trim()

  usePreventRemove(title !== '' && title !== savedTitle, ({ data }) =>
    setBlockedAction(data.action)
  )

  // An effect, so that `usePreventRemove` has seen the saved title.
  useEffect(() => {
    if (status === 'saved') closeScreen()
  }, [status, closeScreen])

  function saveTitle(): void {
    if (title === '') return
    setStatus('saving')
    recordingActions.renameRecording(recordingId, title).then(
      () => setStatus('saved'),
      () => setStatus('failed')
    )
  }

  if (blockedAction) {
    return (
      <Dialog
        title={t('rename.discardTitle')}
        message={t('rename.discardMessage', { title })}
        actions={[
          {
            label: t('rename.discard'),
            onPress: () => navigation.dispatch(blockedAction),
          },
          {
            label: t('rename.keepEditing'),
            onPress: () => setBlockedAction(null),
          },
        ]}
      />
    )
  }
  return (
    <Dialog
      title={t('rename.title')}
      actions={[
        { label: t('common:cancel'), onPress: closeScreen },
        {
          label: t('common:save'),
          onPress: saveTitle,
          isDisabled: title === '',
          isLoading: status === 'saving',
        },
      ]}
    >
      <TextField
        label={t('rename.field')}
        placeholder={t('rename.field')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
      />
      {status === 'failed' && (
        <Notice tone="error" message={t('rename.failure')} />
      )}
    </Dialog>
  )
}
