import { recognizeTones } from '../../../dev/fakes/toneRecognizer'
import { importFile } from '../../../test/support/app'
import { encodeWav, writeTemporaryFile } from '../../../test/support/signals'
import {
  launchWithSpeechModel,
  transcribeRecording,
} from '../../../test/support/transcription'

type Interval = [startSec: number, endSec: number]

/** Returns a tone during each interval, and silence elsewhere. */
function synthesizeWords(
  intervals: Interval[],
  durationSec: number,
  sampleRate = 8000,
  amplitude = 0.3
) {
  const samples = new Float32Array(durationSec * sampleRate)
  for (const [startSec, endSec] of intervals) {
    for (
      let index = Math.round(startSec * sampleRate);
      index < endSec * sampleRate;
      index++
    ) {
      samples[index] =
        amplitude * Math.sin((2 * Math.PI * 400 * index) / sampleRate)
    }
  }
  return samples
}

async function transcribeChannels(channels: Float32Array[], sampleRate = 8000) {
  const { app, services } = await launchWithSpeechModel()
  services.transcriber.recognizeChunk = recognizeTones
  const path = writeTemporaryFile('Words.wav', encodeWav(channels, sampleRate))
  const { recordingId } = await importFile(app, path)
  return (await transcribeRecording(app, recordingId)).finished!.segments
}

test('a word from 29.8 to 30.3 s appears exactly once', async () => {
  const intervals = Array.from({ length: 80 }, (_, index): Interval => [
    0.4 + 0.7 * index,
    0.9 + 0.7 * index,
  ])

  const segments = await transcribeChannels([synthesizeWords(intervals, 57)])

  expect(intervals[42][0]).toBeCloseTo(29.8)
  expect(segments.flatMap(({ text }) => text.split(' '))).toHaveLength(80)
})

test('three sentences with 4 s pauses are all kept', async () => {
  const segments = await transcribeChannels([
    synthesizeWords(
      [
        [1, 3],
        [7, 9],
        [13, 15],
      ],
      16
    ),
  ])

  expect(segments.map(({ startMs }) => Math.round(startMs / 1000))).toEqual([
    1, 7, 13,
  ])
})

test('after 25 s of silence the first segment starts at 25 s', async () => {
  const [{ startMs }] = await transcribeChannels([
    synthesizeWords([[25, 27]], 40),
  ])

  expect(Math.abs(startMs - 25_000)).toBeLessThanOrEqual(20)
})

test('one speaker on each channel are both transcribed', async () => {
  const segments = await transcribeChannels([
    synthesizeWords([[1, 2]], 8),
    synthesizeWords([[5, 6]], 8),
  ])

  expect(segments).toHaveLength(2)
})

test('a recording at -50 dBFS reaches the recognizer at a normal level', async () => {
  const segments = await transcribeChannels([
    synthesizeWords([[1, 2]], 4, 8000, 0.0045),
  ])

  expect(segments).toHaveLength(1)
})

test('times do not drift at 11,025 Hz, where a window is not 20 ms', async () => {
  const segments = await transcribeChannels(
    [
      synthesizeWords(
        [
          [1, 2],
          [120, 121],
        ],
        122,
        11_025
      ),
    ],
    11_025
  )

  expect(Math.abs(segments[1].startMs - 120_000)).toBeLessThanOrEqual(20)
})
