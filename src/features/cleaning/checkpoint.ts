import { z } from 'zod'
import { DENOISE_METHODS } from '@/audio/cleanupSettings'
import type { CoreStores } from '@/features/coreStores'
import { getPcmUris } from '@/features/recordings/recordingFiles'

/**
 * Written before a job's first sample and removed after its last stale file,
 * so a checkpoint without a `cleaningRequest` marks files left by a crash.
 */
export const CHECKPOINT_NAME = 'checkpoint'

export const checkpointSchema = z.object({
  method: z.enum(DENOISE_METHODS),
  completedChunkCount: z.int().nonnegative(),
  elapsedMs: z.number(),
})

export type Checkpoint = z.infer<typeof checkpointSchema>

/** Deletes each denoised file that is not the recording's current result. */
export async function deleteStaleOutput(
  { services: { fileStorage }, library }: CoreStores,
  recordingId: string
): Promise<void> {
  const currentMethod = library.getRecording(recordingId)?.cleanup?.method
  for (const method of DENOISE_METHODS) {
    if (method === currentMethod) continue
    const { directoryUri } = getPcmUris(fileStorage, recordingId, method)
    await fileStorage.deletePath(directoryUri)
  }
  await library.removeAttachments(recordingId, [CHECKPOINT_NAME])
}
