import { getWindowFrameCount } from '@/audio/framing'
import { getWindowCount } from '@/audio/levels/levelFile'
import { readWindowPowers } from '@/audio/levels/windowLevels'
import type { RecordingAudio } from '@/audio/recordingAudio'
import { readResampledFrames } from '@/audio/resampling/readResampledFrames'
import type { AudioServices, Services } from '@/services/services'
import { TRANSCRIPTION_SAMPLE_RATE } from '@/services/speech'
import {
  findCutIndex,
  getRecognitionGain,
  MAX_CHUNK_WINDOW_COUNT,
} from './chunkPlanning'
import { groupWords } from './groupWords'
import { mergeWords, RECENT_WORD_COUNT } from './mergeWords'
import type { Draft, TranscriptVersion } from './transcript'

const FRAMES_PER_MS = TRANSCRIPTION_SAMPLE_RATE / 1000

/**
 * Returns where a window starts, in whole milliseconds. A window is not exactly
 * 20 ms at every sample rate, so the time is derived from its frame index.
 */
function getWindowStartMs(
  { original }: RecordingAudio,
  windowIndex: number
): number {
  const { sampleRate } = original.format
  const frameIndex = Math.min(
    windowIndex * getWindowFrameCount(sampleRate),
    original.frameCount
  )
  return Math.ceil((1000 * frameIndex) / sampleRate)
}

/** Gives both versions the same cut and gain, so that only their audio differs. */
async function planChunk(
  services: AudioServices,
  audio: RecordingAudio,
  startIndex: number
): Promise<{ windowCount: number; gain: number }> {
  const remainingCount = getWindowCount(audio.original) - startIndex
  const maxCount = Math.min(remainingCount, MAX_CHUNK_WINDOW_COUNT)
  const readPowers = (version: TranscriptVersion): Promise<Float32Array> =>
    readWindowPowers(services, audio, version, startIndex, maxCount)

  const originalPowers = await readPowers('original')
  // Pauses stand out more once the noise is gone.
  const windowCount =
    remainingCount === maxCount
      ? remainingCount
      : findCutIndex(
          audio.denoised ? await readPowers('cleaned') : originalPowers
        )
  return {
    windowCount,
    gain: getRecognitionGain(originalPowers.subarray(0, windowCount)),
  }
}

/** Recognizes the chunk at `draft.nextWindowIndex` and returns the longer draft. */
export async function transcribeChunk(
  services: AudioServices & Pick<Services, 'transcriber'>,
  audio: RecordingAudio,
  version: TranscriptVersion,
  draft: Draft,
  signal: AbortSignal
): Promise<Draft> {
  const { windowCount, gain } = await planChunk(
    services,
    audio,
    draft.nextWindowIndex
  )
  const nextWindowIndex = draft.nextWindowIndex + windowCount
  const startMs = getWindowStartMs(audio, draft.nextWindowIndex)
  const endMs = getWindowStartMs(audio, nextWindowIndex)

  const pcmChunk = await readResampledFrames(
    services,
    audio,
    version,
    { sampleRate: TRANSCRIPTION_SAMPLE_RATE, isMono: true, gain },
    {
      startFrame: startMs * FRAMES_PER_MS,
      frameCount: (endMs - startMs) * FRAMES_PER_MS,
    }
  )
  const results = await services.transcriber.transcribe(pcmChunk, startMs, {
    language: draft.language,
    signal,
  })

  const words = mergeWords(draft.recentWords, results)
  const segments = groupWords(words, {
    startMs: Math.max(startMs, draft.segments.at(-1)?.endMs ?? 0),
    endMs,
  })
  return {
    ...draft,
    nextWindowIndex,
    recentWords: [...draft.recentWords, ...words].slice(-RECENT_WORD_COUNT),
    segments: draft.segments.concat(segments),
  }
}
