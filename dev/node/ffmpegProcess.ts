import { spawn } from 'node:child_process'
import { closeSync, openSync } from 'node:fs'
import { PassThrough, type Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { AppError } from '@/services/errors'

const MAX_LOG_LENGTH = 8192

/** Self-contained containers only: a playlist would make FFmpeg open other inputs. */
const DEMUXERS =
  'aac,ac3,aiff,amr,asf,au,avi,caf,eac3,flac,matroska,mov,mp3,mpegts,ogg,w64,wav,wv'

/** The file arrives as standard input, so its name plays no part in detection. */
const INPUT_ARGUMENTS = [
  ...['-loglevel', 'warning'],
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', DEMUXERS],
  ...['-i', 'file:/dev/stdin'],
]

type Program = 'ffmpeg' | 'ffprobe'

export interface FfmpegProcess {
  stdout: Readable
  /** Resolves with the end of the log when the exit code is 0. */
  waitForSuccess(): Promise<string>
  /** Ends the process, and resolves when it has exited. */
  stop(): Promise<void>
}

function createExitError(program: Program, log: string): AppError {
  // A demuxer or a decoder that recognized the content logs as `[name @ address]`.
  const isRecognized =
    /^\[.+ @ /m.test(log) && !/not on whitelist|with low score/.test(log)
  const lastLine = log.trim().split('\n').at(-1)
  return new AppError(
    isRecognized ? 'corrupt_audio' : 'unsupported_format',
    `${program} failed: ${lastLine?.replace('file:/dev/stdin: ', '')}`
  )
}

export function startFfmpeg(
  program: Program,
  inputPath: string,
  outputArguments: string[]
): FfmpegProcess {
  const inputDescriptor = openSync(inputPath, 'r')
  // Without `-nostdin`, ffmpeg reads the file's bytes as keyboard commands.
  const programArguments = program === 'ffmpeg' ? ['-nostdin'] : []
  const child = spawn(
    program,
    [...programArguments, ...INPUT_ARGUMENTS, ...outputArguments],
    { stdio: [inputDescriptor, 'pipe', 'pipe'] }
  )
  closeSync(inputDescriptor)
  // Node discards the output of an exited child that nothing reads yet.
  const stdout = new PassThrough()
  child.stdout?.pipe(stdout)

  let log = ''
  let spawnError: Error | undefined
  child.stderr?.on('data', (data) => {
    log = `${log}${data}`.slice(-MAX_LOG_LENGTH)
  })
  child.on('error', (error) => (spawnError = error))
  const exitCode = new Promise((resolve) => child.on('close', resolve))

  return {
    stdout,
    async waitForSuccess() {
      if ((await exitCode) === 0) return log
      if (!spawnError) throw createExitError(program, log)
      throw new AppError(
        'unsupported_format',
        `formats other than WAV and AIFF need ${program} on the PATH: ${spawnError.message}`
      )
    },
    async stop() {
      child.kill('SIGKILL')
      child.stdout?.destroy()
      stdout.destroy()
      await exitCode
    },
  }
}

export async function runFfmpeg(
  program: Program,
  inputPath: string,
  outputArguments: string[]
): Promise<{ output: string; log: string }> {
  const ffmpeg = startFfmpeg(program, inputPath, outputArguments)
  const output = await text(ffmpeg.stdout)
  return { output, log: await ffmpeg.waitForSuccess() }
}
