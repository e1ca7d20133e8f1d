import type { PcmFormat, PcmSamples } from '@/services/audioCodecs'
import type { TensorMap } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import { splitFrames } from '../framing'
import { readPcmFrames, type FrameRange, type PcmFile } from '../pcm'
import { createPcmSamples } from './pcmSamples'

/** A block of this many samples keeps a graph's tensors in the CPU cache. */
const BLOCK_SAMPLE_COUNT = 64_000

export interface HopRange {
  startHop: number
  hopCount: number
}

/**
 * Part of a recording, in hops, with its digital silence left out: zeros would
 * drag down every level, noise estimate and running mean.
 */
export interface Excerpt {
  format: PcmFormat
  hopFrameCount: number
  hopCount: number
  samples: PcmSamples
  /** The index that each hop had before silence was left out. */
  sourceHops: number[]
  /** The variance of each hop, summed over the channels. */
  hopPowers: number[]
  dcOffsets: Float32Array
  /** The channels' unnormalized covariance, `[channel, channel]`. */
  covariance: Float32Array
}

/** Splits `range` into blocks of equal size for one graph run each. */
export function splitHops(
  { format, hopFrameCount }: Pick<Excerpt, 'format' | 'hopFrameCount'>,
  { startHop, hopCount }: HopRange,
  minHopCount = 32
): HopRange[] {
  const hopSampleCount = hopFrameCount * format.channelCount
  const maxHopCount = Math.max(minHopCount, BLOCK_SAMPLE_COUNT / hopSampleCount)
  const blockCount = Math.ceil(hopCount / maxHopCount)
  return splitFrames(hopCount, Math.ceil(hopCount / blockCount)).map(
    (block) => ({
      startHop: startHop + block.startFrame,
      hopCount: block.frameCount,
    })
  )
}

/** Fills `samples` with the DC offsets, which the graphs read as silence. */
function fillWithDcOffsets(samples: PcmSamples, excerpt: Excerpt): void {
  const fullScale = excerpt.format.sampleFormat === 'int16' ? 32768 : 1
  const frame = excerpt.dcOffsets.map((offset) => offset * fullScale)
  if (samples.length === 0) return
  samples.set(frame)
  for (let count = frame.length; count < samples.length; count *= 2) {
    samples.copyWithin(count, 0, count)
  }
}

/** Returns the graph inputs that hold `ranges`, with silence outside the excerpt. */
export function getHopInputs(excerpt: Excerpt, ranges: HopRange[]): TensorMap {
  const { format, hopFrameCount } = excerpt
  const hopSampleCount = hopFrameCount * format.channelCount
  const totalHopCount = ranges.reduce((sum, range) => sum + range.hopCount, 0)
  const data = createPcmSamples(format, totalHopCount * hopFrameCount)
  let offset = 0
  for (const { startHop, hopCount } of ranges) {
    const target = data.subarray(offset, offset + hopCount * hopSampleCount)
    const firstHop = Math.max(startHop, 0)
    const stored = excerpt.samples.subarray(
      firstHop * hopSampleCount,
      Math.max(startHop + hopCount, 0) * hopSampleCount
    )
    if (stored.length < target.length) fillWithDcOffsets(target, excerpt)
    if (stored.length > 0) {
      target.set(stored, (firstHop - startHop) * hopSampleCount)
    }
    offset += target.length
  }
  return {
    samples: {
      data,
      dims: [totalHopCount, hopFrameCount, format.channelCount],
    },
    dcOffsets: { data: excerpt.dcOffsets, dims: [format.channelCount] },
  }
}

/** Reads and measures `range`, which must lie within the recording. */
export async function readExcerpt(
  { fileStorage, inferenceRuntime }: AudioServices,
  file: PcmFile,
  range: FrameRange,
  hopFrameCount: number
): Promise<Excerpt> {
  const { format } = file
  const { channelCount } = format
  const hopSampleCount = hopFrameCount * channelCount
  const sourceHopCount = Math.ceil(range.frameCount / hopFrameCount)
  const samples = createPcmSamples(format, sourceHopCount * hopFrameCount)
  const sourceHops: number[] = []
  const hopPowers: number[] = []
  const meanSums = new Float64Array(channelCount)
  const covariance = new Float32Array(channelCount ** 2)

  for (const { startHop, hopCount } of splitHops(
    { format, hopFrameCount },
    { startHop: 0, hopCount: sourceHopCount },
    256
  )) {
    const data = await readPcmFrames(fileStorage, file, {
      startFrame: range.startFrame + startHop * hopFrameCount,
      frameCount: hopCount * hopFrameCount,
    })
    const measured = await inferenceRuntime.runGraph(
      `denoise_measure_${format.sampleFormat}`,
      { samples: { data, dims: [hopCount, hopFrameCount, channelCount] } }
    )
    const powers = measured.hopPowers.data as Float32Array
    let runStart = 0
    for (let hop = 0; hop <= hopCount; hop++) {
      if (hop < hopCount && powers[hop] > 0) {
        sourceHops.push(startHop + hop)
        hopPowers.push(powers[hop])
        continue
      }
      samples.set(
        data.subarray(runStart * hopSampleCount, hop * hopSampleCount),
        (sourceHops.length - (hop - runStart)) * hopSampleCount
      )
      runStart = hop + 1
    }
    addInPlace(meanSums, measured.meanSums.data as Float32Array)
    addInPlace(covariance, measured.covariance.data as Float32Array)
  }

  const endsInAudio = sourceHops[sourceHops.length - 1] === sourceHopCount - 1
  const paddingFrameCount = endsInAudio
    ? sourceHopCount * hopFrameCount - range.frameCount
    : 0
  const frameCount = sourceHops.length * hopFrameCount - paddingFrameCount
  return {
    format,
    hopFrameCount,
    hopCount: sourceHops.length,
    samples: samples.subarray(0, frameCount * channelCount),
    sourceHops,
    hopPowers,
    dcOffsets: Float32Array.from(
      meanSums,
      (sum) => (sum * hopFrameCount) / Math.max(frameCount, 1)
    ),
    covariance,
  }
}

export function addInPlace(
  sums: Float32Array | Float64Array,
  values: Float32Array
): void {
  values.forEach((value, index) => (sums[index] += value))
}
