import { getVerdict } from './verdict'

test.each([
  [-59.9, 29.9, 'noisy'],
  [-60, 25, 'clean'],
  [-40, 30, 'clean'],
  [-61, 11, 'quiet_voice'],
])(
  'noise floor %d dBFS with SNR %d dB is %s',
  (noiseFloorDbfs, snrDb, expectedVerdict) => {
    const analysis = {
      sampleFormat: 'int16',
      frameCount: 1,
      isSilent: false,
    } as const
    expect(getVerdict({ ...analysis, noiseFloorDbfs, snrDb })).toBe(
      expectedVerdict
    )
  }
)
