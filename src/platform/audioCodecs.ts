import type { AudioCodecs, PcmDescription } from '@stillvoice/audio'
import type {
  AacEncoder,
  AudioDecoder,
  PcmFormat,
} from '@/services/audioCodecs'
import { toArrayBuffer } from './byteBuffers'
import { rethrowNativeError } from './nativeErrors'

function toPcmFormat(description: PcmDescription): PcmFormat {
  const { sampleRate, channelCount, isFloat } = description
  return {
    sampleRate,
    channelCount,
    sampleFormat: isFloat ? 'float32' : 'int16',
  }
}

export function createAudioDecoder(codecs: AudioCodecs): AudioDecoder {
  return {
    async probeFile(uri) {
      const { format, durationSec = null } = await codecs
        .probeFile(uri)
        .catch(rethrowNativeError)
      return { ...toPcmFormat(format), durationSec }
    },

    async openStream(uri) {
      const reader = await codecs.openPcmReader(uri).catch(rethrowNativeError)
      const format = toPcmFormat(reader.format)
      return {
        format,
        async readFrames(maxFrameCount) {
          const buffer = await reader
            .readFrames(maxFrameCount)
            .catch(rethrowNativeError)
          if (buffer.byteLength === 0) return null
          return format.sampleFormat === 'float32'
            ? new Float32Array(buffer)
            : new Int16Array(buffer)
        },
        close: () => reader.close().catch(rethrowNativeError),
      }
    },
  }
}

export function createAacEncoder(codecs: AudioCodecs): AacEncoder {
  return {
    async openStream(uri, { sampleRate, channelCount, bitRate }) {
      const writer = await codecs
        .openAacWriter(uri, sampleRate, channelCount, bitRate)
        .catch(rethrowNativeError)
      return {
        writeFrames: (samples) =>
          writer.writeFrames(toArrayBuffer(samples)).catch(rethrowNativeError),
        finish: () => writer.finish().catch(rethrowNativeError),
        close: () => writer.close().catch(rethrowNativeError),
      }
    },
  }
}
