import { useCallback, useMemo, useState } from 'react'
import type { Segment } from '@/features/transcription/transcript'
import {
  buildSearchIndex,
  findMatches,
  type SearchResult,
} from '@/features/transcription/transcriptSearch'
import { useAsyncResult } from './useAsyncResult'

export interface TranscriptSearch {
  isOpen: boolean
  query: string
  result: SearchResult | null
  /** `null` without a match. */
  matchIndex: number | null
  openSearch(): void
  closeSearch(): void
  setQuery(query: string): void
  /** Moves by one match, and wraps around at both ends. */
  stepMatch(direction: 1 | -1): void
}

export function useTranscriptSearch(
  segments: Segment[] | undefined
): TranscriptSearch {
  const [state, setState] = useState<{
    query: string
    matchIndex: number
  } | null>(null)
  const isOpen = state !== null && segments !== undefined
  const query = state?.query ?? ''
  const index = useAsyncResult(
    useCallback(
      () => (isOpen ? buildSearchIndex(segments) : null),
      [isOpen, segments]
    )
  )
  const result = useMemo(
    () => index && findMatches(index, query),
    [index, query]
  )
  const matchCount = result?.matchOffsets.length ?? 0
  // The other version may have fewer matches.
  const matchIndex =
    state && matchCount > 0 ? Math.min(state.matchIndex, matchCount - 1) : null

  return {
    isOpen,
    query,
    result,
    matchIndex,
    openSearch: () => setState({ query: '', matchIndex: 0 }),
    closeSearch: () => setState(null),
    setQuery: (text) => setState({ query: text, matchIndex: 0 }),
    stepMatch(direction) {
      if (matchIndex === null) return
      setState({
        query,
        matchIndex: (matchIndex + direction + matchCount) % matchCount,
      })
    },
  }
}
