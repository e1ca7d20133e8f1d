import type { PcmFormat, PcmSamples } from '@/services/audioCodecs'
import { AppError, hasErrorCode } from '@/services/errors'
import type { FileStorage } from '@/services/fileStorage'

/** A headerless file of interleaved little-endian samples. */
export interface PcmFile {
  uri: string
  format: PcmFormat
  frameCount: number
}

export interface FrameRange {
  startFrame: number
  frameCount: number
}

export const SAMPLE_ARRAYS = { int16: Int16Array, float32: Float32Array }

export function getBytesPerFrame(format: PcmFormat): number {
  return (
    format.channelCount * SAMPLE_ARRAYS[format.sampleFormat].BYTES_PER_ELEMENT
  )
}

/** Returns the bytes of `view` without copying them. */
export function getBytes(view: ArrayBufferView): Uint8Array {
  return new Uint8Array(view.buffer, view.byteOffset, view.byteLength)
}

/** Reads `range`, with zeros for frames before and after the recording. */
export async function readPcmFrames(
  fileStorage: FileStorage,
  file: PcmFile,
  { startFrame, frameCount }: FrameRange
): Promise<PcmSamples> {
  const { channelCount, sampleFormat } = file.format
  const SampleArray = SAMPLE_ARRAYS[sampleFormat]
  const firstFrame = Math.max(startFrame, 0)
  const storedFrameCount =
    Math.min(startFrame + frameCount, file.frameCount) - firstFrame
  if (storedFrameCount <= 0) return new SampleArray(frameCount * channelCount)

  const bytesPerFrame = getBytesPerFrame(file.format)
  const byteCount = storedFrameCount * bytesPerFrame
  const offset = firstFrame * bytesPerFrame
  const bytes = await fileStorage.readBytes(file.uri, offset, byteCount)
  if (bytes.length < byteCount) {
    throw new AppError(
      'file_missing',
      `${file.uri}: expected ${byteCount} bytes at offset ${offset}, got ${bytes.length}`
    )
  }
  const storedSamples = new SampleArray(
    bytes.buffer as ArrayBuffer,
    0,
    storedFrameCount * channelCount
  )
  if (storedFrameCount === frameCount) return storedSamples

  const samples = new SampleArray(frameCount * channelCount)
  samples.set(storedSamples, (firstFrame - startFrame) * channelCount)
  return samples
}

export function writePcmFrames(
  fileStorage: FileStorage,
  file: Pick<PcmFile, 'uri' | 'format'>,
  startFrame: number,
  samples: PcmSamples
): Promise<void> {
  const offset = startFrame * getBytesPerFrame(file.format)
  return fileStorage.writeBytes(file.uri, offset, getBytes(samples))
}

/** Tells whether the file exists and holds at least its `frameCount` frames. */
export async function hasFrames(
  fileStorage: FileStorage,
  { uri, format, frameCount }: PcmFile
): Promise<boolean> {
  try {
    const byteCount = await fileStorage.getFileSize(uri)
    return byteCount >= frameCount * getBytesPerFrame(format)
  } catch (error) {
    if (hasErrorCode(error, 'file_missing')) return false
    throw error
  }
}
