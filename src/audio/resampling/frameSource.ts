import type { FrameRange } from '@/audio/pcm'
import { readAudioFrames } from '@/audio/readAudioFrames'
import type { AudioVersion, RecordingAudio } from '@/audio/recordingAudio'
import type { Tensor } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'

const MAX_BLOCK_DURATION_SEC = 5
const MAX_BLOCK_SAMPLE_COUNT = 2 ** 19

export interface StreamFormat {
  sampleRate: number
  channelCount: number
  frameCount: number
}

/** Random-access audio: a frame's value does not depend on the range read. */
export interface FrameSource extends StreamFormat {
  /** The length of a read that keeps the memory of every stage bounded. */
  blockDurationSec: number
  /** Returns float samples as [channel, frame]; `range` may pass both ends. */
  readFrames(range: FrameRange): Promise<Tensor>
}

export function createRecordingSource(
  services: AudioServices,
  audio: RecordingAudio,
  audioVersion: AudioVersion
): FrameSource {
  const { sampleRate, channelCount } = audio.original.format
  return {
    sampleRate,
    channelCount,
    frameCount: audio.original.frameCount,
    blockDurationSec: Math.min(
      MAX_BLOCK_DURATION_SEC,
      MAX_BLOCK_SAMPLE_COUNT / (sampleRate * channelCount)
    ),
    async readFrames(range) {
      const channels = await readAudioFrames(
        services,
        audio,
        audioVersion,
        range
      )
      const data = new Float32Array(channelCount * range.frameCount)
      channels.forEach((samples, index) =>
        data.set(samples, index * range.frameCount)
      )
      return { data, dims: [channelCount, range.frameCount] }
    },
  }
}

export function getBlockFrameCount(source: FrameSource): number {
  return Math.floor(source.blockDurationSec * source.sampleRate)
}

/** A grid of equal cells that starts at frame 0. */
export interface CellGrid {
  cellFrameCount: number
  /** The cells of context that a graph consumes before and after its output. */
  leadingCellCount: number
  trailingCellCount: number
}

/**
 * Reads the cells that cover `range`, with their context. Returns the graph
 * inputs `cells`, as [channel, cell, frame], and the bounds of `range` within
 * the cells that remain once the context is dropped.
 */
export async function readCells(
  source: FrameSource,
  { cellFrameCount, leadingCellCount, trailingCellCount }: CellGrid,
  { startFrame, frameCount }: FrameRange
): Promise<Record<'cells' | 'startFrame' | 'endFrame', Tensor>> {
  const firstCell = Math.floor(startFrame / cellFrameCount)
  const offset = startFrame - firstCell * cellFrameCount
  const cellCount =
    leadingCellCount +
    Math.ceil((offset + frameCount) / cellFrameCount) +
    trailingCellCount
  const { data } = await source.readFrames({
    startFrame: (firstCell - leadingCellCount) * cellFrameCount,
    frameCount: cellCount * cellFrameCount,
  })
  return {
    cells: { data, dims: [source.channelCount, cellCount, cellFrameCount] },
    startFrame: { data: Int32Array.of(offset), dims: [1] },
    endFrame: { data: Int32Array.of(offset + frameCount), dims: [1] },
  }
}
