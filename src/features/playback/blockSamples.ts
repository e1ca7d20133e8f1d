const MAX_OUTPUT_CHANNEL_COUNT = 2

export function getOutputChannelCount(channelCount: number): number {
  return channelCount > MAX_OUTPUT_CHANNEL_COUNT ? 1 : channelCount
}

/**
 * Averages more than two channels to mono. Their layout is unknown, so this
 * keeps each one audible on both sides, and it cannot clip.
 */
export function downmixChannels(channels: Float32Array[]): Float32Array[] {
  if (channels.length <= MAX_OUTPUT_CHANNEL_COUNT) return channels
  const gain = 1 / channels.length
  const mono = new Float32Array(channels[0].length)
  for (const samples of channels) {
    for (let frame = 0; frame < mono.length; frame++) {
      mono[frame] += gain * samples[frame]
    }
  }
  return [mono]
}

/**
 * Fades the first `frameCount` frames of `incoming` in, in place, while
 * `outgoing` fades out. Without `outgoing`, it fades in from silence.
 */
export function applyCrossfade(
  incoming: Float32Array[],
  outgoing: Float32Array[] | undefined,
  frameCount: number
): void {
  incoming.forEach((samples, channelIndex) => {
    for (let frame = 0; frame < frameCount; frame++) {
      const gain = frame / frameCount
      const outgoingSample = outgoing?.[channelIndex][frame] ?? 0
      samples[frame] = gain * samples[frame] + (1 - gain) * outgoingSample
    }
  })
}

export function sliceChannels(
  channels: Float32Array[],
  startFrame: number,
  frameCount: number
): Float32Array[] {
  return channels.map((samples) =>
    samples.subarray(startFrame, startFrame + frameCount)
  )
}
