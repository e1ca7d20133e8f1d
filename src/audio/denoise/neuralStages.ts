import type { PcmSamples } from '@/services/audioCodecs'
import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import { createBandFill, createBandIndices, createBandMeans } from './bands'
import {
  addInPlace,
  getHopInputs,
  splitHops,
  type Excerpt,
  type HopRange,
} from './excerpt'
import {
  BAND_COUNT,
  FILTER_SIZE,
  LEVEL_COUNT,
  LOOKAHEAD_COUNT,
  LOW_BIN_COUNT,
} from './graphContract'
import { createStftBasis } from './stftBasis'

/** An excerpt's STFT frames. Frame `i` covers hops `i − 1` and `i`. */
export interface FrameAnalysis {
  frameCount: number
  levels: Tensor
  lowBins: Tensor
  meanLevels: Float32Array
  meanBandPowers: Float32Array
}

export interface FeatureOptions {
  /** The STFT frame of each feature row. */
  frameIndices: Int32Array
  initialMeans: Float32Array
  occupiedBandCount: number
}

/** The graph runs before and after the network. */
export interface NeuralStages {
  analyzeFrames(
    excerpt: Excerpt,
    downmixWeights: Float32Array
  ): Promise<FrameAnalysis>
  computeFeatures(
    analysis: FrameAnalysis,
    options: FeatureOptions
  ): Promise<Float32Array>
  /** `filters` start at the STFT frame with the index `block.startHop`. */
  applyFilters(
    excerpt: Excerpt,
    block: HopRange,
    filters: Float32Array
  ): Promise<PcmSamples>
}

export function createNeuralStages(
  runtime: InferenceRuntime,
  hopFrameCount: number
): NeuralStages {
  const basis = createStftBasis(hopFrameCount)
  const bandMeans = createBandMeans(hopFrameCount + 1)
  const bandIndices = createBandIndices(hopFrameCount + 1)

  return {
    async analyzeFrames(excerpt, downmixWeights) {
      const frameCount = excerpt.hopCount + 1
      const levels = new Float32Array(frameCount * LEVEL_COUNT)
      const lowBins = new Float32Array(frameCount * 2 * LOW_BIN_COUNT)
      const levelSums = new Float32Array(LEVEL_COUNT)
      const bandPowerSums = new Float32Array(BAND_COUNT)
      const blocks = splitHops(excerpt, { startHop: 0, hopCount: frameCount })
      for (const { startHop, hopCount } of blocks) {
        const range = { startHop: startHop - 1, hopCount: hopCount + 1 }
        const outputs = await runtime.runGraph(
          `neural_analysis_${excerpt.format.sampleFormat}`,
          {
            ...getHopInputs(excerpt, [range]),
            ...basis.analysis,
            bandMeans,
            downmixWeights: {
              data: downmixWeights,
              dims: [downmixWeights.length, 1],
            },
          }
        )
        levels.set(outputs.levels.data as Float32Array, startHop * LEVEL_COUNT)
        lowBins.set(
          outputs.lowBins.data as Float32Array,
          startHop * 2 * LOW_BIN_COUNT
        )
        addInPlace(levelSums, outputs.levelSums.data as Float32Array)
        addInPlace(bandPowerSums, outputs.bandPowerSums.data as Float32Array)
      }
      return {
        frameCount,
        levels: { data: levels, dims: [frameCount, LEVEL_COUNT] },
        lowBins: { data: lowBins, dims: [frameCount, 2 * LOW_BIN_COUNT] },
        meanLevels: levelSums.map((sum) => sum / frameCount),
        meanBandPowers: bandPowerSums.map((sum) => sum / frameCount),
      }
    },

    async computeFeatures({ levels, lowBins }, options) {
      const { frameIndices, initialMeans, occupiedBandCount } = options
      const { features } = await runtime.runGraph('neural_features', {
        levels,
        lowBins,
        frameIndices: { data: frameIndices, dims: [frameIndices.length] },
        initialMeans: { data: initialMeans, dims: [LEVEL_COUNT] },
        bandFill: createBandFill(occupiedBandCount),
      })
      return features.data as Float32Array
    },

    async applyFilters(excerpt, { startHop, hopCount }, filters) {
      const marginHopCount = 1 + LOOKAHEAD_COUNT
      const range = {
        startHop: startHop - marginHopCount,
        hopCount: hopCount + 2 * marginHopCount,
      }
      const { denoised } = await runtime.runGraph(
        `neural_filter_${excerpt.format.sampleFormat}`,
        {
          ...getHopInputs(excerpt, [range]),
          ...basis.analysis,
          ...basis.synthesis,
          bandIndices,
          filters: {
            data: filters.slice(0, (hopCount + 1) * FILTER_SIZE),
            dims: [hopCount + 1, FILTER_SIZE],
          },
        }
      )
      return denoised.data as PcmSamples
    },
  }
}
