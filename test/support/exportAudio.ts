import { fileURLToPath } from 'node:url'
import { planExport, type ExportFormat } from '@/audio/export/exportPlan'
import { writeAudioFile } from '@/audio/export/writeAudioFile'
import type { RecordingAudio } from '@/audio/recordingAudio'
import type { FrameSource } from '@/audio/resampling/frameSource'
import type { AppStores } from '@/features/appStores'
import type { AudioServices } from '@/services/services'
import { decodeChannels, type StoreOptions } from './decodedAudio'

export function synthesizeTone(
  frequencyHz: number,
  sampleRate: number,
  { durationSec = 1, amplitude = 0.5 } = {}
) {
  return Float32Array.from(
    { length: Math.round(durationSec * sampleRate) },
    (_, frame) =>
      amplitude * Math.sin((2 * Math.PI * frequencyHz * frame) / sampleRate)
  )
}

export function getPeak(samples: Iterable<number>) {
  let peak = 0
  for (const sample of samples) peak = Math.max(peak, Math.abs(sample))
  return peak
}

export function getMaxDifference(
  actual: ArrayLike<number>,
  expected: ArrayLike<number>
) {
  expect(actual.length).toBe(expected.length)
  return getPeak(
    Array.from(actual, (sample, index) => sample - expected[index])
  )
}

export function createArraySource(
  channels: Float32Array[],
  sampleRate: number
): FrameSource {
  return {
    sampleRate,
    channelCount: channels.length,
    frameCount: channels[0].length,
    blockDurationSec: 1,
    async readFrames({ startFrame, frameCount }) {
      const data = Float32Array.from(
        { length: channels.length * frameCount },
        (_, index) =>
          channels[Math.floor(index / frameCount)][
            startFrame + (index % frameCount)
          ] ?? 0
      )
      return { data, dims: [channels.length, frameCount] }
    },
  }
}

/** Returns the channels of the range one after the other. */
export async function readSource(
  source: FrameSource,
  startFrame = 0,
  frameCount = source.frameCount - startFrame
) {
  const { data } = await source.readFrames({ startFrame, frameCount })
  return data as Float32Array
}

export async function storeOriginalAudio(
  services: AudioServices,
  channels: Float32Array[],
  options?: StoreOptions
): Promise<RecordingAudio> {
  const original = await decodeChannels(services, channels, options)
  return { original, denoised: null, dryGain: 1 }
}

/** Writes Cleaned, or Original where there is no cleanup, and returns the path. */
export async function writeExportFile(
  services: AudioServices,
  audio: RecordingAudio,
  format: ExportFormat,
  { normalizeLoudness = false } = {}
) {
  const uri = services.fileStorage.getCacheUri(`export.${format}`)
  const audioVersion = audio.denoised ? 'cleaned' : 'original'
  const plan = planExport(audio.original, format)
  await writeAudioFile(
    services,
    { audio, audioVersion, plan, normalizeLoudness, uri },
    {
      signal: new AbortController().signal,
      onProgress: () => undefined,
      waitForForeground: async () => undefined,
    }
  )
  return fileURLToPath(uri)
}

/** Changes only the record, for checks that run before any audio is read. */
export function declareThreeHours(app: AppStores, recordingId: string) {
  return app.library.updateRecording(
    recordingId,
    ({ analysis, sampleRate }) => ({
      durationSec: 10_800,
      analysis: analysis && { ...analysis, frameCount: 10_800 * sampleRate },
    })
  )
}
