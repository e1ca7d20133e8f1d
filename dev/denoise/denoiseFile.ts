import { randomUUID } from 'node:crypto'
import { copyFile, rename, rm } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'
import type { DenoiseMethod } from '@/audio/cleanupSettings'
import type { AppStores } from '@/features/appStores'
import type { RecordingStatus } from '@/features/recordings/recording'
import { toFailure } from '@/services/errors'
import { createExternalFile } from '../node/externalFile'
import { resolveArgumentPath, type DenoiseOptions } from './arguments'

/** One line of the command's output. */
export interface Report {
  input: string
  status: RecordingStatus | 'rejected'
  errorMessage: string | null
  durationSec: number | null
  sampleRate: number | null
  channels: number | null
  noiseFloorDbfs: number | null
  snrDb: number | null
  method: DenoiseMethod | null
  cleaningDurationSec: number | null
}

export function createRejectionReport(
  input: string,
  errorMessage: string
): Report {
  return {
    input,
    status: 'rejected',
    errorMessage,
    durationSec: null,
    sampleRate: null,
    channels: null,
    noiseFloorDbfs: null,
    snrDb: null,
    method: null,
    cleaningDurationSec: null,
  }
}

/** Returns the seconds that the job took. */
async function cleanRecording(
  { cleaner }: AppStores,
  recordingId: string,
  options: DenoiseOptions
): Promise<number> {
  const startMs = performance.now()
  const result = await cleaner.startCleaning(recordingId, options.method)
  if (result.outcome === 'refused') throw new Error(result.failure.message)
  if (result.outcome === 'started') await result.completion
  const durationSec = (performance.now() - startMs) / 1000
  if (options.strength) await cleaner.setStrength(recordingId, options.strength)
  return durationSec
}

async function exportRecording(
  { exporter, services }: AppStores,
  recordingId: string,
  outputPath: string,
  options: DenoiseOptions
): Promise<void> {
  const partialPath = join(dirname(outputPath), `.${randomUUID()}.partial`)
  services.shareSheet.shareFile = async ({ uri }) => {
    await copyFile(fileURLToPath(uri), partialPath)
    await rename(partialPath, outputPath)
  }
  const result = await exporter.exportAudio(recordingId, {
    format: options.format,
    audioVersion: options['audio-version'],
    normalizeLoudness: false,
  })
  await rm(partialPath, { force: true })
  await exporter.deleteOldExports()
  if (result.outcome === 'failed') throw new Error(result.failure.message)
}

/** Imports, cleans and exports one file, then deletes its recording. */
export async function denoiseFile(
  app: AppStores,
  input: string,
  outputPath: string,
  options: DenoiseOptions
): Promise<Report> {
  const { importer, library, recordingActions } = app
  const [{ recordingId, rejection }] = await importer.importFiles([
    createExternalFile(resolveArgumentPath(input)),
  ])
  importer.clearItems()
  if (rejection) return createRejectionReport(input, rejection.message)

  let cleaningDurationSec: number | null = null
  let errorMessage: string | null = null
  try {
    const status = library.getRecording(recordingId)?.status
    if (
      status === 'ready_to_clean' ||
      (status === 'clean_already' && options.force)
    ) {
      cleaningDurationSec = await cleanRecording(app, recordingId, options)
    }
    if (library.getRecording(recordingId)?.status === 'cleaned') {
      await exportRecording(app, recordingId, outputPath, options)
    }
  } catch (error) {
    errorMessage = toFailure(error).message
  }

  const recording = library.store.getState().recordings[recordingId]
  await recordingActions.deleteRecording(recordingId)
  return {
    input,
    status: recording.status,
    errorMessage: recording.failure?.message ?? errorMessage,
    durationSec: recording.durationSec,
    sampleRate: recording.sampleRate,
    channels: recording.channels,
    noiseFloorDbfs: recording.analysis?.noiseFloorDbfs ?? null,
    snrDb: recording.analysis?.snrDb ?? null,
    method: recording.cleanup?.method ?? null,
    cleaningDurationSec,
  }
}
