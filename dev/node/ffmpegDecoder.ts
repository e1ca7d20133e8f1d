import { fileURLToPath } from 'node:url'
import { z } from 'zod'
import { getBytesPerFrame } from '@/audio/pcm'
import type {
  AudioDecoder,
  AudioMetadata,
  DecodeStream,
} from '@/services/audioCodecs'
import { AppError } from '@/services/errors'
import { runFfmpeg, startFfmpeg } from './ffmpegProcess'

const OUTPUT_FORMATS = {
  int16: { muxer: 's16le', SampleArray: Int16Array },
  float32: { muxer: 'f32le', SampleArray: Float32Array },
}

const probeSchema = z.object({
  format: z.object({ duration: z.coerce.number().optional() }),
  streams: z.array(
    z.object({
      codec_name: z.string().optional(),
      sample_rate: z.coerce.number().default(0),
      channels: z.number().default(0),
      bits_per_sample: z.number().default(0),
      bits_per_raw_sample: z.coerce.number().default(0),
      duration: z.coerce.number().optional(),
    })
  ),
})

/** Adds up the packets without decoding them. */
async function measureDuration(path: string): Promise<number | null> {
  const outputArguments = '-map 0:a:0 -c copy -f null -progress pipe:1 -'
  const { output } = await runFfmpeg('ffmpeg', path, outputArguments.split(' '))
  const lastMatch = [...output.matchAll(/^out_time_us=(\d+)$/gm)].at(-1)
  return lastMatch ? Number(lastMatch[1]) / 1e6 : null
}

async function probeFile(uri: string): Promise<AudioMetadata> {
  const path = fileURLToPath(uri)
  const probeArguments = '-select_streams a:0 -show_streams -show_format'
  const { output, log } = await runFfmpeg('ffprobe', path, [
    ...probeArguments.split(' '),
    ...['-print_format', 'json'],
  ])
  const { format, streams } = probeSchema.parse(JSON.parse(output))
  const [stream] = streams
  if (!stream) {
    throw new AppError('no_audio_track', 'the file has no audio stream')
  }
  if (!stream.codec_name) {
    throw new AppError('unsupported_format', 'the audio codec is unknown')
  }
  const { sample_rate: sampleRate, channels: channelCount } = stream
  if (!sampleRate || !channelCount) {
    throw new AppError(
      'corrupt_audio',
      `the stream has sampleRate ${sampleRate} and channelCount ${channelCount}`
    )
  }
  const bitCount = Math.max(stream.bits_per_sample, stream.bits_per_raw_sample)
  // At a variable bit rate, the estimate can be several times too long.
  const isEstimated = log.includes('Estimating duration from bitrate')
  return {
    sampleRate,
    channelCount,
    sampleFormat: bitCount > 16 ? 'float32' : 'int16',
    durationSec: isEstimated
      ? await measureDuration(path)
      : (stream.duration ?? format.duration ?? null),
  }
}

async function openStream(uri: string): Promise<DecodeStream> {
  const { sampleRate, channelCount, sampleFormat } = await probeFile(uri)
  const format = { sampleRate, channelCount, sampleFormat }
  const { muxer, SampleArray } = OUTPUT_FORMATS[sampleFormat]
  // A fixed output format makes FFmpeg convert a stream that changes midway.
  const outputArguments = `-map 0:a:0 -ar ${sampleRate} -ac ${channelCount} -f ${muxer} pipe:1`
  const ffmpeg = startFfmpeg(
    'ffmpeg',
    fileURLToPath(uri),
    outputArguments.split(' ')
  )
  const pipeChunks: AsyncIterator<Buffer> =
    ffmpeg.stdout[Symbol.asyncIterator]()
  let unreadBytes: Buffer = Buffer.alloc(0)

  return {
    format,
    async readFrames(maxFrameCount) {
      const bytes = new Uint8Array(maxFrameCount * getBytesPerFrame(format))
      let byteCount = 0
      while (byteCount < bytes.length) {
        if (unreadBytes.length === 0) {
          const { done, value } = await pipeChunks.next()
          if (done) {
            await ffmpeg.waitForSuccess()
            break
          }
          unreadBytes = value
        }
        const copiedCount = unreadBytes.copy(bytes, byteCount)
        unreadBytes = unreadBytes.subarray(copiedCount)
        byteCount += copiedCount
      }
      if (byteCount === 0) return null
      const sampleCount = byteCount / SampleArray.BYTES_PER_ELEMENT
      return new SampleArray(bytes.buffer, 0, sampleCount)
    },
    close: ffmpeg.stop,
  }
}

/** Decodes local files with the `ffmpeg` and `ffprobe` on the PATH. */
export function createFfmpegDecoder(): AudioDecoder {
  return { probeFile, openStream }
}
