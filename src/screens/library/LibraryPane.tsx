import { useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { Screen } from '@/components/Screen'
import { useAppStores } from '@/features/appStoresContext'
import { EmptyLibrary } from './EmptyLibrary'
import { ImportBar } from './ImportBar'
import { LibraryHeader } from './LibraryHeader'
import { LoadingLibrary } from './LoadingLibrary'
import { RecordingList } from './RecordingList'
import { UnreadableLibrary } from './UnreadableLibrary'

interface LibraryPaneProps {
  /** The recording that is open beside the library. */
  openRecordingId?: string
}

export function LibraryPane({
  openRecordingId,
}: LibraryPaneProps): ReactElement {
  const { launchStore, library } = useAppStores()
  const status = useStore(launchStore, (state) => state.status)
  const isEmpty = useStore(
    library.store,
    ({ recordingIds }) => recordingIds.length === 0
  )
  const [barHeight, setBarHeight] = useState(0)
  const isReady = status === 'ready'

  return (
    <Screen>
      <LibraryHeader hasSettings={isReady} hasSearch={isReady && !isEmpty} />
      {status === 'loading' && <LoadingLibrary />}
      {status === 'unreadable' && <UnreadableLibrary />}
      {isReady && isEmpty && <EmptyLibrary bottomInset={barHeight} />}
      {isReady && !isEmpty && (
        <RecordingList
          openRecordingId={openRecordingId}
          bottomInset={barHeight}
        />
      )}
      {isReady && <ImportBar onHeightChange={setBarHeight} />}
    </Screen>
  )
}
