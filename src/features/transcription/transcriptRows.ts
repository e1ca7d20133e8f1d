import { findLastIndexAtMost } from './binarySearch'
import type { Segment, TranscriptVersion } from './transcript'

export interface RowCell {
  segment: Segment
  segmentIndex: number
}

/** One row of the panel: a segment of one version, or of both side by side. */
export interface TranscriptRow extends Partial<
  Record<TranscriptVersion, RowCell>
> {
  startMs: number
  endMs: number
}

function containsMiddle(outer: Segment, inner: Segment): boolean {
  const middleMs = (inner.startMs + inner.endMs) / 2
  return middleMs >= outer.startMs && middleMs <= outer.endMs
}

/** Puts segments of the same moment in one row. Either list may be empty. */
export function buildRows({
  original = [],
  cleaned = [],
}: Partial<Record<TranscriptVersion, Segment[]>>): TranscriptRow[] {
  const rows: TranscriptRow[] = []
  let originalIndex = 0
  let cleanedIndex = 0
  while (originalIndex < original.length || cleanedIndex < cleaned.length) {
    const left: Segment | undefined = original[originalIndex]
    const right: Segment | undefined = cleaned[cleanedIndex]
    const first =
      left && (!right || left.startMs <= right.startMs) ? left : right
    const isPair =
      left &&
      right &&
      (containsMiddle(left, right) || containsMiddle(right, left))
    const row: TranscriptRow = { startMs: first.startMs, endMs: first.endMs }
    if (isPair || first === left)
      row.original = { segment: left, segmentIndex: originalIndex++ }
    if (isPair || first !== left)
      row.cleaned = { segment: right, segmentIndex: cleanedIndex++ }
    rows.push(row)
  }
  return rows
}

/** Returns the index of the last row that starts by `timeMs`, or -1. */
export function findRowIndex(rows: TranscriptRow[], timeMs: number): number {
  return findLastIndexAtMost(rows, Math.round(timeMs), ({ startMs }) => startMs)
}
