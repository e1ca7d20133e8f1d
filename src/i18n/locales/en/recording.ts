export const recording = {
  moreActions: 'More actions',
  versionSwitch: 'Version',
  exportAudio: 'Export audio',
  exportShort: 'Export',
  position: {
    label: 'Playback position',
    value: '{{position}} of {{duration}}',
  },
  noise: {
    level: 'Noise {{before}}\u00A0dBFS',
    change: 'Noise {{before}}\u00A0→\u00A0{{after}}\u00A0dBFS',
    spokenChange: 'Noise went from {{before}} to {{after}} dBFS',
  },
  transport: {
    play: 'Play',
    pause: 'Pause',
    skipBackward: 'Back {{seconds}} seconds',
    skipForward: 'Forward {{seconds}} seconds',
    speed: 'Playback speed, {{speed}}',
  },
  analyzing: {
    label: 'Analyzing',
    title: 'Analyzing {{percent}}',
    detail: 'Measuring the background noise',
  },
  verdictTitle: {
    noisy: 'Ready to clean',
    clean: 'Already clean',
    quiet_voice: 'A very quiet voice',
    silent: 'No sound',
  },
  cleaning: {
    label: 'Cleaning',
    title: 'Cleaning {{percent}}',
    againTitle: 'Cleaning again {{percent}}',
    waitingTitle: 'Waiting to clean',
    waitingDetail: 'Starts when the current task ends',
    pausedTitle: 'Paused at {{percent}}',
    elapsed: '{{time}} elapsed',
    minutesLeft: 'about {{minutes}}\u00A0min left',
    secondsLeft: 'about {{seconds}}\u00A0s left',
    cancel: 'Cancel cleaning',
    resumeNote: 'If you leave the app, cleaning picks up where it stopped.',
    againNote: 'You keep the current result until the new one is ready.',
    finished: 'Cleaning finished. Cleaned and Removed are ready to play.',
  },
  cancelCleaning: {
    title: 'Stop cleaning?',
    message: 'The progress so far is discarded. Your original stays as it is.',
    freeNote: 'It won’t count as a free recording.',
    againMessage:
      'The progress so far is discarded. You keep the current result.',
    keep: 'Keep cleaning',
    stop: 'Stop',
  },
  failure: {
    analysisTitle: 'Couldn’t read this recording',
    cleaningTitle: 'Couldn’t clean this recording',
    cleaningAgainTitle: 'Couldn’t clean it again',
    resultKept: 'You still have the previous result.',
    playbackTitle: 'Playback stopped',
    playbackFileMissing:
      'Part of the audio is missing. Retry to restore it from the imported file.',
    dismiss: 'Dismiss',
  },
  removedHint: 'If you can follow speech here, the cleanup took too much.',
  strengthLowered:
    'Strength is set to {{strength}} to keep a distant voice. A higher one would take part of it.',
  strength: {
    light: 'Light',
    medium: 'Medium',
    strong: 'Strong',
    max: 'Max',
  },
  adjust: {
    title: 'Adjust cleanup',
    freeNote: 'Never uses another free recording',
    strength: 'Strength',
    strengthNote: 'You hear the change right away.',
    suggestedNote: '{{strength}} is suggested here, to keep a distant voice.',
    method: 'What to remove',
    neural: {
      title: 'Everything but the voice',
      description: 'Traffic, chatter, wind, clatter',
    },
    spectral: {
      title: 'Steady noise only',
      description: 'Hiss, hum, fans. Keeps laughter and applause.',
    },
    spectralOnly:
      'This build of Stillvoice doesn’t include the voice model, so it removes steady noise only.',
    cleanAgain: 'Clean again',
    saveFailed:
      'The change couldn’t be saved. Free up some storage and try again.',
  },
} as const
