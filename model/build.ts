import { parseArgs } from 'node:util'
import { buildNeuralGraphs } from './denoise/graphs'
import {
  ArchiveUnavailableError,
  readPublishedGraphs,
} from './denoise/modelArchive'
import { createWeightReader } from './denoise/weights'
import type { GraphFiles } from './onnx/graphBuilder'
import { GRAPH_DIRECTORY } from './outputDirectory'
import { buildWeightlessGraphs } from './weightlessGraphs'
import { writeGraphs } from './writeGraphs'

async function buildGraphsFromArchive(
  isRequired: boolean
): Promise<GraphFiles> {
  try {
    return buildNeuralGraphs(createWeightReader(await readPublishedGraphs()))
  } catch (error) {
    if (isRequired || !(error instanceof ArchiveUnavailableError)) throw error
    console.error(`${error.message}\nThis build has only the spectral method.`)
    return {}
  }
}

async function buildModel(): Promise<void> {
  const { values } = parseArgs({
    options: { 'require-neural': { type: 'boolean', default: false } },
  })
  writeGraphs(GRAPH_DIRECTORY, {
    ...buildWeightlessGraphs(),
    ...(await buildGraphsFromArchive(values['require-neural'])),
  })
}

buildModel().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
