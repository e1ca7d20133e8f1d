import { readFileSync, rmSync } from 'node:fs'
import { basename } from 'node:path'
import { fileURLToPath } from 'node:url'
import { readAudioFrames } from '@/audio/readAudioFrames'
import type { AudioVersion } from '@/audio/recordingAudio'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import { AppError } from '@/services/errors'
import {
  createTestServices,
  getRecording,
  importAndClean,
  importSpeech,
  launchApp,
  relaunchApp,
  waitUntil,
} from '../../../test/support/app'
import {
  decodeSource,
  readAllSamples,
} from '../../../test/support/decodedAudio'
import {
  declareThreeHours,
  getMaxDifference,
} from '../../../test/support/exportAudio'
import type { SpeechFileOptions } from '../../../test/support/signals'
import {
  getPcmPath,
  interceptWrites,
  listCacheFiles,
} from '../../../test/support/storage'
import type { ExportOptions } from './exporter'
import { RETENTION_MS } from './sharedExports'

/** Three blocks. */
const LONG_SPEECH = { durationSec: 12 }

async function setUpExport({
  hasPremium = true,
  isCleaned = true,
  ...speech
}: SpeechFileOptions & { hasPremium?: boolean; isCleaned?: boolean } = {}) {
  const services = createTestServices()
  const writes = { count: 0, onWrite: (): void | Promise<void> => undefined }
  const app = await launchApp(
    interceptWrites(services, (method, target) => {
      if (method !== 'writeBytes' || !String(target).includes('/exports/'))
        return
      writes.count += 1
      return writes.onWrite()
    })
  )
  if (hasPremium) await app.premium.buy()
  const id = await (isCleaned ? importAndClean : importSpeech)(app, speech)
  const { sharedFiles } = services.shareSheet

  return {
    app,
    services,
    id,
    writes,
    sharedFiles,
    exportAudio: (options?: Partial<ExportOptions>) =>
      app.exporter.exportAudio(id, {
        format: 'wav',
        normalizeLoudness: false,
        ...options,
      }),
    /** Runs `action` before the second block of samples is written. */
    runMidway(action: () => unknown) {
      writes.onWrite = async () => void (writes.count === 3 && (await action()))
    },
    async readPlayback(audioVersion: AudioVersion) {
      const audio = getRecordingAudio(
        services.fileStorage,
        getRecording(app, id)
      )
      const range = { startFrame: 0, frameCount: audio.original.frameCount }
      return (await readAudioFrames(services, audio, audioVersion, range))[0]
    },
    readSharedSamples: async () =>
      readAllSamples(
        services,
        await decodeSource(services, sharedFiles[0].uri)
      ),
  }
}

afterEach(() => jest.restoreAllMocks())

describe('content', () => {
  test.each([
    ['Cleaned by default', true, undefined, 'cleaned'],
    ['Original without a cleanup', false, undefined, 'original'],
    ['the requested version', true, 'removed', 'removed'],
  ] as const)(
    'the file holds %s',
    async (_, isCleaned, audioVersion, expectedVersion) => {
      const { exportAudio, readPlayback, readSharedSamples } =
        await setUpExport({ isCleaned })

      await exportAudio({ audioVersion })

      expect(
        getMaxDifference(
          await readSharedSamples(),
          await readPlayback(expectedVersion)
        )
      ).toBeLessThanOrEqual(2 ** -24)
    }
  )

  test('the shared file is named after the title, however unusual', async () => {
    const { app, id, exportAudio, sharedFiles } = await setUpExport()
    await app.recordingActions.renameRecording(id, '../50% #1 🎙')

    await exportAudio()

    expect(basename(fileURLToPath(sharedFiles[0].uri))).toBe('-50% #1 🎙.wav')
  })

  test('a change of strength during an export does not affect it', async () => {
    const { app, id, exportAudio, runMidway, readPlayback, readSharedSamples } =
      await setUpExport(LONG_SPEECH)
    await app.cleaner.setStrength(id, 'light')
    const expected = await readPlayback('cleaned')
    runMidway(() => app.cleaner.setStrength(id, 'max'))

    await exportAudio()

    expect(
      getMaxDifference(await readSharedSamples(), expected)
    ).toBeLessThanOrEqual(2 ** -24)
  })

  test('an export starts over when another method replaces the cleaned audio', async () => {
    const {
      app,
      services,
      id,
      exportAudio,
      runMidway,
      readPlayback,
      readSharedSamples,
    } = await setUpExport(LONG_SPEECH)
    runMidway(async () => {
      const replacedPath = getPcmPath(app, id, 'denoised')
      await app.library.updateRecording(id, ({ cleanup }) => ({
        cleanup: cleanup && { ...cleanup, method: 'neural' },
      }))
      const { denoised } = getRecordingAudio(
        services.fileStorage,
        getRecording(app, id)
      )
      await services.fileStorage.writeBytes(
        denoised!.uri,
        0,
        readFileSync(replacedPath).fill(0)
      )
      rmSync(replacedPath)
    })

    await exportAudio()

    expect(
      getMaxDifference(await readSharedSamples(), await readPlayback('cleaned'))
    ).toBeLessThanOrEqual(2 ** -24)
  })
})

