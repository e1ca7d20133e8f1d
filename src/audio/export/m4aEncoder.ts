import type { StreamFormat } from '@/audio/resampling/frameSource'
import { packInt16 } from '@/audio/resampling/readResampledFrames'
import { getResampledFrameCount } from '@/audio/resampling/resample'
import type { AudioEncoder } from './audioEncoder'

/** Bits per second and channel, for each rate that both phone encoders accept. */
const CHANNEL_BIT_RATES: Record<number, number> = {
  8000: 24_000,
  11025: 32_000,
  12000: 32_000,
  16000: 48_000,
  22050: 64_000,
  24000: 64_000,
  32000: 96_000,
  44100: 96_000,
  48000: 96_000,
}

/** Encoders treat more channels as surround sound, and low-pass one of them. */
const MAX_CHANNEL_COUNT = 2

/** Leaves 2 dB for the overshoot of lossy coding. */
const PEAK_CEILING_DBFS = -3

/** Of two equally near rates, returns the higher. */
function getNearestAacRate(sampleRate: number): number {
  return Object.keys(CHANNEL_BIT_RATES)
    .map(Number)
    .reduce((nearest, rate) =>
      Math.abs(rate - sampleRate) <= Math.abs(nearest - sampleRate)
        ? rate
        : nearest
    )
}

function getBitRate({ sampleRate, channelCount }: StreamFormat): number {
  return CHANNEL_BIT_RATES[sampleRate] * channelCount
}

export const m4aEncoder: AudioEncoder = {
  mimeType: 'audio/mp4',
  maxFileBytes: Infinity,
  peakCeilingDbfs: PEAK_CEILING_DBFS,

  getOutputFormat(source) {
    const sampleRate = getNearestAacRate(source.sampleRate)
    return {
      sampleRate,
      channelCount:
        source.channelCount > MAX_CHANNEL_COUNT ? 1 : source.channelCount,
      frameCount: getResampledFrameCount(source, sampleRate),
    }
  },

  getFileBytes: (format) =>
    Math.ceil(
      (format.frameCount / format.sampleRate) * (getBitRate(format) / 8)
    ),

  async openStream({ aacEncoder, inferenceRuntime }, uri, format) {
    const stream = await aacEncoder.openStream(uri, {
      sampleRate: format.sampleRate,
      channelCount: format.channelCount,
      bitRate: getBitRate(format),
    })
    return {
      writeFrames: async (samples) =>
        stream.writeFrames(await packInt16(inferenceRuntime, samples)),
      finish: () => stream.finish(),
      close: () => stream.close(),
    }
  },
}
