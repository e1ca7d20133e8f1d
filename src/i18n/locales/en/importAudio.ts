export const importAudio = {
  copy: {
    title: 'Copying the file',
    hint: 'The copy stays on {{device}}, and your file isn’t changed.',
  },
  analysis: {
    title: 'Measuring the noise',
    hint: 'This happens on {{device}}. Nothing is uploaded.',
  },
  rejected: 'This file wasn’t imported',
  rejectedBadge: 'Not imported',
  analysisFailed: 'The noise couldn’t be measured',
  pickerFailure: 'The file couldn’t be opened. Try again.',
  open: 'Open recording',
  chooseAnother: 'Choose another file',
  continueInLibrary: 'Continue in the library',
  fileCount_one: 'Import {{count}} file',
  fileCount_other: 'Import {{count}} files',
  cleanNoisy_one: 'Clean the noisy recording',
  cleanNoisy_other: 'Clean {{count}} noisy recordings',
  freeRemaining_zero: 'You have no free recordings left',
  freeRemaining_one: 'You have {{count}} free recording left',
  freeRemaining_other: 'You have {{count}} free recordings left',
} as const
