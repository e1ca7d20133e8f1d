import type { ErrorCode } from '@/services/errors'

export const errors = {
  cancelled: 'This was cancelled.',
  empty_file:
    'This file is empty. Check that it has finished saving or downloading.',
  no_audio_track: 'This file has no audio in it. Choose a recording instead.',
  unsupported_format:
    'Stillvoice can’t read this kind of file. Try an M4A, MP3, WAV, AIFF or FLAC recording.',
  unsupported_sample_rate:
    'This recording’s sample rate isn’t supported. Stillvoice reads 8 to 96 kHz.',
  too_many_channels:
    'This recording has too many channels. Stillvoice reads up to 8.',
  too_long:
    'This recording is over the 3-hour limit. Split it into shorter parts and import those.',
  corrupt_audio: 'This file is damaged, and its audio can’t be read.',
  format_changed:
    'This file changes its audio format partway through. Convert it to M4A or WAV and import it again.',
  file_missing: 'The audio file can’t be found. Import it again.',
  storage_full: 'Not enough storage to clean this recording.',
  export_too_large: 'This recording is too large for AIFF. Export it as WAV.',
  premium_required: 'This needs Stillvoice Premium.',
  permission_denied:
    'Stillvoice doesn’t have the permission it needs. You can allow it in the system settings.',
  unsupported_device: 'Transcription isn’t available on this device.',
  unsupported_language:
    'Transcription isn’t available in this language. Choose another one.',
  speech_model_missing:
    'The speech model is no longer installed. Download it again to transcribe.',
  download_failed:
    'The speech model couldn’t be downloaded. Check your connection and try again.',
  download_refused: 'The speech model download was declined.',
  recognition_failed: 'The transcription couldn’t be finished. Try again.',
  unknown: 'Something went wrong. Try again.',
  shortfall: 'Free up {{size}} and try again.',
} as const satisfies Record<ErrorCode | 'shortfall', string>
