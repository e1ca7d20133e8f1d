import type { GraphFiles } from '../onnx/graphBuilder'
import { buildDownmixGraph } from './downmix'
import { buildLimiterGraph } from './limiter'
import { buildGateLoudnessGraph, buildMeasureLoudnessGraph } from './loudness'
import { buildPackInt16Graph, buildPackInt24Graph } from './packing'
import { buildResampleGraph } from './resample'

const GRAPH_BUILDERS = {
  downmix: buildDownmixGraph,
  resample: buildResampleGraph,
  measure_loudness: buildMeasureLoudnessGraph,
  gate_loudness: buildGateLoudnessGraph,
  limit_peaks: buildLimiterGraph,
  pack_int16: buildPackInt16Graph,
  pack_int24: buildPackInt24Graph,
}

export function buildExportGraphs(): GraphFiles {
  return Object.fromEntries(
    Object.entries(GRAPH_BUILDERS).map(([name, buildGraph]) => [
      name,
      buildGraph().serialize(name),
    ])
  )
}
