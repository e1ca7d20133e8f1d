import { randomUUID } from 'node:crypto'
import { pathToFileURL } from 'node:url'
import { decodeAudioFile } from '@/audio/decodeAudioFile'
import { planChunks } from '@/audio/framing'
import { writeCleanupLevels } from '@/audio/levels/cleanupLevels'
import { getBytes, readPcmFrames, type PcmFile } from '@/audio/pcm'
import type { RecordingAudio } from '@/audio/recordingAudio'
import type { SampleFormat } from '@/services/audioCodecs'
import type { TaskOptions } from '@/services/cancellation'
import type { AudioServices } from '@/services/services'
import { encodeWavFile } from './pcmContainers'
import { encodeWav, writeTemporaryFile } from './signals'

export interface StoreOptions {
  sampleRate?: number
  sampleFormat?: SampleFormat
}

/** Writes a temporary file and returns its URI. */
export function writeSource(content: Uint8Array | string, name = 'source') {
  return pathToFileURL(writeTemporaryFile(name, content)).href
}

export function decodeSource(
  services: AudioServices,
  sourceUri: string,
  options: Partial<TaskOptions> = {}
) {
  const uri = services.fileStorage.getDataUri(randomUUID())
  return decodeAudioFile(
    services,
    sourceUri,
    { uri, levelsUri: `${uri}.levels` },
    {
      signal: new AbortController().signal,
      onProgress: () => undefined,
      ...options,
    }
  )
}

export function readAllSamples({ fileStorage }: AudioServices, file: PcmFile) {
  const range = { startFrame: 0, frameCount: file.frameCount }
  return readPcmFrames(fileStorage, file, range)
}

/** Returns the PCM and level files that importing `channels` produces. */
export function decodeChannels(
  services: AudioServices,
  channels: Float32Array[],
  { sampleRate = 8000, sampleFormat = 'int16' }: StoreOptions = {}
) {
  if (sampleFormat === 'int16') {
    return decodeSource(services, writeSource(encodeWav(channels, sampleRate)))
  }
  const channelCount = channels.length
  const samples = Float32Array.from(
    { length: channels[0].length * channelCount },
    (_, index) =>
      channels[index % channelCount][Math.floor(index / channelCount)]
  )
  const bytes = encodeWavFile(getBytes(samples), {
    kind: 'float',
    bytesPerSample: 4,
    sampleRate,
    channelCount,
  })
  return decodeSource(services, writeSource(bytes))
}

/** Returns a recording as if a denoiser had produced `denoisedChannels`. */
export async function storeCleanedAudio(
  services: AudioServices,
  originalChannels: Float32Array[],
  denoisedChannels: Float32Array[],
  { dryGain = 0, ...options }: StoreOptions & { dryGain?: number } = {}
) {
  const original = await decodeChannels(services, originalChannels, options)
  const denoised = await decodeChannels(services, denoisedChannels, options)
  const { frameCount, format } = original
  for (const chunk of planChunks(frameCount, format.sampleRate)) {
    const samples = await readPcmFrames(services.fileStorage, denoised, chunk)
    await writeCleanupLevels(services, original, denoised, chunk, samples)
  }
  return { original, denoised, dryGain } satisfies RecordingAudio
}
