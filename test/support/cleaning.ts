import type { AppStores } from '@/features/appStores'
import { getFreeUsed } from '@/features/premium/entitlement'
import type { Services } from '@/services/services'
import { createTestServices, waitUntil, type TestServices } from './app'
import { createNeuralRuntime, readRandomWeight } from './denoising'
import { interceptWrites } from './storage'

let neuralRuntime: Services['inferenceRuntime'] | undefined

/** Returns services with both methods; the network has random weights. */
export function createNeuralTestServices(): TestServices {
  neuralRuntime ??= createNeuralRuntime(readRandomWeight)
  return { ...createTestServices(), inferenceRuntime: neuralRuntime }
}

export function readFreeUsed(app: AppStores) {
  return getFreeUsed(app.premium.store.getState())
}

export function waitForPause(app: AppStores, recordingId: string) {
  return waitUntil(
    () => app.jobs.getJob(recordingId, 'cleaning')?.phase === 'paused'
  )
}

/** Starts a cleaning in the background, where it waits before its first chunk. */
export async function startPausedCleaning(
  app: AppStores,
  { appLifecycle }: TestServices,
  recordingId: string
) {
  appLifecycle.setInForeground(false)
  await app.cleaner.startCleaning(recordingId)
  await waitForPause(app, recordingId)
}

/** Sends the app to the background, once, while it writes its first chunk. */
export function pauseAfterFirstChunk(services: TestServices): Services {
  let hasPaused = false
  return interceptWrites(services, (method, target) => {
    const isChunk = method === 'writeBytes' && /spectral/.test(String(target))
    if (!isChunk || hasPaused) return
    hasPaused = true
    services.appLifecycle.setInForeground(false)
  })
}
