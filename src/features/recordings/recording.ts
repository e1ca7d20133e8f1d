import { z } from 'zod'
import { DENOISE_METHODS, STRENGTHS } from '@/audio/cleanupSettings'
import type { AudioMetadata } from '@/services/audioCodecs'
import { ERROR_CODES } from '@/services/errors'

const RECORDING_STATUSES = [
  'imported',
  'analyzing',
  'clean_already',
  'ready_to_clean',
  'cleaning',
  'cleaned',
  'failed',
] as const

export type RecordingStatus = (typeof RECORDING_STATUSES)[number]

/** The result of decoding. It exists while the original PCM file does. */
const analysisSchema = z.object({
  sampleFormat: z.enum(['int16', 'float32']),
  frameCount: z.int().positive(),
  noiseFloorDbfs: z.number(),
  snrDb: z.number(),
  isSilent: z.boolean(),
})

/** The result of cleaning. It exists while the denoised PCM file does. */
const cleanupSchema = z.object({
  method: z.enum(DENOISE_METHODS),
  strength: z.enum(STRENGTHS),
  /** Below `DEFAULT_STRENGTH` where the app measured a loss of speech. */
  suggestedStrength: z.enum(STRENGTHS),
})

export const recordingSchema = z.object({
  id: z.string(),
  title: z.string(),
  importedAt: z.iso.datetime(),
  sourceFileName: z.string(),
  sourceBytes: z.number(),
  /** These three are 0 while the source's metadata is unreadable. */
  durationSec: z.number(),
  sampleRate: z.int(),
  channels: z.int(),
  status: z.enum(RECORDING_STATUSES),
  countedAgainstFree: z.boolean(),
  analysis: analysisSchema.nullable(),
  cleanup: cleanupSchema.nullable(),
  /** A cleaning that is queued or running. It resumes after a relaunch. */
  cleaningRequest: z
    .object({ method: z.enum(DENOISE_METHODS), requestedAt: z.iso.datetime() })
    .nullable(),
  /** Set when `failed`, or when cleaning with another method failed. */
  failure: z
    .object({
      code: z.enum(ERROR_CODES),
      message: z.string(),
      shortfallBytes: z.number().optional(),
      /** The method whose cleaning failed; absent when analysis failed. */
      method: z.enum(DENOISE_METHODS).optional(),
    })
    .nullable(),
})

export type Analysis = z.infer<typeof analysisSchema>
export type Cleanup = z.infer<typeof cleanupSchema>
export type Recording = z.infer<typeof recordingSchema>

/** Returns the record of a source that is stored but not yet analyzed. */
export function createRecording(
  source: Pick<Recording, 'id' | 'title' | 'sourceFileName' | 'sourceBytes'>,
  metadata: AudioMetadata | null = null
): Recording {
  return {
    ...source,
    importedAt: new Date().toISOString(),
    durationSec: metadata?.durationSec ?? 0,
    sampleRate: metadata?.sampleRate ?? 0,
    channels: metadata?.channelCount ?? 0,
    status: 'imported',
    countedAgainstFree: false,
    analysis: null,
    cleanup: null,
    cleaningRequest: null,
    failure: null,
  }
}
