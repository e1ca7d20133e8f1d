/** Characters that Unicode decomposition does not reduce to what people type. */
const EQUIVALENTS: Record<string, string> = {
  '’': "'",
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
}

const EQUIVALENT_PATTERN = new RegExp(
  `[${Object.keys(EQUIVALENTS).join('')}]`,
  'g'
)

/** The combining accents of Latin, Greek and Cyrillic, and Arabic vowel marks. */
const ACCENT_PATTERN = /[\u0300-\u036f\u064b-\u0652]/g

/**
 * Removes case and accents. Each character is mapped on its own, so offsets in
 * the result can be traced back to `text`.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(EQUIVALENT_PATTERN, (character) => EQUIVALENTS[character])
}

/** Also reduces whitespace to the single spaces that segments contain. */
export function normalizeSearchQuery(query: string): string {
  return normalizeSearchText(query).trim().replace(/\s+/g, ' ')
}
