import { AppError, ERROR_CODES, type ErrorCode } from '@/services/errors'

/**
 * Native modules throw messages of the form `<error_code>: <detail>`. Nitro
 * puts the method or exception class before them and, on Android, a stack trace
 * on the following lines.
 */
const CODED_MESSAGE = new RegExp(
  `^(?:\\S+: )*?(${ERROR_CODES.join('|')}): (.*)`
)

/** Throws the `AppError` that a native error names, or one of code `unknown`. */
export function rethrowNativeError(error: unknown): never {
  if (error instanceof AppError) throw error
  const message = error instanceof Error ? error.message : String(error)
  const [, code = 'unknown', detail = message] =
    CODED_MESSAGE.exec(message) ?? []
  throw new AppError(code as ErrorCode, detail)
}
