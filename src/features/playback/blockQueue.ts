import pLimit from 'p-limit'
import { splitFrames } from '@/audio/framing'
import { readAudioFrames } from '@/audio/readAudioFrames'
import type { AudioVersion, RecordingAudio } from '@/audio/recordingAudio'
import type { Services } from '@/services/services'
import {
  applyCrossfade,
  downmixChannels,
  getOutputChannelCount,
  sliceChannels,
} from './blockSamples'

const BLOCK_DURATION_SEC = 0.1
const CROSSFADE_DURATION_SEC = 0.015
const BLOCKS_PER_READ = 5
const MAX_QUEUED_BLOCK_COUNT = 30

/** The playing block, and one more to cover the time of the next read. */
const RETAINED_BLOCK_COUNT = 2

export interface PlaybackSource {
  audio: RecordingAudio
  audioVersion: AudioVersion
}

export interface BlockQueueListener {
  onPositionChange(positionSec: number): void
  onEnd(): void
  onError(error: unknown): void
}

/** Keeps the audio output supplied from disk. Only `start` and `close` act while stopped. */
export interface BlockQueue {
  start(source: PlaybackSource, positionSec: number, speed: number): void
  /** Continues at the same position with another version of the same audio. */
  setSource(source: PlaybackSource): void
  seekTo(positionSec: number): void
  setSpeed(speed: number): void
  stop(): Promise<void>
  /** Stops, and releases the audio session. */
  close(): Promise<void>
}

interface Block {
  id: string
  startFrame: number
  /** The frames after the block, which a crossfade fades out. */
  followingChannels: Float32Array[]
  isBeforeSeek: boolean
}

/** The state of one period of playback, from `start` to `stop`. */
interface Stream {
  source: PlaybackSource
  speed: number
  isOutputStarted: boolean
  blocks: Block[]
  nextFrame: number
  needsCrossfade: boolean
  /** Identifies the read in progress. The result of any other is discarded. */
  pendingRead: Promise<Float32Array[]> | null
}

function getFrameCount({ audio }: PlaybackSource, durationSec: number): number {
  return Math.round(durationSec * audio.original.format.sampleRate)
}

/** Refills on block-ended events: Android stops JS timers in the background. */
export function createBlockQueue(
  services: Services,
  listener: BlockQueueListener
): BlockQueue {
  const { audioOutput } = services
  const runExclusively = pLimit(1)
  let activeStream: Stream | null = null

  function enqueueBlocks(
    stream: Stream,
    channels: Float32Array[],
    frameCount: number
  ): void {
    const { source, blocks } = stream
    const fadeFrameCount = getFrameCount(source, CROSSFADE_DURATION_SEC)
    if (stream.needsCrossfade || blocks.length === 0) {
      const outgoing = blocks[blocks.length - 1]?.followingChannels
      applyCrossfade(channels, outgoing, fadeFrameCount)
      stream.needsCrossfade = false
    }
    const blockFrameCount = getFrameCount(source, BLOCK_DURATION_SEC)
    for (const range of splitFrames(frameCount, blockFrameCount)) {
      const endFrame = range.startFrame + range.frameCount
      blocks.push({
        id: audioOutput.enqueueBlock(
          sliceChannels(channels, range.startFrame, range.frameCount)
        ),
        startFrame: stream.nextFrame + range.startFrame,
        followingChannels: sliceChannels(channels, endFrame, fadeFrameCount),
        isBeforeSeek: false,
      })
    }
    stream.nextFrame += frameCount
  }

  async function fillQueue(stream: Stream): Promise<void> {
    const { source, blocks, nextFrame } = stream
    if (!stream.isOutputStarted || stream.pendingRead) return
    if (blocks.length + BLOCKS_PER_READ > MAX_QUEUED_BLOCK_COUNT) return
    const frameCount = Math.min(
      BLOCKS_PER_READ * getFrameCount(source, BLOCK_DURATION_SEC),
      source.audio.original.frameCount - nextFrame
    )
    if (frameCount <= 0) {
      if (blocks.length === 0) listener.onEnd()
      return
    }

    const read = readAudioFrames(services, source.audio, source.audioVersion, {
      startFrame: nextFrame,
      frameCount: frameCount + getFrameCount(source, CROSSFADE_DURATION_SEC),
    })
    stream.pendingRead = read
    try {
      const channels = await read
      if (stream.pendingRead !== read) return
      enqueueBlocks(stream, downmixChannels(channels), frameCount)
      stream.pendingRead = null
      void fillQueue(stream)
    } catch (error) {
      if (stream.pendingRead === read) listener.onError(error)
    }
  }

  function handleBlockEnded(stream: Stream, blockId: string): void {
    const index = stream.blocks.findIndex(({ id }) => id === blockId)
    if (stream !== activeStream || index < 0) return
    stream.blocks.splice(0, index + 1)
    const audibleBlock = stream.blocks.find((block) => !block.isBeforeSeek)
    const frame = audibleBlock?.startFrame ?? stream.nextFrame
    listener.onPositionChange(
      frame / stream.source.audio.original.format.sampleRate
    )
    void fillQueue(stream)
  }

  /** Removes the blocks that can still be replaced, and rewinds to the first. */
  function truncateQueue(stream: Stream): void {
    const removedBlocks = stream.blocks.splice(RETAINED_BLOCK_COUNT)
    stream.nextFrame = removedBlocks[0]?.startFrame ?? stream.nextFrame
    removedBlocks.reverse().forEach(({ id }) => audioOutput.removeBlock(id))
    stream.needsCrossfade = true
    stream.pendingRead = null
  }

  async function startOutput(stream: Stream): Promise<void> {
    if (stream !== activeStream) return
    const { sampleRate, channelCount } = stream.source.audio.original.format
    await audioOutput.start(
      { sampleRate, channelCount: getOutputChannelCount(channelCount) },
      (blockId) => handleBlockEnded(stream, blockId)
    )
    if (stream !== activeStream) return
    audioOutput.setSpeed(stream.speed)
    stream.isOutputStarted = true
    void fillQueue(stream)
  }

  async function stopStream(): Promise<void> {
    if (!activeStream) return
    activeStream.isOutputStarted = false
    activeStream.pendingRead = null
    activeStream = null
    await runExclusively(() => audioOutput.stop())
  }

  return {
    start(source, positionSec, speed) {
      const stream: Stream = {
        source,
        speed,
        isOutputStarted: false,
        blocks: [],
        nextFrame: getFrameCount(source, positionSec),
        needsCrossfade: true,
        pendingRead: null,
      }
      activeStream = stream
      runExclusively(() => startOutput(stream)).catch((error: unknown) => {
        if (stream === activeStream) listener.onError(error)
      })
    },

    setSource(source) {
      if (!activeStream) return
      truncateQueue(activeStream)
      activeStream.source = source
      void fillQueue(activeStream)
    },

    seekTo(positionSec) {
      if (!activeStream) return
      truncateQueue(activeStream)
      for (const block of activeStream.blocks) block.isBeforeSeek = true
      activeStream.nextFrame = getFrameCount(activeStream.source, positionSec)
      void fillQueue(activeStream)
    },

    setSpeed(speed) {
      if (!activeStream) return
      activeStream.speed = speed
      if (activeStream.isOutputStarted) audioOutput.setSpeed(speed)
    },

    stop: stopStream,
    async close() {
      await Promise.all([
        stopStream(),
        runExclusively(() => audioOutput.releaseSession()),
      ])
    },
  }
}
