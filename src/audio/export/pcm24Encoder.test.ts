import fc from 'fast-check'
import { randomUUID } from 'node:crypto'
import { readFileSync, truncateSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { probeAudioFile } from '@/audio/probeAudioFile'
import { createTestAudioServices } from '../../../test/support/audioServices'
import {
  decodeSource,
  readAllSamples,
  writeSource,
} from '../../../test/support/decodedAudio'
import { createArraySource } from '../../../test/support/exportAudio'
import { aiffEncoder } from './aiffEncoder'
import type { AudioEncoder } from './audioEncoder'
import { encodeWavHeader, wavEncoder } from './wavEncoder'

const FULL_SCALE = 2 ** 23
const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 }

const clipArbitrary = fc
  .record({
    channelCount: fc.integer({ min: 1, max: 8 }),
    frameCount: fc.integer({ min: 1, max: 40 }),
  })
  .chain(({ channelCount, frameCount }) =>
    fc.record({
      sampleRate: fc.integer({ min: 8000, max: 96000 }),
      blockFrameCount: fc.integer({ min: 1, max: frameCount }),
      frames: fc.array(
        fc.array(
          fc
            .integer({ min: -FULL_SCALE, max: FULL_SCALE - 1 })
            .map((value) => value / FULL_SCALE),
          {
            minLength: channelCount,
            maxLength: channelCount,
          }
        ),
        { minLength: frameCount, maxLength: frameCount }
      ),
    })
  )

async function encodeClip(
  encoder: AudioEncoder,
  {
    frames,
    sampleRate = 8000,
    blockFrameCount = frames.length,
  }: { frames: number[][]; sampleRate?: number; blockFrameCount?: number }
) {
  const services = createTestAudioServices()
  const uri = services.fileStorage.getCacheUri(randomUUID())
  const channels = frames[0].map((_, channel) =>
    Float32Array.from(frames, (frame) => frame[channel])
  )
  const source = createArraySource(channels, sampleRate)
  const stream = await encoder.openStream(services, uri, source)
  for (
    let startFrame = 0;
    startFrame < frames.length;
    startFrame += blockFrameCount
  ) {
    const frameCount = Math.min(blockFrameCount, frames.length - startFrame)
    await stream.writeFrames(
      await source.readFrames({ startFrame, frameCount })
    )
  }
  await stream.finish()
  return { services, uri, source, bytes: readFileSync(fileURLToPath(uri)) }
}

describe.each([
  { name: 'WAV', encoder: wavEncoder, readInteger: 'readIntLE' as const },
  { name: 'AIFF', encoder: aiffEncoder, readInteger: 'readIntBE' as const },
])('$name', ({ encoder, readInteger }) => {
  test('any clip, in blocks of any size, is imported again unchanged', () =>
    fc.assert(
      fc.asyncProperty(clipArbitrary, async (clip) => {
        const { services, uri } = await encodeClip(encoder, clip)

        const file = await decodeSource(services, uri)

        expect(file.format).toMatchObject({
          sampleRate: clip.sampleRate,
          channelCount: clip.frames[0].length,
        })
        expect([...(await readAllSamples(services, file))]).toEqual(
          clip.frames.flat()
        )
      }),
      PROPERTY_OPTIONS
    ))

  test('the file has the even size that the plan and the header declare', () =>
    fc.assert(
      fc.asyncProperty(clipArbitrary, async (clip) => {
        const { source, bytes } = await encodeClip(encoder, clip)

        expect(bytes.length % 2).toBe(0)
        expect(encoder.getFileBytes(source)).toBe(bytes.length)
        expect(bytes[readInteger](4, 4)).toBe(bytes.length - 8)
      }),
      PROPERTY_OPTIONS
    ))

  test('samples at and past full scale saturate', async () => {
    const { bytes } = await encodeClip(encoder, {
      frames: [[1], [-1], [1.2], [-1.2]],
    })

    const samples = [12, 9, 6, 3].map((offset) =>
      bytes[readInteger](bytes.length - offset, 3)
    )

    expect(samples).toEqual([
      FULL_SCALE - 1,
      -FULL_SCALE,
      FULL_SCALE - 1,
      -FULL_SCALE,
    ])
  })
})

describe('RF64', () => {
  test('replaces RIFF exactly where the size exceeds 32 bits, and declares that size', () =>
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 8 }),
        fc.integer({ min: -30, max: 30 }),
        (channelCount, frameOffset) => {
          const frameCount =
            Math.floor(2 ** 32 / 3 / channelCount) + frameOffset
          const format = { sampleRate: 96000, channelCount, frameCount }
          const riffBytes =
            60 + 2 * Math.ceil((frameCount * channelCount * 3) / 2)

          const header = Buffer.from(encodeWavHeader(format))

          const isRf64 = riffBytes >= 2 ** 32
          const declaredBytes = isRf64
            ? Number(header.readBigUInt64LE(20))
            : header.readUInt32LE(4)
          expect(header.toString('ascii', 0, 4)).toBe(isRf64 ? 'RF64' : 'RIFF')
          expect(declaredBytes).toBe(wavEncoder.getFileBytes(format) - 8)
        }
      ),
      { seed: 1, numRuns: 500 }
    ))

  test('3 hours of 96 kHz stereo is accepted for import', async () => {
    const format = {
      sampleRate: 96000,
      channelCount: 2,
      frameCount: 10_800 * 96000,
    }
    const uri = writeSource(encodeWavHeader(format))
    // A sparse file, which takes no disk space.
    truncateSync(fileURLToPath(uri), wavEncoder.getFileBytes(format))

    const metadata = await probeAudioFile(createTestAudioServices(), uri)

    expect(metadata).toMatchObject({
      sampleRate: 96000,
      channelCount: 2,
      durationSec: 10_800,
    })
  })
})
