import { createStore, type StoreApi } from 'zustand/vanilla'
import type { CoreStores } from '@/features/coreStores'
import { throwIfCancelled } from '@/services/cancellation'
import { hasErrorCode } from '@/services/errors'
import type { PermissionStatus } from '@/services/speech'
import { matchLanguage } from './languages'

/** A download without progress for this long is shown as stalled. */
export const STALL_TIMEOUT_MS = 30_000

/** What stands between the user and a transcription. */
export type SetupStep =
  | 'unsupported_device'
  | 'unsupported_language'
  | 'check_failed'
  | 'consent'
  | 'offline'
  | 'downloading'
  | 'stalled'
  | 'scheduled'
  | 'download_failed'
  | 'download_refused'
  | 'permission_rationale'
  | 'permission_denied'
  | 'ready'

const PERMISSION_STEPS: Record<PermissionStatus, SetupStep> = {
  granted: 'ready',
  undetermined: 'permission_rationale',
  denied: 'permission_denied',
}

export interface SpeechSetupState {
  /** `null` until the provider has answered; empty on an unsupported device. */
  supportedLanguages: string[] | null
  /** The user's choice, else the device's; `null` where neither is supported. */
  language: string | null
  step: SetupStep
  downloadProgress: number
}

/** The language, speech model and permission that transcription needs. */
export interface SpeechSetup {
  store: StoreApi<SpeechSetupState>
  loadLanguages(): Promise<void>
  /** `null` follows the device's language. */
  selectLanguage(language: string | null): Promise<void>
  /** Asks the OS each time, since it can remove a model or a permission. */
  checkSetup(): Promise<SetupStep>
  /** Resolves to the step that follows, or to `null` once cancelled. */
  downloadModel(): Promise<SetupStep | null>
  cancelDownload(): void
  requestPermission(): Promise<SetupStep>
}

export function createSpeechSetup({
  services,
  preferences,
}: CoreStores): SpeechSetup {
  const { speechModelProvider, transcriber, networkState, device } = services
  const store = createStore<SpeechSetupState>(() => ({
    supportedLanguages: null,
    language: null,
    step: 'consent',
    downloadProgress: 0,
  }))
  let downloadController: AbortController | null = null

  function publishStep(step: SetupStep): SetupStep {
    store.setState({ step })
    return step
  }

  async function loadLanguages(): Promise<void> {
    const supportedLanguages = await speechModelProvider.getSupportedLanguages()
    const { transcriptionLanguage } = preferences.store.getState()
    const preferredTags = transcriptionLanguage
      ? [transcriptionLanguage]
      : device.languageTags
    const language = matchLanguage(preferredTags, supportedLanguages)
    store.setState({ supportedLanguages, language })
  }

  async function findNextStep(): Promise<SetupStep> {
    await loadLanguages()
    const { supportedLanguages, language } = store.getState()
    if (supportedLanguages?.length === 0) return 'unsupported_device'
    if (!language) return 'unsupported_language'
    if (!(await speechModelProvider.isReady(language))) {
      return (await networkState.isConnected()) ? 'consent' : 'offline'
    }
    return PERMISSION_STEPS[await transcriber.getPermissionStatus()]
  }

  async function checkSetup(): Promise<SetupStep> {
    return publishStep(
      await findNextStep().catch(() => 'check_failed' as const)
    )
  }

  async function runDownload(
    language: string,
    signal: AbortSignal
  ): Promise<SetupStep> {
    let stallTimer: ReturnType<typeof setTimeout> | undefined

    function reportProgress(downloadProgress: number): void {
      store.setState({ step: 'downloading', downloadProgress })
      clearTimeout(stallTimer)
      stallTimer = setTimeout(() => publishStep('stalled'), STALL_TIMEOUT_MS)
    }

    signal.addEventListener('abort', () => clearTimeout(stallTimer))
    reportProgress(0)
    try {
      if (!(await networkState.isConnected())) return 'offline'
      throwIfCancelled(signal)
      const outcome = await speechModelProvider.download(language, {
        signal,
        onProgress(progress) {
          const isAdvancing = progress > store.getState().downloadProgress
          if (isAdvancing && !signal.aborted) reportProgress(progress)
        },
      })
      if (outcome === 'scheduled') return 'scheduled'
      return PERMISSION_STEPS[await transcriber.getPermissionStatus()]
    } catch (error) {
      return hasErrorCode(error, 'download_refused')
        ? 'download_refused'
        : 'download_failed'
    } finally {
      clearTimeout(stallTimer)
    }
  }

  function cancelDownload(): void {
    downloadController?.abort()
    downloadController = null
  }

  return {
    store,
    loadLanguages,
    checkSetup,
    cancelDownload,

    async selectLanguage(transcriptionLanguage) {
      await preferences.update(() => ({ transcriptionLanguage }))
      await checkSetup()
    },

    async downloadModel() {
      const { language } = store.getState()
      if (!language) return checkSetup()
      cancelDownload()
      const controller = new AbortController()
      downloadController = controller
      const step = await runDownload(language, controller.signal)
      if (controller.signal.aborted) return null
      // Aborting makes `runDownload` ignore progress that arrives late.
      cancelDownload()
      return publishStep(step)
    },

    requestPermission: () =>
      transcriber.requestPermission().then(
        (status) =>
          publishStep(status === 'granted' ? 'ready' : 'permission_denied'),
        () => publishStep('check_failed')
      ),
  }
}
