import { useEffect, useState } from 'react'
import { useAppStores } from '@/features/appStoresContext'
import type { ExportOptions } from '@/features/export/exporter'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import type { Failure } from '@/services/errors'

interface AudioExport {
  /** True from the tap until the share sheet closes. */
  isExporting: boolean
  failure: Failure | null
  startExport(options: ExportOptions): Promise<void>
  cancelExport(): void
  clearFailure(): void
}

/** Closes the screen after sharing, and cancels the export when it closes early. */
export function useAudioExport(recordingId: string): AudioExport {
  const { exporter } = useAppStores()
  const closeScreen = useCloseScreen()
  const [isExporting, setIsExporting] = useState(false)
  const [failure, setFailure] = useState<Failure | null>(null)

  useEffect(
    () => () => void exporter.cancelExport(recordingId),
    [exporter, recordingId]
  )

  return {
    isExporting,
    failure,
    async startExport(options) {
      setFailure(null)
      setIsExporting(true)
      const result = await exporter.exportAudio(recordingId, options)
      setIsExporting(false)
      if (result.outcome === 'failed') setFailure(result.failure)
      if (result.outcome === 'shared') closeScreen()
    },
    cancelExport: () => void exporter.cancelExport(recordingId),
    clearFailure: () => setFailure(null),
  }
}
