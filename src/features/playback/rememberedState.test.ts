import {
  importAndClean,
  relaunchApp,
  waitUntil,
} from '../../../test/support/app'
import {
  openCleanedRecording,
  playBlocks,
} from '../../../test/support/playback'

test('the version and the speed survive a relaunch', async () => {
  const { app, player, recordingId } = await openCleanedRecording()
  player.selectVersion('removed')
  player.setSpeed(1.5)
  await waitUntil(() => app.preferences.store.getState().playbackSpeed === 1.5)

  const nextApp = await relaunchApp(app)
  await nextApp.player.openRecording(recordingId)

  expect(nextApp.player.store.getState()).toMatchObject({
    audioVersion: 'removed',
    speed: 1.5,
  })
})

test('the position survives a relaunch', async () => {
  const { app, player, recordingId } = await openCleanedRecording()
  player.seekTo(2)

  const nextApp = await relaunchApp(app)
  await nextApp.player.openRecording(recordingId)

  expect(nextApp.player.store.getState().positionSec).toBe(2)
})

test('each recording keeps its own position', async () => {
  const { app, player, recordingId } = await openCleanedRecording()
  const otherId = await importAndClean(app)
  player.seekTo(2)

  await player.openRecording(otherId)
  const otherPositionSec = player.store.getState().positionSec
  await player.openRecording(recordingId)

  expect(otherPositionSec).toBe(0)
  expect(player.store.getState().positionSec).toBe(2)
})

test('closing before the position is restored keeps it', async () => {
  const { player, recordingId } = await openCleanedRecording()
  player.seekTo(2)
  await player.closeRecording()

  void player.openRecording(recordingId)
  void player.closeRecording()
  await player.openRecording(recordingId)

  expect(player.store.getState().positionSec).toBe(2)
})

test('a seek during opening overrides the remembered position', async () => {
  const { player, recordingId } = await openCleanedRecording()
  player.seekTo(2)
  await player.closeRecording()

  const opening = player.openRecording(recordingId)
  player.seekTo(1)
  await opening

  expect(player.store.getState().positionSec).toBe(1)
})

test('a recording that played to its end opens at its beginning', async () => {
  const { player, recordingId } = await openCleanedRecording()
  player.seekTo(3)
  await player.closeRecording()

  await player.openRecording(recordingId)

  expect(player.store.getState().positionSec).toBe(0)
})

test('35 s of playback write the position once', async () => {
  const { app, player, audioOutput } = await openCleanedRecording({
    durationSec: 40,
  })
  const setItem = jest.spyOn(app.services.keyValueStorage, 'setItem')

  player.play()
  await playBlocks(audioOutput, 350)

  expect(setItem).toHaveBeenCalledTimes(1)
})

test('going to the background writes the position', async () => {
  const { app, player, recordingId } = await openCleanedRecording()
  const { appLifecycle, keyValueStorage } = app.services
  player.seekTo(2)

  appLifecycle.setInForeground(false)
  await new Promise(setImmediate)

  expect(
    await keyValueStorage.getItem(`recording/${recordingId}/playbackPosition`)
  ).toContain('"positionSec":2')
})

test('a full disk does not stop a switch or a pause', async () => {
  const { app, player, audioOutput } = await openCleanedRecording()
  app.services.keyValueStorage.setItem = () =>
    Promise.reject(new Error('disk is full'))
  player.play()
  await playBlocks(audioOutput, 3)

  player.selectVersion('removed')
  player.pause()
  await new Promise(setImmediate)

  expect(player.store.getState()).toMatchObject({
    audioVersion: 'removed',
    isPlaying: false,
    failure: null,
  })
})
