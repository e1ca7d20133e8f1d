import { splitFrames } from '@/audio/framing'
import type { AudioVersion, RecordingAudio } from '@/audio/recordingAudio'
import {
  getBlockFrameCount,
  type FrameSource,
} from '@/audio/resampling/frameSource'
import { createResampledSource } from '@/audio/resampling/readResampledFrames'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import type { AudioServices } from '@/services/services'
import type { EncodeStream } from './audioEncoder'
import type { ExportPlan } from './exportPlan'
import { designLimiter, limitSource } from './loudness/limiter'
import { findNormalizationGain } from './loudness/normalizationGain'

/** The share of the progress bar that measuring the loudness takes. */
const MEASUREMENT_SHARE = 0.25

export interface AudioFileRequest {
  audio: RecordingAudio
  audioVersion: AudioVersion
  plan: ExportPlan
  normalizeLoudness: boolean
  uri: string
}

export interface WriteOptions extends TaskOptions {
  /** Awaited before each block. */
  waitForForeground(): Promise<void>
}

function makeInterruptible(
  source: FrameSource,
  { signal, waitForForeground }: WriteOptions
): FrameSource {
  return {
    ...source,
    async readFrames(range) {
      throwIfCancelled(signal)
      await waitForForeground()
      return source.readFrames(range)
    },
  }
}

async function encodeSource(
  source: FrameSource,
  stream: EncodeStream,
  onProgress: TaskOptions['onProgress']
): Promise<void> {
  const blocks = splitFrames(source.frameCount, getBlockFrameCount(source))
  try {
    for (const [index, block] of blocks.entries()) {
      await stream.writeFrames(await source.readFrames(block))
      onProgress((index + 1) / blocks.length)
    }
    await stream.finish()
  } finally {
    await stream.close()
  }
}

/** Writes the file at `uri`. After a rejection, the caller deletes it. */
export async function writeAudioFile(
  services: AudioServices,
  { audio, audioVersion, plan, normalizeLoudness, uri }: AudioFileRequest,
  options: WriteOptions
): Promise<void> {
  const { inferenceRuntime } = services
  const { encoder, output } = plan
  const measurementShare = normalizeLoudness ? MEASUREMENT_SHARE : 0
  let source = makeInterruptible(
    createResampledSource(services, audio, audioVersion, {
      sampleRate: output.sampleRate,
      isMono: plan.isDownmixed,
    }),
    options
  )
  if (normalizeLoudness) {
    const limiter = designLimiter(output.sampleRate, encoder.peakCeilingDbfs)
    const gainDb = await findNormalizationGain(
      inferenceRuntime,
      source,
      limiter,
      (progress) => options.onProgress(measurementShare * progress)
    )
    source = limitSource(inferenceRuntime, source, limiter, gainDb)
  }
  const stream = await encoder.openStream(services, uri, output)
  await encodeSource(source, stream, (progress) =>
    options.onProgress(measurementShare + (1 - measurementShare) * progress)
  )
}
