import type { AppStores } from '@/features/appStores'
import { AppError } from '@/services/errors'
import {
  createTestServices,
  getRecording,
  importFile,
  importSpeech,
  launchApp,
  waitForJobs,
} from '../support/app'
import { startPausedCleaning } from '../support/cleaning'
import { writeSpeechFile } from '../support/signals'
import { interceptWrites, listDataFiles } from '../support/storage'

async function listStoredData({ services }: AppStores) {
  return [
    ...listDataFiles(services),
    ...(await services.keyValueStorage.getAllKeys()),
  ]
}

test('deleting during the copy leaves no file and no key', async () => {
  let deletion
  const app = await launchApp(
    interceptWrites(createTestServices(), (method) => {
      if (method !== 'copyFile') return
      const [{ recordingId }] = app.importer.store.getState().items
      deletion = app.recordingActions.deleteRecording(recordingId)
    })
  )
  await importFile(app, writeSpeechFile())
  await expect(deletion).resolves.toBeUndefined()
  expect(await listStoredData(app)).toEqual([])
})

test('a recording can be deleted from a disk that accepts no write', async () => {
  const services = createTestServices()
  const app = await launchApp(services)
  const id = await importSpeech(app)
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new AppError('storage_full', 'ENOSPC'))
  await app.recordingActions.deleteRecording(id)
  expect(await listStoredData(app)).toEqual([])
})

test('a deletion that fails resumes the cleaning that it stopped', async () => {
  const services = createTestServices()
  const app = await launchApp(services)
  const id = await importSpeech(app)
  await startPausedCleaning(app, services, id)
  jest
    .spyOn(services.fileStorage, 'deletePath')
    .mockRejectedValueOnce(new Error('I/O error'))
  await expect(app.recordingActions.deleteRecording(id)).rejects.toThrow()
  services.appLifecycle.setInForeground(true)
  await waitForJobs(app)
  expect(getRecording(app, id).status).toBe('cleaned')
})
