import fc from 'fast-check'

import { createSegments, parseSrt } from '../../../test/support/transcription'
import { groupWords } from './groupWords'
import { mergeWords } from './mergeWords'
import {
  formatPlainText,
  formatSrt,
  formatSrtTimestamp,
} from './transcriptFormats'

test('TXT is the segments joined by newlines', () => {
  expect(formatPlainText(createSegments(['One.', 'Two.']))).toBe('One.\nTwo.')
})

test('an SRT cue is a number, the times, up to two even lines and a blank line', async () => {
  const segments = createSegments([
    'Hello.',
    'When they moved the tram stop, half of our regulars stopped coming.',
  ])

  expect(await formatSrt(segments)).toBe(
    '1\n00:00:00,000 --> 00:00:03,000\nHello.\n\n' +
      '2\n00:00:04,000 --> 00:00:07,000\nWhen they moved the tram stop, half\nof our regulars stopped coming.\n\n'
  )
})

test.each([
  [0, '00:00:00,000'],
  [59_999.6, '00:01:00,000'],
  [3_600_000, '01:00:00,000'],
  [10_799_999, '02:59:59,999'],
])('%d ms is written as %s', (timeMs, expected) => {
  expect(formatSrtTimestamp(timeMs)).toBe(expected)
})

test('blank lines and arrows in the text cannot start a cue', async () => {
  const srt = await formatSrt(
    createSegments(['a\n\n2\n00:00:01,000 --> 00:00:02,000\nb'])
  )

  expect(parseSrt(srt).map(({ text }) => text)).toEqual([
    'a 2 00:00:01,000 → 00:00:02,000 b',
  ])
})

test('text that looks like a tag stays text', async () => {
  const srt = await formatSrt(createSegments(['<b>1 < 2</b> {\\an8}']))

  expect(parseSrt(srt)[0].text).toBe('‹b>1 < 2‹/b> (\\an8}')
})

test('an independent parser reads one cue per segment, whatever is recognized', async () => {
  const timeMs = fc.double({ min: 0, max: 10_800_000, noNaN: true })
  const text = fc
    .array(
      fc.oneof(
        fc.string({ unit: 'grapheme' }),
        fc.constantFrom('-->', '\n\n', '\r\n', ' ', '12')
      )
    )
    .map((parts) => parts.join(''))
  const results = fc.array(
    fc.record({ startMs: timeMs, endMs: fc.option(timeMs), text })
  )

  await fc.assert(
    fc.asyncProperty(results, async (input) => {
      const segments = groupWords(mergeWords([], input), {
        startMs: 0,
        endMs: 10_800_000,
      })

      const cues = parseSrt(await formatSrt(segments))

      expect(cues.map(({ start, end }) => [start, end])).toEqual(
        segments.map(({ startMs, endMs }) => [startMs, endMs])
      )
    }),
    { seed: 4 }
  )
})
