import { spawnSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { probeAudioFile } from '@/audio/probeAudioFile'
import { createFfmpegDecoder } from '../../dev/node/ffmpegDecoder'
import { waitUntil } from '../support/app'
import { createTestAudioServices } from '../support/audioServices'
import { writeTemporaryFile } from '../support/signals'
import { createTemporaryDirectory } from '../support/temporaryDirectory'
import { decodePath, generateFile, runFfmpeg } from './formatsSupport'

const NOISE = 'anoisesrc=d=10:a=0.3:seed=1'

function probePath(path: string) {
  return probeAudioFile(createTestAudioServices(), pathToFileURL(path).href)
}

function writeFirstHalf(path: string) {
  const content = readFileSync(path)
  return writeTemporaryFile(
    'truncated',
    content.subarray(0, content.length / 2)
  )
}

/** Repeats a short M4A file without encoding it again. */
function generateLongM4a(durationSec: number) {
  const loopPath = generateFile('loop.m4a', 'anullsrc=d=60:r=8000:cl=mono')
  const path = join(createTemporaryDirectory(), 'long.m4a')
  runFfmpeg(
    ['-stream_loop', '-1', '-i', loopPath],
    ['-t', `${durationSec}`, '-c', 'copy', path]
  )
  return path
}

function countRisingCrossings(samples: Float32Array) {
  return samples.filter(
    (sample, index) => sample >= 0 && samples[index - 1] < 0
  ).length
}

function listFfmpegChildren() {
  const { stdout } = spawnSync('pgrep', ['-P', `${process.pid}`, 'ffmpeg'], {
    encoding: 'utf8',
  })
  return stdout.split('\n').filter(Boolean)
}

test.each(['notes.txt', 'notes.mp3', 'notes.m4a', 'notes.wav'])(
  'text named %s is unsupported',
  async (name) => {
    const path = writeTemporaryFile(
      name,
      'Questions for the interview.\n'.repeat(200)
    )

    await expect(probePath(path)).rejects.toMatchObject({
      code: 'unsupported_format',
    })
  }
)

test('a picture is unsupported', async () => {
  const path = generateFile('photo.png', 'color=s=16x16', '-frames:v 1')

  await expect(probePath(path)).rejects.toMatchObject({
    code: 'unsupported_format',
  })
})

test('a playlist of a local file is unsupported', async () => {
  const segmentPath = generateFile('segment.ts', 'sine=d=1')
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentPath}\n#EXT-X-ENDLIST\n`

  await expect(
    probePath(writeTemporaryFile('list.m3u8', playlist))
  ).rejects.toMatchObject({ code: 'unsupported_format' })
})

test('a video without audio has no audio track', async () => {
  const path = generateFile('clip.mp4', 'color=d=1:s=16x16', '-c:v mpeg4')

  await expect(probePath(path)).rejects.toMatchObject({
    code: 'no_audio_track',
  })
})

test('an M4A file that lost its index is corrupt', async () => {
  const path = writeFirstHalf(generateFile('memo.m4a', NOISE))

  await expect(probePath(path)).rejects.toMatchObject({ code: 'corrupt_audio' })
})

test('an M4A file whose packets are overwritten is corrupt', async () => {
  const content = readFileSync(
    generateFile('memo.m4a', NOISE, '-movflags faststart')
  )
  content.fill(0x55, content.indexOf('mdat') + 4)

  await expect(
    decodePath(writeTemporaryFile('memo.m4a', content))
  ).rejects.toMatchObject({ code: 'corrupt_audio' })
})

test.each([
  ['memo.mp3', ''],
  ['memo.flac', ''],
  ['memo.opus', ''],
  ['memo.webm', ''],
  ['memo.m4a', '-movflags faststart'],
])(
  'half of %s imports about half its duration',
  async (name, outputOptions) => {
    const { durationSec } = await decodePath(
      writeFirstHalf(generateFile(name, NOISE, outputOptions))
    )

    expect(Math.abs(durationSec - 5)).toBeLessThanOrEqual(1.1)
  }
)

test('an MP3 file that changes from 16 kHz mono to 48 kHz stereo keeps its duration and pitch', async () => {
  const parts = ['-ar 16000 -ac 1', '-ar 48000 -ac 2'].map((format) =>
    readFileSync(
      generateFile(
        'part.mp3',
        'sine=f=500:d=3',
        `${format} -write_xing 0 -id3v2_version 0`
      )
    )
  )

  const { samples, sampleRate, channelCount, durationSec } = await decodePath(
    writeTemporaryFile('joined.mp3', Buffer.concat(parts))
  )

  const getFrequency = (startSec: number) => {
    const samplesPerSec = sampleRate * channelCount
    return countRisingCrossings(
      samples.subarray(startSec * samplesPerSec, (startSec + 1) * samplesPerSec)
    )
  }
  expect(durationSec).toBeCloseTo(6, 0)
  expect([1, 4].map(getFrequency)).toEqual([
    expect.closeTo(500, -1),
    expect.closeTo(500, -1),
  ])
})

test('a variable-rate MP3 file without an index has its true duration', async () => {
  const quietThenLoud = "aevalsrc='gte(t,5)*(random(0)-0.5)':d=20"
  const path = generateFile('memo.mp3', quietThenLoud, '-q:a 0 -write_xing 0')

  expect((await probePath(path)).durationSec).toBeCloseTo(20, 0)
})

test('a 3:00:00 M4A file is accepted with its codec padding', async () => {
  expect(
    (await probePath(generateLongM4a(10_800))).durationSec
  ).toBeGreaterThanOrEqual(10_800)
})

test('a 3:05:00 M4A file is refused from its metadata', async () => {
  await expect(probePath(generateLongM4a(11_100))).rejects.toMatchObject({
    code: 'too_long',
  })
})

test('closing a stream midway ends its process', async () => {
  const stream = await createFfmpegDecoder().openStream(
    pathToFileURL(generateLongM4a(600)).href
  )
  await stream.readFrames(100)
  expect(listFfmpegChildren()).toHaveLength(1)

  await stream.close()

  expect(listFfmpegChildren()).toEqual([])
})

test('a stream that is read after its process exited loses nothing', async () => {
  const stream = await createFfmpegDecoder().openStream(
    pathToFileURL(generateFile('memo.flac', 'sine=d=1:r=8000')).href
  )
  await waitUntil(() => listFfmpegChildren().length === 0)

  expect(await stream.readFrames(10_000)).toHaveLength(8000)
  await stream.close()
})
