import { FlashList, type FlashListRef } from '@shopify/flash-list'
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import {
  Keyboard,
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { useAppStores } from '@/features/appStoresContext'
import {
  findRowIndex,
  type TranscriptRow,
} from '@/features/transcription/transcriptRows'
import { createStyles, radius, sizes, spacing } from '@/theme'
import { useKeyboardHeight } from './useKeyboardHeight'
import { useListScroll } from './useListScroll'

/** A taller header holds the player, which following must not scroll away. */
const MAX_PASSED_HEADER_HEIGHT = 220

const FOLLOW_BUTTON_CLEARANCE = sizes.touchTarget + spacing.sm

interface TranscriptListProps {
  rows: TranscriptRow[]
  /** Changes when `rows` are replaced, but not when they grow. */
  contentKey: string
  /** A match or difference to show. While it is set, playback is not followed. */
  focus: { key: string; timeMs: number | null } | null
  /** From top to bottom. `toolbar` sticks to the top once `header` has scrolled away. */
  header: ReactNode
  toolbar: ReactNode
  notices: ReactNode
  footer: ReactNode
  bottomInset: number
  renderRow(row: TranscriptRow, isCurrent: boolean): ReactElement
}

/** The virtualized text. It follows playback until the user scrolls. */
export function TranscriptList({
  rows,
  contentKey,
  focus,
  header,
  toolbar,
  notices,
  footer,
  bottomInset,
  renderRow,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation('transcript')
  const styles = useStyles()
  const keyboardHeight = useKeyboardHeight()
  // Android's keyboard height leaves out the navigation bar below it.
  const coveredHeight = Math.max(
    bottomInset,
    keyboardHeight + useSafeAreaInsets().bottom
  )
  const { player } = useAppStores()
  const currentIndex = useStore(player.store, ({ positionSec }) =>
    findRowIndex(rows, 1000 * positionSec)
  )
  const isPlaying = useStore(player.store, (state) => state.isPlaying)
  const seekCount = useStore(player.store, (state) => state.seekCount)

  const listRef = useRef<FlashListRef<TranscriptRow>>(null)
  const [isLoaded, setIsLoaded] = useState(false)
  const [headerHeight, setHeaderHeight] = useState(0)
  const [toolbarHeight, setToolbarHeight] = useState(0)
  const [isPastHeader, setIsPastHeader] = useState(false)
  const scroll = useListScroll(listRef, rows, contentKey, {
    top: toolbarHeight,
    bottom: coveredHeight,
  })
  const isToolbarPinned = !header || headerHeight === 0 || isPastHeader

  // A seek changes `seekCount`, and so resumes following.
  const [scrolledAtSeekCount, setScrolledAtSeekCount] = useState<number | null>(
    null
  )
  const isFollowing = scrolledAtSeekCount !== seekCount

  const canFollow =
    !focus &&
    rows.length > 0 &&
    (isPastHeader || headerHeight <= MAX_PASSED_HEADER_HEIGHT)

  const followPlayback = useEffectEvent(() => {
    // While paused, the cards and notices above the text stay in view.
    const isAtRest =
      !isPlaying && !isPastHeader && (headerHeight > 0 || currentIndex <= 0)
    if (isFollowing && canFollow && !isAtRest) {
      scroll.revealRow(Math.max(0, currentIndex))
    }
  })
  const playbackKey = `${seekCount}/${isPlaying && currentIndex}`
  useEffect(() => {
    if (isLoaded) followPlayback()
  }, [isLoaded, playbackKey, isFollowing])

  const revealFocus = useEffectEvent(() => {
    if (!focus || focus.timeMs === null) return
    scroll.jumpToRow(Math.max(0, findRowIndex(rows, focus.timeMs)))
  })
  useEffect(
    () => revealFocus(),
    [focus?.key, focus?.timeMs, toolbarHeight, coveredHeight]
  )

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { y } = nativeEvent.contentOffset
    setIsPastHeader(y > headerHeight)
    // A screen reader, a keyboard or a mouse wheel scrolls without a drag.
    if (scroll.trackScroll(y) && !scroll.isRowVisible(currentIndex)) {
      setScrolledAtSeekCount(seekCount)
    }
  }

  function handleHeaderLayout({ nativeEvent }: LayoutChangeEvent): void {
    setHeaderHeight(nativeEvent.layout.height)
    setIsPastHeader(scroll.getScrollOffset() > nativeEvent.layout.height)
  }

  function handleDragStart(): void {
    Keyboard.dismiss()
    scroll.handleDragStart()
    setScrolledAtSeekCount(seekCount)
  }

  const measuredToolbar = (
    <View
      style={isToolbarPinned && styles.pinned}
      onLayout={({ nativeEvent }) =>
        setToolbarHeight(nativeEvent.layout.height)
      }
    >
      {toolbar}
    </View>
  )

  return (
    <View style={styles.container}>
      {isToolbarPinned && measuredToolbar}
      <FlashList
        ref={listRef}
        testID="transcript-list"
        data={rows}
        keyExtractor={(_, index) => String(index)}
        renderItem={({ item, index }) =>
          renderRow(item, index === currentIndex)
        }
        ListHeaderComponent={
          <>
            <View onLayout={handleHeaderLayout}>{header}</View>
            {isToolbarPinned ? (
              <View style={{ height: toolbarHeight }} />
            ) : (
              measuredToolbar
            )}
            {notices}
          </>
        }
        ListFooterComponent={
          <View
            style={{
              paddingBottom:
                coveredHeight + (rows.length > 0 ? FOLLOW_BUTTON_CLEARANCE : 0),
            }}
          >
            {footer}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        onCommitLayoutEffect={() => setIsLoaded(rows.length > 0 || isLoaded)}
        onScroll={handleScroll}
        onScrollBeginDrag={handleDragStart}
      />
      {isPlaying && canFollow && !isFollowing && (
        <Button
          size="small"
          variant="outline"
          icon="locate-fixed"
          label={t('follow')}
          style={[styles.followButton, { bottom: bottomInset }]}
          onPress={() => setScrolledAtSeekCount(null)}
        />
      )}
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  container: { flex: 1 },
  pinned: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: theme.surface.background,
  },
  followButton: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.round,
    boxShadow: theme.shadow.floating,
  },
}))
