import type { FileStorage } from '@/services/fileStorage'
import type { TensorMap } from '@/services/inferenceRuntime'
import { readPcmFrames, type FrameRange } from './pcm'
import type {
  AudioVersion,
  MeasuredPcmFile,
  RecordingAudio,
} from './recordingAudio'

/** A version is `originalGain × original + denoisedGain × denoised`. */
export interface MixGains {
  originalGain: number
  denoisedGain: number
}

export function getMixGains(
  audioVersion: AudioVersion,
  dryGain: number
): MixGains {
  switch (audioVersion) {
    case 'original':
      return { originalGain: 1, denoisedGain: 0 }
    case 'cleaned':
      return { originalGain: dryGain, denoisedGain: 1 - dryGain }
    case 'removed':
      return { originalGain: 1 - dryGain, denoisedGain: dryGain - 1 }
  }
}

export function getDenoisedFile(audio: RecordingAudio): MeasuredPcmFile {
  if (!audio.denoised) {
    throw new Error(`audio.denoised is null for ${audio.original.uri}`)
  }
  return audio.denoised
}

/** Reads the inputs of a graph that starts with `addVersionMix`. */
export async function readMixInputs(
  fileStorage: FileStorage,
  audio: RecordingAudio,
  audioVersion: AudioVersion,
  range: FrameRange
): Promise<TensorMap> {
  const files = [audio.original]
  if (audioVersion !== 'original') files.push(getDenoisedFile(audio))
  const [original, denoised = original] = await Promise.all(
    files.map((file) => readPcmFrames(fileStorage, file, range))
  )
  const dims = [range.frameCount, audio.original.format.channelCount]
  const gains = getMixGains(audioVersion, audio.dryGain)
  return {
    original: { data: original, dims },
    denoised: { data: denoised, dims },
    originalGain: { data: Float32Array.of(gains.originalGain), dims: [1] },
    denoisedGain: { data: Float32Array.of(gains.denoisedGain), dims: [1] },
  }
}
