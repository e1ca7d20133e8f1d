import type { TaskOptions } from '@/services/cancellation'
import type { TensorMap } from '@/services/inferenceRuntime'
import type { Excerpt, HopRange } from './excerpt'

/** Returns the `denoised` samples and the `hopPowers` of `block`, which lies in the prepared range. */
export type BlockFilter = (block: HopRange) => Promise<TensorMap>

/** What distinguishes one denoising method from the other. */
export interface MethodDriver {
  hopFrameCount: number
  /** The fraction of a chunk's time that `prepareFilter` takes. */
  preparationShare: number
  /** Analyzes `excerpt` so that the hops of `range` can be filtered. */
  prepareFilter(
    excerpt: Excerpt,
    range: HopRange,
    options: TaskOptions
  ): Promise<BlockFilter>
}
