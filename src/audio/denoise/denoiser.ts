import type { PcmSamples } from '@/services/audioCodecs'
import type { TaskOptions } from '@/services/cancellation'
import type { AudioServices } from '@/services/services'
import type { DenoiseMethod } from '../cleanupSettings'
import { getHopFrameCount, planChunks } from '../framing'
import type { FrameRange, PcmFile } from '../pcm'
import type { MeasuredPcmFile } from '../recordingAudio'
import { denoiseRange } from './denoiseRange'
import { blendSamples, getSpectralWeight } from './distantVoice'
import { createNeuralDriver } from './neuralDriver'
import { createSpectralDriver } from './spectralDriver'

export interface Denoiser {
  /**
   * Returns `chunk` denoised, in the original's sample format. The result
   * depends only on the original and `chunk`, so a job can resume at any chunk.
   */
  denoiseChunk(chunk: FrameRange, options: TaskOptions): Promise<PcmSamples>
}

/** The samples that a chunk computed beyond its end, from `startFrame` on. */
interface Overlap {
  startFrame: number
  samples: PcmSamples
}

type RangeDenoiser = (
  range: FrameRange,
  options: TaskOptions
) => Promise<PcmSamples>

/** For work that the reported progress does not include. */
function withoutProgress({ signal }: TaskOptions): TaskOptions {
  return { signal, onProgress: () => undefined }
}

function createSpectralDenoiser(
  services: AudioServices,
  original: PcmFile
): RangeDenoiser {
  const driver = createSpectralDriver(
    services.inferenceRuntime,
    original.format.sampleRate
  )
  return async (range, options) =>
    (await denoiseRange(services, driver, original, range, options)).samples
}

function createNeuralDenoiser(
  services: AudioServices,
  original: PcmFile
): RangeDenoiser {
  const runtime = services.inferenceRuntime
  const driver = createNeuralDriver(runtime, original.format.sampleRate)
  let denoiseSpectrally: RangeDenoiser | undefined
  return async (range, options) => {
    const { samples, ...powers } = await denoiseRange(
      services,
      driver,
      original,
      range,
      options
    )
    const spectralWeight = await getSpectralWeight(runtime, powers)
    if (spectralWeight > 0) {
      denoiseSpectrally ??= createSpectralDenoiser(services, original)
      const spectral = await denoiseSpectrally(range, withoutProgress(options))
      await blendSamples(runtime, samples, spectral, spectralWeight)
    }
    return samples
  }
}

const RANGE_DENOISER_FACTORIES = {
  neural: createNeuralDenoiser,
  spectral: createSpectralDenoiser,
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
  const denoiseFrames = RANGE_DENOISER_FACTORIES[method](services, original)
  let lastOverlap: Overlap | undefined

  /** Denoises `chunk` and 10 ms more, which it keeps as `lastOverlap`. */
  async function denoiseWithOverlap(
    { startFrame, frameCount }: FrameRange,
    options: TaskOptions
  ): Promise<PcmSamples> {
    const extendedFrameCount = Math.min(
      frameCount + getHopFrameCount(sampleRate),
      original.frameCount - startFrame
    )
    const range = { startFrame, frameCount: extendedFrameCount }
    const samples = await denoiseFrames(range, options)
    lastOverlap = {
      startFrame: startFrame + frameCount,
      samples: samples.slice(frameCount * channelCount),
    }
    return samples.subarray(0, frameCount * channelCount)
  }

  /** After a resume, this denoises the previous chunk again. */
  async function getOverlap(
    startFrame: number,
    options: TaskOptions
  ): Promise<PcmSamples | undefined> {
    if (startFrame === 0) return undefined
    if (lastOverlap?.startFrame !== startFrame) {
      const previousChunk = planChunks(startFrame, sampleRate).slice(-1)[0]
      await denoiseWithOverlap(previousChunk, withoutProgress(options))
    }
    return lastOverlap?.samples
  }

  return {
    async denoiseChunk(chunk, options) {
      const overlap = await getOverlap(chunk.startFrame, options)
      const samples = await denoiseWithOverlap(chunk, options)
      if (overlap) crossfade(overlap, samples, channelCount)
      return samples
    },
  }
}
