import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { basename, join } from 'node:path'
import type { GraphFiles } from './onnx/graphBuilder'
import { writeFileAtomically } from './writeFileAtomically'

/** Makes `graphs` the only graphs in `outputDirectory`; unchanged files stay untouched. */
export function writeGraphs(outputDirectory: string, graphs: GraphFiles): void {
  for (const [graphName, bytes] of Object.entries(graphs)) {
    const path = join(outputDirectory, `${graphName}.onnx`)
    const isCurrent = existsSync(path) && readFileSync(path).equals(bytes)
    if (!isCurrent) writeFileAtomically(path, bytes)
  }
  for (const fileName of readdirSync(outputDirectory)) {
    const isStale =
      fileName.endsWith('.onnx') && !(basename(fileName, '.onnx') in graphs)
    if (isStale) rmSync(join(outputDirectory, fileName), { force: true })
  }
}
