import { toSegments } from './speechSegments'

const SPAN = { offsetMs: 60_000, durationMs: 10_000 }

test('adds the offset to word times and trims the text', () => {
  const runs = [
    { text: 'Good', startMs: 0, endMs: 420.4 },
    { text: ' morning.', startMs: 420.4, endMs: 900 },
  ]

  expect(toSegments(runs, SPAN)).toEqual([
    { text: 'Good', startMs: 60_000, endMs: 60_420 },
    { text: 'morning.', startMs: 60_420, endMs: 60_900 },
  ])
})

test('leaves the end null where the recognizer reports only starts', () => {
  expect(toSegments([{ text: 'Hello', startMs: 500 }], SPAN)).toEqual([
    { text: 'Hello', startMs: 60_500, endMs: null },
  ])
})

test('appends untimed text to the previous word', () => {
  const runs = [{ text: 'Vraiment', startMs: 100, endMs: 600 }, { text: ' ?' }]

  expect(toSegments(runs, SPAN)).toEqual([
    { text: 'Vraiment ?', startMs: 60_100, endMs: 60_600 },
  ])
})

test('prepends leading untimed text to the first word', () => {
  const runs = [{ text: '¿' }, { text: 'Qué', startMs: 100, endMs: 300 }]

  expect(toSegments(runs, SPAN)).toEqual([
    { text: '¿Qué', startMs: 60_100, endMs: 60_300 },
  ])
})

test('omits runs that hold only whitespace', () => {
  expect(toSegments([{ text: ' ', startMs: 0, endMs: 5000 }], SPAN)).toEqual([])
})

test('clamps times to the span', () => {
  const runs = [{ text: 'long', startMs: -20, endMs: 10_040 }]

  expect(toSegments(runs, SPAN)).toEqual([
    { text: 'long', startMs: 60_000, endMs: 70_000 },
  ])
})

test.each([
  ['no times', undefined],
  ['a start of 0 for every word', 0],
])('divides the span by text length, given %s', (_description, startMs) => {
  const runs = [
    { text: 'A', startMs },
    { text: 'dog', startMs },
  ]

  expect(toSegments(runs, SPAN)).toEqual([
    { text: 'A', startMs: 60_000, endMs: 62_500 },
    { text: 'dog', startMs: 62_500, endMs: 70_000 },
  ])
})
