/** `npm run denoise`: the app's import, cleaning and export on Node services. */
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createNodeServices } from '../node/nodeApp'
import { runCommand } from './runCommand'

const storageDirectory = mkdtempSync(join(tmpdir(), 'stillvoice-'))
process.on('exit', () => rmSync(storageDirectory, { recursive: true }))
// A signal's default action would skip the exit handler.
process.on('SIGINT', () => process.exit(130))
process.on('SIGTERM', () => process.exit(143))

void runCommand(process.argv.slice(2), (threadCount) =>
  createNodeServices(storageDirectory, threadCount)
).then((exitCode) => (process.exitCode = exitCode))
