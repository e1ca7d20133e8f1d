import fc from 'fast-check'
import { getSafeFileName } from './fileName'

test.each([
  ['Café notes, week 6', 'Café notes, week 6.wav'],
  ['会議 🎙️ 100% #2 & more', '会議 🎙️ 100% #2 & more.wav'],
  ['Notes v1.2', 'Notes v1.2.wav'],
  ['10/01: Q\\A?', '10-01- Q-A-.wav'],
  ['../../secret', '-..-secret.wav'],
  ['two\r\nlines\0', 'two lines.wav'],
  ['.hidden. ', 'hidden.wav'],
  ['con', 'con_.wav'],
  ['Concert', 'Concert.wav'],
  ['cut \ud83c', 'cut.wav'],
  ['', 'Recording.wav'],
  [' .. ', 'Recording.wav'],
])('the title %j gives %j', (title, expected) => {
  expect(getSafeFileName(title, 'wav')).toBe(expected)
})

test.each([
  ['a', 196],
  ['é', 65],
  ['😀', 49],
])('300 times %s is cut to %d whole characters', (character, expectedCount) => {
  expect(getSafeFileName(character.repeat(300), 'wav')).toBe(
    `${character.repeat(expectedCount)}.wav`
  )
})

test('any title gives one visible path segment that a URI and a disk can hold', () =>
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.string(),
      (text, asciiText) => {
        const fileName = getSafeFileName(asciiText + text, 'aiff')

        expect(fileName).toMatch(/^[^.\s][^/\\:*?"<>|\0]*\.aiff$/)
        expect(decodeURIComponent(encodeURIComponent(fileName))).toBe(fileName)
        expect(
          Buffer.byteLength(fileName.normalize('NFD'))
        ).toBeLessThanOrEqual(200)
      }
    ),
    { seed: 1 }
  ))
