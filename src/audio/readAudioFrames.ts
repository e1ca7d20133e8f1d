import type { AudioServices } from '@/services/services'
import type { FrameRange } from './pcm'
import type { AudioVersion, RecordingAudio } from './recordingAudio'
import { readMixInputs } from './versionMix'

/**
 * Returns one array per channel, with zeros outside the recording. The arrays
 * own their buffers, since native audio APIs ignore a view's offset.
 */
export async function readAudioFrames(
  { fileStorage, inferenceRuntime }: AudioServices,
  audio: RecordingAudio,
  audioVersion: AudioVersion,
  range: FrameRange
): Promise<Float32Array[]> {
  const { channelCount, sampleFormat } = audio.original.format
  const { planes } = await inferenceRuntime.runGraph(
    `mix_version_${sampleFormat}`,
    await readMixInputs(fileStorage, audio, audioVersion, range)
  )
  const samples = planes.data as Float32Array
  return Array.from({ length: channelCount }, (_, index) =>
    samples.slice(index * range.frameCount, (index + 1) * range.frameCount)
  )
}
