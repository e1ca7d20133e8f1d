import type { PcmSamples } from '@/services/audioCodecs'

/** Returns `length` elements of stale content, valid until the next call. */
export type ScratchArray<Elements extends PcmSamples> = (
  length: number
) => Elements

/**
 * Reuses one growing array. Allocating one per graph run would trigger a full
 * garbage collection for every chunk.
 */
export function createScratchArray<Elements extends PcmSamples>(
  ArrayType: new (length: number) => Elements
): ScratchArray<Elements> {
  let array = new ArrayType(0)
  return (length) => {
    if (length > array.length) array = new ArrayType(length)
    return array.subarray(0, length) as Elements
  }
}
