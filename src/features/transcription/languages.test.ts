import { matchLanguage } from './languages'

const SUPPORTED = [
  'en-AU',
  'en-GB',
  'en-US',
  'fr-CA',
  'fr-FR',
  'cmn-Hans-CN',
  'cmn-Hant-TW',
]

test.each([
  [['fr-CA'], 'fr-CA'],
  [['fr-BE'], 'fr-FR'],
  [['en-FR'], 'en-US'],
  [['zh-Hans-US'], 'cmn-Hans-CN'],
  [['zh-HK'], 'cmn-Hant-TW'],
  [['cy-GB', 'en-GB'], 'en-GB'],
  [['cy-GB'], null],
])('device languages %j select %s', (preferredTags, expected) => {
  expect(matchLanguage(preferredTags, SUPPORTED)).toBe(expected)
})
