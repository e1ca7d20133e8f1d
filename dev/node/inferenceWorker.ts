import { expose, transfer } from 'comlink'
import nodeEndpoint from 'comlink/dist/umd/node-adapter'
import { MessageChannel, parentPort } from 'node:worker_threads'
import type { TensorMap } from '@/services/inferenceRuntime'
import { getBuiltGraphs } from './builtGraphs'
import { createNodeInferenceRuntime } from './inferenceRuntime'

const runtime = createNodeInferenceRuntime(getBuiltGraphs())

/** A buffer that is transferred to it is freed without a garbage collection. */
const closedPort = new MessageChannel().port1
closedPort.close()

function getBuffers(tensors: TensorMap): ArrayBuffer[] {
  return Object.values(tensors).map(({ data }) => data.buffer as ArrayBuffer)
}

async function runGraph(
  graphName: string,
  inputs: TensorMap
): Promise<TensorMap> {
  const outputs = await runtime.runGraph(graphName, inputs)
  closedPort.postMessage(null, getBuffers(inputs))
  return transfer(outputs, getBuffers(outputs))
}

expose(runGraph, nodeEndpoint(parentPort!))
