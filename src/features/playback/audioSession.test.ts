import { waitUntil } from '../../../test/support/app'
import {
  openCleanedRecording,
  waitForBlocks,
} from '../../../test/support/playback'

async function playRecording() {
  const playback = await openCleanedRecording()
  playback.player.play()
  await waitForBlocks(playback.audioOutput, 1)
  return playback
}

test('a pause keeps the audio session', async () => {
  const { player, audioOutput } = await playRecording()

  player.pause()
  await waitUntil(() => audioOutput.format === null)

  expect(audioOutput.isSessionActive).toBe(true)
})

test('closing during playback releases the audio session', async () => {
  const { player, audioOutput } = await playRecording()

  await player.closeRecording()

  expect(audioOutput.isSessionActive).toBe(false)
})

test('closing after a pause releases the audio session', async () => {
  const { player, audioOutput } = await playRecording()
  player.pause()

  await player.closeRecording()

  expect(audioOutput.isSessionActive).toBe(false)
})

test('playing right after closing keeps the audio session', async () => {
  const { player, audioOutput, recordingId } = await playRecording()

  const closing = player.closeRecording()
  void player.openRecording(recordingId)
  player.play()
  await closing
  await waitForBlocks(audioOutput, 1)

  expect(audioOutput.isSessionActive).toBe(true)
})
