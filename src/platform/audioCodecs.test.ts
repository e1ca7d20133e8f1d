import { createAudioDecoder } from './audioCodecs'

const FORMAT = { sampleRate: 48_000, channelCount: 1, isFloat: false }

function openStream(format, samples) {
  const reader = { format, readFrames: async () => samples.buffer }
  const decoder = createAudioDecoder({ openPcmReader: async () => reader })
  return decoder.openStream('file:///source')
}

test('a file that declares no duration has a null duration', async () => {
  const decoder = createAudioDecoder({
    probeFile: async () => ({ format: FORMAT }),
  })

  expect(await decoder.probeFile('file:///source')).toEqual({
    sampleRate: 48_000,
    channelCount: 1,
    sampleFormat: 'int16',
    durationSec: null,
  })
})

test.each([
  [false, Int16Array.of(-3, 7)],
  [true, Float32Array.of(-0.5, 0.25)],
])(
  'with isFloat %s, frames have the matching type',
  async (isFloat, samples) => {
    const stream = await openStream({ ...FORMAT, isFloat }, samples)

    expect(await stream.readFrames(2)).toStrictEqual(samples)
  }
)

test('an empty buffer ends the stream', async () => {
  const stream = await openStream(FORMAT, new Int16Array(0))

  expect(await stream.readFrames(2)).toBeNull()
})
