import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder, GraphFiles } from '../onnx/graphBuilder'
import { SAMPLE_FORMATS } from '../pcm/nodes'
import { buildBlendGraph } from './blendGraph'
import { buildDeepFilterGraph } from './deepFilterGraph'
import { buildAnalysisGraph, buildFeatureGraph } from './featureGraphs'
import type { Precision } from './layers'
import { buildMeasureGraph } from './measureGraph'
import { buildNetworkGraph } from './networkGraph'
import {
  buildSpectralFilterGraph,
  buildSpectralNoiseGraph,
} from './spectralGraphs'
import type { WeightReader } from './weights'

function buildForEachFormat(
  name: string,
  buildGraph: (sampleFormat: SampleFormat) => GraphBuilder
): GraphFiles {
  const files: GraphFiles = {}
  for (const sampleFormat of SAMPLE_FORMATS) {
    const graphName = `${name}_${sampleFormat}`
    files[graphName] = buildGraph(sampleFormat).serialize(graphName)
  }
  return files
}

/** Builds every graph that the spectral method needs. */
export function buildWeightlessDenoiseGraphs(): GraphFiles {
  return {
    ...buildForEachFormat('denoise_measure', buildMeasureGraph),
    ...buildForEachFormat('spectral_noise', buildSpectralNoiseGraph),
    ...buildForEachFormat('spectral_filter', buildSpectralFilterGraph),
  }
}

/** Builds the graphs that the neural method needs besides the weightless ones. */
export function buildNeuralGraphs(
  readWeight: WeightReader,
  precision: Precision = 'int8'
): GraphFiles {
  return {
    ...buildForEachFormat('neural_analysis', buildAnalysisGraph),
    ...buildForEachFormat('neural_filter', buildDeepFilterGraph),
    ...buildForEachFormat('neural_blend', buildBlendGraph),
    neural_features: buildFeatureGraph().serialize('neural_features'),
    neural: buildNetworkGraph(readWeight, precision).serialize('neural'),
  }
}
