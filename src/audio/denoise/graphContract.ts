/** The sizes on which the denoising graphs and their drivers agree. */

/** The hops on each side of a block that the spectral filter smooths over. */
export const SPECTRAL_CONTEXT_HOP_COUNT = 2

/** The widths of the network's ERB bands, in bins of 50 Hz. */
export const BAND_WIDTHS = [
  2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 2, 5, 5, 7, 7, 8, 10, 12, 13, 15, 18, 20,
  24, 28, 31, 37, 42, 50, 56, 67,
]
export const BAND_COUNT = BAND_WIDTHS.length

/** The lowest bins, which get a complex filter instead of their band's gain. */
export const LOW_BIN_COUNT = 96
export const TAP_COUNT = 5
/** The STFT frames after its own that a step of the network and its filter read. */
export const LOOKAHEAD_COUNT = 2
/** The feature rows before a step's own that its convolutions read. */
export const HISTORY_COUNT = 2

/** Per STFT frame: the band levels in dB, then the low bins' magnitudes. */
export const LEVEL_COUNT = BAND_COUNT + LOW_BIN_COUNT
/** Per STFT frame: the bands, then the low bins' real and imaginary parts. */
export const FEATURE_COUNT = BAND_COUNT + 2 * LOW_BIN_COUNT
/** Per STFT frame: the band gains, then the coefficients `[lowBin, tap, 2]`. */
export const FILTER_SIZE = BAND_COUNT + TAP_COUNT * 2 * LOW_BIN_COUNT

export const GRU_LAYER_COUNT = 5
export const GRU_SIZE = 256

/** The steps in one row of the pathway's output; see `model/denoise/pathway.ts`. */
export const PATHWAY_STRIDE = 3
/** Per segment: the pathway's output rows that reach into the next block. */
export const PATHWAY_STATE_SHAPE = [2, LOW_BIN_COUNT, 32]
/** The number of steps in a run of the network is a multiple of this. */
export const STEP_MULTIPLE = PATHWAY_STATE_SHAPE[0] * PATHWAY_STRIDE
