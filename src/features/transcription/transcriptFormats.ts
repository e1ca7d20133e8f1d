import { wrapSubtitle } from './subtitleLines'
import { mapInSlices } from './timeSlicer'
import type { Segment } from './transcript'
import { collapseWhitespace } from './words'

export function formatPlainText(segments: Segment[]): string {
  return segments.map(({ text }) => text).join('\n')
}

function padNumber(value: number, digitCount: number): string {
  return String(Math.floor(value)).padStart(digitCount, '0')
}

/** Returns `HH:MM:SS,mmm`. */
export function formatSrtTimestamp(timeMs: number): string {
  const totalMs = Math.round(timeMs)
  const hours = padNumber(totalMs / 3_600_000, 2)
  const minutes = padNumber((totalMs / 60_000) % 60, 2)
  const seconds = padNumber((totalMs / 1000) % 60, 2)
  return `${hours}:${minutes}:${seconds},${padNumber(totalMs % 1000, 3)}`
}

/** SRT has no escapes, so its timing arrow and tag openers become look-alikes. */
function neutralizeSrtSyntax(text: string): string {
  return collapseWhitespace(text)
    .replace(/-{2,}>/g, '→')
    .replace(/<(?=[a-z/])/gi, '‹')
    .replace(/\{(?=\\)/g, '(')
}

/** Returns one cue per segment. */
export async function formatSrt(segments: Segment[]): Promise<string> {
  const cues = await mapInSlices(
    segments,
    ({ startMs, endMs, text }, index) => {
      const timing = `${formatSrtTimestamp(startMs)} --> ${formatSrtTimestamp(endMs)}`
      const lines = wrapSubtitle(neutralizeSrtSyntax(text))
      return `${index + 1}\n${timing}\n${lines.join('\n')}\n\n`
    }
  )
  return cues.join('')
}
