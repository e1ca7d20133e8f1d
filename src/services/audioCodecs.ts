export type SampleFormat = 'int16' | 'float32'

/** Interleaved samples. Float samples have a full scale of ±1. */
export type PcmSamples = Int16Array | Float32Array

export interface PcmFormat {
  sampleRate: number
  channelCount: number
  /** `float32` only where the source is lossless and deeper than 16 bits. */
  sampleFormat: SampleFormat
}

/** What a file's metadata declares. Decoding may prove it wrong. */
export interface AudioMetadata extends PcmFormat {
  /** `null` where the container declares no duration. */
  durationSec: number | null
}

export interface DecodeStream {
  /** The format of the decoder's output, which overrides the metadata. */
  format: PcmFormat
  /** Returns 1 to `maxFrameCount` frames, or `null` after the last one. */
  readFrames(maxFrameCount: number): Promise<PcmSamples | null>
  close(): Promise<void>
}

/**
 * Identifies files by content, not by extension. Rejects with `no_audio_track`,
 * `unsupported_format`, `corrupt_audio` or `format_changed`.
 */
export interface AudioDecoder {
  probeFile(uri: string): Promise<AudioMetadata>
  openStream(uri: string): Promise<DecodeStream>
}

export interface AacSettings {
  sampleRate: number
  channelCount: number
  /** Bits per second; an encoder picks the nearest rate that it supports. */
  bitRate: number
}

export interface AacStream {
  writeFrames(samples: Int16Array): Promise<void>
  /** Completes the M4A file. */
  finish(): Promise<void>
  /** Releases the encoder, finished or not. The caller deletes a partial file. */
  close(): Promise<void>
}

/** Encodes AAC-LC into an M4A file at `uri`, creating its parents. */
export interface AacEncoder {
  openStream(uri: string, settings: AacSettings): Promise<AacStream>
}
