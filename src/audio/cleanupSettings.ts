export const DENOISE_METHODS = ['neural', 'spectral'] as const
export type DenoiseMethod = (typeof DENOISE_METHODS)[number]

export const STRENGTHS = ['light', 'medium', 'strong', 'max'] as const
export type Strength = (typeof STRENGTHS)[number]

export const DEFAULT_STRENGTH: Strength = 'strong'

const ATTENUATION_LIMITS_DB: Record<Strength, number> = {
  light: 12,
  medium: 18,
  strong: 30,
  max: Infinity,
}

/** Returns `dryGain` in `cleaned = denoised + dryGain × (original − denoised)`. */
export function getDryGain(strength: Strength): number {
  return 10 ** (-ATTENUATION_LIMITS_DB[strength] / 20)
}
