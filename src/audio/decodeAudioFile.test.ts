import type { PcmFormat } from '@/services/audioCodecs'
import { createTestAudioServices } from '../../test/support/audioServices'
import {
  decodeChannels,
  decodeSource,
  readAllSamples,
  writeSource,
} from '../../test/support/decodedAudio'
import { measureNoise } from './levels/noiseAnalysis'

const FORMAT: PcmFormat = {
  sampleRate: 8000,
  channelCount: 1,
  sampleFormat: 'int16',
}

/** Returns services whose decoder declares 100 s, then outputs a ramp. */
function setUpDecoder({
  frameCount = 800_000,
  framesPerRead = 70_001,
  format = FORMAT,
} = {}) {
  const services = createTestAudioServices()
  const ramp = Int16Array.from(
    { length: framesPerRead + 1000 },
    (_, index) => index % 1000
  )
  let nextFrame = 0
  const stream = {
    format,
    async readFrames(maxFrameCount: number) {
      const count = Math.min(
        maxFrameCount,
        framesPerRead,
        frameCount - nextFrame
      )
      const offset = nextFrame % 1000
      nextFrame += count
      return count > 0 ? ramp.slice(offset, offset + count) : null
    },
    close: jest.fn(async () => undefined),
  }
  services.platformDecoder = {
    probeFile: async () => ({ ...FORMAT, durationSec: 100 }),
    openStream: async () => stream,
  }
  return { services, stream, uri: writeSource('compressed audio') }
}

test('reads of any size join without a gap or a repeat', async () => {
  const { services, uri } = setUpDecoder()

  const samples = await readAllSamples(
    services,
    await decodeSource(services, uri)
  )

  expect(samples).toHaveLength(800_000)
  expect(samples.every((sample, index) => sample === index % 1000)).toBe(true)
})

test("the decoder's format overrides the metadata", async () => {
  const format = { ...FORMAT, sampleRate: 16_000 }
  const { services, uri } = setUpDecoder({ format })

  expect((await decodeSource(services, uri)).format).toEqual(format)
})

test("the decoder's format must be within the limits too", async () => {
  const { services, uri } = setUpDecoder({
    format: { ...FORMAT, sampleRate: 192_000 },
  })

  await expect(decodeSource(services, uri)).rejects.toMatchObject({
    code: 'unsupported_sample_rate',
  })
})

test('audio that outlasts its header is refused at 10,801 s', async () => {
  const { services, uri } = setUpDecoder({ frameCount: 10_801 * 8000 })
  services.fileStorage.writeBytes = async () => undefined

  await expect(decodeSource(services, uri)).rejects.toMatchObject({
    code: 'too_long',
  })
})

test('a stream with no frames is corrupt', async () => {
  const { services, uri } = setUpDecoder({ frameCount: 0 })

  await expect(decodeSource(services, uri)).rejects.toMatchObject({
    code: 'corrupt_audio',
  })
})

test('progress rises to 1 and no further when the header understates', async () => {
  const { services, uri } = setUpDecoder({ frameCount: 1_200_000 })
  const onProgress = jest.fn()

  await decodeSource(services, uri, { onProgress })

  expect(onProgress.mock.calls.flat()).toEqual([expect.closeTo(0.655), 1, 1, 1])
})

test('cancelling rejects and closes the stream', async () => {
  const { services, stream, uri } = setUpDecoder()
  const controller = new AbortController()

  const decoding = decodeSource(services, uri, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  })

  await expect(decoding).rejects.toMatchObject({ code: 'cancelled' })
  expect(stream.close).toHaveBeenCalledTimes(1)
})

test('both files are flushed', async () => {
  const { services, uri } = setUpDecoder({ frameCount: 100 })
  const flushFile = jest.spyOn(services.fileStorage, 'flushFile')

  const file = await decodeSource(services, uri)

  expect(flushFile.mock.calls.flat()).toEqual([file.uri, file.levelsUri])
})

test('float samples saturate with their sign, and NaN becomes 0', async () => {
  const services = createTestAudioServices()
  const samples = Float32Array.of(
    1,
    -1,
    1.2,
    -1.2,
    Infinity,
    -Infinity,
    NaN,
    0.5
  )

  const file = await decodeChannels(services, [samples], {
    sampleFormat: 'float32',
  })

  expect([...(await readAllSamples(services, file))]).toEqual([
    1, -1, 1, -1, 1, -1, 0, 0.5,
  ])
})

test('a NaN sample does not change the noise measurement', async () => {
  const services = createTestAudioServices()
  const samples = Float32Array.from({ length: 8000 }, (_, index) =>
    index % 2 ? 0.1 : -0.1
  )
  samples[4000] = NaN

  const file = await decodeChannels(services, [samples], {
    sampleFormat: 'float32',
  })

  expect((await measureNoise(services, file)).noiseFloorDbfs).toBeCloseTo(-20)
})
