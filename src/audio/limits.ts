import type { PcmFormat } from '@/services/audioCodecs'
import { AppError } from '@/services/errors'

export const MAX_DURATION_SEC = 10_800
const MIN_SAMPLE_RATE = 8000
const MAX_SAMPLE_RATE = 96_000
export const MAX_CHANNEL_COUNT = 8

export function assertSupportedFormat({
  sampleRate,
  channelCount,
}: PcmFormat): void {
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new AppError(
      'unsupported_sample_rate',
      `sampleRate must be between ${MIN_SAMPLE_RATE} and ${MAX_SAMPLE_RATE}, got ${sampleRate}`
    )
  }
  if (channelCount > MAX_CHANNEL_COUNT) {
    throw new AppError(
      'too_many_channels',
      `channelCount must be at most ${MAX_CHANNEL_COUNT}, got ${channelCount}`
    )
  }
}

/** Compares whole seconds: AAC pads a 3-hour file by up to 0.4 s. */
export function assertSupportedDuration(durationSec: number): void {
  if (Math.round(durationSec) > MAX_DURATION_SEC) {
    throw new AppError(
      'too_long',
      `durationSec must be at most ${MAX_DURATION_SEC} (3 hours), got ${durationSec}`
    )
  }
}
