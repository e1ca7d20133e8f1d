import type { PcmFormat, PcmSamples } from '@/services/audioCodecs'

/** Returns `frameCount` frames of zeros. */
export function createPcmSamples(
  { sampleFormat, channelCount }: PcmFormat,
  frameCount: number
): PcmSamples {
  const SampleArray = sampleFormat === 'int16' ? Int16Array : Float32Array
  return new SampleArray(frameCount * channelCount)
}
