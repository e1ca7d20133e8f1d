import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { createAppStores, type AppStores } from '@/features/appStores'
import type { Services } from '@/services/services'
import { GRAPH_DIRECTORY } from '../../model/outputDirectory'
import { createFakeServices } from '../fakes/fakeServices'
import { createNodeAudioServices } from './audioServices'

/** Returns services on the graphs of `npm run build:model`. */
export function createNodeServices(
  rootDirectory: string,
  threadCount: number
): Services {
  return {
    ...createFakeServices(),
    ...createNodeAudioServices(rootDirectory, {
      readGraph: (name) => readFileSync(join(GRAPH_DIRECTORY, `${name}.onnx`)),
      hasNeuralModel: existsSync(join(GRAPH_DIRECTORY, 'neural.onnx')),
      threadCount,
    }),
  }
}

/** Launches the app without a UI, and buys Premium from the fake store. */
export async function launchPremiumApp(services: Services): Promise<AppStores> {
  const app = createAppStores(services)
  await app.launch()
  await app.premium.buy()
  return app
}
