export interface LanguageTag {
  language: string
  script: string | undefined
  region: string | undefined
}

/** Android's recognizer and older systems use other codes for these. */
const LANGUAGE_ALIASES: Record<string, string> = {
  cmn: 'zh',
  in: 'id',
  iw: 'he',
  no: 'nb',
}

/** Where the most widely used variant is not named like `fr-FR` or `de-DE`. */
const DEFAULT_REGIONS: Record<string, string> = { en: 'US', pt: 'BR', zh: 'CN' }

const TRADITIONAL_CHINESE_REGIONS = ['HK', 'MO', 'TW']

/** Hermes has no `Intl.Locale`. */
export function parseLanguageTag(tag: string): LanguageTag {
  const [language, ...subtags] = tag.split(/[-_]/)
  return {
    language: LANGUAGE_ALIASES[language] ?? language,
    script: subtags.find((subtag) => /^[A-Z][a-z]{3}$/.test(subtag)),
    region: subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag)),
  }
}

function getScript({
  language,
  script,
  region = '',
}: LanguageTag): string | undefined {
  if (script || language !== 'zh') return script
  return TRADITIONAL_CHINESE_REGIONS.includes(region) ? 'Hant' : 'Hans'
}

/** The script outweighs the region, which outweighs the default region. */
function getMatchScore(requested: LanguageTag, candidate: LanguageTag): number {
  const { language, region } = candidate
  const defaultRegion = DEFAULT_REGIONS[language] ?? language.toUpperCase()
  return (
    (getScript(candidate) === getScript(requested) ? 4 : 0) +
    (region === requested.region ? 2 : 0) +
    (region === defaultRegion ? 1 : 0)
  )
}

/**
 * Returns the closest of `supportedTags` to the first of `preferredTags` whose
 * language is supported, or `null` when none is.
 */
export function matchLanguage(
  preferredTags: string[],
  supportedTags: string[]
): string | null {
  for (const preferredTag of preferredTags) {
    if (supportedTags.includes(preferredTag)) return preferredTag
    const requested = parseLanguageTag(preferredTag)
    const [closest] = supportedTags
      .filter((tag) => parseLanguageTag(tag).language === requested.language)
      .map((tag) => ({
        tag,
        score: getMatchScore(requested, parseLanguageTag(tag)),
      }))
      .sort((a, b) => b.score - a.score)
    if (closest) return closest.tag
  }
  return null
}
