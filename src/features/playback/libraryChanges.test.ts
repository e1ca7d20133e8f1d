import { getPcmUris } from '@/features/recordings/recordingFiles'
import {
  cleanRecording,
  importSpeech,
  waitUntil,
} from '../../../test/support/app'
import {
  openCleanedRecording,
  playBlocks,
  readVersion,
  waitForBlocks,
} from '../../../test/support/playback'

test('when cleaning completes, playback continues as Cleaned', async () => {
  const { app, player, audioOutput } = await openCleanedRecording()
  const recordingId = await importSpeech(app)
  await player.openRecording(recordingId)
  player.play()
  await waitForBlocks(audioOutput, 10)

  await cleanRecording(app, recordingId)
  await playBlocks(audioOutput, 3)

  const [expected] = await readVersion(app, recordingId, 'cleaned', 0.3, 0.5)
  expect(await playBlocks(audioOutput, 5)).toEqual(expected)
})

test('playback continues from the file of a new method', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording({
    durationSec: 10,
  })
  const { fileStorage } = app.services
  const getUris = (name) => getPcmUris(fileStorage, recordingId, name)
  player.play()
  await waitForBlocks(audioOutput, 10)
  // A copy of the original stands in for the other method's output.
  await fileStorage.copyFile(getUris('original').uri, getUris('neural').uri, {
    signal: new AbortController().signal,
    onProgress() {},
  })

  await app.library.updateRecording(recordingId, ({ cleanup }) => ({
    cleanup: { ...cleanup, method: 'neural' },
  }))
  await fileStorage.deletePath(getUris('spectral').directoryUri)
  await playBlocks(audioOutput, 3)

  const [expected] = await readVersion(app, recordingId, 'cleaned', 0.3, 5)
  expect(await playBlocks(audioOutput, 50)).toEqual(expected)
})

test('freeing up space pauses on Original and keeps the position', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  player.play()
  await playBlocks(audioOutput, 5)

  await app.recordingActions.freeUpSpace(recordingId)

  expect(player.store.getState()).toMatchObject({
    isPlaying: false,
    audioVersion: 'original',
    positionSec: 0.5,
    failure: null,
  })
})

test('deleting the playing recording closes it and leaves no stored value', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  player.play()
  await playBlocks(audioOutput, 5)

  await app.recordingActions.deleteRecording(recordingId)
  await waitUntil(() => audioOutput.format === null)

  const keys = await app.services.keyValueStorage.getAllKeys()
  expect(player.store.getState().recordingId).toBeNull()
  expect(keys.filter((key) => key.includes(recordingId))).toEqual([])
})

test('a missing file stops playback with file_missing', async () => {
  const { app, player, recordingId } = await openCleanedRecording()
  const { fileStorage } = app.services
  await fileStorage.deletePath(
    getPcmUris(fileStorage, recordingId, 'spectral').uri
  )

  player.play()
  await waitUntil(() => !player.store.getState().isPlaying)

  expect(player.store.getState().failure?.code).toBe('file_missing')
})

test('renaming does not disturb the queue', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  player.play()
  await waitForBlocks(audioOutput, 30)
  const blockIds = audioOutput.queuedBlocks.map(({ id }) => id)

  await app.recordingActions.renameRecording(recordingId, 'Interview')

  expect(audioOutput.queuedBlocks.map(({ id }) => id)).toEqual(blockIds)
})
