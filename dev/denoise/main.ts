/** `npm run denoise`: the app's import, cleaning and export on Node services. */
import { mkdirSync, mkdtempSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, parse } from 'node:path'
import { createNodeServices, launchPremiumApp } from '../node/nodeApp'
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
  const stats = statSync(path, { throwIfNoEntry: false })
  return stats ? `${stats.dev}:${stats.ino}` : path
}

/** Returns whether every input succeeded. */
async function denoiseFiles(
  options: DenoiseOptions,
  storageDirectory: string
): Promise<boolean> {
  const services = createNodeServices(storageDirectory, options.threads)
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

async function main(): Promise<number> {
  let options: DenoiseOptions
  try {
    options = parseArguments(process.argv.slice(2))
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`)
    return 2
  }
  const storageDirectory = mkdtempSync(join(tmpdir(), 'stillvoice-'))
  process.on('exit', () => rmSync(storageDirectory, { recursive: true }))
  process.on('SIGINT', () => process.exit(130))
  return (await denoiseFiles(options, storageDirectory)) ? 0 : 1
}

main().then(
  (exitCode) => (process.exitCode = exitCode),
  (error: Error) => {
    console.error(error.message)
    process.exitCode = 1
  }
)
