export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  gutter: 16,
}

export const radius = {
  badge: 6,
  button: 8,
  bar: 12,
  tile: 12,
  card: 16,
  dialog: 16,
  sheet: 24,
  round: 999,
}

export const sizes = {
  button: 48,
  touchTarget: 44,
  /** The widest that a single column of content grows. */
  contentWidth: 600,
}

/** Reanimated skips these animations under Reduce Motion. */
export const motion = { durationMs: 200, sheetDurationMs: 280 }

export const PRESSED_OPACITY = 0.7
