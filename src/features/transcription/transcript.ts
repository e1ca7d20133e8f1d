import { z } from 'zod'
import { DENOISE_METHODS, STRENGTHS } from '@/audio/cleanupSettings'
import type { JobKind } from '@/features/jobs/jobRunner'
import type { Recording } from '@/features/recordings/recording'
import { ERROR_CODES } from '@/services/errors'

export const TRANSCRIPT_VERSIONS = ['original', 'cleaned'] as const
export type TranscriptVersion = (typeof TRANSCRIPT_VERSIONS)[number]

/** Times are whole milliseconds from the start of the recording. */
export const segmentSchema = z.object({
  startMs: z.number(),
  endMs: z.number(),
  text: z.string(),
})

export const transcriptHeaderSchema = z.object({
  id: z.string(),
  language: z.string(),
  createdAt: z.iso.datetime(),
  /** The settings that a Cleaned transcript was made with. */
  cleanup: z
    .object({ method: z.enum(DENOISE_METHODS), strength: z.enum(STRENGTHS) })
    .nullable(),
})

export const draftHeaderSchema = transcriptHeaderSchema.extend({
  /** The 20 ms window at which the next chunk starts. */
  nextWindowIndex: z.int(),
  /** The last words, which the recognizer may repeat in the next chunk. */
  recentWords: z.array(segmentSchema),
  failure: z
    .object({ code: z.enum(ERROR_CODES), message: z.string() })
    .nullable(),
})

/** One line of the panel, and one SRT cue. Segments never overlap. */
export type Segment = z.infer<typeof segmentSchema>

export type Transcript = z.infer<typeof transcriptHeaderSchema> & {
  segments: Segment[]
}

/** A transcript that is queued, running or failed. It resumes where it stopped. */
export type Draft = z.infer<typeof draftHeaderSchema> & { segments: Segment[] }

/** `finished` stays until the `draft` that remakes it is complete. */
export interface VersionTranscripts {
  finished: Transcript | null
  draft: Draft | null
}

export type RecordingTranscripts = Record<TranscriptVersion, VersionTranscripts>

export interface TranscriptTarget {
  recordingId: string
  version: TranscriptVersion
}

export function getJobKind(version: TranscriptVersion): JobKind {
  return `transcription:${version}`
}

export function getOtherVersion(version: TranscriptVersion): TranscriptVersion {
  return version === 'original' ? 'cleaned' : 'original'
}

/** Tells whether the audio of `version` exists. */
export function canTranscribe(
  recording: Recording,
  version: TranscriptVersion
): boolean {
  return (
    (version === 'original' ? recording.analysis : recording.cleanup) !== null
  )
}

/** Tells whether the cleanup settings changed after `transcript` was made. */
export function isStale(
  transcript: Transcript,
  { cleanup }: Recording
): boolean {
  if (!transcript.cleanup || !cleanup) return false
  return (
    transcript.cleanup.method !== cleanup.method ||
    transcript.cleanup.strength !== cleanup.strength
  )
}
