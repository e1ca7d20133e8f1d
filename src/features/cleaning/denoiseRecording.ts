import type { DenoiseMethod } from '@/audio/cleanupSettings'
import { createDenoiser } from '@/audio/denoise/denoiser'
import { suggestStrength } from '@/audio/denoise/suggestStrength'
import { planChunks } from '@/audio/framing'
import { writeCleanupLevels } from '@/audio/levels/cleanupLevels'
import { getBytesPerFrame, hasFrames, writePcmFrames } from '@/audio/pcm'
import type { CoreStores } from '@/features/coreStores'
import type { JobContext } from '@/features/jobs/jobRunner'
import type { Cleanup, Recording } from '@/features/recordings/recording'
import { getPcmFile } from '@/features/recordings/recordingFiles'
import { assertFreeSpace } from '@/features/storage/freeSpace'
import {
  CHECKPOINT_NAME,
  checkpointSchema,
  type Checkpoint,
} from './checkpoint'
import { createCleaningTimer, type CleaningTiming } from './cleaningTimer'

export interface DenoiseContext extends JobContext {
  onTiming: (timing: CleaningTiming) => void
}

export function assertSpaceForCleaning(
  { services: { fileStorage } }: CoreStores,
  recording: Recording
): Promise<void> {
  const { format, frameCount } = getPcmFile(fileStorage, recording, 'original')
  const outputBytes = frameCount * getBytesPerFrame(format)
  return assertFreeSpace(fileStorage, outputBytes, recording.sourceBytes)
}

/** Returns the stored checkpoint if the denoised file still bears it out. */
async function readCheckpoint(
  { services: { fileStorage }, library }: CoreStores,
  recording: Recording,
  method: DenoiseMethod
): Promise<Checkpoint | null> {
  const checkpoint = await library.readAttachment(
    recording.id,
    CHECKPOINT_NAME,
    checkpointSchema
  )
  if (checkpoint?.method !== method) return null
  const denoised = getPcmFile(fileStorage, recording, method)
  const chunks = planChunks(denoised.frameCount, recording.sampleRate)
  const frameCount =
    chunks[checkpoint.completedChunkCount]?.startFrame ?? denoised.frameCount
  const isIntact = await hasFrames(fileStorage, { ...denoised, frameCount })
  return isIntact ? checkpoint : null
}

/** Writes the denoised file chunk by chunk, from the last checkpoint on. */
export async function denoiseRecording(
  core: CoreStores,
  recording: Recording,
  method: DenoiseMethod,
  context: DenoiseContext
): Promise<Cleanup> {
  const { services, library } = core
  const { fileStorage } = services
  const original = getPcmFile(fileStorage, recording, 'original')
  const denoised = getPcmFile(fileStorage, recording, method)
  const chunks = planChunks(original.frameCount, recording.sampleRate)

  const checkpoint = await readCheckpoint(core, recording, method)
  const timer = createCleaningTimer(checkpoint?.elapsedMs ?? 0)
  const firstChunkIndex = checkpoint?.completedChunkCount ?? 0

  function writeCheckpoint(completedChunkCount: number): Promise<void> {
    return library.writeAttachment(recording.id, CHECKPOINT_NAME, {
      method,
      completedChunkCount,
      elapsedMs: timer.getElapsedMs(),
    } satisfies Checkpoint)
  }

  function reportProgress(completedFrameCount: number): void {
    const progress = completedFrameCount / original.frameCount
    context.onProgress(progress)
    context.onTiming(timer.update(progress))
  }

  if (!checkpoint) {
    await assertSpaceForCleaning(core, recording)
    await writeCheckpoint(0)
  }

  const denoiser = createDenoiser(services, method, original)
  for (let index = firstChunkIndex; index < chunks.length; index++) {
    const chunk = chunks[index]
    reportProgress(chunk.startFrame)
    await context.waitForForeground()
    timer.resume()
    const samples = await denoiser.denoiseChunk(chunk, {
      signal: context.signal,
      onProgress: (progress) =>
        reportProgress(chunk.startFrame + progress * chunk.frameCount),
    })

    await writePcmFrames(fileStorage, denoised, chunk.startFrame, samples)
    await writeCleanupLevels(services, original, denoised, chunk, samples)

    await fileStorage.flushFile(denoised.uri)
    await fileStorage.flushFile(denoised.levelsUri)
    await writeCheckpoint(index + 1)
  }

  const strength = await suggestStrength(services, denoised)
  return { method, strength, suggestedStrength: strength }
}
