import type { FrameRange } from './pcm'

const WINDOWS_PER_CHUNK = 1500

/** Returns the frames in one 10 ms STFT step. */
export function getHopFrameCount(sampleRate: number): number {
  return Math.round(sampleRate / 100)
}

/** Returns the frames in one 20 ms level window. */
export function getWindowFrameCount(sampleRate: number): number {
  return 2 * getHopFrameCount(sampleRate)
}

/** Splits `frameCount` frames into ranges of at most `maxFrameCount`. */
export function splitFrames(
  frameCount: number,
  maxFrameCount: number
): FrameRange[] {
  return Array.from(
    { length: Math.ceil(frameCount / maxFrameCount) },
    (_, index) => {
      const startFrame = index * maxFrameCount
      return {
        startFrame,
        frameCount: Math.min(maxFrameCount, frameCount - startFrame),
      }
    }
  )
}

/** Splits a recording into 30 s chunks that start on window boundaries. */
export function planChunks(
  frameCount: number,
  sampleRate: number
): FrameRange[] {
  return splitFrames(
    frameCount,
    WINDOWS_PER_CHUNK * getWindowFrameCount(sampleRate)
  )
}
