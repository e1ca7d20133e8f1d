import type { Tensor } from '@/services/inferenceRuntime'

/** The Chebyshev terms that interpolate the filter across one row. */
export const TERM_COUNT = 7

/** Half the filter's length, in frames of the lower rate. */
const HALF_LENGTH = 24

/** The −6 dB point as a fraction of the lower rate's Nyquist frequency. */
const CUTOFF = 0.9

/** Evaluates a Blackman-windowed sinc at `time`, in frames of the lower rate. */
function getImpulseResponse(time: number): number {
  if (Math.abs(time) >= HALF_LENGTH) return 0
  const angle = (Math.PI * time) / HALF_LENGTH
  const window = 0.42 + 0.5 * Math.cos(angle) + 0.08 * Math.cos(2 * angle)
  const phase = Math.PI * CUTOFF * time
  return CUTOFF * window * (phase === 0 ? 1 : Math.sin(phase) / phase)
}

export interface ResamplingFilter {
  /**
   * The source frames that fit in one target frame, and at least 1. The filter
   * runs once per row of this many frames.
   */
  rowFrameCount: number
  /** The rows that the filter spans before an output's row, and in all. */
  leadingRowCount: number
  rowCount: number
  /** [term, row, frame] */
  coefficients: Tensor
}

/**
 * Designs a Farrow filter: each tap is a Chebyshev series in the output's
 * fractional position within its row, so one filter serves any ratio of rates.
 */
export function designResamplingFilter(
  sourceRate: number,
  targetRate: number
): ResamplingFilter {
  const scale = Math.min(1, targetRate / sourceRate)
  const rowFrameCount = Math.max(1, Math.floor(sourceRate / targetRate))
  const leadingRowCount = Math.ceil(HALF_LENGTH / scale / rowFrameCount)
  const rowCount = 2 * leadingRowCount + 1
  const tapCount = rowCount * rowFrameCount
  const data = new Float32Array(TERM_COUNT * tapCount)
  for (let node = 0; node < TERM_COUNT; node++) {
    const angle = (Math.PI * (node + 0.5)) / TERM_COUNT
    const fraction = (Math.cos(angle) + 1) / 2
    const position = (leadingRowCount + fraction) * rowFrameCount
    for (let tap = 0; tap < tapCount; tap++) {
      const response = scale * getImpulseResponse(scale * (tap - position))
      for (let term = 0; term < TERM_COUNT; term++) {
        const weight = (term === 0 ? 1 : 2) / TERM_COUNT
        data[term * tapCount + tap] +=
          weight * response * Math.cos(term * angle)
      }
    }
  }
  const coefficients = { data, dims: [TERM_COUNT, rowCount, rowFrameCount] }
  return { rowFrameCount, leadingRowCount, rowCount, coefficients }
}
