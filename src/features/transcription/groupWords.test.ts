import fc from 'fast-check'
import type { RecognizedSegment } from '@/services/speech'
import { groupWords, MAX_SEGMENT_DURATION_MS } from './groupWords'
import { mergeWords } from './mergeWords'
import { MAX_LINE_WIDTH, wrapSubtitle } from './subtitleLines'
import { getTextWidth } from './words'

function group(results: RecognizedSegment[]) {
  return groupWords(mergeWords([], results), { startMs: 0, endMs: 60_000 })
}

function groupPhrase(text: string, endMs = 5000) {
  return group([{ startMs: 0, endMs, text }]).map((segment) => segment.text)
}

test('each sentence is a segment', () => {
  expect(
    groupPhrase('We met Dr. Weiss at the stall. She asked about the rent.')
  ).toEqual(['We met Dr. Weiss at the stall.', 'She asked about the rent.'])
})

test('a sentence of more than two lines breaks at its comma', () => {
  expect(
    groupPhrase(
      'When they moved the tram stop to the far side of the square, half of our regulars stopped coming.'
    )
  ).toEqual([
    'When they moved the tram stop to the far side of the square,',
    'half of our regulars stopped coming.',
  ])
})

test('French punctuation keeps its spaces and its word', () => {
  expect(
    groupPhrase('Vous êtes là depuis longtemps ? « Trente ans », dit-elle.')
  ).toEqual(['Vous êtes là depuis longtemps ?', '« Trente ans », dit-elle.'])
})

test('Chinese breaks without spaces', () => {
  expect(
    groupPhrase('我们在这里摆摊已经三十年了。电车站搬走以后，客人少了一半。')
  ).toEqual(['我们在这里摆摊已经三十年了。', '电车站搬走以后，客人少了一半。'])
})

test('separately reported punctuation joins the word before it', () => {
  const segments = group([
    { startMs: 0, endMs: 500, text: 'Hello' },
    { startMs: 3000, endMs: 3100, text: '.' },
  ])

  expect(segments.map(({ text }) => text)).toEqual(['Hello.'])
})

test('eight utterances in 60 s give segments that span no pause', () => {
  const results = Array.from({ length: 8 }, (_, utterance) =>
    ['and', 'then', 'we', 'left'].map((text, index) => {
      const startMs = 7500 * utterance + 500 * index
      return { startMs, endMs: startMs + 450, text }
    })
  ).flat()

  expect(group(results)).toEqual(
    Array.from({ length: 8 }, (_, utterance) => ({
      startMs: 7500 * utterance,
      endMs: 7500 * utterance + 1950,
      text: 'and then we left',
    }))
  )
})

test('a very short segment is extended into the pause after it', () => {
  expect(group([{ startMs: 1000, endMs: 1200, text: 'No.' }])).toEqual([
    { startMs: 1000, endMs: 1800, text: 'No.' },
  ])
})

describe('for any times, zero and inverted ones included', () => {
  const timeMs = fc.oneof(
    fc.constant(0),
    fc.double({ min: -1000, max: 70_000, noNaN: true })
  )
  const word = fc.constantFrom(
    'a',
    'stall,',
    'Thermodynamics',
    'rent.',
    '市场',
    'été ?'
  )
  const results = fc
    .array(
      fc.record({
        startMs: timeMs,
        endMs: fc.option(timeMs),
        words: fc.array(word, { maxLength: 25, size: 'max' }),
      })
    )
    // The index makes each phrase distinct, so that none is a repetition.
    .map((items) =>
      items.map(({ words, ...times }, index) => ({
        ...times,
        text: [`n${index}`, ...words].join(' '),
      }))
    )

  function assertProperty(check: (results: RecognizedSegment[]) => void) {
    fc.assert(fc.property(results, check), { seed: 4 })
  }

  test('segments are ordered, do not overlap and last 1 ms to 7 s', () => {
    assertProperty((input) => {
      group(input).forEach(({ startMs, endMs }, index, segments) => {
        expect(startMs).toBeGreaterThanOrEqual(segments[index - 1]?.endMs ?? 0)
        expect(endMs).toBeGreaterThan(startMs)
        expect(endMs - startMs).toBeLessThanOrEqual(MAX_SEGMENT_DURATION_MS)
      })
    })
  })

  test('segments fit two subtitle lines', () => {
    assertProperty((input) => {
      const widths = group(input).flatMap(({ text }) =>
        wrapSubtitle(text).map(getTextWidth)
      )

      expect(Math.max(0, ...widths)).toBeLessThanOrEqual(MAX_LINE_WIDTH)
    })
  })

  test('no text is lost', () => {
    const getLetters = (items: { text: string }[]) =>
      items.map(({ text }) => text.replace(/\s/g, '')).join('')

    assertProperty((input) =>
      expect(getLetters(group(input))).toBe(getLetters(input))
    )
  })
})
