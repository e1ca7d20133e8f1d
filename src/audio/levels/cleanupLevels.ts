import type { PcmSamples } from '@/services/audioCodecs'
import type { AudioServices } from '@/services/services'
import { splitFrames } from '../framing'
import { readPcmFrames, type FrameRange } from '../pcm'
import type { MeasuredPcmFile } from '../recordingAudio'
import { getLevelBlockFrameCount, writeLevels } from './levelFile'

/** Writes the rows of `chunk`, which starts on a window boundary. */
export async function writeCleanupLevels(
  services: AudioServices,
  original: MeasuredPcmFile,
  denoised: MeasuredPcmFile,
  chunk: FrameRange,
  denoisedSamples: PcmSamples
): Promise<void> {
  const { format } = original
  const blocks = splitFrames(chunk.frameCount, getLevelBlockFrameCount(format))
  for (const { startFrame: offset, frameCount } of blocks) {
    const range = { startFrame: chunk.startFrame + offset, frameCount }
    await writeLevels(services, denoised, range.startFrame, {
      original: await readPcmFrames(services.fileStorage, original, range),
      denoised: denoisedSamples.subarray(
        offset * format.channelCount,
        (offset + frameCount) * format.channelCount
      ),
    })
  }
}
