import { throwIfCancelled } from '@/services/cancellation'

/** Rejects with `cancelled` on abort. `Infinity` waits for the abort. */
export async function waitForTimeout(
  timeoutMs: number,
  signal: AbortSignal
): Promise<void> {
  throwIfCancelled(signal)
  if (timeoutMs === 0) return
  await new Promise<void>((resolve) => {
    const timer = Number.isFinite(timeoutMs)
      ? setTimeout(stopWaiting, timeoutMs)
      : undefined
    signal.addEventListener('abort', stopWaiting)

    function stopWaiting(): void {
      clearTimeout(timer)
      signal.removeEventListener('abort', stopWaiting)
      resolve()
    }
  })
  throwIfCancelled(signal)
}
