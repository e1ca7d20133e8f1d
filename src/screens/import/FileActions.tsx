import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AllowanceHint } from '@/components/AllowanceHint'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { useAppStores } from '@/features/appStoresContext'
import type { ImportItem } from '@/features/import/importer'
import { useRecording } from '@/features/recordings/useRecording'
import { getVerdict } from '@/features/recordings/verdict'
import { useFormatters } from '@/i18n'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { useOpenRecording } from '@/navigation/useOpenRecording'
import type { CleaningStarter } from '@/navigation/useStartCleaning'
import { useFilePicker } from './useFilePicker'

interface FileActionsProps {
  item: ImportItem
  starter: CleaningStarter
}

/** The buttons of the sheet for one file. */
export function FileActions({
  item: { recordingId, rejection },
  starter,
}: FileActionsProps): ReactElement {
  const { t } = useTranslation(['common', 'importAudio'])
  const { importer } = useAppStores()
  const { formatFailure } = useFormatters()
  const closeScreen = useCloseScreen()
  const openRecording = useOpenRecording()
  const { pickFiles, isPicking } = useFilePicker()
  const recording = useRecording(recordingId)

  async function cleanAndOpen(): Promise<void> {
    if (await starter.startCleaning(recordingId)) openRecording(recordingId)
  }

  const pickProps = {
    label: t('importAudio:chooseAnother'),
    onPress: pickFiles,
    isLoading: isPicking,
  }
  const openProps = {
    label: t('importAudio:open'),
    onPress: () => openRecording(recordingId),
  }
  const cleanProps = {
    onPress: () => void cleanAndOpen(),
    isLoading: starter.isStarting,
  }

  if (rejection) return <Button {...pickProps} icon="file-up" />
  if (!recording) {
    return (
      <Button
        variant="outline"
        label={t('cancel')}
        onPress={() => void importer.cancelCopy(recordingId)}
      />
    )
  }
  if (!recording.analysis) {
    return recording.failure ? (
      <>
        <Button
          label={t('retry')}
          icon="refresh-cw"
          onPress={() => void starter.retry(recordingId)}
        />
        <Button {...pickProps} variant="text" />
      </>
    ) : (
      <Button
        variant="outline"
        label={t('importAudio:continueInLibrary')}
        onPress={closeScreen}
      />
    )
  }

  const verdict = getVerdict(recording.analysis)
  return (
    <>
      {starter.failure && (
        <Notice tone="error" message={formatFailure(starter.failure)} />
      )}
      {verdict === 'noisy' && (
        <>
          <Button {...cleanProps} label={t('clean')} icon="sparkles" />
          <AllowanceHint recording={recording} />
        </>
      )}
      {verdict === 'quiet_voice' && (
        <>
          <Button {...cleanProps} label={t('cleanAnyway')} icon="sparkles" />
          <AllowanceHint recording={recording} />
          <Button {...openProps} variant="text" />
        </>
      )}
      {verdict === 'clean' && (
        <>
          <Button {...openProps} />
          <Button {...cleanProps} label={t('cleanAnyway')} variant="text" />
        </>
      )}
      {verdict === 'silent' && (
        <>
          <Button {...pickProps} icon="file-up" />
          <Button {...openProps} variant="text" />
        </>
      )}
    </>
  )
}
