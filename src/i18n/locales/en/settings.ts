export const settings = {
  title: 'Settings',
  privacy: {
    title: 'Your audio stays on {{device}}',
    message:
      'Cleaning and transcription happen on {{device}}. There is no account, no analytics and no tracking.',
  },
  premium: 'Stillvoice Premium',
  premiumActive: 'Unlocked',
  restore: 'Restore purchase',
  restored: 'Premium restored',
  language: 'Transcription',
  storage: {
    title: 'Storage',
    used: 'Storage used',
    usedOn: 'Used on {{device}}',
    sources: 'Imported files',
    derived: 'Working and cleaned audio',
    inUse: 'In use',
    sourceOnly: 'Imported file only',
    loading: 'Measuring storage',
    emptyTitle: 'Nothing stored yet',
    emptyMessage: 'Recordings you import will be listed here, largest first.',
    failedTitle: 'Storage couldn’t be measured',
    failedMessage: 'Go back and open this screen again.',
  },
  freeUp: {
    action: 'Free up space',
    title: 'Free up {{size}}?',
    message:
      'This deletes the working audio of “{{title}}”. The imported file and its transcripts stay, and it is analyzed again when you open it.',
    cleanedMessage:
      'This deletes the cleaned audio of “{{title}}”. The imported file and its transcripts stay, and cleaning it again is free.',
    success: '{{size}} freed',
    failure:
      'Space couldn’t be freed. The recording may be in use, or its imported file may be missing.',
  },
  deleteModel: {
    action: 'Delete speech model cache',
    title: 'Delete the speech model?',
    message:
      'Stillvoice releases the model, and the system decides when to remove it. Your transcripts stay, but the next one may need a new download.',
    success: 'Speech model released',
    failure: 'The speech model couldn’t be released. Try again.',
  },
  licenses: {
    title: 'Open-source licenses',
    introduction: 'Stillvoice is built on the work of these projects.',
  },
} as const
