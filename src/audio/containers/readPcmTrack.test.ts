import fc from 'fast-check'
import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  decodeSource,
  readAllSamples,
  writeSource,
} from '../../../test/support/decodedAudio'
import {
  encodeAiffFile,
  encodeChunk,
  encodeSamples,
  encodeWavFile,
} from '../../../test/support/pcmContainers'
import { AppError } from '@/services/errors'
import type { SampleEncoding } from './pcmTrack'
import { readPcmTrack } from './readPcmTrack'

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 }

const layouts = fc.record({
  sampleRate: fc.integer({ min: 8000, max: 96_000 }),
  channelCount: fc.integer({ min: 1, max: 8 }),
  leadingByteCount: fc.nat(9),
})
const sampleValues = fc.array(
  fc.integer({ min: -(2 ** 23), max: 2 ** 23 - 1 }),
  {
    minLength: 8,
    maxLength: 400,
  }
)

/** Returns whole frames of floats that `bytesPerSample` holds exactly. */
function createSamples(
  values: number[],
  channelCount: number,
  bytesPerSample: number
) {
  const droppedBitCount = Math.max(24 - 8 * bytesPerSample, 0)
  return values
    .slice(values.length % channelCount)
    .map((value) => ((value >> droppedBitCount) << droppedBitCount) / 2 ** 23)
}

async function decodeBytes(bytes: Uint8Array) {
  const services = createTestAudioServices()
  const file = await decodeSource(services, writeSource(bytes))
  const scale = file.format.sampleFormat === 'int16' ? 32768 : 1
  const samples = Array.from(
    await readAllSamples(services, file),
    (sample) => sample / scale
  )
  return { ...file.format, samples }
}

function readTrack(bytes: Uint8Array) {
  const { fileStorage } = createTestAudioServices()
  return readPcmTrack(fileStorage, writeSource(bytes), bytes.length)
}

test('every linear WAV layout decodes to its exact samples', () => {
  const sampleTypes = fc.constantFrom(
    ...([
      ['unsigned', 1],
      ['signed', 2],
      ['signed', 3],
      ['signed', 4],
      ['float', 4],
      ['float', 8],
    ] as const)
  )
  const containerIds = fc.constantFrom('RIFF', 'RIFX', 'RF64')
  return fc.assert(
    fc.asyncProperty(
      sampleTypes,
      containerIds,
      fc.boolean(),
      layouts,
      sampleValues,
      async (
        [kind, bytesPerSample],
        containerId,
        isExtensible,
        layout,
        values
      ) => {
        const { sampleRate, channelCount } = layout
        const encoding = {
          kind,
          bytesPerSample,
          isLittleEndian: containerId !== 'RIFX',
        }
        const samples = createSamples(values, channelCount, bytesPerSample)
        const bytes = encodeWavFile(encodeSamples(samples, encoding), {
          ...encoding,
          ...layout,
          isExtensible,
          isRf64: containerId === 'RF64',
        })

        expect(await decodeBytes(bytes)).toMatchObject({
          sampleRate,
          channelCount,
          samples,
        })
      }
    ),
    PROPERTY_OPTIONS
  )
})

test('every linear AIFF and AIFC layout decodes to its exact samples', () => {
  const sampleTypes = fc.constantFrom<[string, SampleEncoding['kind'], number]>(
    ['', 'signed', 1],
    ['', 'signed', 2],
    ['', 'signed', 3],
    ['', 'signed', 4],
    ['NONE', 'signed', 2],
    ['sowt', 'signed', 2],
    ['in24', 'signed', 3],
    ['raw ', 'unsigned', 1],
    ['fl32', 'float', 4],
    ['FL64', 'float', 8]
  )
  return fc.assert(
    fc.asyncProperty(
      sampleTypes,
      layouts,
      sampleValues,
      async ([compressionType, kind, bytesPerSample], layout, values) => {
        const { sampleRate, channelCount } = layout
        const encoding = {
          kind,
          bytesPerSample,
          isLittleEndian: compressionType === 'sowt',
        }
        const samples = createSamples(values, channelCount, bytesPerSample)
        const bytes = encodeAiffFile(encodeSamples(samples, encoding), {
          ...layout,
          bytesPerSample,
          compressionType,
        })

        expect(await decodeBytes(bytes)).toMatchObject({
          sampleRate,
          channelCount,
          samples,
        })
      }
    ),
    PROPERTY_OPTIONS
  )
})

