import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import type { FrameSource, StreamFormat } from './frameSource'
import { designResamplingFilter } from './resamplingFilter'

export function getResampledFrameCount(
  { frameCount, sampleRate }: StreamFormat,
  targetRate: number
): number {
  return Math.max(1, Math.round((frameCount * targetRate) / sampleRate))
}

function createIntegerScalar(value: number): Tensor {
  return { data: Int32Array.of(value), dims: [] }
}

/**
 * Output frame `n` is the band-limited source at `n × sourceRate / targetRate`.
 * Positions are exact integers in units of `1 / targetRate`, so none drifts.
 */
export function resampleSource(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource,
  targetRate: number
): FrameSource {
  const sourceRate = source.sampleRate
  if (sourceRate === targetRate) return source
  const filter = designResamplingFilter(sourceRate, targetRate)
  return {
    ...source,
    sampleRate: targetRate,
    frameCount: getResampledFrameCount(source, targetRate),
    async readFrames({ startFrame, frameCount }) {
      const firstPosition = startFrame * sourceRate
      const lastPosition = firstPosition + (frameCount - 1) * sourceRate
      const firstSourceFrame = Math.floor(firstPosition / targetRate)
      const lastSourceFrame = Math.floor(lastPosition / targetRate)
      const { samples } = await inferenceRuntime.runGraph('resample', {
        source: await source.readFrames({
          startFrame: firstSourceFrame - filter.leadingTapCount,
          frameCount: lastSourceFrame - firstSourceFrame + filter.tapCount,
        }),
        coefficients: filter.coefficients,
        firstPosition: createIntegerScalar(
          firstPosition - firstSourceFrame * targetRate
        ),
        frameCount: createIntegerScalar(frameCount),
        sourceRate: createIntegerScalar(sourceRate),
        targetRate: createIntegerScalar(targetRate),
      })
      return samples
    },
  }
}
