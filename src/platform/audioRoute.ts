import { nativeDeviceControls } from '@stillvoice/audio'

const listeners = new Set<() => void>()

nativeDeviceControls.setOutputDisconnectListener(() => {
  listeners.forEach((listener) => listener())
})

/** Calls `listener` when wired or Bluetooth headphones disconnect. */
export function subscribeToOutputDisconnect(listener: () => void): () => void {
  listeners.add(listener)
  return () => void listeners.delete(listener)
}
