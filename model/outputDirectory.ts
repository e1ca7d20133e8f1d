import { join } from 'node:path'

/** Holds `<graphName>.onnx` for every graph. npm scripts run in the root. */
export const GRAPH_DIRECTORY = join(process.cwd(), 'model', 'output')
