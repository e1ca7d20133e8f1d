import {
  AudioContext,
  AudioManager,
  type AudioBufferQueueSourceNode,
  type GainNode,
} from 'react-native-audio-api'
import type { AudioOutput, OutputFormat } from '@/services/audioOutput'

const FADE_TIME_CONSTANT_SEC = 0.004

/** Longer than the 50 ms of audio that the time stretcher holds back. */
const FLUSH_DURATION_SEC = 0.1

/** Queued buffers are not resampled, and the first fixes the channel count. */
interface OutputGraph {
  format: OutputFormat
  context: AudioContext
  source: AudioBufferQueueSourceNode
  volume: GainNode
}

/** Keeps its graph while the format is unchanged, since each one is costly. */
export function createAudioOutput(): AudioOutput {
  let graph: OutputGraph | null = null
  let handleBlockEnded: ((blockId: string) => void) | undefined
  let suspension = Promise.resolve()
  /** From `start` until the silent block of `stop` has ended. */
  let isRendering = false
  let isSessionNeeded = false

  function getGraph(): OutputGraph {
    if (!graph) throw new Error('the audio output has not been started')
    return graph
  }

  async function openGraph(format: OutputFormat): Promise<OutputGraph> {
    // The playback category ignores the silent switch and the screen lock.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playback',
      iosMode: 'spokenAudio',
    })
    const context = new AudioContext({ sampleRate: format.sampleRate })
    try {
      await context.resume()
    } catch (error) {
      await context.close()
      throw error
    }
    const source = context.createBufferQueueSource({ pitchCorrection: true })
    const volume = context.createGain()
    source.connect(volume)
    volume.connect(context.destination)
    source.onBufferEnded = ({ bufferId }) => handleBlockEnded?.(bufferId)
    // The default offset, -1, throws.
    source.start(0, 0)
    return { format, context, source, volume }
  }

  async function closeGraph(): Promise<void> {
    const { source, context } = getGraph()
    graph = null
    source.onBufferEnded = null
    await context.close()
  }

  function fadeTo(gain: number): void {
    const { context, volume } = getGraph()
    volume.gain.setTargetAtTime(
      gain,
      context.currentTime,
      FADE_TIME_CONSTANT_SEC
    )
  }

  /** iOS refuses to deactivate a session whose engine is running. */
  function suspendOutput(): void {
    isRendering = false
    suspension = suspension
      .then(async () => {
        await graph?.context.suspend()
        if (!isSessionNeeded) await AudioManager.setAudioSessionActivity(false)
      })
      // A failure here must not reject every later `start`.
      .catch(() => undefined)
  }

  return {
    async start(format, onBlockEnded) {
      handleBlockEnded = onBlockEnded
      isSessionNeeded = true
      await suspension
      if (
        graph &&
        (graph.format.sampleRate !== format.sampleRate ||
          graph.format.channelCount !== format.channelCount)
      ) {
        await closeGraph()
      }
      graph ??= await openGraph(format)
      graph.source.clearBuffers()
      await graph.context.resume()
      isRendering = true
      fadeTo(1)
    },

    enqueueBlock(channels) {
      const { context, source, format } = getGraph()
      const buffer = context.createBuffer(
        channels.length,
        channels[0].length,
        format.sampleRate
      )
      // copyToChannel ignores the offset and length of a view, so it gets a copy.
      channels.forEach((samples, channelIndex) =>
        buffer.copyToChannel(samples.slice(), channelIndex)
      )
      return source.enqueueBuffer(buffer)
    },

    removeBlock: (blockId) => getGraph().source.dequeueBuffer(blockId),

    setSpeed(speed) {
      getGraph().source.playbackRate.value = speed
    },

    // The audio in the time stretcher covers the fade. A silent block flushes
    // it, and its end replaces a timer, which Android stops in the background.
    async stop() {
      if (!graph) return
      const { context, source, format } = graph
      fadeTo(0)
      source.clearBuffers()
      const silentBlockId = source.enqueueBuffer(
        context.createBuffer(
          format.channelCount,
          Math.round(FLUSH_DURATION_SEC * format.sampleRate),
          format.sampleRate
        )
      )
      handleBlockEnded = (blockId) => {
        if (blockId === silentBlockId) suspendOutput()
      }
    },

    releaseSession() {
      if (!isSessionNeeded) return
      isSessionNeeded = false
      if (!isRendering) suspendOutput()
    },
  }
}
