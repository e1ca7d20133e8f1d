import { existsSync, mkdirSync, statSync } from 'node:fs'
import { join, parse } from 'node:path'
import type { Services } from '@/services/services'
import { launchPremiumApp } from '../node/nodeApp'
import {
  parseArguments,
  resolveArgumentPath,
  USAGE,
  type DenoiseOptions,
} from './arguments'
import { createRejectionReport, denoiseFile } from './denoiseFile'

const MISSING_MODEL_MESSAGE =
  'The neural model is not built: connect to the internet, or set DENOISE_MODEL_ARCHIVE to a copy of DeepFilterNet3_onnx.tar.gz.'

/** Identifies a file under any of its paths; an absent one by its path. */
function getFileIdentity(path: string): string {
  if (!existsSync(path)) return path
  const { dev, ino } = statSync(path)
  return `${dev}:${ino}`
}

/** Returns whether every input succeeded. */
async function denoiseFiles(
  services: Services,
  options: DenoiseOptions
): Promise<boolean> {
  if (!services.inferenceRuntime.hasNeuralModel) {
    if (options.method === 'neural') throw new Error(MISSING_MODEL_MESSAGE)
    if (!options.method) {
      console.error(`${MISSING_MODEL_MESSAGE} Using the spectral method.`)
    }
  }
  const app = await launchPremiumApp(services)
  const outputDirectory = resolveArgumentPath(options['output-directory'])
  mkdirSync(outputDirectory, { recursive: true })

  const protectedFiles = new Set(
    options.INPUT.map((input) => getFileIdentity(resolveArgumentPath(input)))
  )
  let hasSucceeded = true
  for (const input of options.INPUT) {
    const outputName = `${parse(input).name}.${options.format}`
    const outputPath = join(outputDirectory, outputName)
    const report = protectedFiles.has(getFileIdentity(outputPath))
      ? createRejectionReport(
          input,
          `output path ${outputPath} would overwrite an input or another input's output`
        )
      : await denoiseFile(app, input, outputPath, options)
    if (report.errorMessage) hasSucceeded = false
    else if (report.method) protectedFiles.add(getFileIdentity(outputPath))
    console.log(JSON.stringify(report))
  }
  await app.shutDown()
  return hasSucceeded
}

/** Returns the exit status: 1 when an input failed, and 2 for a usage error. */
export async function runCommand(
  args: string[],
  createServices: (threadCount: number) => Services
): Promise<number> {
  let options: DenoiseOptions
  try {
    options = parseArguments(args)
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`)
    return 2
  }
  try {
    return (await denoiseFiles(createServices(options.threads), options))
      ? 0
      : 1
  } catch (error) {
    console.error((error as Error).message)
    return 1
  }
}
