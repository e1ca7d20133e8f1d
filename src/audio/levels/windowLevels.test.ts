import { createTestAudioServices } from '../../../test/support/audioServices'
import { storeCleanedAudio } from '../../../test/support/decodedAudio'
import { synthesizeSpeech } from '../../../test/support/signals'
import { readAudioFrames } from '../readAudioFrames'
import { AUDIO_VERSIONS } from '../recordingAudio'
import { readWindowPowers } from './windowLevels'

const WINDOW_FRAME_COUNT = 320

/** Stores 31 s of stereo, which spans two chunks and two blocks in the first. */
async function storeRecording() {
  const services = createTestAudioServices()
  const [original, denoised] = [-35, -60].map((noiseDbfs) =>
    [1, 2].map((seed) =>
      synthesizeSpeech({ durationSec: 31, sampleRate: 16_000, noiseDbfs, seed })
    )
  )
  const audio = await storeCleanedAudio(services, original, denoised, {
    sampleRate: 16_000,
    dryGain: 0.25,
  })
  return { services, audio }
}

test.each(AUDIO_VERSIONS)(
  'the powers of %s are those of its samples',
  async (audioVersion) => {
    const { services, audio } = await storeRecording()
    const range = { startFrame: 0, frameCount: audio.original.frameCount }
    const channels = await readAudioFrames(services, audio, audioVersion, range)

    const powers = await readWindowPowers(services, audio, audioVersion)

    const errorsDb = powers.map((power, index) => {
      const start = index * WINDOW_FRAME_COUNT
      const samples = channels.flatMap((channel) => [
        ...channel.subarray(start, start + WINDOW_FRAME_COUNT),
      ])
      const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0)
      return Math.abs(10 * Math.log10((power * samples.length) / energy))
    })
    expect(powers).toHaveLength(1550)
    expect(Math.max(...errorsDb)).toBeLessThan(0.05)
  }
)

test.each(AUDIO_VERSIONS)(
  '%s has zero power after its last window',
  async (audioVersion) => {
    const { services, audio } = await storeRecording()

    const powers = await readWindowPowers(
      services,
      audio,
      audioVersion,
      1548,
      4
    )

    expect([...powers].map(Math.sign)).toEqual([1, 1, 0, 0])
  }
)
