import { execFileSync, spawnSync } from 'node:child_process'
import { runFfmpeg } from './formatsSupport'

export function probeStream(path: string) {
  const json = execFileSync('ffprobe', [
    '-loglevel',
    'error',
    '-show_streams',
    '-of',
    'json',
    path,
  ])
  const [stream] = JSON.parse(String(json)).streams
  return {
    codec: stream.codec_name,
    profile: stream.profile,
    bitsPerSample: stream.bits_per_sample,
    bitRate: Number(stream.bit_rate),
    sampleRate: Number(stream.sample_rate),
    channelCount: stream.channels,
    frameCount: stream.duration_ts,
  }
}

/** Returns interleaved floats. */
export function decodeWithFfmpeg(path: string, outputArguments: string[] = []) {
  const bytes = runFfmpeg(
    ['-i', path],
    [...outputArguments, '-f', 'f32le', '-']
  )
  return new Float32Array(Uint8Array.from(bytes).buffer)
}

export function measureWithEbur128(
  path: string,
  inputArguments: string[] = []
) {
  const filter = 'ebur128=peak=sample+true:framelog=verbose'
  const { stderr } = spawnSync(
    'ffmpeg',
    [...inputArguments, '-i', path, '-af', filter, '-f', 'null', '-'],
    { encoding: 'utf8' }
  )
  const readValue = (pattern: RegExp) => Number(pattern.exec(stderr)?.[1])
  return {
    loudnessLufs: readValue(/I:\s+(\S+) LUFS/),
    samplePeakDbfs: readValue(/Sample peak:\s+Peak:\s+(\S+)/),
    truePeakDbfs: readValue(/True peak:\s+Peak:\s+(\S+)/),
  }
}
