import type { InferenceRuntime } from '@/services/inferenceRuntime'

export interface RankedWindows {
  /** Sorted from the loudest to the quietest. */
  powers: Float32Array
  /** The original's power in the same windows. */
  originalPowers: Float32Array
}

/** Sorts windows, leaving out the original's digital silence of 2 s or more. */
export async function rankWindows(
  inferenceRuntime: InferenceRuntime,
  powers: Float32Array,
  originalPowers: Float32Array
): Promise<RankedWindows> {
  const dims = [powers.length]
  const { rankedPowers, rankedOriginalPowers, rankedCount } =
    await inferenceRuntime.runGraph('rank_windows', {
      powers: { data: powers, dims },
      originalPowers: { data: originalPowers, dims },
    })
  const count = Number(rankedCount.data[0])
  return {
    powers: rankedPowers.data.subarray(0, count) as Float32Array,
    originalPowers: rankedOriginalPowers.data.subarray(
      0,
      count
    ) as Float32Array,
  }
}