describe('Premium', () => {
  test('a free user exports M4A', async () => {
    const { exportAudio, sharedFiles } = await setUpExport({
      hasPremium: false,
    })

    expect(await exportAudio({ format: 'm4a' })).toEqual({ outcome: 'shared' })
    expect(sharedFiles[0].mimeType).toBe('audio/mp4')
  })

  test.each(['wav', 'aiff'] as const)(
    'a free user is refused %s',
    async (format) => {
      const { exportAudio, writes } = await setUpExport({ hasPremium: false })

      expect(await exportAudio({ format })).toMatchObject({
        failure: { code: 'premium_required' },
      })
      expect(writes.count).toBe(0)
    }
  )
})

describe('checks before writing', () => {
  test('3 hours of 48 kHz stereo is refused as AIFF', async () => {
    const { app, id, exportAudio, writes } = await setUpExport({
      sampleRate: 48000,
      channelCount: 2,
      isCleaned: false,
    })
    await declareThreeHours(app, id)

    expect(await exportAudio({ format: 'aiff' })).toMatchObject({
      failure: { code: 'export_too_large' },
    })
    expect(writes.count).toBe(0)
  })

  test('a lack of space reports a shortfall that is enough once freed', async () => {
    const { app, exportAudio } = await setUpExport()
    app.services.fileStorage.getFreeBytes = async () => 0

    const result = await exportAudio()

    const shortfallBytes =
      result.outcome === 'failed' && result.failure.shortfallBytes
    expect(result).toMatchObject({ failure: { code: 'storage_full' } })
    app.services.fileStorage.getFreeBytes = async () => Number(shortfallBytes)
    expect(await exportAudio()).toEqual({ outcome: 'shared' })
  })
})

