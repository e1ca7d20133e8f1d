import { planExport, type ExportFormat } from './exportPlan'

function planFormat(
  exportFormat: ExportFormat,
  sampleRate: number,
  channelCount = 2,
  durationSec = 10
) {
  const format = { sampleRate, channelCount, sampleFormat: 'int16' } as const
  return planExport(
    { uri: '', format, frameCount: durationSec * sampleRate },
    exportFormat
  )
}

test.each([
  [8000, 8000],
  [10000, 11025],
  [14000, 16000],
  [22254, 22050],
  [37800, 32000],
  [44056, 44100],
  [88200, 48000],
  [96000, 48000],
])(
  'M4A writes a %d Hz source at %d Hz, for the same duration',
  (sourceRate, sampleRate) => {
    expect(planFormat('m4a', sourceRate)).toMatchObject({
      output: { sampleRate, frameCount: 10 * sampleRate },
      isResampled: sourceRate !== sampleRate,
    })
  }
)

test.each([
  [1, 1],
  [2, 2],
  [3, 1],
  [8, 1],
])('M4A writes %d channels as %d', (sourceCount, channelCount) => {
  expect(planFormat('m4a', 48000, sourceCount).output.channelCount).toBe(
    channelCount
  )
})

test.each(['wav', 'aiff'] as const)(
  '%s keeps any rate and channel count',
  (format) => {
    expect(planFormat(format, 96000, 8).output).toMatchObject({
      sampleRate: 96000,
      channelCount: 8,
    })
  }
)

test('AIFF holds up to 2 GiB', () => {
  expect(planFormat('aiff', 48000, 2, 7456).isTooLarge).toBe(false)
  expect(planFormat('aiff', 48000, 2, 7457).isTooLarge).toBe(true)
})

test('WAV holds the largest recording', () => {
  expect(planFormat('wav', 96000, 8, 10_800).isTooLarge).toBe(false)
})
