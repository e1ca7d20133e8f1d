import type { AudioServices } from '@/services/services'
import { DEFAULT_STRENGTH, type Strength } from '../cleanupSettings'
import { measureSpeechLoss } from '../levels/speechLoss'
import type { MeasuredPcmFile } from '../recordingAudio'

const MEDIUM_ABOVE_LOSS_DB = 2
const LIGHT_ABOVE_LOSS_DB = 3

/** Lowers the strength where denoising took part of the voice, as it does of a distant one. */
export async function suggestStrength(
  services: AudioServices,
  denoised: MeasuredPcmFile
): Promise<Strength> {
  const speechLossDb = await measureSpeechLoss(services, denoised)
  if (speechLossDb > LIGHT_ABOVE_LOSS_DB) return 'light'
  if (speechLossDb > MEDIUM_ABOVE_LOSS_DB) return 'medium'
  return DEFAULT_STRENGTH
}
