/** The sizes on which the denoising graphs and their drivers agree. */

/** The hops on each side of a block that the spectral filter smooths over. */
export const SPECTRAL_CONTEXT_HOP_COUNT = 2
