export const library = {
  import: 'Import',
  settings: 'Settings',
  loading: 'Loading your recordings',
  empty: {
    title: 'No recordings yet',
    message:
      'Import a voice memo, an interview or a lecture, and hear it without the noise.',
    privacy: 'Audio never leaves {{device}}',
  },
  noSelection: {
    title: 'Choose a recording',
    emptyTitle: 'Hear the difference',
    message:
      'Switch between the original, the cleaned version and what was removed, and read both transcripts.',
  },
  search: {
    placeholder: 'Search titles and transcripts',
    shortPlaceholder: 'Search',
    inTranscript: 'In the transcript',
    resultCount_one: '{{count}} recording found',
    resultCount_other: '{{count}} recordings found',
    emptyTitle: 'No matches',
    emptyMessage:
      'No title or transcript contains “{{query}}”. Check the spelling, or try fewer words.',
  },
  unreadable: {
    title: 'Your library couldn’t be opened',
    message:
      'Nothing was deleted or changed. Try again, and if it still won’t open, update Stillvoice.',
  },
  unreadableRecords: {
    title_one: '{{count}} recording couldn’t be opened',
    title_other: '{{count}} recordings couldn’t be opened',
    message: 'Nothing was deleted. Update Stillvoice and try again.',
    recoverMessage:
      'Nothing was deleted. Recover brings back the original audio, without its title or cleanup.',
    recoverFailed:
      'Recovery didn’t finish. Free up some storage and try again.',
    recover: 'Recover',
  },
  rename: {
    title: 'Rename recording',
    field: 'Name',
    failure: 'The new name couldn’t be saved. Try again.',
    discardTitle: 'Discard the new name?',
    discardMessage: '“{{title}}” hasn’t been saved.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
  },
  delete: {
    title: 'Delete this recording?',
    message:
      '“{{title}}”, its cleaned audio and its transcripts will be deleted from Stillvoice. This can’t be undone.',
    success: 'Recording deleted',
    failure: 'The recording couldn’t be deleted. Try again.',
  },
} as const
