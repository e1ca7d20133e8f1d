import type { AudioMetadata } from '@/services/audioCodecs'
import type { AudioServices } from '@/services/services'
import { identifyAudioSource } from './audioSource'

/**
 * Reads a file's metadata without decoding it. Rejects with `empty_file`,
 * `no_audio_track`, `unsupported_format`, `unsupported_sample_rate`,
 * `too_many_channels`, `too_long` or `corrupt_audio`.
 */
export async function probeAudioFile(
  services: AudioServices,
  uri: string
): Promise<AudioMetadata> {
  const { metadata } = await identifyAudioSource(services, uri)
  return metadata
}
