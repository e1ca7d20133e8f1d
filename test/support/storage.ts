import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { join, relative } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { AppStores } from '@/features/appStores'
import {
  getRecordingAudio,
  getSourceUri,
} from '@/features/recordings/recordingFiles'
import type { Services } from '@/services/services'
import { getRecording } from './app'

function listFiles(directoryUri: string) {
  const directory = fileURLToPath(directoryUri)
  if (!existsSync(directory)) return []
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(directory, join(entry.parentPath, entry.name)))
    .sort()
}

/** Lists the files of all recordings, relative to the data root. */
export function listDataFiles({ fileStorage }: Services) {
  return listFiles(fileStorage.getDataUri(''))
}

export function listCacheFiles({ fileStorage }: Services) {
  return listFiles(fileStorage.getCacheUri(''))
}

export function getSourcePath(app: AppStores, recordingId: string) {
  const recording = getRecording(app, recordingId)
  return fileURLToPath(getSourceUri(app.services.fileStorage, recording))
}

export function getPcmPath(
  app: AppStores,
  recordingId: string,
  name: 'original' | 'denoised'
) {
  const recording = getRecording(app, recordingId)
  const file = getRecordingAudio(app.services.fileStorage, recording)[name]
  if (!file) throw new Error(`recording ${recordingId} has no ${name} file`)
  return fileURLToPath(file.uri)
}

export function readDenoisedBytes(app: AppStores, recordingId: string) {
  return readFileSync(getPcmPath(app, recordingId, 'denoised'))
}

/** Returns `services` with `beforeWrite` awaited ahead of each storage write. */
export function interceptWrites(
  services: Services,
  beforeWrite: (method: string, target: unknown) => void | Promise<void>
): Services {
  function intercept<Service extends object>(
    service: Service,
    methods: (keyof Service & string)[]
  ): Service {
    const wrappers = methods.map((method) => [
      method,
      async (...parameters: unknown[]) => {
        await beforeWrite(method, parameters[0])
        return (service[method] as (...values: unknown[]) => unknown)(
          ...parameters
        )
      },
    ])
    return { ...service, ...Object.fromEntries(wrappers) }
  }

  return {
    ...services,
    keyValueStorage: intercept(services.keyValueStorage, [
      'setItem',
      'removeMany',
    ]),
    fileStorage: intercept(services.fileStorage, [
      'writeBytes',
      'flushFile',
      'copyFile',
      'deletePath',
    ]),
  }
}
