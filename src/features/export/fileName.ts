const DEFAULT_STEM = 'Recording'

/** Below the 255 bytes of common file systems, with room for a " (2)" suffix. */
const MAX_FILE_NAME_BYTES = 200

/** Control characters, lone surrogates and overrides of the text direction. */
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu
const RESERVED_CHARACTER_PATTERN = /[/\\:*?"<>|]/g
const WINDOWS_DEVICE_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i

/** Counts UTF-8 bytes in decomposed form, in which iOS passes names on. */
function getStoredByteCount(text: string): number {
  return encodeURIComponent(text.normalize('NFD')).replace(/%../g, '_').length
}

function truncateText(text: string, maxByteCount: number): string {
  let prefix = ''
  let byteCount = 0
  for (const character of text) {
    byteCount += getStoredByteCount(character)
    if (byteCount > maxByteCount) break
    prefix += character
  }
  return prefix
}

/**
 * Returns `<title>.<extension>`, changed only as far as iOS, Android, Windows
 * and macOS require. `extension` has no leading dot.
 */
export function getSafeFileName(title: string, extension: string): string {
  const suffix = `.${extension}`
  const safeTitle = title
    .replace(UNPRINTABLE_PATTERN, ' ')
    .replace(RESERVED_CHARACTER_PATTERN, '-')
    .replace(/ {2,}/g, ' ')
    .replace(/^[\s.]+/, '')
    .replace(WINDOWS_DEVICE_PATTERN, '$1_')
  const stem = truncateText(
    safeTitle,
    MAX_FILE_NAME_BYTES - getStoredByteCount(suffix)
  ).replace(/[\s.]+$/, '')
  return `${stem || DEFAULT_STEM}${suffix}`
}
