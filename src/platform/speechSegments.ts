import type { TextRun } from '@stillvoice/speech'
import type { RecognizedSegment } from '@/services/speech'

/** Where the recognized audio lies in the recording. */
interface AudioSpan {
  offsetMs: number
  durationMs: number
}

const hasText = ({ text }: { text: string }): boolean => text.trim() !== ''

/** A recognizer that lacks word timing gives no times, or a start of 0 for all. */
const hasTiming = ({ startMs, endMs }: TextRun): boolean =>
  Boolean(startMs) || endMs !== undefined

/** Appends untimed text, such as punctuation, to the nearest timed run. */
function mergeUntimedRuns(runs: TextRun[]): RecognizedSegment[] {
  const segments: RecognizedSegment[] = []
  let leadingText = ''
  for (const { text, startMs, endMs = null } of runs) {
    const previousSegment = segments.at(-1)
    if (startMs !== undefined) {
      segments.push({ text: leadingText + text, startMs, endMs })
      leadingText = ''
    } else if (previousSegment) {
      previousSegment.text += text
    } else {
      leadingText += text
    }
  }
  return segments
}

/** Divides `durationMs` among `runs` in proportion to their text lengths. */
function estimateTimes(
  runs: TextRun[],
  durationMs: number
): RecognizedSegment[] {
  const characterCount = runs.reduce((sum, { text }) => sum + text.length, 0)
  let endMs = 0
  return runs.map(({ text }) => {
    const startMs = endMs
    endMs += (durationMs * text.length) / characterCount
    return { text, startMs, endMs }
  })
}

/** Returns trimmed, non-empty segments with whole absolute times in the span. */
export function toSegments(
  runs: TextRun[],
  { offsetMs, durationMs }: AudioSpan
): RecognizedSegment[] {
  const toAbsoluteMs = (timeMs: number): number =>
    Math.round(offsetMs + Math.min(Math.max(timeMs, 0), durationMs))
  const segments = runs.some(hasTiming)
    ? mergeUntimedRuns(runs)
    : estimateTimes(runs, durationMs)
  return segments.filter(hasText).map(({ text, startMs, endMs }) => ({
    text: text.trim(),
    startMs: toAbsoluteMs(startMs),
    endMs: endMs === null ? null : toAbsoluteMs(endMs),
  }))
}
