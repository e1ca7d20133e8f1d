import {
  FREE_RECORDING_LIMIT,
  getFreeUsed,
  type Entitlement,
} from '@/features/premium/entitlement'
import type { Recording } from '@/features/recordings/recording'

/** Tells whether completing a cleaning of `recording` would be counted. */
export function usesFreeRecording(
  recording: Recording,
  entitlement: Entitlement
): boolean {
  return (
    !entitlement.premium && !recording.countedAgainstFree && !recording.cleanup
  )
}

/** Returns the free recordings that are neither used nor reserved by a job. */
export function getFreeRemaining(
  recordings: Recording[],
  entitlement: Entitlement
): number {
  const reservedCount = recordings.filter(
    (recording) =>
      recording.cleaningRequest && usesFreeRecording(recording, entitlement)
  ).length
  const usedCount = getFreeUsed(entitlement) + reservedCount
  return Math.max(FREE_RECORDING_LIMIT - usedCount, 0)
}

/** Tells whether the limit stops `recording`, given the jobs of `recordings`. */
export function isBlockedByLimit(
  recording: Recording,
  recordings: Recording[],
  entitlement: Entitlement
): boolean {
  return (
    usesFreeRecording(recording, entitlement) &&
    getFreeRemaining(recordings, entitlement) === 0
  )
}
