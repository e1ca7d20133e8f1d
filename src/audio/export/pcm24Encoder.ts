import type { StreamFormat } from '@/audio/resampling/frameSource'
import type { AudioEncoder } from './audioEncoder'
import type { ByteOrder } from './headerFields'

export const BITS_PER_SAMPLE = 24
export const BYTES_PER_SAMPLE = BITS_PER_SAMPLE / 8

/** Leaves 1 dB for true peaks that the limiter underestimates, near Nyquist. */
const PEAK_CEILING_DBFS = -2

/** The factors that shift each stored byte of a sample into the lowest 8 bits. */
const BYTE_SCALES: Record<ByteOrder, number[]> = {
  little: [1, 2 ** -8, 2 ** -16],
  big: [2 ** -16, 2 ** -8, 1],
}

export function getSampleBytes(format: StreamFormat): number {
  return format.frameCount * format.channelCount * BYTES_PER_SAMPLE
}

/** RIFF and IFF chunks are padded to an even length. */
export function getPaddedSampleBytes(format: StreamFormat): number {
  return 2 * Math.ceil(getSampleBytes(format) / 2)
}

interface Pcm24Container {
  mimeType: string
  maxFileBytes: number
  byteOrder: ByteOrder
  /** Returns everything that precedes the samples. */
  encodeHeader(format: StreamFormat): Uint8Array
}

export function createPcm24Encoder({
  mimeType,
  maxFileBytes,
  byteOrder,
  encodeHeader,
}: Pcm24Container): AudioEncoder {
  return {
    mimeType,
    maxFileBytes,
    peakCeilingDbfs: PEAK_CEILING_DBFS,
    getOutputFormat: (source) => source,
    getFileBytes: (format) =>
      encodeHeader(format).length + getPaddedSampleBytes(format),

    async openStream({ fileStorage, inferenceRuntime }, uri, format) {
      const byteScales = {
        data: Float32Array.from(BYTE_SCALES[byteOrder]),
        dims: [BYTES_PER_SAMPLE, 1],
      }
      let offset = 0

      async function appendBytes(bytes: Uint8Array): Promise<void> {
        await fileStorage.writeBytes(uri, offset, bytes)
        offset += bytes.length
      }

      await appendBytes(encodeHeader(format))
      return {
        async writeFrames(samples) {
          const { packed } = await inferenceRuntime.runGraph('pack_int24', {
            samples,
            byteScales,
          })
          await appendBytes(packed.data as Uint8Array)
        },
        async finish() {
          if (offset % 2 === 1) await appendBytes(Uint8Array.of(0))
        },
        close: () => Promise.resolve(),
      }
    },
  }
}
