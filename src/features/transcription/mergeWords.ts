import type { RecognizedSegment } from '@/services/speech'
import type { Segment } from './transcript'
import {
  collapseWhitespace,
  findWords,
  getSeparator,
  getTextWidth,
  splitAtLineBreaks,
} from './words'

/** `text` starts with the space that separates it from the previous word, if any. */
export type TimedWord = Segment

/** Slow speech, so that an estimated end does not invent a pause. */
const ESTIMATED_MS_PER_COLUMN = 90
const MIN_ESTIMATED_DURATION_MS = 400

/** How many of the preceding words a result is checked against. */
export const RECENT_WORD_COUNT = 40

/** Gives each result a positive duration, estimating absent and invalid times. */
function repairTimes(results: RecognizedSegment[]): Segment[] {
  const repairedResults: Segment[] = []
  results.forEach(({ text, startMs: reportedStartMs, endMs }, index) => {
    if (endMs !== null && endMs > reportedStartMs) {
      repairedResults.push({ text, startMs: reportedStartMs, endMs })
      return
    }
    const previous = repairedResults.at(-1)
    const startMs =
      previous && reportedStartMs <= previous.startMs
        ? previous.endMs
        : reportedStartMs
    const estimatedEndMs =
      startMs +
      Math.max(
        MIN_ESTIMATED_DURATION_MS,
        ESTIMATED_MS_PER_COLUMN * getTextWidth(text)
      )
    const nextStartMs = results[index + 1]?.startMs ?? Infinity
    repairedResults.push({
      text,
      startMs,
      endMs:
        nextStartMs > startMs
          ? Math.min(nextStartMs, estimatedEndMs)
          : estimatedEndMs,
    })
  })
  return repairedResults
}

/** Shares a phrase's duration among its words, by their length. */
function splitPhrase({ text, startMs, endMs }: Segment): TimedWord[] {
  const msPerCharacter = (endMs - startMs) / text.length
  let offset = 0
  return splitAtLineBreaks(text).map((piece) => {
    const wordStartMs = startMs + offset * msPerCharacter
    offset += piece.length
    return {
      text: piece,
      startMs: wordStartMs,
      endMs: startMs + offset * msPerCharacter,
    }
  })
}

function getKey({ text }: TimedWord): string {
  return findWords(text)
    .map(({ key }) => key)
    .join('')
}

/** Drops the leading words of `phrase` that were already heard during it. */
function getNewWords(phrase: Segment, recentWords: TimedWord[]): TimedWord[] {
  const words = splitPhrase(phrase)
  const overlappedKeys = recentWords
    .filter(({ startMs, endMs }) => {
      const middleMs = (startMs + endMs) / 2
      return middleMs > phrase.startMs && middleMs < phrase.endMs
    })
    .map(getKey)
  if (overlappedKeys.length === 0) return words

  let searchIndex = 0
  const firstNewIndex = words.findIndex((word) => {
    searchIndex = overlappedKeys.indexOf(getKey(word), searchIndex) + 1
    return searchIndex === 0
  })
  return firstNewIndex < 0 ? [] : words.slice(firstNewIndex)
}

/**
 * Turns one chunk's `results` into words, in the recognizer's order. A word is
 * dropped only when it repeats both the text and the time of an earlier one,
 * from `results` or from `previousWords`.
 */
export function mergeWords(
  previousWords: TimedWord[],
  results: RecognizedSegment[]
): TimedWord[] {
  const phrases = repairTimes(
    results
      .map((result) => ({ ...result, text: collapseWhitespace(result.text) }))
      .filter(({ text }) => text !== '')
  )
  const words = [...previousWords]
  for (const phrase of phrases) {
    const [first, ...rest] = getNewWords(
      phrase,
      words.slice(-RECENT_WORD_COUNT)
    )
    if (!first) continue
    const text = first.text.trimStart()
    const separator = getSeparator(words.at(-1)?.text ?? '', text)
    words.push({ ...first, text: separator + text }, ...rest)
  }
  return words.slice(previousWords.length)
}
