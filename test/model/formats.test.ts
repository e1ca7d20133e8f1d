import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { extname, join } from 'node:path'
import type { SampleFormat } from '@/services/audioCodecs'
import { writeTemporaryFile } from '../support/signals'
import { decodePath, generateFile, runFfmpeg } from './formatsSupport'

const dataDirectory = process.env.EVALUATION_DATA_DIRECTORY
if (!dataDirectory) throw new Error('EVALUATION_DATA_DIRECTORY is not set')
const formatsDirectory = join(dataDirectory, 'formats')

// FFmpeg 5 cannot open these big-endian files.
const LITTLE_ENDIAN_EQUIVALENTS = {
  'scipy/test-44100Hz-2ch-32bit-float-be.wav':
    'scipy/test-44100Hz-2ch-32bit-float-le.wav',
  'scipy/test-44100Hz-be-1ch-4bytes.wav':
    'scipy/test-44100Hz-le-1ch-4bytes.wav',
}

const fileNames = readdirSync(formatsDirectory, {
  recursive: true,
  encoding: 'utf8',
}).filter(extname)

/** Uses the stored sample format, since int16 saturates a codec's overshoot. */
function decodeWithFfmpeg(path: string, sampleFormat: SampleFormat) {
  const muxer = sampleFormat === 'int16' ? 's16le' : 'f32le'
  const { buffer } = Uint8Array.from(
    runFfmpeg(['-i', path], ['-f', muxer, 'pipe:1'])
  )
  if (sampleFormat === 'float32') return new Float32Array(buffer)
  return Float32Array.from(new Int16Array(buffer), (sample) => sample / 32768)
}

async function expectFfmpegDecode(path: string, referencePath = path) {
  const probeArguments =
    '-loglevel error -select_streams a:0 -show_streams -print_format json'
  const probe = execFileSync('ffprobe', [
    ...probeArguments.split(' '),
    referencePath,
  ])
  const [stream] = JSON.parse(probe.toString()).streams
  const { samples, sampleRate, channelCount, sampleFormat } =
    await decodePath(path)

  const expected = decodeWithFfmpeg(referencePath, sampleFormat)
  expect([sampleRate, channelCount]).toEqual([
    Number(stream.sample_rate),
    stream.channels,
  ])
  expect(samples.length).toBe(expected.length)
  const maxError = samples.reduce(
    (error, sample, index) =>
      Math.max(error, Math.abs(sample - expected[index])),
    0
  )
  expect(maxError).toBeLessThanOrEqual(2 ** -22)
}

test.each(fileNames)(
  '%s, without its extension, decodes as in FFmpeg',
  (fileName) => {
    const content = readFileSync(join(formatsDirectory, fileName))
    const referenceName = LITTLE_ENDIAN_EQUIVALENTS[fileName] ?? fileName

    return expectFfmpegDecode(
      writeTemporaryFile('recording', content),
      join(formatsDirectory, referenceName)
    )
  }
)

test.each([
  ['adpcm.wav', '-c:a adpcm_ima_wav'],
  ['ima4.aifc', '-c:a adpcm_ima_qt'],
  ['alaw.wav', '-c:a pcm_alaw'],
  ['surround.wav', '-ac 8 -c:a pcm_s24le'],
  ['rf64.wav', '-rf64 always'],
  ['sowt.aifc', '-c:a pcm_s16le'],
  ['float64.aifc', '-c:a pcm_f64be'],
  ['tagged.aiff', '-write_id3v2 1 -metadata title=Memo'],
  ['lossless.flac', '-sample_fmt s32'],
  ['lossless.m4a', '-c:a alac'],
  ['memo.caf', ''],
  ['adts.aac', ''],
  ['memo.wma', ''],
])('%s decodes as in FFmpeg', (name, outputOptions) =>
  expectFfmpegDecode(
    generateFile(name, 'anoisesrc=d=1:a=0.3:c=pink:seed=1', outputOptions)
  )
)

test.each([
  ['deep.flac', '-sample_fmt s32', 'float32'],
  ['shallow.flac', '-sample_fmt s16', 'int16'],
  ['lossy.m4a', '', 'int16'],
])('%s (%s) is stored as %s', async (name, outputOptions, expected) => {
  const { sampleFormat } = await decodePath(
    generateFile(name, 'sine=d=1', outputOptions)
  )

  expect(sampleFormat).toBe(expected)
})

test.each([
  'memo.opus',
  'memo.ogg',
  'memo.m4a',
  'memo.wav',
  'memo.txt',
  '-i %d: #1',
])('Ogg Opus named %s has its duration', async (name) => {
  const content = readFileSync(generateFile('memo.opus', 'sine=d=2'))

  expect(
    (await decodePath(writeTemporaryFile(name, content))).durationSec
  ).toBe(2)
})

test('the audio track of a video is imported', async () => {
  const path = generateFile(
    'clip.mp4',
    'color=d=2:s=16x16[out0];sine=d=2[out1]',
    '-c:v mpeg4'
  )

  expect((await decodePath(path)).durationSec).toBeCloseTo(2, 1)
})
