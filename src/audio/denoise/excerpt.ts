import type { PcmFormat, PcmSamples } from '@/services/audioCodecs'
import type { InferenceRuntime, TensorMap } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import { splitFrames } from '../framing'
import {
  readPcmFrames,
  SAMPLE_ARRAYS,
  type FrameRange,
  type PcmFile,
} from '../pcm'
import { createScratchArray, type ScratchArray } from './scratchArray'

/** A block of this many samples keeps a graph's tensors in the CPU cache. */
const BLOCK_SAMPLE_COUNT = 64_000
/** Fewer hops would spend most of a run on their margins. */
const MIN_BLOCK_HOP_COUNT = 48

export interface HopRange {
  startHop: number
  hopCount: number
}

/** Samples that the graphs read in blocks of hops. */
export interface Hops {
  format: PcmFormat
  hopFrameCount: number
  hopCount: number
  /** The last hop may be incomplete. */
  samples: PcmSamples
  /** Per channel, with a full scale of ±1. */
  dcOffsets: Float32Array
  getScratch: ScratchArray<PcmSamples>
}

/**
 * Part of a recording with its digital silence left out: zeros would drag down
 * every level, noise estimate and running mean.
 */
export interface Excerpt extends Hops {
  /** The index that each hop had before silence was left out. */
  sourceHops: number[]
  /** The variance of each hop and the next, summed over the channels. */
  windowPowers: Float32Array
  /** The channels' unnormalized covariance, `[channel, channel]`. */
  covariance: Float32Array
}

export function createHops(
  format: PcmFormat,
  samples: PcmSamples,
  hopFrameCount: number
): Hops {
  return {
    format,
    hopFrameCount,
    hopCount: Math.ceil(samples.length / format.channelCount / hopFrameCount),
    samples,
    dcOffsets: new Float32Array(format.channelCount),
    getScratch: createScratchArray<PcmSamples>(
      SAMPLE_ARRAYS[format.sampleFormat]
    ),
  }
}

/** Splits `range` into blocks of equal size, for one graph run each. */
export function splitHops(
  { format, hopFrameCount }: Hops,
  { startHop, hopCount }: HopRange
): HopRange[] {
  const hopSampleCount = hopFrameCount * format.channelCount
  const maxHopCount = Math.max(
    MIN_BLOCK_HOP_COUNT,
    BLOCK_SAMPLE_COUNT / hopSampleCount
  )
  const blockCount = Math.ceil(hopCount / maxHopCount)
  return splitFrames(hopCount, Math.ceil(hopCount / blockCount)).map(
    (block) => ({
      startHop: startHop + block.startFrame,
      hopCount: block.frameCount,
    })
  )
}

/** Fills `samples` with the DC offsets, which the graphs read as silence. */
function fillWithDcOffsets(
  samples: PcmSamples,
  { format, dcOffsets }: Hops
): void {
  const fullScale = format.sampleFormat === 'int16' ? 32768 : 1
  samples.set(dcOffsets.map((offset) => offset * fullScale))
  for (let count = dcOffsets.length; count < samples.length; count *= 2) {
    samples.copyWithin(count, 0, count)
  }
}

/** Returns the graph inputs that hold `ranges`, with silence outside `hops`. */
export function getHopInputs(hops: Hops, ranges: HopRange[]): TensorMap {
  const { hopFrameCount, dcOffsets } = hops
  const { channelCount } = hops.format
  const hopSampleCount = hopFrameCount * channelCount
  const totalHopCount = ranges.reduce((sum, range) => sum + range.hopCount, 0)
  const data = hops.getScratch(totalHopCount * hopSampleCount)
  let offset = 0
  for (const { startHop, hopCount } of ranges) {
    const target = data.subarray(offset, offset + hopCount * hopSampleCount)
    const firstHop = Math.max(startHop, 0)
    const stored = hops.samples.subarray(
      firstHop * hopSampleCount,
      (startHop + hopCount) * hopSampleCount
    )
    if (stored.length < target.length) fillWithDcOffsets(target, hops)
    target.set(stored, (firstHop - startHop) * hopSampleCount)
    offset += target.length
  }
  return {
    samples: { data, dims: [totalHopCount, hopFrameCount, channelCount] },
    dcOffsets: { data: dcOffsets, dims: [channelCount] },
  }
}

/** Returns the mean power of each hop and the next. */
export function getWindowPowers(hopPowers: Float32Array): Float32Array {
  const powers = hopPowers.slice()
  for (let hop = 0; hop < powers.length - 1; hop++) {
    powers[hop] = (hopPowers[hop] + hopPowers[hop + 1]) / 2
  }
  return powers
}

export function addInPlace(sums: Float32Array, values: Float32Array): void {
  for (let index = 0; index < sums.length; index++) sums[index] += values[index]
}

async function measureHops(
  runtime: InferenceRuntime,
  hops: Hops
): Promise<Record<'hopPowers' | 'meanSums' | 'covariance', Float32Array>> {
  const { format, hopCount } = hops
  const hopPowers = new Float32Array(hopCount)
  const meanSums = new Float32Array(format.channelCount)
  const covariance = new Float32Array(format.channelCount ** 2)
  for (const block of splitHops(hops, { startHop: 0, hopCount })) {
    const { samples } = getHopInputs(hops, [block])
    const outputs = await runtime.runGraph(
      `denoise_measure_${format.sampleFormat}`,
      { samples }
    )
    hopPowers.set(outputs.hopPowers.data as Float32Array, block.startHop)
    addInPlace(meanSums, outputs.meanSums.data as Float32Array)
    addInPlace(covariance, outputs.covariance.data as Float32Array)
  }
  return { hopPowers, meanSums, covariance }
}

/** Reads and measures `range`, which must lie within the recording. */
export async function readExcerpt(
  { fileStorage, inferenceRuntime }: AudioServices,
  file: PcmFile,
  range: FrameRange,
  hopFrameCount: number
): Promise<Excerpt> {
  const { format } = file
  const samples = await readPcmFrames(fileStorage, file, range)
  const { hopPowers, meanSums, covariance } = await measureHops(
    inferenceRuntime,
    createHops(format, samples, hopFrameCount)
  )

  const hopSampleCount = hopFrameCount * format.channelCount
  const sourceHops: number[] = []
  let sampleCount = 0
  for (let hop = 0; hop < hopPowers.length; hop++) {
    if (hopPowers[hop] === 0) continue
    const start = hop * hopSampleCount
    const end = start + hopSampleCount
    if (start > sampleCount) samples.copyWithin(sampleCount, start, end)
    sampleCount += (end < samples.length ? end : samples.length) - start
    sourceHops.push(hop)
  }

  return {
    ...createHops(format, samples.subarray(0, sampleCount), hopFrameCount),
    dcOffsets: meanSums.map((sum) => (sum * hopSampleCount) / sampleCount),
    sourceHops,
    windowPowers: getWindowPowers(hopPowers.filter((power) => power > 0)),
    covariance,
  }
}
