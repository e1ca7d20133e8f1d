import type { Exporter } from '@/features/export/exporter'
import type { Segment } from './transcript'
import { formatPlainText, formatSrt } from './transcriptFormats'

export const TRANSCRIPT_FORMATS = ['txt', 'srt'] as const
export type TranscriptFormat = (typeof TRANSCRIPT_FORMATS)[number]

const MIME_TYPES: Record<TranscriptFormat, string> = {
  txt: 'text/plain',
  srt: 'application/x-subrip',
}

/** Writes `segments` as a UTF-8 file named after `title`, and opens the share sheet. */
export async function shareTranscript(
  exporter: Exporter,
  recordingId: string,
  title: string,
  segments: Segment[],
  format: TranscriptFormat
): Promise<void> {
  const text =
    format === 'srt' ? await formatSrt(segments) : formatPlainText(segments)
  await exporter.exportText(recordingId, {
    title,
    extension: format,
    mimeType: MIME_TYPES[format],
    text,
  })
}
