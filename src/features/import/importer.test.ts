import { readFileSync, truncateSync } from 'node:fs'
import { createExternalFile } from '../../../dev/node/externalFile'
import {
  createTestServices,
  getRecording,
  importFile,
  importSpeech,
  launchApp,
  waitForJobs,
  waitUntil,
} from '../../../test/support/app'
import { readFreeUsed } from '../../../test/support/cleaning'
import {
  encodeWav,
  writeSpeechFile,
  writeTemporaryFile,
} from '../../../test/support/signals'
import {
  getSourcePath,
  interceptWrites,
  listDataFiles,
} from '../../../test/support/storage'
import { AppError } from '@/services/errors'

/** Writes a sparse 8 kHz mono WAV file. */
function writeLongFile(durationSec: number) {
  const dataBytes = durationSec * 8000 * 2
  const header = encodeWav([new Float32Array()], 8000)
  header.writeUInt32LE(36 + dataBytes, 4)
  header.writeUInt32LE(dataBytes, 40)
  const path = writeTemporaryFile('Lecture.wav', header)
  truncateSync(path, header.length + dataBytes)
  return path
}

function createCorruptFileServices() {
  const services = createTestServices()
  services.platformDecoder.probeFile = async () => {
    throw new AppError('corrupt_audio', 'moov atom not found')
  }
  return services
}

test('a noisy file becomes ready_to_clean with its format and title', async () => {
  const app = await launchApp()
  const id = await importSpeech(app, {
    name: 'Café v1.2.wav',
    sampleRate: 16_000,
    channelCount: 2,
  })
  expect(getRecording(app, id)).toMatchObject({
    status: 'ready_to_clean',
    title: 'Café v1.2',
    durationSec: 3,
    sampleRate: 16_000,
    channels: 2,
  })
})

test('the stored source equals the picked file', async () => {
  const app = await launchApp()
  const path = writeSpeechFile()
  const { recordingId } = await importFile(app, path)
  expect(readFileSync(getSourcePath(app, recordingId))).toEqual(
    readFileSync(path)
  )
})

test('acceptance 2: a 3 h 05 min file is rejected before any write', async () => {
  const beforeWrite = jest.fn()
  const app = await launchApp(
    interceptWrites(createTestServices(), beforeWrite)
  )
  beforeWrite.mockClear()
  const item = await importFile(app, writeLongFile(11_100))
  expect(item.rejection?.code).toBe('too_long')
  expect(app.library.store.getState().recordingIds).toEqual([])
  expect(beforeWrite).not.toHaveBeenCalled()
})

test('acceptance 3: a studio-quiet file is clean_already and not counted', async () => {
  const app = await launchApp()
  const id = await importSpeech(app, { noiseDbfs: -75 })
  expect(getRecording(app, id)).toMatchObject({
    status: 'clean_already',
    cleanup: null,
    countedAgainstFree: false,
  })
  expect(readFreeUsed(app)).toBe(0)
})

test('a file that does not fit is rejected with its shortfall', async () => {
  const services = createTestServices()
  services.fileStorage.getFreeBytes = async () => 0
  const { rejection } = await importFile(
    await launchApp(services),
    writeSpeechFile()
  )
  expect(rejection?.code).toBe('storage_full')
  expect(rejection?.shortfallBytes).toBeGreaterThan(0)
})

test('a source of unknown duration stops decoding before the disk is full', async () => {
  const services = createTestServices()
  const { fileStorage } = services
  const format = { sampleRate: 96_000, channelCount: 8, sampleFormat: 'int16' }
  let freeBytes = 120_000_000
  fileStorage.getFreeBytes = async () => freeBytes
  fileStorage.writeBytes = async (_uri, _offset, bytes) => {
    freeBytes -= bytes.length
    if (freeBytes < 0) throw new AppError('storage_full', 'ENOSPC')
  }
  services.platformDecoder = {
    probeFile: async () => ({ ...format, durationSec: null }),
    openStream: async () => ({
      format,
      readFrames: async (frameCount) => new Int16Array(8 * frameCount),
      close: async () => undefined,
    }),
  }
  const app = await launchApp(services)
  const { recordingId } = await importFile(
    app,
    writeTemporaryFile('Call.webm', 'webm')
  )
  expect(getRecording(app, recordingId).failure?.code).toBe('storage_full')
  expect(freeBytes).toBeGreaterThan(50_000_000)
})

test('a corrupt audio file becomes a failed recording', async () => {
  const app = await launchApp(createCorruptFileServices())
  const { recordingId } = await importFile(
    app,
    writeTemporaryFile('Cut.m4a', '....ftypM4A ....')
  )
  expect(getRecording(app, recordingId)).toMatchObject({
    status: 'failed',
    failure: { code: 'corrupt_audio' },
  })
})

test('one rejected file does not stop the others', async () => {
  const app = await launchApp()
  const paths = [writeTemporaryFile('Empty.wav', ''), writeSpeechFile()]
  const items = await app.importer.importFiles(paths.map(createExternalFile))
  expect(items.map(({ rejection }) => rejection?.code)).toEqual([
    'empty_file',
    undefined,
  ])
})

test('a rejected file is released', async () => {
  const app = await launchApp()
  const file = {
    ...createExternalFile(writeLongFile(10_801)),
    release: jest.fn(async () => undefined),
  }
  await app.importer.importFiles([file])
  expect(file.release).toHaveBeenCalledTimes(1)
})

test('a rejection after the sheet was closed reopens it', async () => {
  const app = await launchApp()
  const completion = importFile(app, writeLongFile(10_801))
  app.importer.clearItems()
  await completion
  expect(app.importer.store.getState().items).toHaveLength(1)
})

test('a cancelled copy leaves no recording and no file', async () => {
  const services = interceptWrites(createTestServices(), (method) => {
    if (method !== 'copyFile') return
    void app.importer.cancelCopy(
      app.importer.store.getState().items[0].recordingId
    )
  })
  const app = await launchApp(services)
  await importFile(app, writeSpeechFile())
  expect(await services.keyValueStorage.getAllKeys()).toEqual([])
  expect(listDataFiles(services)).toEqual([])
})

test('Cancel after the last block of a copy leaves no recording', async () => {
  const services = createTestServices()
  const app = await launchApp(services)
  const { copyFile } = services.fileStorage
  services.fileStorage.copyFile = async (...parameters) => {
    await copyFile(...parameters)
    const [{ recordingId }] = app.importer.store.getState().items
    void app.importer.cancelCopy(recordingId)
  }
  await importFile(app, writeSpeechFile())
  expect(app.library.store.getState().recordingIds).toEqual([])
})

test.each(['cold', 'warm'])(
  'a nameless file shared on a %s start is imported once',
  async (startKind) => {
    const services = createTestServices()
    const files = [{ ...createExternalFile(writeSpeechFile()), name: null }]
    if (startKind === 'cold') services.incomingFiles.sendFiles(files)
    const app = await launchApp(services)
    if (startKind === 'warm') services.incomingFiles.sendFiles(files)
    await waitUntil(() => app.library.store.getState().recordingIds.length > 0)
    await waitForJobs(app)
    expect(app.library.store.getState().recordingIds).toHaveLength(1)
  }
)
