import type { RecognizedSegment } from '@/services/speech'
import type { FakeChunk } from './transcriber'

const BLOCK_MS = 10
const BLOCK_FRAME_COUNT = 160
const MIN_LOUD_SAMPLE = 2000

/** Hears each loud run of samples as one word, so a cut word is heard twice. */
export function recognizeTones({
  pcmChunk,
  offsetMs,
}: FakeChunk): RecognizedSegment[] {
  const words: { startMs: number; endMs: number; text: string }[] = []
  for (let index = 0; index * BLOCK_FRAME_COUNT < pcmChunk.length; index++) {
    const block = pcmChunk.subarray(
      index * BLOCK_FRAME_COUNT,
      (index + 1) * BLOCK_FRAME_COUNT
    )
    if (!block.some((sample) => sample > MIN_LOUD_SAMPLE)) continue
    const startMs = offsetMs + index * BLOCK_MS
    const previous = words.at(-1)
    if (previous?.endMs === startMs) previous.endMs += BLOCK_MS
    else words.push({ startMs, endMs: startMs + BLOCK_MS, text: 'word' })
  }
  return words
}
