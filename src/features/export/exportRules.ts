import type { ExportFormat } from '@/audio/export/exportPlan'
import type { AudioVersion } from '@/audio/recordingAudio'
import type { Recording } from '@/features/recordings/recording'

export function isFormatLocked(
  format: ExportFormat,
  hasPremium: boolean
): boolean {
  return format !== 'm4a' && !hasPremium
}

export function getExportedVersion(
  recording: Recording
): Exclude<AudioVersion, 'removed'> {
  return recording.cleanup ? 'cleaned' : 'original'
}
