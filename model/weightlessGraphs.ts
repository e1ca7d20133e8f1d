import { buildWeightlessDenoiseGraphs } from './denoise/graphs'
import { buildExportGraphs } from './export/graphs'
import type { GraphFiles } from './onnx/graphBuilder'
import { buildPcmGraphs } from './pcm/graphs'

/** Builds every graph that needs no model archive. */
export function buildWeightlessGraphs(): GraphFiles {
  return {
    ...buildPcmGraphs(),
    ...buildExportGraphs(),
    ...buildWeightlessDenoiseGraphs(),
  }
}
