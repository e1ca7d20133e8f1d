import { createI18n } from './createI18n'
import { createFormatters } from './formatters'

const english = createFormatters(createI18n(['en-US']))
const french = createFormatters(createI18n(['fr-FR']))

test.each([
  [0, '0:00'],
  [59.9, '0:59'],
  [190, '3:10'],
  [3600, '1:00:00'],
  [10_800, '3:00:00'],
])('a duration of %d s reads %s', (durationSec, expected) => {
  expect(english.formatDuration(durationSec)).toBe(expected)
})

test.each([
  [0, '0 seconds'],
  [3661, '1 hour 1 minute 1 second'],
  [7200, '2 hours'],
])('a duration of %d s is spoken as %s', (durationSec, expected) => {
  expect(english.formatSpokenDuration(durationSec)).toBe(expected)
})

describe('on 10 March 2027', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 10, 0, 30) }))
  afterEach(() => jest.useRealTimers())

  test.each([
    ['en-US', new Date(2027, 2, 10), 'Today'],
    ['en-US', new Date(2027, 2, 9, 23, 59), 'Yesterday'],
    ['en-US', new Date(2027, 0, 7), 'Jan 7'],
    ['en-GB', new Date(2027, 0, 7), '7 Jan'],
    ['fr-FR', new Date(2026, 11, 18), '18 déc. 2026'],
  ])('in %s, %s reads %s', (languageTag, date, expected) => {
    const { formatDate } = createFormatters(createI18n([languageTag]))

    expect(formatDate(date.toISOString())).toBe(expected)
  })
})

test('sizes use the decimal mark and the unit of the language', () => {
  expect(english.formatBytes(1_200_000_000)).toBe('1.2\u00A0GB')
  expect(french.formatBytes(1_200_000_000)).toBe('1,2\u00A0Go')
})

test('sample rates keep their decimals', () => {
  expect(english.formatSampleRate(11_025)).toBe('11.025\u00A0kHz')
  expect(french.formatSampleRate(44_100)).toBe('44,1\u00A0kHz')
})

test('channel counts have names up to stereo', () => {
  expect([1, 2, 6].map(english.formatChannels)).toEqual([
    'Mono',
    'Stereo',
    '6 channels',
  ])
})

test('levels have a true minus sign, but not on zero', () => {
  expect([-34.4, -0.2].map(english.formatLevel)).toEqual(['−34', '0'])
})

test('a recording without a title has a stand-in', () => {
  expect(english.formatTitle('')).toBe('Untitled recording')
})

test('a storage failure names the shortfall', () => {
  expect(
    english.formatFailure({ code: 'storage_full', shortfallBytes: 250e6 })
  ).toBe(
    'Not enough storage to clean this recording. Free up 250\u00A0MB and try again.'
  )
})
