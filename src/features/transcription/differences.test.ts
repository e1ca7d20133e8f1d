import { createSegments } from '../../../test/support/transcription'
import { compareTranscripts } from './differences'
import type { Segment } from './transcript'

async function getExcerpts(original: Segment[], cleaned: Segment[]) {
  const { differences } = await compareTranscripts(original, cleaned)
  return differences.map(({ excerpts }) => [
    excerpts.original,
    excerpts.cleaned,
  ])
}

function compareLines(original: string[], cleaned: string[]) {
  return getExcerpts(createSegments(original), createSegments(cleaned))
}

function createLines(count: number, prefix = 'line') {
  return Array.from(
    { length: count },
    (_, index) => `the ${prefix}${index} of the talk`
  )
}

test('adjacent differing words are one difference', async () => {
  expect(
    await compareLines(
      ['They moved the trans top, and the red rose.'],
      ['They moved the tram stop, and the rent rose.']
    )
  ).toEqual([
    ['trans top', 'tram stop'],
    ['red', 'rent'],
  ])
})

test('case and punctuation are not differences', async () => {
  expect(
    await compareLines(
      ['We’ve a well-known stall, 3,000 a year.'],
      ["we've a well known Stall 3000 a year"]
    )
  ).toEqual([])
})

test('different segment boundaries are not differences', async () => {
  expect(
    await compareLines(['one two', 'three four'], ['one two three', 'four'])
  ).toEqual([])
})

test('a word that only one side has is a difference', async () => {
  expect(await compareLines(['ask anyone'], ['ask almost anyone'])).toEqual([
    ['', 'almost'],
  ])
})

test('Japanese differs by characters, not by whole lines', async () => {
  expect(await compareLines(['今日は雨です。'], ['今日は晴れです'])).toEqual([
    ['雨', '晴れ'],
  ])
})

test('the same words a minute apart are not paired', async () => {
  expect(
    await getExcerpts(
      createSegments(['thank you']),
      createSegments(['thank you'], 60_000)
    )
  ).toHaveLength(1)
})

test('alignment recovers after minutes that only one side has', async () => {
  const cleaned = createSegments(createLines(100))
  const original = [...cleaned.slice(0, 10), ...cleaned.slice(70)]

  const { differences, ranges } = await compareTranscripts(original, cleaned)

  expect(differences).toHaveLength(1)
  expect(ranges.original.size).toBe(0)
})

test('every substitution in a long transcript is found', async () => {
  const excerpts = await compareLines(createLines(300), createLines(300, 'row'))

  expect(excerpts).toEqual(
    Array.from({ length: 300 }, (_, index) => [`line${index}`, `row${index}`])
  )
})

test('a difference across segments is marked in each, at its time', async () => {
  const { differences, ranges } = await compareTranscripts(
    createSegments(['same same', 'and trans', 'top here']),
    createSegments(['same same', 'and tram', 'stop here'])
  )

  expect([...ranges.original]).toEqual([
    [1, [{ start: 4, end: 9, differenceIndex: 0 }]],
    [2, [{ start: 0, end: 3, differenceIndex: 0 }]],
  ])
  expect(differences[0].timeMs).toBeCloseTo(5333, 0)
})
