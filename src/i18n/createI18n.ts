// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules'
import { createInstance, type i18n } from 'i18next'
import { en } from './locales/en'
import { fr } from './locales/fr'

const resources = { en, fr }
const FALLBACK_LANGUAGE = 'en'

/**
 * Uses the first of `languageTags` that the app is translated into. The whole
 * tag is kept, so that dates and numbers follow its region.
 */
export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance()
  void instance.init({
    resources,
    lng:
      languageTags.find((tag) => tag.split('-')[0] in resources) ??
      FALLBACK_LANGUAGE,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return instance
}
