import type { PcmSamples } from '@/services/audioCodecs'
import type { TaskOptions } from '@/services/cancellation'
import type { AudioServices } from '@/services/services'
import type { DenoiseMethod } from '../cleanupSettings'
import { getHopFrameCount, planChunks } from '../framing'
import type { FrameRange } from '../pcm'
import type { MeasuredPcmFile } from '../recordingAudio'
import {
  RANGE_DENOISER_FACTORIES,
  withoutProgress,
  type RangeDenoiser,
} from './rangeDenoisers'

export interface Denoiser {
  /**
   * Returns `chunk` denoised, in the original's sample format. The result
   * depends only on the original and `chunk`, so a job can resume at any chunk.
   * With several threads, the chunks that follow are started too.
   */
  denoiseChunk(chunk: FrameRange, options: TaskOptions): Promise<PcmSamples>
}

/** The samples that a chunk computed beyond its end, from `startFrame` on. */
interface Overlap {
  startFrame: number
  samples: PcmSamples
}

/** Fades the start of `samples` in, and `overlap` out. */
function crossfade(
  overlap: PcmSamples,
  samples: PcmSamples,
  channelCount: number
): void {
  const frameCount = overlap.length / channelCount
  for (let index = 0; index < overlap.length; index++) {
    const weight = (Math.floor(index / channelCount) + 0.5) / frameCount
    samples[index] = overlap[index] + weight * (samples[index] - overlap[index])
  }
}

export function createDenoiser(
  services: AudioServices,
  method: DenoiseMethod,
  original: MeasuredPcmFile
): Denoiser {
  const { sampleRate, channelCount } = original.format
  const chunks = planChunks(original.frameCount, sampleRate)
  const lookaheadCount = services.inferenceRuntime.threadCount - 1
  // Each has scratch arrays, and so serves one chunk at a time.
  const idleDenoisers: RangeDenoiser[] = []
  const resultsByStartFrame = new Map<number, Promise<PcmSamples>>()
  let lastOverlap: Overlap | undefined

  /** Denoises `chunk` and the 10 ms after it. */
  async function denoiseWithOverlap(
    { startFrame, frameCount }: FrameRange,
    options: TaskOptions
  ): Promise<PcmSamples> {
    const extendedFrameCount = Math.min(
      frameCount + getHopFrameCount(sampleRate),
      original.frameCount - startFrame
    )
    const denoiseFrames =
      idleDenoisers.pop() ??
      RANGE_DENOISER_FACTORIES[method](services, original)
    const range = { startFrame, frameCount: extendedFrameCount }
    const samples = await denoiseFrames(range, options)
    idleDenoisers.push(denoiseFrames)
    return samples
  }

  function startNextChunks(chunk: FrameRange, options: TaskOptions): void {
    const nextChunks = chunks
      .filter(
        ({ startFrame }) => startFrame >= chunk.startFrame + chunk.frameCount
      )
      .slice(0, lookaheadCount)
    for (const nextChunk of nextChunks) {
      if (resultsByStartFrame.has(nextChunk.startFrame)) continue
      const result = denoiseWithOverlap(nextChunk, withoutProgress(options))
      resultsByStartFrame.set(nextChunk.startFrame, result)
      // Its error is thrown when that chunk is asked for, if it ever is.
      result.catch(() => undefined)
    }
  }

  /** After a resume, this denoises the previous chunk again. */
  async function getOverlap(
    startFrame: number,
    options: TaskOptions
  ): Promise<PcmSamples | undefined> {
    if (startFrame === 0) return undefined
    if (lastOverlap?.startFrame === startFrame) return lastOverlap.samples
    const previousChunk = planChunks(startFrame, sampleRate).slice(-1)[0]
    const samples = await denoiseWithOverlap(
      previousChunk,
      withoutProgress(options)
    )
    return samples.slice(previousChunk.frameCount * channelCount)
  }

  return {
    async denoiseChunk(chunk, options) {
      const { startFrame, frameCount } = chunk
      const overlap = await getOverlap(startFrame, options)
      const result =
        resultsByStartFrame.get(startFrame) ??
        denoiseWithOverlap(chunk, options)
      resultsByStartFrame.delete(startFrame)
      startNextChunks(chunk, options)

      const samples = await result
      const sampleCount = frameCount * channelCount
      lastOverlap = {
        startFrame: startFrame + frameCount,
        samples: samples.slice(sampleCount),
      }
      if (overlap) crossfade(overlap, samples, channelCount)
      return samples.subarray(0, sampleCount)
    },
  }
}
