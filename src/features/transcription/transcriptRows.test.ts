import { buildRows } from './transcriptRows'

function segment(startSec: number, endSec: number, text: string) {
  return { startMs: 1000 * startSec, endMs: 1000 * endSec, text }
}

test('side by side, segments of the same moment share a row', () => {
  const rows = buildRows({
    original: [segment(0, 3, 'a'), segment(10, 16, 'c and d')],
    cleaned: [
      segment(0.1, 3, 'A'),
      segment(5, 8, 'B'),
      segment(10, 13, 'C'),
      segment(13, 16, 'D'),
    ],
  })

  expect(
    rows.map(({ original, cleaned }) => [
      original?.segment.text,
      cleaned?.segment.text,
    ])
  ).toEqual([
    ['a', 'A'],
    [undefined, 'B'],
    ['c and d', 'C'],
    [undefined, 'D'],
  ])
})
