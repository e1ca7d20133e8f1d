import { useMemo } from 'react'
import {
  TRANSCRIPT_VERSIONS,
  type RecordingTranscripts,
  type TranscriptVersion,
} from '@/features/transcription/transcript'
import {
  buildRows,
  type TranscriptRow,
} from '@/features/transcription/transcriptRows'

interface PanelRows {
  rows: TranscriptRow[]
  /** Identifies the transcripts shown, however far they have grown. */
  rowsKey: string
}

/** Each of `columns` shows its finished transcript, or else its draft. */
export function usePanelRows(
  transcripts: RecordingTranscripts | undefined,
  columns: readonly TranscriptVersion[]
): PanelRows {
  const [original, cleaned] = TRANSCRIPT_VERSIONS.map((version) =>
    columns.includes(version)
      ? (transcripts?.[version].finished ?? transcripts?.[version].draft)
      : undefined
  )
  return useMemo(
    () => ({
      rows: buildRows({
        original: original?.segments,
        cleaned: cleaned?.segments,
      }),
      rowsKey: `${original?.id}/${cleaned?.id}`,
    }),
    [original, cleaned]
  )
}
