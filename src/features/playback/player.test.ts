import { waitUntil } from '../../../test/support/app'
import {
  openCleanedRecording,
  playBlocks,
  readVersion,
  waitForBlocks,
} from '../../../test/support/playback'

test('playing outputs consecutive samples after a fade-in', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()

  player.play()
  const firstBlock = await playBlocks(audioOutput, 1)
  const samples = await playBlocks(audioOutput, 20)

  const [expected] = await readVersion(app, recordingId, 'cleaned', 0.1, 2)
  expect(Math.abs(firstBlock[0])).toBe(0)
  expect(samples).toEqual(expected)
})

test('the position follows the blocks that have ended', async () => {
  const { player, audioOutput } = await openCleanedRecording()

  player.play()
  await playBlocks(audioOutput, 12)

  expect(player.store.getState().positionSec).toBeCloseTo(1.2)
})

test('playing after a pause continues at the same position', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  player.play()
  await playBlocks(audioOutput, 7)

  player.pause()
  await waitUntil(() => audioOutput.format === null)
  player.play()
  await playBlocks(audioOutput, 1)

  const [expected] = await readVersion(app, recordingId, 'cleaned', 0.8, 0.2)
  expect(await playBlocks(audioOutput, 2)).toEqual(expected)
})

test('playback stops after the last frame of a partial block', async () => {
  const { player, audioOutput } = await openCleanedRecording({
    durationSec: 1.23,
  })

  player.play()
  const samples = await playBlocks(audioOutput, 13)

  expect(samples).toHaveLength(1.23 * 8000)
  expect(player.store.getState()).toMatchObject({
    isPlaying: false,
    positionSec: 1.23,
  })
})

test('playing at the end starts from the beginning', async () => {
  const { player } = await openCleanedRecording()
  player.seekTo(3)

  player.play()

  expect(player.store.getState()).toMatchObject({
    isPlaying: true,
    positionSec: 0,
  })
})

test.each([
  [20, 15, 35],
  [20, -15, 5],
  [5, -15, 0],
  [30, 15, 40],
])('skipping from %d s by %d s gives %d s', async (start, offset, expected) => {
  const { player } = await openCleanedRecording({ durationSec: 40 })
  player.seekTo(start)

  player.skipBy(offset)

  expect(player.store.getState().positionSec).toBe(expected)
})

test('a seek plays its target after the two retained blocks', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  player.play()
  await waitForBlocks(audioOutput, 10)

  player.seekTo(2)
  await playBlocks(audioOutput, 3)

  const [expected] = await readVersion(app, recordingId, 'cleaned', 2.1, 0.3)
  expect(await playBlocks(audioOutput, 3)).toEqual(expected)
})

test('blocks from before a seek do not move the position back', async () => {
  const { player, audioOutput } = await openCleanedRecording()
  player.play()
  await waitForBlocks(audioOutput, 10)

  player.seekTo(2)
  audioOutput.playBlock()

  expect(player.store.getState().positionSec).toBe(2)
})

test('a seek to the end stops playback', async () => {
  const { player, audioOutput } = await openCleanedRecording()
  player.play()
  await waitForBlocks(audioOutput, 10)

  player.seekTo(3)
  await playBlocks(audioOutput, 2)

  expect(player.store.getState().isPlaying).toBe(false)
})

test('rapid taps end in the state of the last ones', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()

  for (let tapIndex = 0; tapIndex < 20; tapIndex++) {
    player.play()
    player.seekTo(tapIndex / 10)
    player.selectVersion(tapIndex % 2 ? 'cleaned' : 'original')
    await new Promise(setImmediate)
    player.pause()
  }
  player.play()
  player.selectVersion('removed')
  player.seekTo(1)
  await waitUntil(() => audioOutput.queuedBlocks.length === 20)
  await playBlocks(audioOutput, 1)

  const [expected] = await readVersion(app, recordingId, 'removed', 1.1, 1)
  expect(await playBlocks(audioOutput, 10)).toEqual(expected)
})

test('the speed reaches the output, whether set before or during playback', async () => {
  const { player, audioOutput } = await openCleanedRecording()

  player.setSpeed(1.5)
  player.play()
  await waitForBlocks(audioOutput, 1)
  const initialSpeed = audioOutput.speed
  player.setSpeed(0.75)

  expect([initialSpeed, audioOutput.speed]).toEqual([1.5, 0.75])
})

test('stereo plays on two channels', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording({
    channelCount: 2,
  })

  player.play()
  await waitForBlocks(audioOutput, 2)

  expect(audioOutput.queuedBlocks[1].channels).toEqual(
    await readVersion(app, recordingId, 'cleaned', 0.1, 0.1)
  )
})

test('six channels play as their average', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording({
    channelCount: 6,
  })

  player.play()
  await waitForBlocks(audioOutput, 2)

  const channels = await readVersion(app, recordingId, 'cleaned', 0.1, 0.1)
  const sum = channels.reduce((total, samples) => total + samples[100], 0)
  expect(audioOutput.format?.channelCount).toBe(1)
  expect(audioOutput.queuedBlocks[1].channels[0][100]).toBeCloseTo(sum / 6, 6)
})

test('an output that cannot start stops playback with a failure', async () => {
  const { player, audioOutput } = await openCleanedRecording()
  audioOutput.start = () => Promise.reject(new Error('session is inactive'))

  player.play()
  await waitUntil(() => !player.store.getState().isPlaying)

  expect(player.store.getState().failure?.code).toBe('unknown')
})
