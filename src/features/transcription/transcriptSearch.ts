import { findLastIndexAtMost } from './binarySearch'
import { normalizeSearchQuery, normalizeSearchText } from './searchText'
import { mapInSlices } from './timeSlicer'
import type { Segment } from './transcript'
import { getSeparator, type TextRange } from './words'

/** A transcript as one normalized string, so that a phrase can span segments. */
export interface SearchIndex {
  segments: Segment[]
  text: string
  /** Where each segment starts in `text`. */
  segmentOffsets: number[]
}

export interface SearchResult {
  index: SearchIndex
  /** Where each match starts in `index.text`. */
  matchOffsets: number[]
  matchLength: number
}

export interface MatchRange extends TextRange {
  matchIndex: number
}

export async function buildSearchIndex(
  segments: Segment[]
): Promise<SearchIndex> {
  const segmentOffsets: number[] = []
  let offset = 0
  const texts = await mapInSlices(segments, ({ text }, index) => {
    const separator = getSeparator(text, segments[index + 1]?.text ?? '')
    const normalizedText = normalizeSearchText(text) + separator
    segmentOffsets.push(offset)
    offset += normalizedText.length
    return normalizedText
  })
  return { segments, text: texts.join(''), segmentOffsets }
}

export function findMatches(index: SearchIndex, query: string): SearchResult {
  const pattern = normalizeSearchQuery(query)
  const matchOffsets: number[] = []
  let offset = pattern === '' ? -1 : index.text.indexOf(pattern)
  while (offset >= 0) {
    matchOffsets.push(offset)
    offset = index.text.indexOf(pattern, offset + pattern.length)
  }
  return { index, matchOffsets, matchLength: pattern.length }
}

/** Returns the segment in which the match at `matchIndex` starts. */
export function getMatchSegment(
  { index, matchOffsets }: SearchResult,
  matchIndex: number
): Segment {
  const offset = matchOffsets[matchIndex]
  return index.segments[
    findLastIndexAtMost(index.segmentOffsets, offset, Number)
  ]
}

/** Returns the range in `text` that each normalized code unit came from. */
function traceOffsets(text: string): TextRange[] {
  const ranges: TextRange[] = []
  let start = 0
  for (const character of text) {
    const range = { start, end: start + character.length }
    const unitCount = normalizeSearchText(character).length
    // A combining accent belongs to the letter before it.
    const previous = ranges.at(-1)
    if (unitCount === 0 && previous) previous.end = range.end
    ranges.push(...Array<TextRange>(unitCount).fill(range))
    start = range.end
  }
  return ranges
}

/** Returns the parts of one segment's text that match. */
export function getMatchRanges(
  { index, matchOffsets, matchLength }: SearchResult,
  segmentIndex: number
): MatchRange[] {
  const startOffset = index.segmentOffsets[segmentIndex]
  const endOffset = index.segmentOffsets[segmentIndex + 1] ?? index.text.length
  const firstMatchIndex =
    findLastIndexAtMost(matchOffsets, startOffset - matchLength, Number) + 1
  const lastMatchIndex = findLastIndexAtMost(
    matchOffsets,
    endOffset - 1,
    Number
  )
  if (firstMatchIndex > lastMatchIndex) return []

  const sourceRanges = traceOffsets(index.segments[segmentIndex].text)
  return matchOffsets
    .slice(firstMatchIndex, lastMatchIndex + 1)
    .flatMap((matchOffset, position) => {
      const offset = matchOffset - startOffset
      const covered = sourceRanges.slice(
        Math.max(0, offset),
        offset + matchLength
      )
      if (covered.length === 0) return []
      return {
        start: covered[0].start,
        end: covered[covered.length - 1].end,
        matchIndex: firstMatchIndex + position,
      }
    })
}
