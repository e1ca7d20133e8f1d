import type { ReactElement } from 'react'
import {
  getOtherVersion,
  type TranscriptTarget,
} from '@/features/transcription/transcript'
import { useTranscripts } from '@/features/transcription/useTranscripts'
import { TranscriptionFailure } from './TranscriptionFailure'
import { TranscriptionProgress } from './TranscriptionProgress'

/** Shows the draft of `version`, or else the other one, which may have been started from here. */
export function DraftStatus({
  recordingId,
  version,
}: TranscriptTarget): ReactElement | null {
  const transcripts = useTranscripts(recordingId)
  const target = {
    recordingId,
    version: transcripts?.[version].draft ? version : getOtherVersion(version),
  }
  const draft = transcripts?.[target.version].draft
  if (!draft) return null
  if (draft.failure)
    return <TranscriptionFailure target={target} failure={draft.failure} />
  return <TranscriptionProgress {...target} />
}
