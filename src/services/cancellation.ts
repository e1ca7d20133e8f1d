import { AppError } from './errors'

/** Options of a long operation. An aborted one rejects with `cancelled`. */
export interface TaskOptions {
  signal: AbortSignal
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (progress: number) => void
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'signal was aborted')
}
