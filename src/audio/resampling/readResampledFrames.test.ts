import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  getMaxDifference,
  storeOriginalAudio,
  synthesizeTone,
} from '../../../test/support/exportAudio'
import { readResampledFrames } from './readResampledFrames'

async function readFrom8kHz(
  channels: Float32Array[],
  target: Parameters<typeof readResampledFrames>[3],
  startFrame: number,
  frameCount: number
) {
  const services = createTestAudioServices()
  const audio = await storeOriginalAudio(services, channels, {
    sampleFormat: 'float32',
  })
  return readResampledFrames(services, audio, 'original', target, {
    startFrame,
    frameCount,
  })
}

test('frames at the source rate are interleaved, with zeros outside the recording', async () => {
  const channels = [Float32Array.of(0.5, 0.25), Float32Array.of(-0.5, -1)]

  const samples = await readFrom8kHz(
    channels,
    { sampleRate: 8000, isMono: false },
    -1,
    4
  )

  expect([...samples]).toEqual([0, 0, 16384, -16384, 8192, -32768, 0, 0])
})

test('a range of several blocks is continuous', async () => {
  const tone = synthesizeTone(440, 8000, { durationSec: 13 })

  const samples = await readFrom8kHz(
    [tone, tone],
    { sampleRate: 16000, isMono: true },
    16000,
    11 * 16000
  )

  const expected = synthesizeTone(440, 16000, {
    durationSec: 11,
    amplitude: 16384,
  })
  expect(getMaxDifference(samples, expected)).toBeLessThan(3)
})

test('gain applies before rounding, and saturates', async () => {
  const channel = Float32Array.of(2 ** -20, 0.5, -0.5)

  const samples = await readFrom8kHz(
    [channel],
    { sampleRate: 8000, isMono: true, gain: 64 },
    0,
    3
  )

  expect([...samples]).toEqual([2, 32767, -32768])
})
