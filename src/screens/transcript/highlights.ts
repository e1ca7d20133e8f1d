import type { TranscriptVersion } from '@/features/transcription/transcript'
import type { RowCell } from '@/features/transcription/transcriptRows'
import { getMatchRanges } from '@/features/transcription/transcriptSearch'
import type { TextRange } from '@/features/transcription/words'
import type { Differences } from './useDifferences'
import type { TranscriptSearch } from './useTranscriptSearch'

export interface Highlight extends TextRange {
  kind: 'difference' | 'currentDifference' | 'match' | 'currentMatch'
}

/** Returns the search matches in `cell` while the search is open, else its differences. */
export function getHighlights(
  version: TranscriptVersion,
  { segment, segmentIndex }: RowCell,
  { isOpen, result, matchIndex }: TranscriptSearch,
  { comparison, differenceIndex }: Differences
): Highlight[] {
  if (isOpen) {
    // Side by side, only the selected version is searched.
    if (result?.index.segments[segmentIndex] !== segment) return []
    return getMatchRanges(result, segmentIndex).map((range) => ({
      ...range,
      kind: range.matchIndex === matchIndex ? 'currentMatch' : 'match',
    }))
  }
  return (comparison?.ranges[version].get(segmentIndex) ?? []).map((range) => ({
    ...range,
    kind:
      range.differenceIndex === differenceIndex
        ? 'currentDifference'
        : 'difference',
  }))
}
