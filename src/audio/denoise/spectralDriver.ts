import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import type { MethodDriver } from './denoiseMethod'
import { getHopInputs, type Excerpt, type HopRange } from './excerpt'
import { SPECTRAL_CONTEXT_HOP_COUNT } from './graphContract'
import { createStftBasis } from './stftBasis'

const HOP_MS = 16
const QUIET_FRAME_FRACTION = 0.2
const MAX_QUIET_FRAME_COUNT = 160

/** Returns an even sample of the quietest STFT frames, each as its two hops. */
function findQuietFrames({ windowPowers }: Excerpt): HopRange[] {
  const quietCount = Math.floor(windowPowers.length * QUIET_FRAME_FRACTION)
  const maxPower = windowPowers.slice().sort()[quietCount]
  const quietHops: number[] = []
  for (let hop = 0; hop < windowPowers.length; hop++) {
    if (windowPowers[hop] <= maxPower) quietHops.push(hop)
  }
  const stride = Math.ceil(quietHops.length / MAX_QUIET_FRAME_COUNT)
  return quietHops
    .filter((_, index) => index % stride === 0)
    .map((startHop) => ({ startHop, hopCount: 2 }))
}

/** Suppresses the steady spectrum that an excerpt's quietest frames show. */
export function createSpectralDriver(
  runtime: InferenceRuntime,
  sampleRate: number
): MethodDriver {
  const hopFrameCount = HOP_MS * Math.round(sampleRate / 1000)
  const basis = createStftBasis(hopFrameCount)

  async function measureNoisePower(excerpt: Excerpt): Promise<Tensor> {
    const { noisePower } = await runtime.runGraph(
      `spectral_noise_${excerpt.format.sampleFormat}`,
      { ...getHopInputs(excerpt, findQuietFrames(excerpt)), ...basis.analysis }
    )
    return noisePower
  }

  return {
    hopFrameCount,
    preparationShare: 0.2,
    async prepareFilter(excerpt) {
      const noisePower = await measureNoisePower(excerpt)
      const marginHopCount = 1 + SPECTRAL_CONTEXT_HOP_COUNT
      return ({ startHop, hopCount }) => {
        const range = {
          startHop: startHop - marginHopCount,
          hopCount: hopCount + 2 * marginHopCount,
        }
        return runtime.runGraph(
          `spectral_filter_${excerpt.format.sampleFormat}`,
          {
            ...getHopInputs(excerpt, [range]),
            ...basis.analysis,
            ...basis.synthesis,
            noisePower,
          }
        )
      }
    },
  }
}
