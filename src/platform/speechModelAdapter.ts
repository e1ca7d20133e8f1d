import type { SpeechRecognition } from '@stillvoice/speech'
import { throwIfCancelled, type TaskOptions } from '@/services/cancellation'
import {
  AppError,
  hasErrorCode,
  toFailure,
  type ErrorCode,
} from '@/services/errors'
import type { SpeechModelProvider } from '@/services/speech'
import { rethrowNativeError } from './nativeErrors'
import { runSpeechTask } from './speechTask'

const INSTALLATION_POLL_COUNT = 20
const INSTALLATION_POLL_INTERVAL_MS = 500

/** The other codes of a failed download become `download_failed`. */
const DOWNLOAD_CODE_BY_CAUSE: Partial<Record<ErrorCode, ErrorCode>> = {
  cancelled: 'cancelled',
  permission_denied: 'download_refused',
  unsupported_device: 'download_refused',
  unsupported_language: 'download_refused',
}

function rethrowDownloadError(error: unknown): never {
  const { code, message } = toFailure(error)
  throw new AppError(DOWNLOAD_CODE_BY_CAUSE[code] ?? 'download_failed', message)
}

export function createSpeechModelAdapter(
  recognition: SpeechRecognition
): SpeechModelProvider {
  async function getSupportedLanguages(): Promise<string[]> {
    try {
      const languages = await recognition
        .getSupportedLanguages()
        .catch(rethrowNativeError)
      return [...new Set(languages)].sort()
    } catch (error) {
      if (hasErrorCode(error, 'unsupported_device')) return []
      throw error
    }
  }

  async function isReady(language: string): Promise<boolean> {
    try {
      return await recognition
        .isModelInstalled(language)
        .catch(rethrowNativeError)
    } catch (error) {
      if (hasErrorCode(error, 'unsupported_device')) return false
      if (hasErrorCode(error, 'unsupported_language')) return false
      throw error
    }
  }

  /** The system can list a model as installed some time after its download. */
  async function waitUntilReady(
    language: string,
    signal: AbortSignal
  ): Promise<boolean> {
    for (let pollIndex = 0; pollIndex < INSTALLATION_POLL_COUNT; pollIndex++) {
      if (await isReady(language)) return true
      await new Promise<void>((resolve) =>
        setTimeout(resolve, INSTALLATION_POLL_INTERVAL_MS)
      )
      throwIfCancelled(signal)
    }
    return false
  }

  async function downloadModel(
    language: string,
    { signal, onProgress }: TaskOptions
  ): Promise<'installed' | 'scheduled'> {
    const outcome = await runSpeechTask(recognition, signal, (task) =>
      task.downloadModel(language, (progress) => {
        if (!signal.aborted) onProgress(progress)
      })
    )
    if (outcome === 'scheduled') return 'scheduled'
    return (await waitUntilReady(language, signal)) ? 'installed' : 'scheduled'
  }

  return {
    getSupportedLanguages,
    isReady,
    download: (language, options) =>
      downloadModel(language, options).catch(rethrowDownloadError),
    clearCache: () => recognition.releaseModels().catch(rethrowNativeError),
  }
}
