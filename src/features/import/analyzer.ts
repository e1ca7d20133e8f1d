import { decodeAudioFile } from '@/audio/decodeAudioFile'
import { measureNoise } from '@/audio/levels/noiseAnalysis'
import { getBytesPerFrame } from '@/audio/pcm'
import { probeAudioFile } from '@/audio/probeAudioFile'
import type { CoreStores } from '@/features/coreStores'
import { runWithCrashLimit } from '@/features/jobs/crashLimit'
import type { Recording } from '@/features/recordings/recording'
import {
  getDerivedDirectoryUri,
  getPcmUris,
  getSourceUri,
} from '@/features/recordings/recordingFiles'
import { getAnalyzedStatus } from '@/features/recordings/statusTransitions'
import {
  assertFreeSpace,
  createFreeSpaceGuard,
} from '@/features/storage/freeSpace'
import type { AudioMetadata } from '@/services/audioCodecs'
import type { TaskOptions } from '@/services/cancellation'
import { toFailure } from '@/services/errors'

export interface Analyzer {
  /** Decodes and measures a recording. An error ends as status `failed`. */
  analyzeRecording(recordingId: string): Promise<void>
  /** Restarts the analyses that the previous launch did not complete. */
  resumeAnalyses(): void
}

export function estimatePcmBytes(metadata: AudioMetadata): number {
  const frameCount = (metadata.durationSec ?? 0) * metadata.sampleRate
  return frameCount * getBytesPerFrame(metadata)
}

export function createAnalyzer(core: CoreStores): Analyzer {
  const { services, library, jobs } = core
  const { fileStorage } = services

  async function decodeAndMeasure(
    recording: Recording,
    options: TaskOptions
  ): Promise<Partial<Recording>> {
    const sourceUri = getSourceUri(fileStorage, recording)
    const metadata = await probeAudioFile(services, sourceUri)
    await fileStorage.deletePath(
      getDerivedDirectoryUri(fileStorage, recording.id)
    )
    await assertFreeSpace(fileStorage, estimatePcmBytes(metadata))

    const output = getPcmUris(fileStorage, recording.id, 'original')
    const original = await decodeAudioFile(services, sourceUri, output, {
      ...options,
      // The declared duration may be absent or too short.
      beforeWrite: createFreeSpaceGuard(fileStorage),
    })
    const { format, frameCount } = original
    const analysis = {
      sampleFormat: format.sampleFormat,
      frameCount,
      ...(await measureNoise(services, original)),
    }
    return {
      status: getAnalyzedStatus(analysis),
      analysis,
      durationSec: frameCount / format.sampleRate,
      sampleRate: format.sampleRate,
      channels: format.channelCount,
    }
  }

  async function runAnalysis(id: string, options: TaskOptions): Promise<void> {
    const recording = library.getRecording(id)
    if (!recording || recording.analysis) return
    try {
      await library.updateRecording(id, () => ({
        status: 'analyzing',
        failure: null,
      }))
      const changes = await runWithCrashLimit(core, id, 'analysis', () =>
        decodeAndMeasure(recording, options)
      )
      await library.updateRecording(id, () => changes)
    } catch (error) {
      if (options.signal.aborted) return
      const { directoryUri } = getPcmUris(fileStorage, id, 'original')
      // Retry and deletion also remove these files.
      await fileStorage.deletePath(directoryUri).catch(() => undefined)
      await library.forceUpdateRecording(id, () => ({
        status: 'failed',
        failure: toFailure(error),
      }))
    }
  }

  function analyzeRecording(id: string): Promise<void> {
    return jobs.runJob(id, 'analysis', (context) => runAnalysis(id, context))
  }

  return {
    analyzeRecording,
    resumeAnalyses() {
      const { recordings } = library.store.getState()
      for (const { id, status } of Object.values(recordings)) {
        if (status === 'analyzing') void analyzeRecording(id)
      }
    },
  }
}
