import { createTestAudioServices } from '../../../test/support/audioServices'
import { decodeChannels } from '../../../test/support/decodedAudio'
import {
  createNeuralRuntime,
  readRandomWeight,
  TASK_OPTIONS,
} from '../../../test/support/denoising'
import { synthesizeSpeech } from '../../../test/support/signals'
import { DENOISE_METHODS } from '../cleanupSettings'
import { planChunks } from '../framing'
import { createDenoiser } from './denoiser'

const inferenceRuntime = createNeuralRuntime(readRandomWeight)

async function importSamples(samples: Float32Array) {
  const services = { ...createTestAudioServices(), inferenceRuntime }
  const original = await decodeChannels(services, [samples])
  return { services, original, chunks: planChunks(samples.length, 8000) }
}

describe.each(DENOISE_METHODS)('the %s method', (method) => {
  test('resumes at a chunk with the result of an uninterrupted job', async () => {
    // Digital silence costs the network nothing.
    const samples = synthesizeSpeech({ durationSec: 31 }).fill(0, 0, 28 * 8000)
    const { services, original, chunks } = await importSamples(samples)
    const uninterrupted = createDenoiser(services, method, original)
    await uninterrupted.denoiseChunk(chunks[0], TASK_OPTIONS)
    const resumed = createDenoiser(services, method, original)

    expect(await resumed.denoiseChunk(chunks[1], TASK_OPTIONS)).toEqual(
      await uninterrupted.denoiseChunk(chunks[1], TASK_OPTIONS)
    )
  })

  test('gives the same result on two threads as on one', async () => {
    const samples = synthesizeSpeech({ durationSec: 63 })
      .fill(0, 0, 28 * 8000)
      .fill(0, 32 * 8000, 58 * 8000)
    const { services, original, chunks } = await importSamples(samples)
    async function denoiseChunks(threadCount: number) {
      const runtime = { ...inferenceRuntime, threadCount }
      const denoiser = createDenoiser(
        { ...services, inferenceRuntime: runtime },
        method,
        original
      )
      const results = []
      for (const chunk of chunks)
        results.push(await denoiser.denoiseChunk(chunk, TASK_OPTIONS))
      return results
    }

    expect(await denoiseChunks(2)).toEqual(await denoiseChunks(1))
  })

  test('returns digital silence unchanged', async () => {
    const { services, original, chunks } = await importSamples(
      new Float32Array(8000)
    )
    const denoiser = createDenoiser(services, method, original)
    expect(await denoiser.denoiseChunk(chunks[0], TASK_OPTIONS)).toEqual(
      new Int16Array(8000)
    )
  })

  test('reports rising progress that ends at 1', async () => {
    const { services, original, chunks } =
      await importSamples(synthesizeSpeech())
    const reported: number[] = []
    await createDenoiser(services, method, original).denoiseChunk(chunks[0], {
      ...TASK_OPTIONS,
      onProgress: (progress) => reported.push(progress),
    })
    expect(reported).toEqual([...reported].sort((a, b) => a - b))
    expect(reported.at(-1)).toBeCloseTo(1)
  })

  test('stops within a chunk when cancelled', async () => {
    const { services, original, chunks } = await importSamples(
      synthesizeSpeech({ durationSec: 20 })
    )
    const controller = new AbortController()
    const result = createDenoiser(services, method, original).denoiseChunk(
      chunks[0],
      {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }
    )
    await expect(result).rejects.toMatchObject({ code: 'cancelled' })
  })
})
