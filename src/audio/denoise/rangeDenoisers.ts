import type { PcmSamples } from '@/services/audioCodecs'
import type { TaskOptions } from '@/services/cancellation'
import type { AudioServices } from '@/services/services'
import type { FrameRange, PcmFile } from '../pcm'
import { denoiseRange } from './denoiseRange'
import { blendSamples, getSpectralWeight } from './distantVoice'
import { createNeuralDriver } from './neuralDriver'
import { createSpectralDriver } from './spectralDriver'

export type RangeDenoiser = (
  range: FrameRange,
  options: TaskOptions
) => Promise<PcmSamples>

/** For work that the reported progress does not include. */
export function withoutProgress({ signal }: TaskOptions): TaskOptions {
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

export const RANGE_DENOISER_FACTORIES = {
  neural: createNeuralDenoiser,
  spectral: createSpectralDenoiser,
}
