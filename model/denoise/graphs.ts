import type { SampleFormat } from '@/services/audioCodecs'
import type { GraphBuilder, GraphFiles } from '../onnx/graphBuilder'
import { SAMPLE_FORMATS } from '../pcm/nodes'
import { buildMeasureGraph } from './measureGraph'
import {
  buildSpectralFilterGraph,
  buildSpectralNoiseGraph,
} from './spectralGraphs'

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
