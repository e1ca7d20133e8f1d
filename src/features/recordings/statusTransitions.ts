import type { Analysis, RecordingStatus } from './recording'
import { getVerdict } from './verdict'

/** The statuses that may follow each status. Any status may follow itself. */
const NEXT_STATUSES: Record<RecordingStatus, RecordingStatus[]> = {
  imported: ['analyzing', 'failed'],
  analyzing: ['clean_already', 'ready_to_clean', 'failed', 'imported'],
  // "Clean anyway", or "Free up space".
  clean_already: ['cleaning', 'imported'],
  ready_to_clean: ['cleaning', 'imported'],
  // Cancel returns to the status that the analysis gave.
  cleaning: ['cleaned', 'failed', 'ready_to_clean', 'clean_already'],
  // Another method stays `cleaned`. A lost denoised file undoes the cleaning.
  cleaned: ['imported', 'ready_to_clean', 'clean_already'],
  // Retry repeats the step that failed.
  failed: ['analyzing', 'cleaning', 'imported'],
}

export function canTransition(
  from: RecordingStatus,
  to: RecordingStatus
): boolean {
  return from === to || NEXT_STATUSES[from].includes(to)
}

/** Returns the status of an analyzed recording that has not been cleaned. */
export function getAnalyzedStatus(analysis: Analysis): RecordingStatus {
  return getVerdict(analysis) === 'noisy' ? 'ready_to_clean' : 'clean_already'
}