test.each([
  ['alaw', [0xd5, 0x55, 0xaa, 0x2a], [8, -8, 32256, -32256]],
  ['mulaw', [0xff, 0x7e, 0x80, 0x00], [0, -8, 32124, -32124]],
] as const)('%s expands to the G.711 values', async (kind, codes, expected) => {
  const bytes = encodeWavFile(Uint8Array.from(codes), {
    kind,
    bytesPerSample: 1,
  })

  const { samples } = await decodeBytes(bytes)

  expect(samples.map((sample) => sample * 32768)).toEqual(expected)
})

describe.each([
  ['WAV', encodeWavFile, true],
  ['AIFF', encodeAiffFile, false],
])('%s', (_, encodeFile, isLittleEndian) => {
  const data = Buffer.alloc(16_000, 0x41)

  test.each([
    ['zero', 0],
    ['outdated', 4000],
    ['overstated', 0xffff_fff0],
  ])(
    'the samples run to the end of the file when their size is %s',
    async (_, declaredByteCount) => {
      const track = await readTrack(encodeFile(data, { declaredByteCount }))

      expect(track?.dataByteCount).toBe(data.length)
    }
  )

  test.each([
    [
      'a metadata chunk',
      encodeChunk('LIST', Buffer.alloc(9001), isLittleEndian),
    ],
    ['an ID3 tag', Buffer.from('ID3\x04'.padEnd(9000, '\xff'), 'latin1')],
    ['padding', Buffer.alloc(512)],
  ])('%s after the samples is not audio', async (_, trailingBytes) => {
    const track = await readTrack(encodeFile(data, { trailingBytes }))

    expect(track?.dataByteCount).toBe(data.length)
  })

  test('a file cut in a frame keeps its whole frames', async () => {
    const bytes = encodeFile(data, { channelCount: 2 }).subarray(0, -1001)

    expect((await decodeBytes(bytes)).samples).toHaveLength(7498)
  })

  test('a file cut in its header is corrupt', async () => {
    await expect(
      readTrack(encodeFile(data).subarray(0, 34))
    ).rejects.toMatchObject({ code: 'corrupt_audio' })
  })

  test('a damaged header gives corrupt_audio or a track inside the file', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(63), fc.nat(255), async (offset, byte) => {
        const bytes = encodeFile(data).fill(byte, offset, offset + 1)

        const result = await readTrack(bytes).catch((error) => error)

        if (result instanceof AppError)
          expect(result.code).toBe('corrupt_audio')
        else if (result) expect(result.dataByteCount).toBeLessThan(bytes.length)
      }),
      { ...PROPERTY_OPTIONS, numRuns: 200 }
    ))
})

test('a WAV chunk of odd size may lack its pad byte', async () => {
  const padded = encodeWavFile(Buffer.alloc(100), { leadingByteCount: 3 })
  const padOffset = padded.indexOf('fmt ') - 1
  const bytes = Buffer.concat([
    padded.subarray(0, padOffset),
    padded.subarray(padOffset + 1),
  ])

  expect((await readTrack(bytes))?.dataByteCount).toBe(100)
})

test.each([
  ['ADPCM WAV', encodeWavFile(Buffer.alloc(64), { formatTag: 0x11 })],
  ['IMA4 AIFC', encodeAiffFile(Buffer.alloc(64), { compressionType: 'ima4' })],
  ['a file shorter than a header', Buffer.from('RIFF')],
])('%s is left to the platform decoder', async (_, bytes) => {
  expect(await readTrack(bytes)).toBeNull()
})
