/** The name of a recording's own value; any other name is an attachment's. */
export const RECORD_NAME = 'record'

const KEY_PATTERN = /^recording\/([^/]+)\/(.+)$/

export function getKey(recordingId: string, name: string): string {
  return `recording/${recordingId}/${name}`
}

/** Splits the keys that belong to recordings, and drops the others. */
export function parseKeys(keys: string[]): { id: string; name: string }[] {
  return keys.flatMap((key) => {
    const match = KEY_PATTERN.exec(key)
    return match ? { id: match[1], name: match[2] } : []
  })
}
