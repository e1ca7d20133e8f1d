import { createSegments } from '../../../test/support/transcription'
import {
  buildSearchIndex,
  findMatches,
  getMatchRanges,
  getMatchSegment,
} from './transcriptSearch'

async function search(lines: string[], query: string) {
  return findMatches(await buildSearchIndex(createSegments(lines)), query)
}

async function getMatchedTexts(lines: string[], query: string) {
  const result = await search(lines, query)
  return lines.map((line, index) =>
    getMatchRanges(result, index).map(({ start, end }) =>
      line.slice(start, end)
    )
  )
}

test('a match covers the original text, whatever its case and accents', async () => {
  expect(
    await getMatchedTexts(['Œufs au CAFÉ, cafe\u0301 noir'], 'cafe')
  ).toEqual([['CAFÉ', 'cafe\u0301']])
})

test('a phrase matches across segments', async () => {
  expect(
    await getMatchedTexts(['the tram', 'stop moved'], 'tram stop')
  ).toEqual([['tram'], ['stop']])
})

test('a Chinese phrase matches across segments', async () => {
  expect(await getMatchedTexts(['电车', '站搬走'], '车站')).toEqual([
    ['车'],
    ['站'],
  ])
})

test('a query is text, not a pattern', async () => {
  expect(await getMatchedTexts(['a.c abc'], 'a.c')).toEqual([['a.c']])
})

test('a blank query matches nothing', async () => {
  expect((await search(['a b'], ' ')).matchOffsets).toEqual([])
})

test('a match knows its segment', async () => {
  const result = await search(['rent', 'stall', 'the rent'], 'rent')

  expect(getMatchSegment(result, 1).text).toBe('the rent')
})
