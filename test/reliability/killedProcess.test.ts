import { spawnSync } from 'node:child_process'
import { join } from 'node:path'
import { createNodeFileStorage } from '../../dev/node/fileStorage'
import {
  createTestServices,
  importAndClean,
  launchApp,
  waitForJobs,
} from '../support/app'
import { readFreeUsed } from '../support/cleaning'
import { createDirectoryKeyValueStorage } from '../support/directoryKeyValueStorage'
import { writeSpeechFile } from '../support/signals'
import { readDenoisedBytes } from '../support/storage'
import { createTemporaryDirectory } from '../support/temporaryDirectory'

const SPEECH = { durationSec: 95 }

test('a cleaning killed with SIGKILL resumes and ends as an uninterrupted one does', async () => {
  const rootDirectory = createTemporaryDirectory()
  const script = join(__dirname, 'cleaningProcess.ts')
  const child = spawnSync(process.execPath, [
    '--import',
    'tsx',
    script,
    rootDirectory,
    writeSpeechFile(SPEECH),
  ])
  expect(child.signal).toBe('SIGKILL')

  const app = await launchApp({
    ...createTestServices(),
    fileStorage: createNodeFileStorage(rootDirectory),
    keyValueStorage: createDirectoryKeyValueStorage(rootDirectory),
  })
  await waitForJobs(app)

  const referenceApp = await launchApp()
  const expectedBytes = readDenoisedBytes(
    referenceApp,
    await importAndClean(referenceApp, SPEECH)
  )
  const [id] = app.library.store.getState().recordingIds
  expect(readDenoisedBytes(app, id).equals(expectedBytes)).toBe(true)
  expect(readFreeUsed(app)).toBe(1)
})
