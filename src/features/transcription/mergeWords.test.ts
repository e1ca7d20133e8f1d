import fc from 'fast-check'
import type { RecognizedSegment } from '@/services/speech'
import { mergeWords, type TimedWord } from './mergeWords'

function result(
  startMs: number,
  endMs: number | null,
  text: string
): RecognizedSegment {
  return { startMs, endMs, text }
}

function getText(words: TimedWord[]) {
  return words
    .map(({ text }) => text)
    .join('')
    .trim()
}

test('a phrase that overlaps the previous one adds only its new words', () => {
  const words = mergeWords(
    [],
    [result(0, 3000, 'one two three'), result(2000, 4000, 'Three, four')]
  )

  expect(getText(words)).toBe('one two three four')
})

test('a word that the previous chunk reported is dropped', () => {
  const previousWords = mergeWords([], [result(29_800, 30_300, 'market')])

  const words = mergeWords(previousWords, [
    result(29_810, 30_290, 'market'),
    result(30_300, 30_700, 'street'),
  ])

  expect(getText(words)).toBe('street')
})

test('a word that is spoken twice is kept twice', () => {
  const words = mergeWords(
    [],
    [result(0, 320, 'very'), result(300, 600, 'very')]
  )

  expect(getText(words)).toBe('very very')
})

test('different words at the same time are all kept', () => {
  const words = mergeWords([], [result(0, 900, 'yes'), result(100, 800, 'no')])

  expect(getText(words)).toBe('yes no')
})

test('a word without an end time ends at the next word, or before a pause', () => {
  const words = mergeWords(
    [],
    [
      result(0, null, 'one'),
      result(250, null, 'two'),
      result(5000, null, 'three'),
    ]
  )

  expect(words.map(({ endMs }) => endMs)).toEqual([250, 650, 5450])
})

test('Japanese words are joined without spaces', () => {
  const words = mergeWords(
    [],
    [result(0, 400, '今日は'), result(400, 900, '晴れ。')]
  )

  expect(getText(words)).toBe('今日は晴れ。')
})

test('overlapping runs of timed words give each word exactly once', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom('a', 'the', 'stall', 'market'), {
        minLength: 1,
        maxLength: 60,
      }),
      fc.nat(60),
      fc.nat(20),
      (texts, cutIndex, overlapCount) => {
        const results = texts.map((text, index) =>
          result(400 * index, 400 * index + 380, text)
        )
        const first = mergeWords([], results.slice(0, cutIndex + overlapCount))

        const second = mergeWords(first, results.slice(cutIndex))

        expect(getText([...first, ...second])).toBe(texts.join(' '))
      }
    ),
    { seed: 4 }
  )
})
