import englishLanguages from 'cldr-localenames-full/main/en/languages.json'
import englishTerritories from 'cldr-localenames-full/main/en/territories.json'
import frenchLanguages from 'cldr-localenames-full/main/fr/languages.json'
import frenchTerritories from 'cldr-localenames-full/main/fr/territories.json'
import { parseLanguageTag } from '@/features/transcription/languages'

type NameTable = Record<string, string | undefined>

/** Hermes has no `Intl.DisplayNames`, so the names come from its source, the CLDR. */
const NAMES: Record<
  'en' | 'fr',
  { languages: NameTable; territories: NameTable }
> = {
  en: {
    ...englishLanguages.main.en.localeDisplayNames,
    ...englishTerritories.main.en.localeDisplayNames,
  },
  fr: {
    ...frenchLanguages.main.fr.localeDisplayNames,
    ...frenchTerritories.main.fr.localeDisplayNames,
  },
}

/** Returns a name such as "English (US)" in `uiLanguage`, or `tag` when it has none. */
export function getLanguageName(tag: string, uiLanguage: string): string {
  const { languages, territories } = uiLanguage.startsWith('fr')
    ? NAMES.fr
    : NAMES.en
  const { language, region } = parseLanguageTag(tag)
  const name = languages[language]
  if (!name) return tag
  const capitalizedName = name.charAt(0).toUpperCase() + name.slice(1)
  if (!region) return capitalizedName
  const regionName =
    territories[`${region}-alt-short`] ?? territories[region] ?? region
  return `${capitalizedName} (${regionName})`
}
