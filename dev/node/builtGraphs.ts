import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { GRAPH_DIRECTORY } from '../../model/outputDirectory'
import type { NodeInferenceOptions } from './inferenceRuntime'

/** Returns the graphs that `npm run build:model` wrote. */
export function getBuiltGraphs(): NodeInferenceOptions {
  return {
    readGraph: (name) => readFileSync(join(GRAPH_DIRECTORY, `${name}.onnx`)),
    hasNeuralModel: existsSync(join(GRAPH_DIRECTORY, 'neural.onnx')),
  }
}
