import type { SampleFormat } from '@/services/audioCodecs'
import { GraphBuilder, type GraphFiles } from '../onnx/graphBuilder'
import {
  buildDecodeIntegers,
  buildLookUpSamples,
  buildNarrowFloats,
  buildReverseBytes,
  buildSanitizeFloats,
} from './conversionGraphs'
import { buildBinWindows } from './histogramGraph'
import {
  buildMeasureCleanup,
  buildMeasureOriginal,
  buildMixPowers,
} from './levelGraphs'
import { addVersionMix, SAMPLE_FORMATS } from './nodes'

function buildMixVersion(
  builder: GraphBuilder,
  sampleFormat: SampleFormat
): void {
  const mix = addVersionMix(builder, sampleFormat)
  const planes = builder.transpose(mix, [1, 0])
  builder.addOutput('planes', 'float32', ['channels', 'frames'], planes)
}

/** Builds the graphs of decoding, level measurement and version mixing. */
export function buildPcmGraphs(): GraphFiles {
  const graphs: GraphFiles = {}

  function addGraph(
    graphName: string,
    buildGraph: (builder: GraphBuilder) => void
  ): void {
    const builder = new GraphBuilder()
    buildGraph(builder)
    graphs[graphName] = builder.serialize(graphName)
  }

  function addGraphPerFormat(
    baseName: string,
    buildGraph: (builder: GraphBuilder, sampleFormat: SampleFormat) => void
  ): void {
    for (const format of SAMPLE_FORMATS) {
      addGraph(`${baseName}_${format}`, (builder) =>
        buildGraph(builder, format)
      )
    }
  }

  addGraph('look_up_samples', buildLookUpSamples)
  addGraph('reverse_bytes', buildReverseBytes)
  addGraph('narrow_floats', buildNarrowFloats)
  addGraph('sanitize_floats', buildSanitizeFloats)
  addGraph('mix_powers', buildMixPowers)
  addGraph('bin_windows', buildBinWindows)
  addGraphPerFormat('decode_integers', buildDecodeIntegers)
  addGraphPerFormat('measure_original', buildMeasureOriginal)
  addGraphPerFormat('measure_cleanup', buildMeasureCleanup)
  addGraphPerFormat('mix_version', buildMixVersion)
  return graphs
}
