import { readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { AUDIO_VERSIONS } from '@/audio/recordingAudio'
import { getSourceUri } from '@/features/recordings/recordingFiles'
import { getRecording, importSpeech } from '../../../test/support/app'
import {
  openCleanedRecording,
  playBlocks,
  readVersion,
  waitForBlocks,
} from '../../../test/support/playback'

// Without broadband noise, a click stands out from the steps between samples.
const SMOOTH_SPEECH = { sampleRate: 48000, speechDbfs: -12, noiseDbfs: -70 }

function getLargestStep(samples) {
  return samples
    .subarray(1)
    .reduce(
      (largest, sample, index) =>
        Math.max(largest, Math.abs(sample - samples[index])),
      0
    )
}

test('acceptance check 5: switching to Removed at 1:20 continues there with the removed audio', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording({
    durationSec: 85,
  })
  player.seekTo(79)
  player.play()
  await playBlocks(audioOutput, 10)
  await waitForBlocks(audioOutput, 10)

  player.selectVersion('removed')

  expect(player.store.getState()).toMatchObject({
    positionSec: 80,
    isPlaying: true,
  })
  await playBlocks(audioOutput, 3)
  const [expected] = await readVersion(app, recordingId, 'removed', 80.3, 1)
  expect(await playBlocks(audioOutput, 10)).toEqual(expected)
})

test('a switch leaves 200 ms of the old version queued', async () => {
  const { player, audioOutput } = await openCleanedRecording()
  player.play()
  await waitForBlocks(audioOutput, 30)

  player.selectVersion('original')

  const frameCounts = audioOutput.queuedBlocks.map(
    ({ channels }) => channels[0].length
  )
  expect(frameCounts).toEqual([800, 800])
})

test('a change of strength is heard after the crossfade', async () => {
  const { app, player, audioOutput, recordingId } = await openCleanedRecording()
  const [before] = await readVersion(app, recordingId, 'cleaned', 0.3, 0.5)
  player.play()
  await waitForBlocks(audioOutput, 10)

  await app.cleaner.setStrength(recordingId, 'light')
  await playBlocks(audioOutput, 3)

  const [after] = await readVersion(app, recordingId, 'cleaned', 0.3, 0.5)
  expect(after).not.toEqual(before)
  expect(await playBlocks(audioOutput, 5)).toEqual(after)
})

describe('ten switches', () => {
  async function playWithSwitches({ player, audioOutput }) {
    const samples = []
    player.seekTo(0.05)
    player.play()
    for (let switchIndex = 0; switchIndex < 10; switchIndex++) {
      await waitForBlocks(audioOutput, 3)
      player.selectVersion(AUDIO_VERSIONS[switchIndex % 3])
      await waitForBlocks(audioOutput, 3)
      samples.push(...(await playBlocks(audioOutput, 2)))
    }
    return Float32Array.from(samples)
  }

  test('keep the position continuous', async () => {
    const context = await openCleanedRecording()

    await playWithSwitches(context)

    expect(context.player.store.getState().positionSec).toBeCloseTo(2.05)
  })

  test('add no click', async () => {
    const context = await openCleanedRecording(SMOOTH_SPEECH)
    const { app, recordingId } = context

    const samples = await playWithSwitches(context)

    const [original] = await readVersion(app, recordingId, 'original', 0, 3)
    expect(getLargestStep(samples)).toBeLessThan(1.1 * getLargestStep(original))
  })

  test('leave the source file unchanged', async () => {
    const context = await openCleanedRecording()
    const { app, recordingId } = context
    const recording = getRecording(app, recordingId)
    const sourcePath = fileURLToPath(
      getSourceUri(app.services.fileStorage, recording)
    )
    const bytesBefore = readFileSync(sourcePath)

    await playWithSwitches(context)

    expect(readFileSync(sourcePath).equals(bytesBefore)).toBe(true)
  })
})

test('seeks between loud syllables add no click', async () => {
  const { app, player, audioOutput, recordingId } =
    await openCleanedRecording(SMOOTH_SPEECH)
  const samples = []
  player.selectVersion('original')
  player.play()

  for (const positionSec of [1.45, 0.431, 1.952, 0.917, 0.463]) {
    await waitForBlocks(audioOutput, 3)
    player.seekTo(positionSec)
    await waitForBlocks(audioOutput, 3)
    samples.push(...(await playBlocks(audioOutput, 6)))
  }

  const [original] = await readVersion(app, recordingId, 'original', 0, 3)
  expect(getLargestStep(Float32Array.from(samples))).toBeLessThan(
    1.1 * getLargestStep(original)
  )
})

test('only Original can be selected before cleaning', async () => {
  const { app, player } = await openCleanedRecording()
  await player.openRecording(await importSpeech(app))

  player.selectVersion('removed')

  expect(player.store.getState().audioVersion).toBe('original')
})
