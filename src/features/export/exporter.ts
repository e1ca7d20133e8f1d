import { planExport, type ExportFormat } from '@/audio/export/exportPlan'
import { writeAudioFile } from '@/audio/export/writeAudioFile'
import type { AudioVersion } from '@/audio/recordingAudio'
import type { CoreStores } from '@/features/coreStores'
import type { JobContext } from '@/features/jobs/jobRunner'
import { getRecordingAudio } from '@/features/recordings/recordingFiles'
import { AppError, toFailure, type Failure } from '@/services/errors'
import { createExportUri, deleteAllExports, deleteExport } from './exportFiles'
import { getExportedVersion, isFormatLocked } from './exportRules'
import { createSharedExports } from './sharedExports'

// Hermes has it, but React Native's types do not declare it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array }

export interface ExportOptions {
  format: ExportFormat
  normalizeLoudness: boolean
  /** Defaults to Cleaned, or to Original while there is no cleanup. */
  audioVersion?: AudioVersion
}

export interface TextFile {
  title: string
  extension: string
  mimeType: string
  text: string
}

export type ExportResult =
  { outcome: 'shared' | 'cancelled' } | { outcome: 'failed'; failure: Failure }

export interface Exporter {
  /**
   * Writes the file as an `export` job, at the strength set when it starts, and
   * shares it. A second call for the recording joins the export under way.
   */
  exportAudio(
    recordingId: string,
    options: ExportOptions
  ): Promise<ExportResult>
  cancelExport(recordingId: string): Promise<void>
  /** Writes the text as UTF-8 and shares it. A failure leaves no file. */
  exportText(recordingId: string, file: TextFile): Promise<void>
  /** Deletes the exports of earlier launches. Never rejects. */
  deleteOldExports(): Promise<void>
}

interface ExportedFile {
  uri: string
  mimeType: string
}

export function createExporter(core: CoreStores): Exporter {
  const { services, library, jobs, premium } = core
  const { fileStorage } = services
  const sharedExports = createSharedExports(core)
  const activeExports = new Map<string, Promise<ExportResult>>()

  async function writeExport(
    id: string,
    options: ExportOptions,
    context: JobContext
  ): Promise<ExportedFile> {
    const { format, normalizeLoudness } = options
    if (isFormatLocked(format, premium.store.getState().premium)) {
      throw new AppError('premium_required', `format ${format} needs Premium`)
    }
    const recording = library.getRecording(id)
    if (!recording?.analysis) {
      throw new AppError('file_missing', `recording ${id} has no decoded audio`)
    }
    const audio = getRecordingAudio(fileStorage, recording)
    const audioVersion = options.audioVersion ?? getExportedVersion(recording)
    const plan = planExport(audio.original, format)
    if (plan.isTooLarge) {
      throw new AppError(
        'export_too_large',
        `fileBytes ${plan.fileBytes} exceeds the ${format} limit of ${plan.encoder.maxFileBytes}`
      )
    }
    await sharedExports.ensureFreeSpace(plan.fileBytes)

    const uri = createExportUri(fileStorage, recording.title, format)
    try {
      const request = { audio, audioVersion, plan, normalizeLoudness, uri }
      await writeAudioFile(services, request, context)
      await context.waitForForeground()
      return { uri, mimeType: plan.encoder.mimeType }
    } catch (error) {
      await deleteExport(fileStorage, uri)
      // A cleaning with another method deletes the audio that was being read.
      const method = library.getRecording(id)?.cleanup?.method
      if (method === recording.cleanup?.method || context.signal.aborted) {
        throw error
      }
      return writeExport(id, options, context)
    }
  }

  async function shareExport(id: string, file: ExportedFile): Promise<void> {
    try {
      await services.shareSheet.shareFile(file)
    } catch (error) {
      await deleteExport(fileStorage, file.uri)
      throw error
    }
    await sharedExports.addExport(id, file.uri)
  }

  async function runExport(
    id: string,
    options: ExportOptions
  ): Promise<ExportResult> {
    try {
      let file: ExportedFile | undefined
      await jobs.runJob(id, 'export', async (context) => {
        file = await writeExport(id, options, context)
      })
      if (!file) return { outcome: 'cancelled' }
      await shareExport(id, file)
      return { outcome: 'shared' }
    } catch (error) {
      return { outcome: 'failed', failure: toFailure(error) }
    }
  }

  return {
    exportAudio(id, options) {
      const result =
        activeExports.get(id) ??
        runExport(id, options).finally(() => activeExports.delete(id))
      activeExports.set(id, result)
      return result
    },

    cancelExport: (id) => jobs.cancelJobs(id, 'export'),

    async exportText(id, { title, extension, mimeType, text }) {
      const uri = createExportUri(fileStorage, title, extension)
      try {
        await fileStorage.writeBytes(uri, 0, new TextEncoder().encode(text))
      } catch (error) {
        await deleteExport(fileStorage, uri)
        throw error
      }
      await shareExport(id, { uri, mimeType })
    },

    deleteOldExports: () => deleteAllExports(fileStorage),
  }
}
