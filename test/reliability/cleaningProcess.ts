/** Run as a child process: cleans a file, and is killed during chunk 2. */
import { createNodeFileStorage } from '../../dev/node/fileStorage'
import {
  cleanRecording,
  createTestServices,
  importFile,
  launchApp,
} from '../support/app'
import { runCleanups } from '../support/cleanups'
import { createDirectoryKeyValueStorage } from '../support/directoryKeyValueStorage'

async function cleanFile(rootDirectory: string, inputPath: string) {
  const services = createTestServices()
  // The killed process cannot delete the default storage that it never uses.
  await runCleanups()
  const app = await launchApp({
    ...services,
    fileStorage: createNodeFileStorage(rootDirectory),
    keyValueStorage: createDirectoryKeyValueStorage(rootDirectory),
  })
  const { recordingId } = await importFile(app, inputPath)
  app.jobs.store.subscribe(() => {
    const progress = app.jobs.getJob(recordingId, 'cleaning')?.progress ?? 0
    if (progress > 0.35) process.kill(process.pid, 'SIGKILL')
  })
  await cleanRecording(app, recordingId)
}

void cleanFile(process.argv[2], process.argv[3])
