import { execFileSync } from 'node:child_process'
import { join } from 'node:path'
import { pathToFileURL } from 'node:url'
import { createTestAudioServices } from '../support/audioServices'
import { decodeSource, readAllSamples } from '../support/decodedAudio'
import { createTemporaryDirectory } from '../support/temporaryDirectory'

export function runFfmpeg(inputArguments: string[], outputArguments: string[]) {
  return execFileSync(
    'ffmpeg',
    ['-loglevel', 'error', ...inputArguments, ...outputArguments],
    {
      stdio: 'pipe',
      maxBuffer: Infinity,
    }
  )
}

/** Encodes an FFmpeg source filter to a temporary file, and returns its path. */
export function generateFile(
  name: string,
  sourceFilter: string,
  outputOptions = ''
) {
  const path = join(createTemporaryDirectory(), name)
  const outputArguments = outputOptions.split(' ').filter(Boolean)
  runFfmpeg(['-f', 'lavfi', '-i', sourceFilter], [...outputArguments, path])
  return path
}

/** Decodes a file as an import does, to interleaved floats. */
export async function decodePath(path: string) {
  const services = createTestAudioServices()
  const file = await decodeSource(services, pathToFileURL(path).href)
  const { sampleRate, sampleFormat } = file.format
  const scale = sampleFormat === 'int16' ? 32768 : 1
  const samples = Float32Array.from(
    await readAllSamples(services, file),
    (sample) => sample / scale
  )
  return { ...file.format, durationSec: file.frameCount / sampleRate, samples }
}
