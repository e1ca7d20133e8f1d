import { openCleanedRecording } from '../../../test/support/playback'

test('the system controls appear only once the recording plays', async () => {
  const { player, mediaSession } = await openCleanedRecording()
  player.seekTo(1)
  expect(mediaSession.nowPlaying).toBeNull()

  player.play()

  expect(mediaSession.nowPlaying).toEqual({
    title: 'Memo',
    durationSec: 3,
    positionSec: 1,
    speed: 1,
    isPlaying: true,
  })
})

test('the system controls follow seeks, speed, pauses and the title', async () => {
  const { app, player, mediaSession, recordingId } =
    await openCleanedRecording()
  player.play()

  player.pause()
  player.setSpeed(2)
  player.seekTo(2)
  await app.recordingActions.renameRecording(recordingId, 'Interview')

  expect(mediaSession.nowPlaying).toMatchObject({
    title: 'Interview',
    positionSec: 2,
    speed: 2,
    isPlaying: false,
  })
})

test('closing the recording removes the system controls', async () => {
  const { player, mediaSession } = await openCleanedRecording()
  player.play()

  await player.closeRecording()

  expect(mediaSession.nowPlaying).toBeNull()
})

test.each([
  [{ type: 'pause' }, { isPlaying: false }],
  [{ type: 'seek', positionSec: 7 }, { positionSec: 7 }],
  [{ type: 'skipBackward' }, { positionSec: 5 }],
  [{ type: 'skipForward' }, { positionSec: 35 }],
  [{ type: 'interruptionBegan' }, { isPlaying: false }],
])('the command %j at 0:20 gives %j', async (command, expectedState) => {
  const { player, mediaSession } = await openCleanedRecording({
    durationSec: 40,
  })
  player.seekTo(20)
  mediaSession.sendCommand({ type: 'play' })

  mediaSession.sendCommand(command)

  expect(player.store.getState()).toMatchObject({
    isPlaying: true,
    ...expectedState,
  })
})

test.each([
  { wasPlaying: true, shouldResume: true, isPlaying: true },
  { wasPlaying: true, shouldResume: false, isPlaying: false },
  { wasPlaying: false, shouldResume: true, isPlaying: false },
])('after an interruption: %j', async (scenario) => {
  const { wasPlaying, shouldResume, isPlaying } = scenario
  const { player, mediaSession } = await openCleanedRecording()
  if (wasPlaying) player.play()

  mediaSession.sendCommand({ type: 'interruptionBegan' })
  mediaSession.sendCommand({ type: 'interruptionEnded', shouldResume })

  expect(player.store.getState().isPlaying).toBe(isPlaying)
})

test('unplugging headphones during a call prevents the resumption', async () => {
  const { player, mediaSession } = await openCleanedRecording()
  player.play()

  mediaSession.sendCommand({ type: 'interruptionBegan' })
  mediaSession.sendCommand({ type: 'pause' })
  mediaSession.sendCommand({ type: 'interruptionEnded', shouldResume: true })

  expect(player.store.getState().isPlaying).toBe(false)
})
