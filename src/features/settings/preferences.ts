import { z } from 'zod'
import { AUDIO_VERSIONS } from '@/audio/recordingAudio'
import {
  createPersistedStore,
  type PersistedStore,
} from '@/features/storage/persistedStore'
import type { KeyValueStorage } from '@/services/keyValueStorage'

const preferencesSchema = z.object({
  lastPlaybackVersion: z.enum(AUDIO_VERSIONS),
  playbackSpeed: z.number().positive(),
  /** A BCP 47 tag; `null` follows the device's language. */
  transcriptionLanguage: z.string().nullable(),
})

export type Preferences = z.infer<typeof preferencesSchema>

export function createPreferences(
  storage: KeyValueStorage
): PersistedStore<Preferences> {
  return createPersistedStore(storage, 'preferences', preferencesSchema, {
    lastPlaybackVersion: 'cleaned',
    playbackSpeed: 1,
    transcriptionLanguage: null,
  })
}
