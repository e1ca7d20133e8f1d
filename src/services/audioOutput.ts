export interface OutputFormat {
  sampleRate: number
  /** 1 or 2. */
  channelCount: number
}

/**
 * Plays a queue of PCM blocks without gaps, and silence while it is empty.
 * Callers await `start` and `stop` before they call either again.
 */
export interface AudioOutput {
  /** Starts with an empty queue. `onBlockEnded` reports played blocks in order. */
  start(
    format: OutputFormat,
    onBlockEnded: (blockId: string) => void
  ): Promise<void>
  /** Copies one array per channel to the end of the queue; returns its id. */
  enqueueBlock(channels: Float32Array[]): string
  /** Removes a block, which is then not reported as ended. */
  removeBlock(blockId: string): void
  /** Sets the tempo factor of a started output. The pitch is unchanged. */
  setSpeed(speed: number): void
  /** Fades out within a few milliseconds and discards the queue. */
  stop(): Promise<void>
  /** Lets the audio of other apps resume. The output must be stopped. */
  releaseSession(): void
}
