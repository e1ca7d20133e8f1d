import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { addCleanup } from './cleanups'

/** Creates a directory that is deleted after the current test. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'stillvoice-test-'))
  addCleanup(() => rmSync(directory, { recursive: true, force: true }))
  return directory
}
