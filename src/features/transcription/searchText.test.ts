import { normalizeSearchQuery, normalizeSearchText } from './searchText'

test.each([
  ['Café', 'cafe'],
  ['Cafe\u0301', 'cafe'],
  ['L’ŒUVRE', "l'oeuvre"],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδοσ'],
  ['ＡＢＣ', 'abc'],
])('%s is searched as %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected)
})

test('a query ignores surplus whitespace', () => {
  expect(normalizeSearchQuery('  Tram \n stop ')).toBe('tram stop')
})
