import { splitFrames } from '@/audio/framing'
import type { FrameRange } from '@/audio/pcm'
import type { AudioVersion, RecordingAudio } from '@/audio/recordingAudio'
import type { InferenceRuntime, Tensor } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import { downmixSource } from './downmix'
import {
  createRecordingSource,
  getBlockFrameCount,
  type FrameSource,
} from './frameSource'
import { resampleSource } from './resample'

export interface ResamplingTarget {
  sampleRate: number
  isMono: boolean
}

export function createResampledSource(
  services: AudioServices,
  audio: RecordingAudio,
  audioVersion: AudioVersion,
  { sampleRate, isMono }: ResamplingTarget
): FrameSource {
  const { inferenceRuntime } = services
  const source = createRecordingSource(services, audio, audioVersion)
  return resampleSource(
    inferenceRuntime,
    isMono ? downmixSource(inferenceRuntime, source) : source,
    sampleRate
  )
}

/** Interleaves [channel, frame] float samples, rounding and saturating. */
export async function packInt16(
  inferenceRuntime: InferenceRuntime,
  samples: Tensor,
  gain = 1
): Promise<Int16Array> {
  const { packed } = await inferenceRuntime.runGraph('pack_int16', {
    samples,
    gain: { data: Float32Array.of(gain), dims: [] },
  })
  return packed.data as Int16Array
}

/**
 * Reads `range`, which counts frames at the target rate, interleaved. The
 * linear `gain` applies before rounding.
 */
export async function readResampledFrames(
  services: AudioServices,
  audio: RecordingAudio,
  audioVersion: AudioVersion,
  target: ResamplingTarget & { gain?: number },
  range: FrameRange
): Promise<Int16Array> {
  const source = createResampledSource(services, audio, audioVersion, target)
  const output = new Int16Array(range.frameCount * source.channelCount)
  const blocks = splitFrames(range.frameCount, getBlockFrameCount(source))
  for (const { startFrame, frameCount } of blocks) {
    const samples = await source.readFrames({
      startFrame: range.startFrame + startFrame,
      frameCount,
    })
    output.set(
      await packInt16(services.inferenceRuntime, samples, target.gain),
      startFrame * source.channelCount
    )
  }
  return output
}
