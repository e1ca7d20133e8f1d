import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import type { ImportItem } from '@/features/import/importer'
import {
  useFreeRemaining,
  useIsPremium,
} from '@/features/premium/useEntitlement'
import { useFormatters } from '@/i18n'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import type { CleaningStarter } from '@/navigation/useStartCleaning'

interface FileListActionsProps {
  items: ImportItem[]
  starter: CleaningStarter
}

/** The buttons of the sheet for several files. */
export function FileListActions({
  items,
  starter,
}: FileListActionsProps): ReactElement {
  const { t } = useTranslation(['importAudio', 'common'])
  const { library } = useAppStores()
  const { formatFailure } = useFormatters()
  const closeScreen = useCloseScreen()
  const isPremium = useIsPremium()
  const freeRemaining = useFreeRemaining()
  const noisyIds = useStore(
    library.store,
    useShallow(({ recordings }) =>
      items
        .map((item) => item.recordingId)
        .filter((id) => recordings[id]?.status === 'ready_to_clean')
    )
  )
  const isImporting = useStore(library.store, ({ recordings }) =>
    items.some(
      ({ recordingId, rejection }) =>
        !(
          rejection ??
          recordings[recordingId]?.analysis ??
          recordings[recordingId]?.failure
        )
    )
  )

  async function cleanNoisyRecordings(): Promise<void> {
    for (const recordingId of noisyIds) {
      if (!(await starter.startCleaning(recordingId))) return
    }
    if (!isImporting) closeScreen()
  }

  if (noisyIds.length === 0) {
    return isImporting ? (
      <Button
        variant="outline"
        label={t('continueInLibrary')}
        onPress={closeScreen}
      />
    ) : (
      <Button label={t('common:done')} onPress={closeScreen} />
    )
  }
  return (
    <>
      {starter.failure && (
        <Notice tone="error" message={formatFailure(starter.failure)} />
      )}
      <Button
        label={t('cleanNoisy', { count: noisyIds.length })}
        icon="sparkles"
        isLoading={starter.isStarting}
        onPress={() => void cleanNoisyRecordings()}
      />
      {!isPremium && (
        <Typography variant="label" isMuted isCentered>
          {t('freeRemaining', { count: freeRemaining })}
        </Typography>
      )}
    </>
  )
}
