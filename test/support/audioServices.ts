import type { AudioServices } from '@/services/services'
import { createNodeAudioServices } from '../../dev/node/audioServices'
import { createNodeInferenceRuntime } from '../../dev/node/inferenceRuntime'
import { buildWeightlessGraphs } from '../../model/weightlessGraphs'
import { createTemporaryDirectory } from './temporaryDirectory'

const graphs = buildWeightlessGraphs()
// The tests of one file share the sessions, which hold no state.
const inferenceRuntime = createNodeInferenceRuntime({
  readGraph: (graphName: string) => graphs[graphName],
  hasNeuralModel: false,
})

/** Returns real audio services on temporary storage, without the neural model. */
export function createTestAudioServices(): AudioServices {
  return createNodeAudioServices(createTemporaryDirectory(), inferenceRuntime)
}
