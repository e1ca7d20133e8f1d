/** A longer gap between two updates means that the OS suspended the app. */
const MAX_UPDATE_INTERVAL_MS = 5000

/** The first estimate waits for this much work, since graph loading skews it. */
const MIN_ELAPSED_FOR_ESTIMATE_MS = 2000

export interface CleaningTiming {
  elapsedSec: number
  /** `null` until the speed is known. */
  remainingSec: number | null
}

export interface CleaningTimer {
  /** Starts an interval of work; the time since the last update is dropped. */
  resume(): void
  update(progress: number): CleaningTiming
  getElapsedMs(): number
}

/** Measures the time spent cleaning, leaving out pauses. */
export function createCleaningTimer(initialElapsedMs: number): CleaningTimer {
  let elapsedMs = initialElapsedMs
  let updatedAtMs = Date.now()

  return {
    resume() {
      updatedAtMs = Date.now()
    },
    update(progress) {
      const intervalMs = Math.max(Date.now() - updatedAtMs, 0)
      elapsedMs += Math.min(intervalMs, MAX_UPDATE_INTERVAL_MS)
      updatedAtMs = Date.now()
      const hasEstimate =
        progress > 0 && elapsedMs >= MIN_ELAPSED_FOR_ESTIMATE_MS
      return {
        elapsedSec: Math.floor(elapsedMs / 1000),
        remainingSec: hasEstimate
          ? Math.ceil((elapsedMs * (1 - progress)) / progress / 1000)
          : null,
      }
    },
    getElapsedMs: () => elapsedMs,
  }
}
