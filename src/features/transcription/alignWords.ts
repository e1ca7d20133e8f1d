import { diffArrays } from 'diff'
import { createTimeSlicer } from './timeSlicer'

export interface AlignedWord {
  key: string
  timeMs: number
}

/** The indices of one word in both transcripts. */
export type WordPair = [leftIndex: number, rightIndex: number]

/** The words per side in one diff. This bounds its cost, so the total is linear. */
const BLOCK_WORD_COUNT = 32

/** A pair in a block's second half may have a better partner beyond the block. */
const TRUSTED_WORD_COUNT = BLOCK_WORD_COUNT / 2

/** Word times are interpolated within segments, which last up to 7 s. */
const MAX_TIME_DIFFERENCE_MS = 7000

function isSameWord(left: AlignedWord, right: AlignedWord): boolean {
  return (
    left.key === right.key &&
    Math.abs(left.timeMs - right.timeMs) <= MAX_TIME_DIFFERENCE_MS
  )
}

/** Returns the indices of the `words` whose key occurs in `otherWords`. */
function findSharedIndices(
  words: AlignedWord[],
  otherWords: AlignedWord[]
): number[] {
  const otherKeys = new Set(otherWords.map(({ key }) => key))
  return words.flatMap(({ key }, index) => (otherKeys.has(key) ? index : []))
}

function diffBlocks(left: AlignedWord[], right: AlignedWord[]): WordPair[] {
  // Words without a partner cannot be paired, and a diff is quadratic in them.
  const leftIndices = findSharedIndices(left, right)
  const rightIndices = findSharedIndices(right, left)
  const changes = diffArrays(leftIndices, rightIndices, {
    comparator: (leftIndex, rightIndex) =>
      isSameWord(left[leftIndex], right[rightIndex]),
  })

  const pairs: WordPair[] = []
  for (const { added, removed, count } of changes) {
    const leftRun = added ? [] : leftIndices.splice(0, count)
    const rightRun = removed ? [] : rightIndices.splice(0, count)
    if (added || removed) continue
    leftRun.forEach((leftIndex, index) =>
      pairs.push([leftIndex, rightRun[index]])
    )
  }
  return pairs
}

/** Returns the index of the word of `words`, from `startIndex` on, that best matches `word`. */
function findClosestIndex(
  words: AlignedWord[],
  startIndex: number,
  word: AlignedWord
): number {
  const distancesMs = words.map(({ key, timeMs }, index) =>
    index >= startIndex && key === word.key
      ? Math.abs(timeMs - word.timeMs)
      : Infinity
  )
  return distancesMs.indexOf(Math.min(...distancesMs))
}

/** Among the equally good partners of a repeated word, takes the closest in time. */
function findFirstPair(
  left: AlignedWord[],
  right: AlignedWord[]
): WordPair | null {
  const [first, [leftEnd, rightEnd] = [left.length, right.length]] = diffBlocks(
    left,
    right
  )
  if (!first) return null
  const leftIndex = findClosestIndex(
    left.slice(0, leftEnd),
    first[0],
    right[first[1]]
  )
  return [
    leftIndex,
    findClosestIndex(right.slice(0, rightEnd), first[1], left[leftIndex]),
  ]
}

function getBlockMiddleMs(block: AlignedWord[]): number {
  return block[TRUSTED_WORD_COUNT]?.timeMs ?? Infinity
}

/** Pairs the equal words of two transcripts of the same audio, in order. */
export async function alignWords(
  left: AlignedWord[],
  right: AlignedWord[]
): Promise<WordPair[]> {
  const slicer = createTimeSlicer()
  const pairs: WordPair[] = []
  let leftIndex = 0
  let rightIndex = 0
  // While the transcripts agree, no diff is needed.
  let isAligned = false
  while (leftIndex < left.length && rightIndex < right.length) {
    if (slicer.isSliceOver()) await slicer.yieldToEventLoop()
    if (isAligned && isSameWord(left[leftIndex], right[rightIndex])) {
      pairs.push([leftIndex++, rightIndex++])
      continue
    }

    const leftBlock = left.slice(leftIndex, leftIndex + BLOCK_WORD_COUNT)
    const rightBlock = right.slice(rightIndex, rightIndex + BLOCK_WORD_COUNT)
    const pair = findFirstPair(leftBlock, rightBlock)
    isAligned = pair !== null && Math.max(...pair) < TRUSTED_WORD_COUNT
    if (pair && isAligned) {
      leftIndex += pair[0]
      rightIndex += pair[1]
    } else if (getBlockMiddleMs(leftBlock) < getBlockMiddleMs(rightBlock)) {
      leftIndex += TRUSTED_WORD_COUNT
    } else {
      rightIndex += TRUSTED_WORD_COUNT
    }
  }
  return pairs
}
