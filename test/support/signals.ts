import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createTemporaryDirectory } from './temporaryDirectory'

export interface SignalOptions {
  durationSec?: number
  sampleRate?: number
  /** The RMS level of the voiced parts. */
  speechDbfs?: number
  noiseDbfs?: number
  seed?: number
}

/** Returns a seeded generator of uniform values from -1 to 1. */
export function createRandom(seed: number) {
  let state = seed >>> 0
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0
    return state / 2 ** 31 - 1
  }
}

/** Returns harmonic 300 ms syllables, twice a second, over white noise. */
export function synthesizeSpeech({
  durationSec = 3,
  sampleRate = 8000,
  speechDbfs = -20,
  noiseDbfs = -35,
  seed = 1,
}: SignalOptions = {}) {
  const getRandom = createRandom(seed)
  const speechGain = 10 ** (speechDbfs / 20)
  const noiseGain = Math.sqrt(3) * 10 ** (noiseDbfs / 20)
  const { sin, PI } = Math
  const samples = new Float32Array(Math.round(durationSec * sampleRate))
  for (let index = 0; index < samples.length; index++) {
    const timeSec = index / sampleRate
    const syllableSec = timeSec % 0.5
    const envelope = syllableSec < 0.3 ? sin((PI * syllableSec) / 0.3) : 0
    const phase = 2 * PI * (140 * timeSec + 3 * sin(2 * timeSec))
    const voice = 1.6 * sin(phase) + sin(2 * phase) + 0.6 * sin(5 * phase)
    samples[index] = speechGain * envelope * voice + noiseGain * getRandom()
  }
  return samples
}

/** Encodes one array per channel as a 16-bit WAV file. */
export function encodeWav(channels: Float32Array[], sampleRate: number) {
  const blockBytes = 2 * channels.length
  const dataBytes = channels[0].length * blockBytes
  const bytes = Buffer.alloc(44 + dataBytes)
  bytes.write('RIFF....WAVEfmt ')
  bytes.writeUInt32LE(36 + dataBytes, 4)
  bytes.writeUInt32LE(16, 16)
  bytes.writeUInt16LE(1, 20)
  bytes.writeUInt16LE(channels.length, 22)
  bytes.writeUInt32LE(sampleRate, 24)
  bytes.writeUInt32LE(sampleRate * blockBytes, 28)
  bytes.writeUInt16LE(blockBytes, 32)
  bytes.writeUInt16LE(16, 34)
  bytes.write('data', 36)
  bytes.writeUInt32LE(dataBytes, 40)
  const { max, min, round } = Math
  channels.forEach((samples, channelIndex) =>
    samples.forEach((sample, frame) =>
      bytes.writeInt16LE(
        max(-32768, min(32767, round(sample * 32768))),
        44 + frame * blockBytes + 2 * channelIndex
      )
    )
  )
  return bytes
}

/** Writes a temporary file and returns its path. */
export function writeTemporaryFile(name: string, content: Uint8Array | string) {
  const path = join(createTemporaryDirectory(), name)
  writeFileSync(path, content)
  return path
}

export interface SpeechFileOptions extends SignalOptions {
  name?: string
  channelCount?: number
}

/** Writes `synthesizeSpeech`, with independent noise per channel, as a WAV file. */
export function writeSpeechFile({
  name = 'Memo.wav',
  channelCount = 1,
  sampleRate = 8000,
  seed = 1,
  ...options
}: SpeechFileOptions = {}) {
  const channels = Array.from({ length: channelCount }, (_, index) =>
    synthesizeSpeech({ ...options, sampleRate, seed: seed + index })
  )
  return writeTemporaryFile(name, encodeWav(channels, sampleRate))
}
