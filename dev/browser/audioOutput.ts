import { SoundTouchNode } from '@soundtouchjs/audio-worklet'
import processorUrl from '@soundtouchjs/audio-worklet/processor?url'
import type { AudioOutput } from '@/services/audioOutput'

/** Lets the first blocks reach the audio thread before they are due. */
const START_DELAY_SEC = 0.03
const FADE_TIME_CONSTANT_SEC = 0.004
const FADE_DURATION_MS = 40

interface ScheduledBlock {
  id: string
  buffer: AudioBuffer
  source: AudioBufferSourceNode
  endTime: number
}

interface OutputGraph {
  context: AudioContext
  /** Undoes the change of pitch of the sources' `playbackRate`. */
  pitchShifter: SoundTouchNode | null
  volume: GainNode
  speed: number
  blocks: ScheduledBlock[]
  onBlockEnded: (blockId: string) => void
}

function scheduleBlock(
  graph: OutputGraph,
  id: string,
  buffer: AudioBuffer
): void {
  const { context, speed, blocks } = graph
  const previousEndTime = blocks.at(-1)?.endTime ?? 0
  // A start between two frames would interpolate the samples.
  const startTime =
    previousEndTime > context.currentTime
      ? previousEndTime
      : Math.ceil(
          (context.currentTime + START_DELAY_SEC) * context.sampleRate
        ) / context.sampleRate
  const source = new AudioBufferSourceNode(context, {
    buffer,
    playbackRate: speed,
  })
  source.connect(graph.pitchShifter ?? graph.volume)
  source.onended = () => {
    source.disconnect()
    graph.blocks = graph.blocks.filter((block) => block.id !== id)
    graph.onBlockEnded(id)
  }
  source.start(startTime)
  const endTime = startTime + buffer.duration / speed
  blocks.push({ id, buffer, source, endTime })
}

function cancelBlock(graph: OutputGraph, block: ScheduledBlock): void {
  block.source.onended = null
  block.source.stop()
  block.source.disconnect()
  graph.blocks = graph.blocks.filter((other) => other !== block)
}

/** Schedules each block as a buffer source: Web Audio has no queue node. */
export function createWebAudioOutput(): AudioOutput {
  let activeGraph: OutputGraph | null = null
  let blockCount = 0

  function getGraph(): OutputGraph {
    if (!activeGraph) throw new Error('the audio output has not been started')
    return activeGraph
  }

  return {
    async start({ sampleRate }, onBlockEnded) {
      const context = new AudioContext({ sampleRate })
      const volume = new GainNode(context)
      volume.connect(context.destination)
      activeGraph = {
        context,
        pitchShifter: null,
        volume,
        speed: 1,
        blocks: [],
        onBlockEnded,
      }
      await SoundTouchNode.register(context, processorUrl)
    },

    enqueueBlock(channels) {
      const graph = getGraph()
      const buffer = new AudioBuffer({
        numberOfChannels: channels.length,
        length: channels[0].length,
        sampleRate: graph.context.sampleRate,
      })
      channels.forEach((samples, channelIndex) =>
        buffer.getChannelData(channelIndex).set(samples)
      )
      const id = String(blockCount++)
      scheduleBlock(graph, id, buffer)
      return id
    },

    removeBlock(blockId) {
      const graph = getGraph()
      const block = graph.blocks.find(({ id }) => id === blockId)
      if (block) cancelBlock(graph, block)
    },

    setSpeed(speed) {
      const graph = getGraph()
      if (speed === graph.speed) return
      const { context, blocks } = graph
      blocks.forEach((block) => cancelBlock(graph, block))
      graph.pitchShifter?.disconnect()
      graph.pitchShifter = null
      if (speed !== 1) {
        graph.pitchShifter = new SoundTouchNode({ context })
        graph.pitchShifter.playbackRate.value = speed
        graph.pitchShifter.connect(graph.volume)
      }
      graph.speed = speed
      blocks.forEach(({ id, buffer }) => scheduleBlock(graph, id, buffer))
    },

    async stop() {
      if (!activeGraph) return
      const { context, volume } = activeGraph
      activeGraph = null
      volume.gain.setTargetAtTime(
        0,
        context.currentTime,
        FADE_TIME_CONSTANT_SEC
      )
      await new Promise((resolve) => setTimeout(resolve, FADE_DURATION_MS))
      await context.close()
    },

    // A browser has no audio session.
    releaseSession() {},
  }
}
