import type { TimedWord } from './mergeWords'
import { fitsSubtitle } from './subtitleLines'
import type { Segment } from './transcript'
import { getTextWidth } from './words'

export const MAX_SEGMENT_DURATION_MS = 7000
export const LONG_PAUSE_MS = 1000

/** A shorter segment is extended into the following pause, to be readable. */
const MIN_SEGMENT_DURATION_MS = 800

/** A narrower sentence, or an abbreviation such as "Dr.", joins the next. */
const MIN_SENTENCE_WIDTH = 16

const SENTENCE_END_PATTERN = /[.?!…。？！؟।]["”»」)\s]*$/
const ABBREVIATION_PATTERN = /(^|[\s.])(\p{Lu}|Dr|Mr|Mrs|Ms|Mme|St)\.$/u
const CLAUSE_END_PATTERN = /[.?!…。？！,;:，、；：،]["”»」)\s]*$/
const SPOKEN_PATTERN = /[\p{L}\p{N}]/u

/** What a break is worth, in milliseconds of pause. */
const PUNCTUATION_SCORE = 400
const BALANCE_SCORE = 1000

export interface TimeRange {
  startMs: number
  endMs: number
}

function joinWords(words: TimedWord[]): Segment {
  return {
    startMs: words[0].startMs,
    endMs: words[words.length - 1].endMs,
    text: words
      .map(({ text }) => text)
      .join('')
      .trim(),
  }
}

/** Attaches separately reported punctuation to the word before it. */
function attachPunctuation(words: TimedWord[]): TimedWord[] {
  const attachedWords: TimedWord[] = []
  for (const word of words) {
    const previous = attachedWords.at(-1)
    if (previous && !SPOKEN_PATTERN.test(word.text)) previous.text += word.text
    else attachedWords.push({ ...word })
  }
  return attachedWords
}

function endsSentence(words: TimedWord[]): boolean {
  const { text } = words[words.length - 1]
  return (
    SENTENCE_END_PATTERN.test(text) &&
    !ABBREVIATION_PATTERN.test(text) &&
    getTextWidth(joinWords(words).text) >= MIN_SENTENCE_WIDTH
  )
}

function splitSentences(words: TimedWord[]): TimedWord[][] {
  const sentences: TimedWord[][] = []
  let sentence: TimedWord[] = []
  words.forEach((word, index) => {
    sentence.push(word)
    const pauseMs = (words[index + 1]?.startMs ?? Infinity) - word.endMs
    if (pauseMs >= LONG_PAUSE_MS || endsSentence(sentence)) {
      sentences.push(sentence)
      sentence = []
    }
  })
  return sentences
}

/** Prefers a pause, punctuation and the middle of `words`. */
function findBreakIndex(words: TimedWord[]): number {
  const scores = words.slice(1).map((word, previousIndex) => {
    const previous = words[previousIndex]
    const fraction = (previousIndex + 1) / words.length
    return (
      Math.max(0, word.startMs - previous.endMs) +
      (CLAUSE_END_PATTERN.test(previous.text) ? PUNCTUATION_SCORE : 0) +
      BALANCE_SCORE * Math.min(fraction, 1 - fraction)
    )
  })
  return scores.indexOf(Math.max(...scores)) + 1
}

function splitToFit(words: TimedWord[]): Segment[] {
  const segment = joinWords(words)
  const isBrief = segment.endMs - segment.startMs <= MAX_SEGMENT_DURATION_MS
  if (words.length === 1 || (isBrief && fitsSubtitle(segment.text))) {
    return [segment]
  }
  const breakIndex = findBreakIndex(words)
  return [
    ...splitToFit(words.slice(0, breakIndex)),
    ...splitToFit(words.slice(breakIndex)),
  ]
}

/** Makes the times whole, increasing and free of overlap. */
function constrainTimes(segments: Segment[], bounds: TimeRange): Segment[] {
  let previousEndMs = Math.ceil(bounds.startMs)
  return segments.map((segment, index) => {
    const startMs = Math.max(
      previousEndMs,
      Math.round(Math.min(segment.startMs, bounds.endMs - 1))
    )
    const endMs = Math.min(
      Math.max(segment.endMs, startMs + MIN_SEGMENT_DURATION_MS),
      startMs + MAX_SEGMENT_DURATION_MS,
      segments[index + 1]?.startMs ?? Infinity,
      bounds.endMs
    )
    previousEndMs = Math.max(startMs + 1, Math.round(endMs))
    return { startMs, endMs: previousEndMs, text: segment.text }
  })
}

/**
 * Groups `words` into subtitles within `bounds`: at most 7 s and two lines
 * each, and never across a long pause.
 */
export function groupWords(words: TimedWord[], bounds: TimeRange): Segment[] {
  const sentences = splitSentences(attachPunctuation(words))
  return constrainTimes(sentences.flatMap(splitToFit), bounds)
}
