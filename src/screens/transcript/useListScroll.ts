import type { FlashListRef } from '@shopify/flash-list'
import { useEffect, useEffectEvent, useRef, type RefObject } from 'react'
import { useReducedMotion } from 'react-native-reanimated'
import {
  findRowIndex,
  type TranscriptRow,
} from '@/features/transcription/transcriptRows'

/** Scroll events this soon after a programmatic scroll are caused by it. */
const SETTLE_DURATION_MS = 700

/** The previous row stays in view, as context, if it takes at most this share. */
const MAX_CONTEXT_SHARE = 0.35

/** The parts of the list that the toolbar and the floating bar cover. */
export interface ListInsets {
  top: number
  bottom: number
}

/** The first visible row, by time, so that it can be found in other rows. */
interface ReadingPosition {
  timeMs: number
  /** The distance from the toolbar to the row's top edge. */
  offset: number
}

export interface ListScroll {
  getScrollOffset(): number
  isRowVisible(index: number): boolean
  /** Scrolls unless the whole row is visible already. */
  revealRow(index: number): void
  /** Puts the row near the top at once. */
  jumpToRow(index: number): void
  /** Notes the reading position. Returns false where a scroll was programmatic. */
  trackScroll(scrollOffset: number): boolean
  /** The user's finger ends any programmatic scroll. */
  handleDragStart(): void
}

/** Scrolls the list, and restores the reading position when `contentKey` changes. */
export function useListScroll(
  listRef: RefObject<FlashListRef<TranscriptRow> | null>,
  rows: TranscriptRow[],
  contentKey: string,
  { top, bottom }: ListInsets
): ListScroll {
  const isMotionReduced = useReducedMotion()
  const readingPositionRef = useRef<ReadingPosition | null>(null)
  const settleDeadlineRef = useRef(0)
  // FlashList's own offset is wrong by the header's height until the first scroll.
  const scrollOffsetRef = useRef(0)

  function getVisibleHeight(): number {
    return (listRef.current?.getWindowSize().height ?? 0) - top - bottom
  }

  function measureRow(
    index: number
  ): { offset: number; height: number } | null {
    const list = listRef.current
    const layout = list?.getLayout(index)
    if (!list || !layout) return null
    const y = list.getFirstItemOffset() + layout.y - scrollOffsetRef.current
    return { offset: y - top, height: layout.height }
  }

  function isRowVisible(index: number): boolean {
    const row = measureRow(index)
    return (
      !!row && row.offset >= -1 && row.offset + row.height <= getVisibleHeight()
    )
  }

  function setReadingPosition(index: number, offset: number): void {
    const { startMs, endMs } = rows[index]
    readingPositionRef.current = { timeMs: (startMs + endMs) / 2, offset }
  }

  function scrollToRow(index: number, offset: number, animated: boolean): void {
    settleDeadlineRef.current = Date.now() + SETTLE_DURATION_MS
    void listRef.current?.scrollToIndex({
      index,
      viewOffset: -top - offset,
      animated,
    })
  }

  function showRow(index: number, animated: boolean): void {
    if (!rows[index]) return
    const contextHeight = index > 0 ? (measureRow(index - 1)?.height ?? 0) : 0
    const offset =
      contextHeight <= MAX_CONTEXT_SHARE * getVisibleHeight()
        ? contextHeight
        : 0
    setReadingPosition(index, offset)
    scrollToRow(index, offset, animated)
  }

  const restoreReadingPosition = useEffectEvent(() => {
    const position = readingPositionRef.current
    if (!position || rows.length === 0) return
    scrollToRow(
      Math.max(0, findRowIndex(rows, position.timeMs)),
      position.offset,
      false
    )
  })
  useEffect(() => restoreReadingPosition(), [contentKey])

  return {
    isRowVisible,

    revealRow(index) {
      if (!isRowVisible(index)) showRow(index, !isMotionReduced)
    },

    jumpToRow: (index) => showRow(index, false),

    getScrollOffset: () => scrollOffsetRef.current,

    trackScroll(scrollOffset) {
      scrollOffsetRef.current = scrollOffset
      const list = listRef.current
      if (!list || rows.length === 0) return false
      if (Date.now() < settleDeadlineRef.current) return false
      let index = Math.max(0, list.getFirstVisibleIndex())
      while (index < rows.length - 1 && (measureRow(index)?.offset ?? 0) < 0)
        index++
      const offset = measureRow(index)?.offset ?? 0
      // Above the first row there is no position to keep.
      if (index === 0 || !rows[index]) readingPositionRef.current = null
      else setReadingPosition(index, offset)
      return true
    },

    handleDragStart() {
      settleDeadlineRef.current = 0
    },
  }
}
