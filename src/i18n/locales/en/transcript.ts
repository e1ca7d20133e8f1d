export const transcript = {
  title: 'Transcript',
  transcribe: 'Transcribe',
  intro: {
    original: 'Read the Original as text, made on {{device}}.',
    cleaned: 'Read the Cleaned audio as text, made on {{device}}.',
  },
  removed:
    'Removed audio has no transcript. Switch to Original or Cleaned to read along.',
  audioUnavailable: 'You can transcribe once the recording has been analyzed.',
  noSpeech:
    'No speech was found. If someone speaks here, check the language and try again.',
  unreadable: 'The transcript could not be opened. Nothing was deleted.',
  progress: {
    waiting: 'Waiting to transcribe {{version}}',
    running: 'Transcribing {{version}} {{percent}}',
    paused: 'Paused at {{percent}}',
    label: 'Transcription progress',
    cancel: 'Cancel transcription',
    hint: 'Text appears here as it is recognized. If you leave the app, it picks up where it stopped.',
    done: 'Transcript ready',
  },
  failed: {
    title: '{{version}} transcript stopped',
    discard: 'Discard',
    storageFull:
      'Not enough storage to save the transcript. Free up some space and try again.',
  },
  stale: 'The Cleaned transcript was made with an earlier cleanup setting.',
  transcribeAgain: 'Transcribe again',
  offer: {
    message: 'See which words the cleanup changed.',
    original: 'Transcribe Original too',
    cleaned: 'Transcribe Cleaned too',
  },
  segmentHint: 'Moves playback here',
  segmentDifferences: 'Differs: {{words}}',
  follow: 'Back to playback',
  differences: {
    count_one: '{{count, number}} difference',
    count_other: '{{count, number}} differences',
    none: 'Same words',
    hint: 'Plays each moment where the transcripts differ',
    position: 'Difference {{position, number}} of {{total, number}}',
    previous: 'Previous difference',
    next: 'Next difference',
    close: 'Close differences',
    noWords: 'no words here',
    play: 'Play {{version}}: {{words}}',
  },
  search: {
    open: 'Search the transcript',
    position: '{{position, number}} of {{total, number}}',
    noMatches: 'No matches',
    previous: 'Previous match',
    next: 'Next match',
    close: 'Close search',
  },
  copy: { action: 'Copy transcript', done: 'Transcript copied' },
  export: {
    title: 'Export transcript',
    format: 'Format',
    txt: { name: 'Plain text (TXT)', description: 'For notes and documents' },
    srt: {
      name: 'Subtitles (SRT)',
      description: 'With times, for video editors and players',
    },
    action: 'Export {{format}}',
  },
  language: {
    title: 'Transcription language',
    subtitle: 'The language spoken in your recordings',
    label: 'Language',
    choose: 'Choose',
    change: 'Language: {{language}}',
    loading: 'Loading languages',
    automatic: 'Same as the device',
  },
  setup: {
    download: 'Download',
    continue: 'Continue',
    openSettings: 'Open Settings',
    progress: 'Download progress',
    unsupported_device: {
      title: 'Transcription isn’t available',
      message:
        'Transcription is not available on this device. It needs {{system}} or later, with on-device speech recognition. Cleaning and export still work.',
    },
    unsupported_language: {
      title: 'Choose a language',
      message:
        'Your language can’t be transcribed on this device. If the recording is in another language, choose it here.',
    },
    check_failed: {
      title: 'Speech recognition isn’t responding',
      message:
        'The system’s speech service did not answer. Try again in a moment.',
    },
    consent: {
      title: 'Download speech model',
      message:
        'Transcription needs a one-time speech model download. Audio is not sent.',
    },
    offline: {
      title: 'You’re offline',
      message: 'Connect to the internet once to download the speech model.',
    },
    downloading: {
      title: 'Downloading speech model',
      message:
        'Transcription starts as soon as it is done, and works offline from then on.',
    },
    stalled: {
      title: 'The download has stalled',
      message:
        'Nothing has arrived for a while. Check your connection, then keep waiting or retry.',
    },
    scheduled: {
      title: 'Download scheduled',
      message:
        'The system will download the speech model later, usually on Wi-Fi. You can transcribe once it has arrived.',
    },
    download_failed: {
      title: 'The download failed',
      message:
        'The speech model did not arrive. Check your connection and free storage, then download it again.',
    },
    download_refused: {
      title: 'The download was refused',
      message:
        'The system did not allow the download. Free some storage or delete the speech model cache in Settings, then download it again.',
    },
    permission_rationale: {
      title: 'One permission first',
      message:
        'Android lets apps use its speech recognizer only with the microphone permission, even for a saved recording. Stillvoice does not record, and audio is not sent.',
    },
    permission_denied: {
      title: 'Permission needed',
      message:
        'Android won’t transcribe without the microphone permission. You can allow it in Settings. Cleaning and export work without it.',
    },
    ready: {
      title: 'Ready to transcribe',
      message:
        'Check the language spoken in this recording. Audio is not sent.',
    },
  },
} as const
