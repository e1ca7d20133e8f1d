import { createAppStores, type AppStores } from '@/features/appStores'
import type { Services } from '@/services/services'
import { createFakeServices } from '../fakes/fakeServices'
import { createNodeAudioServices } from './audioServices'
import { getBuiltGraphs } from './builtGraphs'
import { createNodeInferenceRuntime } from './inferenceRuntime'
import { createWorkerInferenceRuntime } from './workerInferenceRuntime'

/** Returns services on the graphs of `npm run build:model`. */
export function createNodeServices(
  rootDirectory: string,
  threadCount: number
): Services {
  const inferenceRuntime =
    threadCount === 1
      ? createNodeInferenceRuntime(getBuiltGraphs())
      : createWorkerInferenceRuntime(threadCount)
  return {
    ...createFakeServices(),
    ...createNodeAudioServices(rootDirectory, inferenceRuntime),
  }
}

/** Launches the app without a UI, and buys Premium from the fake store. */
export async function launchPremiumApp(services: Services): Promise<AppStores> {
  const app = createAppStores(services)
  await app.launch()
  await app.premium.buy()
  return app
}
