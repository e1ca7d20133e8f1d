import {
  ALL_FORMATS,
  AudioSampleSink,
  BlobSource,
  Input,
  type AudioSample,
  type InputAudioTrack,
} from 'mediabunny'
import type { AudioDecoder, PcmFormat } from '@/services/audioCodecs'
import { AppError } from '@/services/errors'
import { getBlob } from './fileStorage'

function rethrowDecodingError(error: unknown): never {
  if (error instanceof AppError) throw error
  throw new AppError('corrupt_audio', String(error))
}

async function openTrack(uri: string): Promise<InputAudioTrack> {
  const source = new BlobSource(await getBlob(uri))
  const input = new Input({ source, formats: ALL_FORMATS })
  if (!(await input.canRead())) {
    throw new AppError('unsupported_format', `${uri} has no known container`)
  }
  const track = await input.getPrimaryAudioTrack()
  if (!track) throw new AppError('no_audio_track', `${uri} has no audio track`)
  if (!(await track.canDecode())) {
    throw new AppError('unsupported_format', `${uri} has no supported codec`)
  }
  return track
}

function getFormat(source: {
  sampleRate: number
  numberOfChannels: number
}): PcmFormat {
  const { sampleRate, numberOfChannels: channelCount } = source
  return { sampleRate, channelCount, sampleFormat: 'int16' }
}

/** Copies the frames between time 0 and `endSec`, without codec priming. */
function copyFrames(sample: AudioSample, endSec: number): Int16Array {
  const { timestamp, sampleRate, numberOfFrames, numberOfChannels } = sample
  const frameOffset = Math.max(Math.round(-timestamp * sampleRate), 0)
  const endFrame = Math.round((endSec - timestamp) * sampleRate)
  const frameCount = Math.min(numberOfFrames, endFrame) - frameOffset
  if (frameCount <= 0) return new Int16Array()
  const frames = new Int16Array(frameCount * numberOfChannels)
  sample.copyTo(frames, {
    planeIndex: 0,
    format: 's16',
    frameOffset,
    frameCount,
  })
  return frames
}

async function* decodeBlocks(
  track: InputAudioTrack,
  format: PcmFormat
): AsyncGenerator<Int16Array, void> {
  const endSec = await track.computeDuration()
  for await (const sample of new AudioSampleSink(track).samples()) {
    const { sampleRate, channelCount } = getFormat(sample)
    const frames = copyFrames(sample, endSec)
    sample.close()
    if (
      sampleRate !== format.sampleRate ||
      channelCount !== format.channelCount
    ) {
      throw new AppError(
        'format_changed',
        `format changed to sampleRate ${sampleRate}, channelCount ${channelCount}`
      )
    }
    yield frames
  }
}

/** Takes the format from a decoded sample, since HE-AAC declares another. */
async function readOutputFormat(track: InputAudioTrack): Promise<PcmFormat> {
  for await (const sample of new AudioSampleSink(track).samples()) {
    sample.close()
    return getFormat(sample)
  }
  throw new AppError('corrupt_audio', 'the audio track has no samples')
}

async function probeFile(uri: string): ReturnType<AudioDecoder['probeFile']> {
  const track = await openTrack(uri)
  const durationSec = await track.computeDuration()
  const format = await readOutputFormat(track)
  track.input.dispose()
  return { ...format, durationSec }
}

async function openStream(uri: string): ReturnType<AudioDecoder['openStream']> {
  const track = await openTrack(uri)
  const format = await readOutputFormat(track)
  const blocks = decodeBlocks(track, format)
  let unreadSamples: Int16Array = new Int16Array()

  return {
    format,
    async readFrames(maxFrameCount) {
      const samples = new Int16Array(maxFrameCount * format.channelCount)
      let sampleCount = 0
      while (sampleCount < samples.length) {
        if (unreadSamples.length === 0) {
          const block = await blocks.next().catch(rethrowDecodingError)
          if (block.done) break
          unreadSamples = block.value
        }
        const copied = unreadSamples.subarray(0, samples.length - sampleCount)
        samples.set(copied, sampleCount)
        sampleCount += copied.length
        unreadSamples = unreadSamples.subarray(copied.length)
      }
      return sampleCount > 0 ? samples.subarray(0, sampleCount) : null
    },
    async close() {
      await blocks.return()
      track.input.dispose()
    },
  }
}

/** Decodes with the browser's WebCodecs. */
export const mediabunnyDecoder: AudioDecoder = {
  probeFile: (uri) => probeFile(uri).catch(rethrowDecodingError),
  openStream: (uri) => openStream(uri).catch(rethrowDecodingError),
}
