import { truncateSync } from 'node:fs'
import { createTestAudioServices } from '../../test/support/audioServices'
import { writeSource } from '../../test/support/decodedAudio'
import {
  encodeChunk,
  encodeWavFile,
  type WavOptions,
} from '../../test/support/pcmContainers'
import { probeAudioFile } from './probeAudioFile'

function probeBytes(bytes: Uint8Array, name?: string) {
  return probeAudioFile(createTestAudioServices(), writeSource(bytes, name))
}

/** Probes a sparse 16-bit file, whose samples take no disk space. */
function probeLongWav(durationSec: number, options: WavOptions = {}) {
  const { sampleRate = 8000, channelCount = 1 } = options
  const declaredByteCount = durationSec * sampleRate * channelCount * 2
  const header = encodeWavFile(Buffer.alloc(0), {
    ...options,
    declaredByteCount,
  })
  const uri = writeSource(header)
  truncateSync(new URL(uri), header.length + declaredByteCount)
  return probeAudioFile(createTestAudioServices(), uri)
}

function probeCompressedFile(durationSec: number | null) {
  const services = createTestAudioServices()
  services.platformDecoder.probeFile = async () => ({
    sampleRate: 8000,
    channelCount: 1,
    sampleFormat: 'int16',
    durationSec,
  })
  return probeAudioFile(services, writeSource('compressed audio'))
}

test('a WAV file is identified whatever its extension', async () => {
  const bytes = encodeWavFile(Buffer.alloc(6 * 22_050), {
    sampleRate: 44_100,
    channelCount: 2,
    bytesPerSample: 3,
  })

  expect(await probeBytes(bytes, 'memo.mp3')).toEqual({
    sampleRate: 44_100,
    channelCount: 2,
    sampleFormat: 'float32',
    durationSec: 0.5,
  })
})

test('10,800 s is accepted', async () => {
  expect((await probeLongWav(10_800)).durationSec).toBe(10_800)
})

test('10,801 s is too long', async () => {
  await expect(probeLongWav(10_801)).rejects.toMatchObject({ code: 'too_long' })
})

test('an RF64 file above 4 GiB has its full duration', async () => {
  const options = { isRf64: true, sampleRate: 96_000, channelCount: 4 }

  expect((await probeLongWav(10_000, options)).durationSec).toBe(10_000)
})

test('3 hours and three AAC frames of padding at 8 kHz are accepted', async () => {
  const durationSec = 10_800 + (3 * 1024) / 8000

  expect(await probeCompressedFile(durationSec)).toMatchObject({ durationSec })
})

test('a compressed file of 10,801 s is too long', async () => {
  await expect(probeCompressedFile(10_801)).rejects.toMatchObject({
    code: 'too_long',
  })
})

test('a file that declares no duration is accepted', async () => {
  expect((await probeCompressedFile(null)).durationSec).toBeNull()
})

test.each([
  [{ sampleRate: 7999 }, 'unsupported_sample_rate'],
  [{ sampleRate: 96_001 }, 'unsupported_sample_rate'],
  [{ channelCount: 9 }, 'too_many_channels'],
  [{ channelCount: 0 }, 'corrupt_audio'],
  [{ sampleRate: 0 }, 'corrupt_audio'],
])('%j rejects with %s', async (options, code) => {
  const bytes = encodeWavFile(Buffer.alloc(180), options)

  await expect(probeBytes(bytes)).rejects.toMatchObject({ code })
})

test.each([
  ['no bytes', Buffer.alloc(0)],
  ['only a header', encodeWavFile(Buffer.alloc(0))],
  [
    'only a header and tags',
    encodeWavFile(Buffer.alloc(0), {
      trailingBytes: encodeChunk('LIST', Buffer.alloc(40)),
    }),
  ],
])('a file with %s is empty', async (_, bytes) => {
  await expect(probeBytes(bytes)).rejects.toMatchObject({ code: 'empty_file' })
})
