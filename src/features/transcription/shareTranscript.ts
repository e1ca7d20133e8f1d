import { createExportUri } from '@/features/export/exportFiles'
import type { Services } from '@/services/services'
import type { Segment } from './transcript'
import { formatPlainText, formatSrt } from './transcriptFormats'

// Hermes has it, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array }

export const TRANSCRIPT_FORMATS = ['txt', 'srt'] as const
export type TranscriptFormat = (typeof TRANSCRIPT_FORMATS)[number]

const MIME_TYPES: Record<TranscriptFormat, string> = {
  txt: 'text/plain',
  srt: 'application/x-subrip',
}

/** Writes `segments` as a UTF-8 file named after `title`, and opens the share sheet. */
export async function shareTranscript(
  { fileStorage, shareSheet }: Pick<Services, 'fileStorage' | 'shareSheet'>,
  title: string,
  segments: Segment[],
  format: TranscriptFormat
): Promise<void> {
  const text =
    format === 'srt' ? await formatSrt(segments) : formatPlainText(segments)
  const uri = createExportUri(fileStorage, title, format)
  await fileStorage.writeBytes(uri, 0, new TextEncoder().encode(text))
  await shareSheet.shareFile({ uri, mimeType: MIME_TYPES[format] })
}
