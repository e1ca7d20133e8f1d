import type { StreamFormat } from '@/audio/resampling/frameSource'
import type { Tensor } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'

export interface EncodeStream {
  /** Appends [channel, frame] float samples, saturating those past ±1. */
  writeFrames(samples: Tensor): Promise<void>
  /** Completes the file, once every frame of the format is written. */
  finish(): Promise<void>
  /** Releases the encoder, finished or not. The caller deletes a partial file. */
  close(): Promise<void>
}

/** Writes one file format, a block at a time. */
export interface AudioEncoder {
  mimeType: string
  maxFileBytes: number
  /** The limiter's ceiling that keeps decoded peaks at or below −1 dBFS. */
  peakCeilingDbfs: number
  /** Returns the format nearest to `source` that the file can hold. */
  getOutputFormat(source: StreamFormat): StreamFormat
  /** Exact for uncompressed formats, otherwise an estimate. */
  getFileBytes(format: StreamFormat): number
  openStream(
    services: AudioServices,
    uri: string,
    format: StreamFormat
  ): Promise<EncodeStream>
}