describe('progress and interruptions', () => {
  test('progress rises to 1 across measuring and writing', async () => {
    const { app, id, exportAudio } = await setUpExport(LONG_SPEECH)
    const values = new Set<number>()
    app.jobs.store.subscribe(() =>
      values.add(app.jobs.getJob(id, 'export')?.progress ?? 0)
    )

    await exportAudio({ normalizeLoudness: true })

    expect([...values]).toEqual([...values].sort())
    expect(values.size).toBe(7)
    expect([...values].at(-1)).toBe(1)
  })

  test('a double tap shares one file', async () => {
    const { exportAudio, sharedFiles } = await setUpExport()

    await Promise.all([exportAudio(), exportAudio()])

    expect(sharedFiles).toHaveLength(1)
  })

  test('an export waits in the background, then completes', async () => {
    const { app, services, id, exportAudio, runMidway } =
      await setUpExport(LONG_SPEECH)
    runMidway(() => services.appLifecycle.setInForeground(false))
    const result = exportAudio()
    await waitUntil(() => app.jobs.getJob(id, 'export')?.phase === 'paused')

    services.appLifecycle.setInForeground(true)

    expect(await result).toEqual({ outcome: 'shared' })
  })

  test.each([
    ['wav', 0.3],
    ['wav', 1],
    ['m4a', 0.3],
    ['m4a', 1],
  ] as const)(
    'cancelling %s at progress %d leaves no file',
    async (format, progress) => {
      const { app, services, id, exportAudio } = await setUpExport(LONG_SPEECH)
      app.jobs.store.subscribe(() => {
        const job = app.jobs.getJob(id, 'export')
        if (job && job.progress >= progress) void app.exporter.cancelExport(id)
      })

      expect(await exportAudio({ format })).toEqual({ outcome: 'cancelled' })
      expect(listCacheFiles(services)).toEqual([])
    }
  )

  test('deleting the recording cancels its export and leaves no file', async () => {
    const { app, services, id, exportAudio, runMidway } =
      await setUpExport(LONG_SPEECH)
    let deletion
    runMidway(() => void (deletion = app.recordingActions.deleteRecording(id)))

    expect(await exportAudio()).toEqual({ outcome: 'cancelled' })
    await deletion
    expect(listCacheFiles(services)).toEqual([])
  })

  test.each(['wav', 'm4a'] as const)(
    'a disk that fills up fails %s and leaves no file',
    async (format) => {
      const { services, exportAudio } = await setUpExport()
      const { fileStorage } = services
      const { writeBytes } = fileStorage
      fileStorage.writeBytes = async (uri, offset, bytes) => {
        await writeBytes(uri, offset, bytes)
        if (bytes.length > 1000)
          throw new AppError('storage_full', 'disk is full')
      }

      expect(await exportAudio({ format })).toMatchObject({
        failure: { code: 'storage_full' },
      })
      expect(listCacheFiles(services)).toEqual([])
    }
  )

  test('audio that is missing from disk fails the export', async () => {
    const { app, id, exportAudio } = await setUpExport()
    rmSync(getPcmPath(app, id, 'denoised'))

    expect(await exportAudio({ format: 'm4a' })).toMatchObject({
      failure: { code: 'file_missing' },
    })
  })

  test('a share sheet that fails leaves no file', async () => {
    const { services, exportAudio } = await setUpExport()
    services.shareSheet.shareFile = () =>
      Promise.reject(new Error('no activity'))

    expect(await exportAudio()).toMatchObject({ outcome: 'failed' })
    expect(listCacheFiles(services)).toEqual([])
  })
})

describe('shared files', () => {
  test('a recent one survives the next export, as another app may be reading it', async () => {
    const { services, exportAudio } = await setUpExport()

    await exportAudio()
    await exportAudio()

    expect(listCacheFiles(services)).toHaveLength(2)
  })

  test('an expired one is deleted by the next export', async () => {
    const { services, exportAudio } = await setUpExport()
    await exportAudio()
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + RETENTION_MS + 1)

    await exportAudio({ format: 'aiff' })

    expect(listCacheFiles(services).map((path) => basename(path))).toEqual([
      'Memo.aiff',
    ])
  })

  test('a recent one is deleted when the next export needs its space', async () => {
    const { app, services, exportAudio } = await setUpExport()
    app.services.fileStorage.getFreeBytes = async () =>
      listCacheFiles(services).length > 0 ? 0 : Infinity
    await exportAudio()

    expect(await exportAudio()).toEqual({ outcome: 'shared' })
  })

  test('they are deleted with their recording', async () => {
    const { app, services, id, exportAudio } = await setUpExport()
    await exportAudio()
    const deletePath = jest.spyOn(app.services.fileStorage, 'deletePath')

    await app.recordingActions.deleteRecording(id)

    await Promise.all(deletePath.mock.results.map(({ value }) => value))
    expect(listCacheFiles(services)).toEqual([])
  })

  test('they are deleted at the next launch', async () => {
    const { app, services, exportAudio } = await setUpExport()
    await exportAudio()

    await relaunchApp(app)

    expect(listCacheFiles(services)).toEqual([])
  })
})
