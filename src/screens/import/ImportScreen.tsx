import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Sheet } from '@/components/Sheet'
import { useAppStores } from '@/features/appStoresContext'
import { useRecording } from '@/features/recordings/useRecording'
import { joinDetails, useFormatters } from '@/i18n'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { useStartCleaning } from '@/navigation/useStartCleaning'
import { FileActions } from './FileActions'
import { FileListActions } from './FileListActions'
import { FileList } from './FileList'
import { FileStatus } from './FileStatus'

/** Closing it lets the imports continue in the library. */
export function ImportScreen(): ReactElement | null {
  const { t } = useTranslation('importAudio')
  const { importer } = useAppStores()
  const { formatChannels, formatDuration, formatSampleRate, formatTitle } =
    useFormatters()
  const closeScreen = useCloseScreen()
  const starter = useStartCleaning()
  const items = useStore(importer.store, (state) => state.items)
  const recording = useRecording(items[0]?.recordingId)
  const isEmpty = items.length === 0

  useEffect(() => importer.clearItems, [importer])
  useEffect(() => {
    if (isEmpty) closeScreen()
  }, [isEmpty, closeScreen])

  if (isEmpty) return null
  if (items.length > 1) {
    return (
      <Sheet
        title={t('fileCount', { count: items.length })}
        footer={<FileListActions items={items} starter={starter} />}
      >
        <FileList items={items} />
      </Sheet>
    )
  }

  const [item] = items
  const subtitle = recording?.sampleRate
    ? joinDetails(
        recording.durationSec > 0 && formatDuration(recording.durationSec),
        formatSampleRate(recording.sampleRate),
        formatChannels(recording.channels)
      )
    : undefined
  return (
    <Sheet
      title={formatTitle(item.title)}
      subtitle={subtitle}
      footer={<FileActions item={item} starter={starter} />}
    >
      <FileStatus item={item} />
    </Sheet>
  )
}
