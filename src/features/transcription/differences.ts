import { alignWords, type AlignedWord, type WordPair } from './alignWords'
import { createTimeSlicer, mapInSlices } from './timeSlicer'
import type { Segment, TranscriptVersion } from './transcript'
import { findWords, getSeparator, type TextRange } from './words'

/** A run of words on which the transcripts disagree. Neither side is "right". */
export interface Difference {
  /** When its first and its last word start. */
  timeMs: number
  lastWordMs: number
  /** Each side's words, up to two segments of them; empty where it has none. */
  excerpts: Record<TranscriptVersion, string>
}

export interface DifferenceRange extends TextRange {
  differenceIndex: number
}

export interface Comparison {
  differences: Difference[]
  /** The differing parts of each segment's text, by segment index. */
  ranges: Record<TranscriptVersion, Map<number, DifferenceRange[]>>
}

interface Word extends AlignedWord, TextRange {
  segmentIndex: number
}

interface Side {
  segments: Segment[]
  words: Word[]
  ranges: Map<number, DifferenceRange[]>
}

const EXCERPT_SEGMENT_COUNT = 2

async function createSide(segments: Segment[]): Promise<Side> {
  const words: Word[] = []
  await mapInSlices(segments, ({ text, startMs, endMs }, segmentIndex) => {
    for (const { key, start, end } of findWords(text)) {
      const timeMs = startMs + ((endMs - startMs) * start) / text.length
      words.push({ key, start, end, timeMs, segmentIndex })
    }
  })
  return { segments, words, ranges: new Map() }
}

/** Marks the words from `startIndex` up to `endIndex`, and returns their excerpt. */
function markWords(
  { segments, words, ranges }: Side,
  startIndex: number,
  endIndex: number,
  differenceIndex: number
): string {
  const texts: string[] = []
  let start = words[startIndex]?.start
  for (let index = startIndex; index < endIndex; index++) {
    const { segmentIndex, end } = words[index]
    const next = index + 1 < endIndex ? words[index + 1] : undefined
    if (next?.segmentIndex === segmentIndex) continue
    ranges.set(segmentIndex, [
      ...(ranges.get(segmentIndex) ?? []),
      { start, end, differenceIndex },
    ])
    texts.push(segments[segmentIndex].text.slice(start, end))
    if (next) start = next.start
  }
  return texts
    .slice(0, EXCERPT_SEGMENT_COUNT)
    .reduce((excerpt, text) => excerpt + getSeparator(excerpt, text) + text, '')
    .trim()
}

/** Finds the words that differ, ignoring case and punctuation, in time slices. */
export async function compareTranscripts(
  originalSegments: Segment[],
  cleanedSegments: Segment[]
): Promise<Comparison> {
  const original = await createSide(originalSegments)
  const cleaned = await createSide(cleanedSegments)
  const pairs = await alignWords(original.words, cleaned.words)
  const finalPair: WordPair = [original.words.length, cleaned.words.length]
  pairs.push(finalPair)

  const slicer = createTimeSlicer()
  const differences: Difference[] = []
  let originalStart = 0
  let cleanedStart = 0
  for (const [originalEnd, cleanedEnd] of pairs) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop()
    if (originalStart < originalEnd || cleanedStart < cleanedEnd) {
      const index = differences.length
      const timesMs = [
        original.words.slice(originalStart, originalEnd),
        cleaned.words.slice(cleanedStart, cleanedEnd),
      ]
        .filter((words) => words.length > 0)
        .flatMap((words) => [words[0].timeMs, words[words.length - 1].timeMs])
      differences.push({
        timeMs: Math.min(...timesMs),
        lastWordMs: Math.max(...timesMs),
        excerpts: {
          original: markWords(original, originalStart, originalEnd, index),
          cleaned: markWords(cleaned, cleanedStart, cleanedEnd, index),
        },
      })
    }
    originalStart = originalEnd + 1
    cleanedStart = cleanedEnd + 1
  }
  return {
    differences,
    ranges: { original: original.ranges, cleaned: cleaned.ranges },
  }
}
