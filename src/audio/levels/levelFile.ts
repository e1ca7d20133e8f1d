import type { PcmFormat, PcmSamples } from '@/services/audioCodecs'
import type { FileStorage } from '@/services/fileStorage'
import type { TensorMap } from '@/services/inferenceRuntime'
import type { AudioServices } from '@/services/services'
import { getWindowFrameCount } from '../framing'
import { hasFrames, readPcmFrames, writePcmFrames, type PcmFile } from '../pcm'
import type { MeasuredPcmFile } from '../recordingAudio'

const MAX_BLOCK_SAMPLES = 1 << 19

/** Bounds one graph run over a level file, to about 11 minutes of audio. */
export const MAX_BLOCK_WINDOWS = 1 << 15

/**
 * A level file has one row of float32 means per window: `original²`, and in a
 * cleanup's file also `original × denoised` and `denoised²`.
 */
const COLUMN_COUNTS = { original: 1, cleanup: 3 }

export type LevelKind = keyof typeof COLUMN_COUNTS

/** Returns the frames that one graph run measures: whole windows, few megabytes. */
export function getLevelBlockFrameCount(format: PcmFormat): number {
  const windowFrameCount = getWindowFrameCount(format.sampleRate)
  const windowSampleCount = windowFrameCount * format.channelCount
  return Math.floor(MAX_BLOCK_SAMPLES / windowSampleCount) * windowFrameCount
}

/** Counts a shorter last window too. */
export function getWindowCount({ format, frameCount }: PcmFile): number {
  return Math.ceil(frameCount / getWindowFrameCount(format.sampleRate))
}

/** Describes a level file as PCM: a window is a frame, a column a channel. */
function getLevelFile(file: MeasuredPcmFile, kind: LevelKind): PcmFile {
  const { sampleRate } = file.format
  return {
    uri: file.levelsUri,
    frameCount: getWindowCount(file),
    format: {
      sampleRate: sampleRate / getWindowFrameCount(sampleRate),
      channelCount: COLUMN_COUNTS[kind],
      sampleFormat: 'float32',
    },
  }
}

/** Tells whether the level file exists and holds a row for every window. */
export function hasLevels(
  fileStorage: FileStorage,
  file: MeasuredPcmFile,
  kind: LevelKind
): Promise<boolean> {
  return hasFrames(fileStorage, getLevelFile(file, kind))
}

/** Reads rows, with zeros for windows outside the recording. */
export async function readLevels(
  fileStorage: FileStorage,
  file: MeasuredPcmFile,
  kind: LevelKind,
  startWindow: number,
  windowCount: number
): Promise<Float32Array> {
  const range = { startFrame: startWindow, frameCount: windowCount }
  const levelFile = getLevelFile(file, kind)
  return (await readPcmFrames(fileStorage, levelFile, range)) as Float32Array
}

/** Measures one block that starts on a window boundary, and writes its rows. */
export async function writeLevels(
  { fileStorage, inferenceRuntime }: AudioServices,
  file: MeasuredPcmFile,
  startFrame: number,
  block: { original: PcmSamples; denoised?: PcmSamples }
): Promise<void> {
  const { sampleRate, channelCount, sampleFormat } = file.format
  const kind = block.denoised ? 'cleanup' : 'original'
  const windowFrameCount = getWindowFrameCount(sampleRate)

  async function writeRows(
    firstRow: number,
    rowCount: number,
    framesPerRow: number
  ): Promise<void> {
    const start = firstRow * windowFrameCount * channelCount
    const end = start + rowCount * framesPerRow * channelCount
    if (start === end) return
    const dims = [rowCount, framesPerRow, channelCount]
    const inputs: TensorMap = {}
    for (const [name, samples] of Object.entries(block)) {
      inputs[name] = { data: samples.subarray(start, end), dims }
    }
    const graphName = `measure_${kind}_${sampleFormat}`
    const { levels } = await inferenceRuntime.runGraph(graphName, inputs)
    await writePcmFrames(
      fileStorage,
      getLevelFile(file, kind),
      startFrame / windowFrameCount + firstRow,
      levels.data as Float32Array
    )
  }

  const frameCount = block.original.length / channelCount
  const wholeWindowCount = Math.floor(frameCount / windowFrameCount)
  await writeRows(0, wholeWindowCount, windowFrameCount)
  await writeRows(wholeWindowCount, 1, frameCount % windowFrameCount)
}
