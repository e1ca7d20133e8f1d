import type { PcmSamples } from '@/services/audioCodecs'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import type { AudioServices } from '@/services/services'
import { SAMPLE_ARRAYS, type FrameRange, type PcmFile } from '../pcm'
import type { MethodDriver } from './denoiseMethod'
import {
  getWindowPowers,
  readExcerpt,
  splitHops,
  type Excerpt,
} from './excerpt'

const LEAD_IN_SEC = 2
const LEAD_OUT_SEC = 0.2
/** A short last chunk takes its statistics from this much audio. */
const MIN_EXCERPT_SEC = 15

export interface DenoisedRange {
  samples: PcmSamples
  /** Per window of two hops, without digital silence. */
  denoisedPowers: Float32Array
  originalPowers: Float32Array
}

/** Returns the number of the excerpt's hops that precede `sourceHop`. */
function countHopsBefore({ sourceHops }: Excerpt, sourceHop: number): number {
  let low = 0
  let high = sourceHops.length
  while (low < high) {
    const middle = (low + high) >> 1
    if (sourceHops[middle] < sourceHop) low = middle + 1
    else high = middle
  }
  return low
}

/** Copies consecutive hops of `samples` to `targetHops` of `output`. */
function scatterHops(
  samples: PcmSamples,
  targetHops: number[],
  firstTargetHop: number,
  output: PcmSamples
): void {
  const hopSampleCount = samples.length / targetHops.length
  let runStart = 0
  for (let hop = 1; hop <= targetHops.length; hop++) {
    if (targetHops[hop] === targetHops[hop - 1] + 1) continue
    output.set(
      samples.subarray(runStart * hopSampleCount, hop * hopSampleCount),
      (targetHops[runStart] - firstTargetHop) * hopSampleCount
    )
    runStart = hop
  }
}

/** Denoises `range` from the audio in and around it. Digital silence stays. */
export async function denoiseRange(
  services: AudioServices,
  driver: MethodDriver,
  original: PcmFile,
  range: FrameRange,
  { signal, onProgress }: TaskOptions
): Promise<DenoisedRange> {
  const { sampleRate, channelCount } = original.format
  const { hopFrameCount, preparationShare } = driver
  const leadInFrameCount = Math.min(
    range.startFrame,
    Math.max(
      LEAD_IN_SEC * sampleRate,
      MIN_EXCERPT_SEC * sampleRate - range.frameCount
    )
  )
  const leadInHopCount = Math.floor(leadInFrameCount / hopFrameCount)
  const rangeHopCount = Math.ceil(range.frameCount / hopFrameCount)
  const leadOutHopCount = Math.ceil((LEAD_OUT_SEC * sampleRate) / hopFrameCount)
  const startFrame = range.startFrame - leadInHopCount * hopFrameCount
  const frameCount = Math.min(
    (leadInHopCount + rangeHopCount + leadOutHopCount) * hopFrameCount,
    original.frameCount - startFrame
  )
  throwIfCancelled(signal)
  const excerpt = await readExcerpt(
    services,
    original,
    { startFrame, frameCount },
    hopFrameCount
  )

  const SampleArray = SAMPLE_ARRAYS[original.format.sampleFormat]
  const output = new SampleArray(rangeHopCount * hopFrameCount * channelCount)
  const startHop = countHopsBefore(excerpt, leadInHopCount)
  const hopCount =
    countHopsBefore(excerpt, leadInHopCount + rangeHopCount) - startHop
  const hopPowers = new Float32Array(hopCount)
  if (hopCount > 0) {
    const filterBlock = await driver.prepareFilter(
      excerpt,
      { startHop, hopCount },
      { signal, onProgress: (done) => onProgress(done * preparationShare) }
    )
    for (const block of splitHops(excerpt, { startHop, hopCount })) {
      throwIfCancelled(signal)
      const endHop = block.startHop + block.hopCount
      const targetHops = excerpt.sourceHops.slice(block.startHop, endHop)
      const outputs = await filterBlock(block)
      scatterHops(
        outputs.denoised.data as PcmSamples,
        targetHops,
        leadInHopCount,
        output
      )
      hopPowers.set(
        outputs.hopPowers.data as Float32Array,
        block.startHop - startHop
      )
      const done = (endHop - startHop) / hopCount
      onProgress(preparationShare + done * (1 - preparationShare))
    }
  }
  return {
    samples: output.subarray(0, range.frameCount * channelCount),
    denoisedPowers: getWindowPowers(hopPowers),
    originalPowers: excerpt.windowPowers.slice(startHop, startHop + hopCount),
  }
}
