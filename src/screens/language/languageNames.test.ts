import { getLanguageName } from './languageNames'

test.each([
  ['en-US', 'en-US', 'English (US)'],
  ['cmn-Hans-CN', 'en-GB', 'Chinese (China)'],
  ['de-CH', 'fr-FR', 'Allemand (Suisse)'],
  ['ja', 'fr-CA', 'Japonais'],
  ['qqq-ZZ', 'en-US', 'qqq-ZZ'],
])('%s is named in %s as %s', (tag, uiLanguage, expected) => {
  expect(getLanguageName(tag, uiLanguage)).toBe(expected)
})
