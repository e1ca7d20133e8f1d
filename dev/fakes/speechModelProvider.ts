import { AppError } from '@/services/errors'
import type { SpeechModelProvider } from '@/services/speech'
import { waitForTimeout } from './waitForTimeout'

export const DOWNLOAD_OUTCOMES = [
  'installed',
  'scheduled',
  'failed',
  'refused',
  'stalled',
] as const
export type DownloadOutcome = (typeof DOWNLOAD_OUTCOMES)[number]

const STEP_COUNT = 10

/** The step after which a download fails or stalls. */
const INTERRUPTED_STEP = 4

export interface FakeSpeechModelProvider extends SpeechModelProvider {
  /** Empty for a device that cannot transcribe. */
  supportedLanguages: string[]
  installedLanguages: string[]
  downloadOutcome: DownloadOutcome
  /** The time between two of the ten progress steps. */
  stepDelayMs: number
  downloadCount: number
}

export function createFakeSpeechModelProvider(): FakeSpeechModelProvider {
  const provider: FakeSpeechModelProvider = {
    supportedLanguages: [
      'de-DE',
      'en-GB',
      'en-US',
      'es-ES',
      'fr-CA',
      'fr-FR',
      'it-IT',
      'ja-JP',
      'ko-KR',
      'pt-BR',
      'zh-CN',
    ],
    installedLanguages: [],
    downloadOutcome: 'installed',
    stepDelayMs: 0,
    downloadCount: 0,

    getSupportedLanguages: async () => provider.supportedLanguages,

    isReady: async (language) => provider.installedLanguages.includes(language),

    async download(language, { signal, onProgress }) {
      provider.downloadCount += 1
      const outcome = provider.downloadOutcome
      if (outcome === 'scheduled') return outcome
      if (outcome === 'refused') {
        throw new AppError('download_refused', 'downloadOutcome is refused')
      }
      const stepCount = outcome === 'installed' ? STEP_COUNT : INTERRUPTED_STEP
      for (let step = 1; step <= stepCount; step++) {
        await waitForTimeout(provider.stepDelayMs, signal)
        onProgress(step / STEP_COUNT)
      }
      if (outcome === 'stalled') await waitForTimeout(Infinity, signal)
      if (outcome === 'failed') {
        throw new AppError('download_failed', 'downloadOutcome is failed')
      }
      provider.installedLanguages.push(language)
      return 'installed'
    },

    async clearCache() {
      provider.installedLanguages = []
    },
  }
  return provider
}
