import {
  copyFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  symlinkSync,
} from 'node:fs'
import { dirname, join } from 'node:path'
import { createTestServices } from '../../test/support/app'
import { writeSpeechFile, writeTemporaryFile } from '../../test/support/signals'
import { createTemporaryDirectory } from '../../test/support/temporaryDirectory'
import { runCommand } from './runCommand'

async function runDenoise(
  args: string[],
  directory = createTemporaryDirectory()
) {
  const log = jest.spyOn(console, 'log').mockImplementation(() => undefined)
  const error = jest.spyOn(console, 'error').mockImplementation(() => undefined)
  const exitCode = await runCommand(
    [...args, '--output-directory', directory],
    createTestServices
  )
  const reports = log.mock.calls.map(([line]) => JSON.parse(line))
  const stderr = error.mock.calls.join('\n')
  jest.restoreAllMocks()
  const statuses = reports.map(({ status }) => status)
  const fileNames = readdirSync(directory).sort()
  return { exitCode, reports, statuses, stderr, directory, fileNames }
}

test('a noisy input is written as WAV and reported in one line', async () => {
  const input = writeSpeechFile({ name: 'Café 50%.v2.wav', channelCount: 2 })
  const { exitCode, reports, fileNames } = await runDenoise([input])
  expect({ exitCode, fileNames }).toEqual({
    exitCode: 0,
    fileNames: ['Café 50%.v2.wav'],
  })
  expect(reports).toEqual([
    {
      input,
      status: 'cleaned',
      errorMessage: null,
      durationSec: 3,
      sampleRate: 8000,
      channels: 2,
      noiseFloorDbfs: expect.closeTo(-35, 0),
      snrDb: expect.any(Number),
      method: 'spectral',
      cleaningDurationSec: expect.any(Number),
    },
  ])
})

test('--format sets the container and the extension', async () => {
  const { directory } = await runDenoise([
    writeSpeechFile(),
    '--format',
    'aiff',
  ])
  expect(
    readFileSync(join(directory, 'Memo.aiff')).toString('ascii', 8, 12)
  ).toBe('AIFF')
})

test.each([
  ['--strength', 'light'],
  ['--audio-version', 'removed'],
])('%s %s changes the output', async (...option) => {
  const outputs = []
  for (const args of [[], option]) {
    const { directory } = await runDenoise([writeSpeechFile(), ...args])
    outputs.push(readFileSync(join(directory, 'Memo.wav')))
  }
  expect(outputs[0].equals(outputs[1])).toBe(false)
})

test.each([
  [[], { statuses: ['clean_already'], fileNames: [] }],
  [['--force'], { statuses: ['cleaned'], fileNames: ['Memo.wav'] }],
])('a clean input with options %j gives %j', async (args, expected) => {
  const input = writeSpeechFile({ noiseDbfs: -75 })
  expect(await runDenoise([input, ...args])).toMatchObject({
    exitCode: 0,
    ...expected,
  })
})

test.each([
  ['empty', 'rejected', () => writeTemporaryFile('Bad.wav', '')],
  ['corrupt', 'failed', () => writeTemporaryFile('Bad.wav', 'RIFF....WAVE')],
  ['absent', 'rejected', () => join(createTemporaryDirectory(), 'Bad.wav')],
  ['a directory', 'rejected', createTemporaryDirectory],
  ['an invalid path', 'rejected', () => 'x'.repeat(300)],
])(
  'an input that is %s is %s, and the next one is cleaned',
  async (_, expectedStatus, createInput) => {
    expect(await runDenoise([createInput(), writeSpeechFile()])).toMatchObject({
      exitCode: 1,
      reports: [
        { status: expectedStatus, errorMessage: expect.any(String) },
        { status: 'cleaned' },
      ],
      fileNames: ['Memo.wav'],
    })
  }
)

describe('an input is never overwritten', () => {
  test('by its own output, under another path', async () => {
    const input = writeSpeechFile()
    const expectedBytes = readFileSync(input)
    const link = join(createTemporaryDirectory(), 'link')
    symlinkSync(dirname(input), link)
    expect((await runDenoise([input], link)).statuses).toEqual(['rejected'])
    expect(readFileSync(input).equals(expectedBytes)).toBe(true)
  })

  test('by the temporary file of an output', async () => {
    const directory = createTemporaryDirectory()
    const input = join(directory, 'Memo.wav.partial')
    copyFileSync(writeSpeechFile(), input)
    const { fileNames } = await runDenoise(
      [writeSpeechFile(), input],
      directory
    )
    expect(fileNames).toContain('Memo.wav.partial')
  })
})

test('the second of two inputs with one stem is rejected', async () => {
  const { statuses } = await runDenoise([writeSpeechFile(), writeSpeechFile()])
  expect(statuses).toEqual(['cleaned', 'rejected'])
})

test('an output that cannot be written fails and leaves no temporary file', async () => {
  const directory = createTemporaryDirectory()
  mkdirSync(join(directory, 'Memo.wav'))
  expect(await runDenoise([writeSpeechFile()], directory)).toMatchObject({
    exitCode: 1,
    reports: [{ errorMessage: expect.stringContaining('EISDIR') }],
    fileNames: ['Memo.wav'],
  })
})

test('--method neural without the model names the setting', async () => {
  expect(
    await runDenoise([writeSpeechFile(), '--method', 'neural'])
  ).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('DENOISE_MODEL_ARCHIVE'),
    fileNames: [],
  })
})

test.each([[[]], [['a.wav', '--format', 'mp3']], [['a.wav', '--unknown']]])(
  'arguments %j print the usage and exit with 2',
  async (args) => {
    expect(await runDenoise(args)).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining('Usage:'),
    })
  }
)
