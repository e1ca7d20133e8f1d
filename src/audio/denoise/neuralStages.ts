import type {
  InferenceRuntime,
  Tensor,
  TensorMap,
} from '@/services/inferenceRuntime'
import { createBandFill, createBandIndices, createBandMeans } from './bands'
import {
  addInPlace,
  getHopInputs,
  splitHops,
  type HopRange,
  type Hops,
} from './excerpt'
import {
  BAND_COUNT,
  FILTER_SIZE,
  LEVEL_COUNT,
  LOOKAHEAD_COUNT,
  LOW_BIN_COUNT,
} from './graphContract'
import { createScratchArray } from './scratchArray'
import { createStftBasis } from './stftBasis'

/** STFT frame `i` covers hops `i − 1` and `i`. */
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
  /** The power of each STFT frame as a fraction of the loud ones'. */
  relativePowers: Float32Array
  initialMeans: Float32Array
  occupiedBandCount: number
}

/** The graph runs before and after the network. */
export interface NeuralStages {
  analyzeFrames(
    hops: Hops,
    downmixWeights: Float32Array
  ): Promise<FrameAnalysis>
  computeFeatures(
    analysis: FrameAnalysis,
    options: FeatureOptions
  ): Promise<Float32Array>
  /** `filters` start at the STFT frame with the index `block.startHop`. */
  applyFilters(
    hops: Hops,
    block: HopRange,
    filters: Float32Array
  ): Promise<TensorMap>
}

export function createNeuralStages(
  runtime: InferenceRuntime,
  hopFrameCount: number
): NeuralStages {
  const basis = createStftBasis(hopFrameCount)
  const bandMeans = createBandMeans(hopFrameCount + 1)
  const bandIndices = createBandIndices(hopFrameCount + 1)
  const getLevelScratch = createScratchArray(Float32Array)
  const getLowBinScratch = createScratchArray(Float32Array)
  const getFilterScratch = createScratchArray(Float32Array)

  return {
    async analyzeFrames(hops, downmixWeights) {
      const frameCount = hops.hopCount + 1
      const levels = getLevelScratch(frameCount * LEVEL_COUNT)
      const lowBins = getLowBinScratch(frameCount * 2 * LOW_BIN_COUNT)
      const levelSums = new Float32Array(LEVEL_COUNT)
      const bandPowerSums = new Float32Array(BAND_COUNT)
      const blocks = splitHops(hops, { startHop: 0, hopCount: frameCount })
      for (const { startHop, hopCount } of blocks) {
        const range = { startHop: startHop - 1, hopCount: hopCount + 1 }
        const outputs = await runtime.runGraph(
          `neural_analysis_${hops.format.sampleFormat}`,
          {
            ...getHopInputs(hops, [range]),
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
      const { frameIndices, relativePowers, initialMeans, occupiedBandCount } =
        options
      const { features } = await runtime.runGraph('neural_features', {
        levels,
        lowBins,
        frameIndices: { data: frameIndices, dims: [frameIndices.length] },
        relativePowers: {
          data: relativePowers,
          dims: [1, 1, relativePowers.length],
        },
        initialMeans: { data: initialMeans, dims: [LEVEL_COUNT] },
        bandFill: createBandFill(occupiedBandCount),
      })
      return features.data as Float32Array
    },

    applyFilters(hops, { startHop, hopCount }, filters) {
      const marginHopCount = 1 + LOOKAHEAD_COUNT
      const range = {
        startHop: startHop - marginHopCount,
        hopCount: hopCount + 2 * marginHopCount,
      }
      const data = getFilterScratch((hopCount + 1) * FILTER_SIZE)
      data.set(filters.subarray(0, data.length))
      return runtime.runGraph(`neural_filter_${hops.format.sampleFormat}`, {
        ...getHopInputs(hops, [range]),
        ...basis.analysis,
        ...basis.synthesis,
        bandIndices,
        filters: { data, dims: [hopCount + 1, FILTER_SIZE] },
      })
    },
  }
}
