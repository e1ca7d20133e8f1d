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
 * Positions are integers, in `1 / targetRate` of a source frame, so none drifts.
 */
export function resampleSource(
  inferenceRuntime: InferenceRuntime,
  source: FrameSource,
  targetRate: number
): FrameSource {
  const sourceRate = source.sampleRate
  if (sourceRate === targetRate) return source
  const { rowFrameCount, leadingRowCount, rowCount, coefficients } =
    designResamplingFilter(sourceRate, targetRate)
  const rowLength = rowFrameCount * targetRate
  return {
    ...source,
    sampleRate: targetRate,
    frameCount: getResampledFrameCount(source, targetRate),
    async readFrames({ startFrame, frameCount }) {
      const firstPosition = startFrame * sourceRate
      const lastPosition = firstPosition + (frameCount - 1) * sourceRate
      const firstRow = Math.floor(firstPosition / rowLength)
      const readRowCount =
        Math.floor(lastPosition / rowLength) - firstRow + rowCount
      const { data } = await source.readFrames({
        startFrame: (firstRow - leadingRowCount) * rowFrameCount,
        frameCount: readRowCount * rowFrameCount,
      })
      const { samples } = await inferenceRuntime.runGraph('resample', {
        rows: {
          data,
          dims: [source.channelCount, readRowCount, rowFrameCount],
        },
        coefficients,
        firstPosition: createIntegerScalar(
          firstPosition - firstRow * rowLength
        ),
        positionStep: createIntegerScalar(sourceRate),
        rowLength: createIntegerScalar(rowLength),
        frameCount: createIntegerScalar(frameCount),
      })
      return samples
    },
  }
}
