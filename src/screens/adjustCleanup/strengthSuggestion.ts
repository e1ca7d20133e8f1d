import { DEFAULT_STRENGTH } from '@/audio/cleanupSettings'
import type { Cleanup } from '@/features/recordings/recording'

/** Tells whether the app measured a loss of speech at the default strength. */
export function hasLoweredSuggestion(cleanup: Cleanup): boolean {
  return cleanup.suggestedStrength !== DEFAULT_STRENGTH
}
