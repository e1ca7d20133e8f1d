/** The causes that the UI words for users, under the `errors` translations. */
export const ERROR_CODES = [
  'cancelled',
  'empty_file',
  'no_audio_track',
  'unsupported_format',
  'unsupported_sample_rate',
  'too_many_channels',
  'too_long',
  'corrupt_audio',
  'format_changed',
  'file_missing',
  'storage_full',
  'export_too_large',
  'premium_required',
  'permission_denied',
  'unsupported_device',
  'unsupported_language',
  'speech_model_missing',
  'download_failed',
  'download_refused',
  'recognition_failed',
  'unknown',
] as const

export type ErrorCode = (typeof ERROR_CODES)[number]

export class AppError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string) {
    super(message)
    this.name = 'AppError'
    this.code = code
  }
}

/** A `storage_full` error from a check that ran before anything was written. */
export class StorageShortfallError extends AppError {
  readonly shortfallBytes: number

  constructor(requiredBytes: number, freeBytes: number) {
    super(
      'storage_full',
      `requiredBytes ${requiredBytes} exceeds freeBytes ${freeBytes}`
    )
    this.shortfallBytes = requiredBytes - freeBytes
  }
}

/** The serializable form of an error, for stores and screens. */
export interface Failure {
  code: ErrorCode
  /** Technical English, for logs and the command line. */
  message: string
  shortfallBytes?: number
}

export function toFailure(error: unknown): Failure {
  if (error instanceof StorageShortfallError) {
    const { code, message, shortfallBytes } = error
    return { code, message, shortfallBytes }
  }
  if (error instanceof AppError) {
    return { code: error.code, message: error.message }
  }
  return { code: 'unknown', message: String(error) }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code
}
