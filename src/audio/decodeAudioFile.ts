import type { DecodeStream, PcmSamples } from '@/services/audioCodecs'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import { AppError } from '@/services/errors'
import type { InferenceRuntime } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import { identifyAudioSource } from './audioSource'
import { getLevelBlockFrameCount, writeLevels } from './levels/levelFile'
import {
  assertSupportedDuration,
  assertSupportedFormat,
  MAX_DURATION_SEC,
} from './limits'
import { writePcmFrames } from './pcm'
import type { MeasuredPcmFile } from './recordingAudio'

export interface DecodeOptions extends TaskOptions {
  /** Awaited before each block is written; a rejection stops the decoding. */
  beforeWrite?: (byteCount: number) => Promise<void>
}

/** Fills `buffer` from the stream; only the last block comes back shorter. */
async function readBlock(
  stream: DecodeStream,
  buffer: PcmSamples
): Promise<PcmSamples> {
  let sampleCount = 0
  while (sampleCount < buffer.length) {
    const samples = await stream.readFrames(
      (buffer.length - sampleCount) / stream.format.channelCount
    )
    if (!samples) break
    buffer.set(samples, sampleCount)
    sampleCount += samples.length
  }
  return buffer.subarray(0, sampleCount)
}

/** Makes float samples finite and within ±1, which all later stages assume. */
async function sanitizeSamples(
  inferenceRuntime: InferenceRuntime,
  block: PcmSamples
): Promise<PcmSamples> {
  if (block instanceof Int16Array) return block
  const { samples } = await inferenceRuntime.runGraph('sanitize_floats', {
    floats: { data: block, dims: [block.length] },
  })
  return samples.data as Float32Array
}

async function writeStream(
  services: AudioServices,
  stream: DecodeStream,
  output: Pick<MeasuredPcmFile, 'uri' | 'levelsUri'>,
  expectedDurationSec: number,
  { signal, onProgress, beforeWrite }: DecodeOptions
): Promise<MeasuredPcmFile> {
  const { fileStorage, inferenceRuntime } = services
  const { format } = stream
  const { uri, levelsUri } = output
  const file: MeasuredPcmFile = { uri, levelsUri, format, frameCount: 0 }
  const SampleArray =
    format.sampleFormat === 'int16' ? Int16Array : Float32Array
  const buffer = new SampleArray(
    getLevelBlockFrameCount(format) * format.channelCount
  )

  let block: PcmSamples
  do {
    throwIfCancelled(signal)
    block = await readBlock(stream, buffer)
    if (block.length === 0) break
    const startFrame = file.frameCount
    file.frameCount += block.length / format.channelCount
    const durationSec = file.frameCount / format.sampleRate
    assertSupportedDuration(durationSec)

    const samples = await sanitizeSamples(inferenceRuntime, block)
    await beforeWrite?.(samples.byteLength)
    await writePcmFrames(fileStorage, file, startFrame, samples)
    await writeLevels(services, file, startFrame, { original: samples })
    onProgress(Math.min(durationSec / expectedDurationSec, 1))
  } while (block.length === buffer.length)
  return file
}

/**
 * Decodes a source into a PCM file and its level file, both flushed. The limits
 * are checked again on the decoder's output, since metadata can be wrong.
 */
export async function decodeAudioFile(
  services: AudioServices,
  sourceUri: string,
  output: Pick<MeasuredPcmFile, 'uri' | 'levelsUri'>,
  options: DecodeOptions
): Promise<MeasuredPcmFile> {
  const source = await identifyAudioSource(services, sourceUri)
  const durationSec = source.metadata.durationSec || MAX_DURATION_SEC
  const stream = await source.openStream()
  let file: MeasuredPcmFile
  try {
    assertSupportedFormat(stream.format)
    file = await writeStream(services, stream, output, durationSec, options)
  } finally {
    await stream.close()
  }
  if (file.frameCount === 0) {
    throw new AppError('corrupt_audio', 'the decoder returned 0 frames')
  }
  await services.fileStorage.flushFile(file.uri)
  await services.fileStorage.flushFile(file.levelsUri)
  options.onProgress(1)
  return file
}
