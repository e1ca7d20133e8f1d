import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react'
import { useTranslation } from 'react-i18next'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { useStore } from 'zustand'
import { EmptyState } from '@/components/EmptyState'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useAppStores } from '@/features/appStoresContext'
import { useLibrarySearch } from '@/features/search/useLibrarySearch'
import { useLibraryViewStore } from './libraryView'
import { RecordingRow } from './RecordingRow'
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice'

interface RecordingListProps {
  openRecordingId: string | undefined
  bottomInset: number
}

/** Holds only ids; each row follows its own recording. */
export function RecordingList({
  openRecordingId,
  bottomInset,
}: RecordingListProps): ReactElement {
  const { t } = useTranslation('library')
  const viewStore = useLibraryViewStore()
  const query = useStore(viewStore, (view) => view.query)
  const allIds = useStore(
    useAppStores().library.store,
    ({ recordingIds }) => recordingIds
  )
  const searchResult = useLibrarySearch(query)
  const recordingIds = searchResult?.recordingIds ?? allIds
  useAnnouncement(
    searchResult && t('search.resultCount', { count: recordingIds.length })
  )

  const listRef = useRef<FlashListRef<string>>(null)
  const [initialIndex] = useState(
    () => (query === '' && viewStore.getState().firstVisibleIndex) || undefined
  )
  useEffect(
    () =>
      viewStore.subscribe((view, previousView) => {
        if (view.query !== previousView.query) listRef.current?.scrollToTop()
      }),
    [viewStore]
  )

  const swipedRow = useRef<SwipeableMethods | null>(null)
  const setSwipedRow = useCallback((row: SwipeableMethods | null) => {
    if (swipedRow.current !== row) swipedRow.current?.close()
    swipedRow.current = row
  }, [])

  return (
    <FlashList
      ref={listRef}
      data={recordingIds}
      keyExtractor={(recordingId) => recordingId}
      renderItem={({ item: recordingId }) => (
        <RecordingRow
          recordingId={recordingId}
          isSelected={recordingId === openRecordingId}
          isTranscriptMatch={
            searchResult?.transcriptMatchIds.has(recordingId) ?? false
          }
          onSwipe={setSwipedRow}
        />
      )}
      ListHeaderComponent={UnreadableRecordsNotice}
      ListEmptyComponent={
        <EmptyState
          icon="search-x"
          title={t('search.emptyTitle')}
          message={t('search.emptyMessage', { query: query.trim() })}
        />
      }
      contentContainerStyle={{ paddingBottom: bottomInset }}
      initialScrollIndex={initialIndex}
      // A new recording must come into view at the top, not stay above it.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => setSwipedRow(null)}
      onScroll={() =>
        viewStore.setState({
          firstVisibleIndex: listRef.current?.getFirstVisibleIndex() ?? 0,
        })
      }
    />
  )
}
