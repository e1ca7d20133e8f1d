import pLimit from 'p-limit'
import { z } from 'zod'
import type { Library } from '@/features/recordings/library'

const ATTACHMENT_NAME = 'playbackPosition'
const positionSchema = z.object({ positionSec: z.number().nonnegative() })

/** Neither method rejects: playback works without a remembered position. */
export interface StoredPosition {
  /** Resolves to 0 when nothing is stored. */
  read(recordingId: string): Promise<number>
  /** Writes only to the recording that was read last, and only a change. */
  write(recordingId: string, positionSec: number): Promise<void>
}

export function createStoredPosition(library: Library): StoredPosition {
  const runExclusively = pLimit(1)
  let stored: { recordingId: string; positionSec: number } | null = null

  return {
    read: (recordingId) =>
      runExclusively(async () => {
        stored = null
        const value = await library.readAttachment(
          recordingId,
          ATTACHMENT_NAME,
          positionSchema
        )
        stored = { recordingId, positionSec: value?.positionSec ?? 0 }
        return stored.positionSec
      }).catch(() => 0),

    write: (recordingId, positionSec) =>
      runExclusively(async () => {
        if (stored?.recordingId !== recordingId) return
        if (stored.positionSec === positionSec) return
        await library.writeAttachment(recordingId, ATTACHMENT_NAME, {
          positionSec,
        })
        stored = { recordingId, positionSec }
      }).catch(() => undefined),
  }
}
