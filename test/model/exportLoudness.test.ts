import { join } from 'node:path'
import type { ExportFormat } from '@/audio/export/exportPlan'
import { createTestAudioServices } from '../support/audioServices'
import { storeOriginalAudio, writeExportFile } from '../support/exportAudio'
import { createRandom } from '../support/signals'
import { decodeWithFfmpeg, measureWithEbur128 } from './exportSupport'

/** Returns 30 s of recorded speech, about -24 LUFS before `gainDb`. */
function readSpeech(speaker: string, sampleRate: number, gainDb: number) {
  const path = join(
    process.env.EVALUATION_DATA_DIRECTORY!,
    `fullband/clean/${speaker}_city_5db.flac`
  )
  const samples = decodeWithFfmpeg(path, [
    '-ar',
    String(sampleRate),
    '-ac',
    '1',
    '-af',
    `volume=${gainDb}dB`,
  ])
  return Float32Array.from(
    { length: 30 * sampleRate },
    (_, frame) => samples[frame % samples.length]
  )
}

/** Adds three decaying noise bursts that clip at full scale, after the first 10 s. */
function addBangs(samples: Float32Array, sampleRate: number) {
  const getRandom = createRandom(1)
  for (const startSec of [12, 19.99, 26.4]) {
    const startFrame = Math.round(startSec * sampleRate)
    for (let frame = 0; frame < 0.4 * sampleRate; frame++) {
      const bang = 3 * getRandom() * Math.exp(-frame / sampleRate / 0.06)
      samples[startFrame + frame] = Math.max(
        -1,
        Math.min(1, samples[startFrame + frame] + bang)
      )
    }
  }
  return samples
}

async function exportNormalized(
  samples: Float32Array,
  sampleRate: number,
  channelCount: number,
  format: ExportFormat
) {
  const services = createTestAudioServices()
  const audio = await storeOriginalAudio(
    services,
    Array(channelCount).fill(samples),
    { sampleRate }
  )
  return writeExportFile(services, audio, format, { normalizeLoudness: true })
}

describe.each(['wav', 'm4a'] as const)('%s', (format) => {
  test.each([
    ['close speech', 'p234', 48000, 1, 0, false],
    ['clipped speech', 'p360', 44100, 2, 20, false],
    ['telephone speech', 'p361', 8000, 1, -10, false],
    ['a faint lecture', 'p360', 96000, 2, -35, false],
    ['a faint mono lecture with bangs', 'p361', 44100, 1, -30, true],
    ['a faint stereo lecture with bangs', 'p234', 48000, 2, -30, true],
    ['a faint 16 kHz lecture with bangs', 'p360', 16000, 1, -30, true],
  ])(
    '%s is within 1 LU of -16 LUFS and peaks at most at -1 dBFS',
    async (_, speaker, sampleRate, channelCount, gainDb, hasBangs) => {
      const speech = readSpeech(speaker, sampleRate, gainDb)
      const samples = hasBangs ? addBangs(speech, sampleRate) : speech

      const measured = measureWithEbur128(
        await exportNormalized(samples, sampleRate, channelCount, format)
      )

      expect(Math.abs(measured.loudnessLufs + 16)).toBeLessThanOrEqual(1)
      expect(measured.samplePeakDbfs).toBeLessThanOrEqual(-1)
      expect(measured.truePeakDbfs).toBeLessThanOrEqual(-1)
    }
  )
})

test('the speech itself, not the bangs, reaches the target', async () => {
  const samples = addBangs(readSpeech('p360', 48000, -30), 48000)

  const path = await exportNormalized(samples, 48000, 2, 'wav')

  expect(measureWithEbur128(path, ['-t', '10']).loudnessLufs).toBeGreaterThan(
    -18
  )
})
