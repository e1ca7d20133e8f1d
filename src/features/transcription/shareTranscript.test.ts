import {
  createTestServices,
  importSpeech,
  launchApp,
} from '../../../test/support/app'
import { listCacheFiles } from '../../../test/support/storage'
import { createSegments } from '../../../test/support/transcription'
import { shareTranscript } from './shareTranscript'

async function setUpTranscript() {
  const services = createTestServices()
  const app = await launchApp(services)
  const id = await importSpeech(app)
  const segments = createSegments(['Off the record.'])
  const shareText = () =>
    shareTranscript(app.exporter, id, 'Memo', segments, 'txt')
  return { services, app, id, shareText }
}

test('a shared transcript is deleted with its recording', async () => {
  const { services, app, id, shareText } = await setUpTranscript()
  await shareText()
  const deletePath = jest.spyOn(services.fileStorage, 'deletePath')
  await app.recordingActions.deleteRecording(id)
  await Promise.all(deletePath.mock.results.map(({ value }) => value))
  expect(listCacheFiles(services)).toEqual([])
})

test('a write that fails midway leaves no file', async () => {
  const { services, shareText } = await setUpTranscript()
  const { writeBytes } = services.fileStorage
  services.fileStorage.writeBytes = async (uri, offset, bytes) => {
    await writeBytes(uri, offset, bytes.subarray(0, 1))
    throw new Error('ENOSPC')
  }
  await expect(shareText()).rejects.toThrow('ENOSPC')
  expect(listCacheFiles(services)).toEqual([])
})
