export const SOURCE_FILE_STEM = 'source'

/** Two to four characters with a letter, so that "Notes 2027.01" keeps its end. */
const EXTENSION_PATTERN = /\.(?=\d*[a-z])[a-z\d]{2,4}$/i

/** Returns `name` without its extension; empty when the file has no name. */
export function getTitleFromFileName(name: string | null): string {
  return (name ?? '').replace(EXTENSION_PATTERN, '').trim()
}

/** Keeps only the extension, which some system decoders use as a hint. */
export function getSourceFileName(name: string | null): string {
  const extension = EXTENSION_PATTERN.exec(name ?? '')?.[0] ?? ''
  return `${SOURCE_FILE_STEM}${extension.toLowerCase()}`
}
