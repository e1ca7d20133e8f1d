import type { StaticScreenProps } from '@react-navigation/native'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Dialog, type DialogAction } from '@/components/Dialog'
import { useToast } from '@/components/Toast'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useAppStores } from '@/features/appStoresContext'
import type { SetupStep } from '@/features/transcription/speechSetup'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { useFailureMessage } from '@/screens/transcript/useFailureMessage'
import { DownloadProgress } from './DownloadProgress'
import { LanguageField } from './LanguageField'
import { STEP_APPEARANCES } from './stepAppearance'
import { useStepMessage } from './useStepMessage'

type SpeechModelScreenProps = StaticScreenProps<{
  recordingId: string
  version: TranscriptVersion
}>

/** Leads through what a transcription still needs, and then starts it. */
export function SpeechModelScreen({
  route,
}: SpeechModelScreenProps): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const { transcription, services } = useAppStores()
  const { setup } = transcription
  const { step, downloadProgress } = useStore(setup.store)
  const closeScreen = useCloseScreen()
  const showToast = useToast()
  const getFailureMessage = useFailureMessage()
  const { icon, tone, content } = STEP_APPEARANCES[step]
  const title = t(`setup.${step}.title`)
  const message = useStepMessage(step)
  useAnnouncement(title)

  useEffect(() => setup.cancelDownload, [setup])

  async function startWhenReady(
    nextStep: Promise<SetupStep | null>
  ): Promise<void> {
    if ((await nextStep) !== 'ready') return
    const result = await transcription.startTranscription(route.params)
    if (result.outcome === 'setup_required') return
    closeScreen()
    if (result.outcome === 'failed')
      showToast(getFailureMessage(result.failure), 'circle-alert')
  }

  function openSettings(): void {
    closeScreen()
    void services.device.openAppSettings()
  }

  function getActions(): DialogAction[] {
    const cancel: DialogAction = {
      label: t('common:cancel'),
      variant: 'outline',
      onPress: closeScreen,
    }
    const offer = (
      label: string,
      advance: () => Promise<SetupStep | null>
    ): DialogAction[] => [
      cancel,
      { label, onPress: () => void startWhenReady(advance()) },
    ]
    switch (step) {
      case 'consent':
      case 'download_failed':
      case 'download_refused':
        return offer(t('setup.download'), setup.downloadModel)
      case 'stalled':
        return offer(t('common:retry'), setup.downloadModel)
      case 'check_failed':
        return offer(t('common:retry'), setup.checkSetup)
      case 'permission_rationale':
        return offer(t('setup.continue'), setup.requestPermission)
      case 'ready':
        return offer(t('transcribe'), setup.checkSetup)
      case 'permission_denied':
        return [
          cancel,
          { label: t('setup.openSettings'), onPress: openSettings },
        ]
      case 'downloading':
      case 'unsupported_language':
        return [cancel]
      case 'offline':
      case 'scheduled':
      case 'unsupported_device':
        return [{ label: t('common:close'), onPress: closeScreen }]
    }
  }

  return (
    <Dialog
      icon={icon}
      tone={tone}
      title={title}
      message={message}
      actions={getActions()}
    >
      {content === 'language' && <LanguageField />}
      {content === 'progress' && (
        <DownloadProgress progress={downloadProgress} />
      )}
    </Dialog>
  )
}
