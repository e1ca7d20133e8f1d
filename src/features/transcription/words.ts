/**
 * Scripts written without spaces: Thai, Lao, Myanmar, Khmer, kana and Han.
 * Hermes has no `Intl.Segmenter`, so each of their characters counts as a word.
 */
const UNSPACED =
  '\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff\\u3040-\\u30ff\\u3400-\\u9fff\\uf900-\\ufaff'
const FULLWIDTH_PUNCTUATION = '\\u3000-\\u303f\\uff01-\\uff65'

const LETTER = `(?:(?![${UNSPACED}])[\\p{L}\\p{M}\\p{N}])`

/** Apostrophes and the separators of "3,000" or "U.S." stay inside a word. */
const WORD_PATTERN = new RegExp(
  `[${UNSPACED}]\\p{M}*|${LETTER}+(?:['’.,]${LETTER}+)*`,
  'gu'
)
const INNER_PUNCTUATION_PATTERN = /['’.,]/g

/** A word with its preceding whitespace and adjoining punctuation. */
const PIECE_PATTERN = new RegExp(
  `\\s*(?:[\\p{Ps}\\p{Pi}]*[${UNSPACED}]\\p{M}*[\\p{Pe}\\p{Pf}\\p{Po}]*|(?:[«¿¡]\\s)?[^\\s${UNSPACED}]+(?:\\s[?!:;»]+(?!\\S))*)`,
  'gu'
)

const UNSPACED_PATTERN = new RegExp(`[${UNSPACED}${FULLWIDTH_PUNCTUATION}]`)
const CLOSING_PUNCTUATION_PATTERN = /^[.,!?:;…)]+(\s|$)/
const WIDE_CHARACTER_PATTERN =
  /[\u3000-\u9fff\uac00-\ud7af\uf900-\ufaff\uff01-\uff60]/g

/** Offsets in UTF-16 code units; `end` is exclusive. */
export interface TextRange {
  start: number
  end: number
}

export interface WordRange extends TextRange {
  /** Equal for words that differ only in case or punctuation. */
  key: string
}

export function findWords(text: string): WordRange[] {
  return Array.from(text.matchAll(WORD_PATTERN), ({ 0: word, index = 0 }) => ({
    start: index,
    end: index + word.length,
    key: word.toLowerCase().replace(INNER_PUNCTUATION_PATTERN, ''),
  }))
}

/** Splits `text` where a line may break. The pieces concatenate to `text`. */
export function splitAtLineBreaks(text: string): string[] {
  return text.match(PIECE_PATTERN) ?? []
}

/** Returns the space, or the empty string, that belongs between two texts. */
export function getSeparator(previousText: string, nextText: string): string {
  const isUnspaced =
    UNSPACED_PATTERN.test(previousText.slice(-1)) &&
    UNSPACED_PATTERN.test(nextText.charAt(0))
  return isUnspaced || CLOSING_PUNCTUATION_PATTERN.test(nextText) ? '' : ' '
}

/** Returns the width of `text` in columns; a CJK character takes two. */
export function getTextWidth(text: string): number {
  return text.length + (text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0)
}

/** Replaces each run of whitespace and control characters with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
}
