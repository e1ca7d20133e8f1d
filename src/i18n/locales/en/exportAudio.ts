export const exportAudio = {
  title: 'Export audio',
  formatGroup: 'File format',
  formats: {
    m4a: { title: 'M4A', purpose: 'Small, plays everywhere' },
    wav: { title: 'WAV 24-bit', purpose: 'Lossless' },
    aiff: { title: 'AIFF 24-bit', purpose: 'Lossless' },
  },
  tooLarge: 'Too large',
  sampleRate: 'Sample rate',
  sameRate: '{{rate}}, same as source',
  changedRate: '{{rate}}, from {{sourceRate}}',
  normalize: 'Normalize loudness',
  normalizeDetail: 'Boosts a faint recording',
  export: 'Export {{format}}',
  exporting: 'Exporting {{format}}',
  chooseWav: 'Choose WAV instead',
  notices: {
    resampled:
      'M4A doesn’t support {{sourceRate}}, so it will be {{rate}}. WAV and AIFF keep the rate.',
    downmixed:
      'M4A mixes these {{channels}} down to mono. WAV and AIFF keep them apart.',
    tooLarge:
      'AIFF files can’t exceed 2\u00A0GB. WAV has the same quality and no limit.',
  },
  failures: {
    storageTitle: 'Not enough storage',
    storage: 'Free up some space and try again.',
    title: 'The export didn’t finish',
    unknown: 'Nothing was lost. Try again.',
  },
} as const
