import type { AudioOutput, OutputFormat } from '@/services/audioOutput'

export interface FakeBlock {
  id: string
  channels: Float32Array[]
}

/** An output whose time passes only in `playBlock`, and which records it. */
export interface FakeAudioOutput extends AudioOutput {
  /** `null` while stopped. */
  format: OutputFormat | null
  speed: number
  isSessionActive: boolean
  queuedBlocks: FakeBlock[]
  playedBlocks: FakeBlock[]
  /** Plays the first queued block to its end. */
  playBlock(): void
}

export function createFakeAudioOutput(): FakeAudioOutput {
  let blockCount = 0
  let notifyBlockEnded: ((blockId: string) => void) | undefined

  const output: FakeAudioOutput = {
    format: null,
    speed: 1,
    isSessionActive: false,
    queuedBlocks: [],
    playedBlocks: [],

    async start(format, onBlockEnded) {
      if (output.format) throw new Error('start was called twice without stop')
      output.format = format
      output.isSessionActive = true
      notifyBlockEnded = onBlockEnded
    },
    enqueueBlock(channels) {
      if (channels.length !== output.format?.channelCount) {
        throw new Error(
          `expected channelCount ${output.format?.channelCount}, got ${channels.length}`
        )
      }
      const id = String(blockCount++)
      output.queuedBlocks.push({
        id,
        channels: channels.map((samples) => samples.slice()),
      })
      return id
    },
    removeBlock(blockId) {
      output.queuedBlocks = output.queuedBlocks.filter(
        ({ id }) => id !== blockId
      )
    },
    setSpeed(speed) {
      output.speed = speed
    },
    async stop() {
      output.format = null
      output.queuedBlocks = []
    },
    releaseSession() {
      if (output.format)
        throw new Error('releaseSession was called before stop')
      output.isSessionActive = false
    },
    playBlock() {
      const block = output.queuedBlocks.shift()
      if (!block) throw new Error('queuedBlocks is empty')
      output.playedBlocks.push(block)
      notifyBlockEnded?.(block.id)
    },
  }
  return output
}
