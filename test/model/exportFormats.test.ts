import { statSync } from 'node:fs'
import { planExport, type ExportFormat } from '@/audio/export/exportPlan'
import { readAudioFrames } from '@/audio/readAudioFrames'
import { createTestAudioServices } from '../support/audioServices'
import { storeCleanedAudio } from '../support/decodedAudio'
import {
  getMaxDifference,
  getPeak,
  storeOriginalAudio,
  synthesizeTone,
  writeExportFile,
} from '../support/exportAudio'
import { synthesizeSpeech } from '../support/signals'
import { decodeWithFfmpeg, probeStream } from './exportSupport'
import { decodePath } from './formatsSupport'

const AAC_RATES = [8000, 11025, 12000, 16000, 22050, 24000, 32000, 44100, 48000]

function synthesizeChannels(
  sampleRate: number,
  channelCount: number,
  options = {}
) {
  return Array.from({ length: channelCount }, (_, seed) =>
    synthesizeSpeech({ sampleRate, seed, ...options })
  )
}

async function exportChannels(
  channels: Float32Array[],
  sampleRate: number,
  format: ExportFormat
) {
  const services = createTestAudioServices()
  const audio = await storeOriginalAudio(services, channels, { sampleRate })
  return {
    path: await writeExportFile(services, audio, format),
    plan: planExport(audio.original, format),
  }
}

describe.each([
  ['wav', 'pcm_s24le'],
  ['aiff', 'pcm_s24be'],
] as const)('%s', (format, codec) => {
  test.each([
    [8000, 1, 1],
    [22254, 1, 479],
    [44100, 2, 481],
    [48000, 6, 51_761],
    [96000, 2, 51_761],
  ])(
    'FFmpeg reads %d Hz, %d channels and %d frames as 24-bit PCM',
    async (sampleRate, channelCount, frameCount) => {
      const channels = synthesizeChannels(sampleRate, channelCount, {
        durationSec: frameCount / sampleRate,
      })

      const { path } = await exportChannels(channels, sampleRate, format)

      expect(probeStream(path)).toMatchObject({
        codec,
        bitsPerSample: 24,
        sampleRate,
        channelCount,
        frameCount,
      })
    }
  )

  test.each(['int16', 'float32'] as const)(
    'FFmpeg decodes what playback produces from %s audio',
    async (sampleFormat) => {
      const services = createTestAudioServices()
      const audio = await storeCleanedAudio(
        services,
        synthesizeChannels(16000, 2, { durationSec: 11 }),
        synthesizeChannels(16000, 2, { durationSec: 11, noiseDbfs: -70 }),
        { sampleRate: 16000, sampleFormat, dryGain: 0.125 }
      )

      const actual = decodeWithFfmpeg(
        await writeExportFile(services, audio, format)
      )

      const channels = await readAudioFrames(services, audio, 'cleaned', {
        startFrame: 0,
        frameCount: 11 * 16000,
      })
      const expected = [...channels[0]].flatMap((left, frame) => [
        left,
        channels[1][frame],
      ])
      expect(getMaxDifference(actual, expected)).toBeLessThanOrEqual(2 ** -24)
    }
  )
})

describe('m4a', () => {
  test.each(
    AAC_RATES.flatMap((rate) => [
      [rate, 1],
      [rate, 2],
    ])
  )(
    'FFmpeg reads %d Hz and %d channels as AAC-LC of the same length',
    async (sampleRate, channelCount) => {
      const { path } = await exportChannels(
        synthesizeChannels(sampleRate, channelCount),
        sampleRate,
        'm4a'
      )

      const stream = probeStream(path)

      expect(stream).toMatchObject({
        codec: 'aac',
        profile: 'LC',
        sampleRate,
        channelCount,
        frameCount: 3 * sampleRate,
      })
      // AAC allows 6 bits per sample.
      expect(stream.bitRate).toBeLessThan(6 * sampleRate * channelCount)
    }
  )

  test.each([8000, 16000, 22254, 44100, 48000, 88200, 96000])(
    'a burst at 2.000 s of a %d Hz source starts within 1 ms',
    async (sampleRate) => {
      const samples = new Float32Array(3 * sampleRate)
      samples.set(
        synthesizeTone(1000, sampleRate, { durationSec: 0.2 }),
        2 * sampleRate
      )

      const { path, plan } = await exportChannels([samples], sampleRate, 'm4a')

      const onsetFrame = decodeWithFfmpeg(path).findIndex(
        (sample) => Math.abs(sample) > 0.2
      )
      expect(Math.abs(onsetFrame / plan.output.sampleRate - 2)).toBeLessThan(
        0.001
      )
    }
  )

  test('the fourth of six channels, which surround coding would low-pass, is heard in mono', async () => {
    const channels = Array.from({ length: 6 }, () => new Float32Array(48000))
    channels[3] = synthesizeTone(2000, 48000, { amplitude: 0.6 })

    const { path } = await exportChannels(channels, 48000, 'm4a')

    expect(probeStream(path).channelCount).toBe(1)
    expect(getPeak(decodeWithFfmpeg(path))).toBeCloseTo(0.1, 1)
  })

  test('a single frame gives a file that decodes', async () => {
    const { path } = await exportChannels([Float32Array.of(0.5)], 96000, 'm4a')

    expect(decodeWithFfmpeg(path).length).toBeGreaterThan(0)
  })

  test('the announced size is within 10% of the file', async () => {
    const { path, plan } = await exportChannels(
      synthesizeChannels(48000, 2, { durationSec: 10 }),
      48000,
      'm4a'
    )

    expect(Math.abs(statSync(path).size / plan.fileBytes - 1)).toBeLessThan(0.1)
  })
})

// FFmpeg 5 decodes the padding of the last AAC packet, which the file excludes.
test.each([
  ['wav', 0],
  ['aiff', 0],
  ['m4a', 1023],
] as const)(
  'a 1 s %s export is imported with at most %d frames more',
  async (format, maxPaddingFrameCount) => {
    const { path } = await exportChannels(
      synthesizeChannels(44100, 2, { durationSec: 1 }),
      44100,
      format
    )

    const { durationSec } = await decodePath(path)

    expect(durationSec).toBeGreaterThanOrEqual(1)
    expect(durationSec).toBeLessThanOrEqual(1 + maxPaddingFrameCount / 44100)
  }
)
