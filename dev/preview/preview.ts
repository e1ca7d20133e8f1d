import { createAppStores, type AppStores } from '@/features/appStores'
import {
  ENTITLEMENT_KEY,
  FREE_ENTITLEMENT,
} from '@/features/premium/entitlement'
import { serializeValue } from '@/features/storage/storedValue'
import type { DeviceType, ExternalFile } from '@/services/system'
import { createBrowserServices } from '../browser/browserServices'
import { registerExternalFile } from '../browser/externalFiles'
import { createFakeServices, type FakeServices } from '../fakes/fakeServices'
import scripts from '../samples/scripts.json'
import { createScriptedTranscriber } from './scriptedTranscriber'

const SAMPLE_URLS = import.meta.glob<string>('../samples/*.m4a', {
  query: '?url',
  import: 'default',
  eager: true,
})

/** The running app, for the panel and for browser tests. */
export interface Preview {
  stores: AppStores
  fakes: FakeServices
  /** Replaces the browser's free space while it is not `null`. */
  freeBytes: number | null
  loadSample(title: string): Promise<ExternalFile>
  /** Shares a sample into the app, as another app would. */
  shareSample(title: string): Promise<void>
  /** Resets the entitlement to the free tier with `freeUsed` counted. */
  setFreeUsed(freeUsed: number): Promise<void>
}

declare global {
  interface Window {
    preview: Preview
  }
}

async function loadSample(title: string): Promise<ExternalFile> {
  const script = scripts.find((candidate) => candidate.title === title)
  if (!script) throw new Error(`title "${title}" names no sample`)
  const response = await fetch(SAMPLE_URLS[`../samples/${script.fileName}`])
  return registerExternalFile(new File([await response.blob()], `${title}.m4a`))
}

export function createPreview(
  deviceType: DeviceType,
  languageTags: string[]
): Preview {
  const fakes = createFakeServices()
  Object.assign(fakes.device, { type: deviceType, languageTags })
  // Delays make the fakes' progress states visible.
  fakes.billing.delayMs = 400
  fakes.speechModelProvider.stepDelayMs = 200
  fakes.transcriber.delayMs = 700
  document.addEventListener('visibilitychange', () =>
    fakes.appLifecycle.setInForeground(!document.hidden)
  )

  const browserServices = createBrowserServices()
  const { fileStorage, keyValueStorage } = browserServices
  const stores: AppStores = createAppStores({
    ...fakes,
    ...browserServices,
    transcriber: createScriptedTranscriber(fakes.transcriber, () => stores),
    fileStorage: {
      ...fileStorage,
      getFreeBytes: async () => preview.freeBytes ?? fileStorage.getFreeBytes(),
    },
  })
  // The fake store forgets on reload, which the app would take for a refund.
  stores.premium.store.subscribe(({ premium }) => {
    if (premium) fakes.billing.ownership = 'owned'
  })

  const preview: Preview = {
    stores,
    fakes,
    freeBytes: null,
    loadSample,
    async shareSample(title) {
      fakes.incomingFiles.sendFiles([await loadSample(title)])
    },
    async setFreeUsed(freeUsed) {
      const countedIds = stores.premium.store.getState().countedRecordingIds
      const countedRecordingIds = Array.from(
        { length: freeUsed },
        (_, index) => countedIds[index] ?? crypto.randomUUID()
      )
      for (const id of countedIds.slice(freeUsed)) {
        await stores.library.updateRecording(id, () => ({
          countedAgainstFree: false,
        }))
      }
      fakes.billing.ownership = 'not_owned'
      await keyValueStorage.setItem(
        ENTITLEMENT_KEY,
        serializeValue({ ...FREE_ENTITLEMENT, countedRecordingIds })
      )
      await stores.premium.load()
    },
  }
  return preview
}
