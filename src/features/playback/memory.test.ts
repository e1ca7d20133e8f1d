import { truncateSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { getPcmUris } from '@/features/recordings/recordingFiles'
import { importSpeech, waitUntil } from '../../../test/support/app'
import {
  openCleanedRecording,
  waitForBlocks,
} from '../../../test/support/playback'

const BYTES_PER_SECOND = 8000 * 2

/** Lengthens both PCM files without writing, as sparse files. */
async function extendRecording(app, recordingId, durationSec) {
  for (const name of ['original', 'spectral']) {
    const { uri } = getPcmUris(app.services.fileStorage, recordingId, name)
    truncateSync(fileURLToPath(uri), durationSec * BYTES_PER_SECOND)
  }
  await app.library.updateRecording(recordingId, ({ analysis }) => ({
    durationSec,
    analysis: { ...analysis, frameCount: durationSec * 8000 },
  }))
}

test('a seek and a switch at 2:59:00 read only a few seconds there', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  await extendRecording(app, recordingId, 10_800)
  const readBytes = jest.spyOn(app.services.fileStorage, 'readBytes')

  player.seekTo(10_740)
  player.play()
  await waitForBlocks(audioOutput, 30)
  player.selectVersion('removed')
  await waitForBlocks(audioOutput, 26)
  await player.closeRecording()

  for (const [, offset, byteCount] of readBytes.mock.calls) {
    expect(offset / BYTES_PER_SECOND).toBeGreaterThanOrEqual(10_740)
    expect((offset + byteCount) / BYTES_PER_SECOND).toBeLessThan(10_744)
  }
  expect(readBytes).toHaveBeenCalled()
})

test('opening and closing 20 recordings leaves no output and no listener', async () => {
  const { app, player, audioOutput, mediaSession } =
    await openCleanedRecording()

  for (let index = 0; index < 20; index++) {
    await player.openRecording(await importSpeech(app, { durationSec: 1 }))
    await waitUntil(() => audioOutput.format === null)
    player.play()
    await waitForBlocks(audioOutput, 1)
  }
  await player.closeRecording()

  expect(audioOutput.format).toBeNull()
  expect(mediaSession.listeners.size).toBe(0)
})
