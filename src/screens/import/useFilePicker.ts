import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'

interface FilePickerControl {
  /** Picked files replace the content of the Import sheet. */
  pickFiles(): void
  isPicking: boolean
}

export function useFilePicker(): FilePickerControl {
  const { t } = useTranslation('importAudio')
  const { importer, services } = useAppStores()
  const showToast = useToast()
  const [isPicking, setIsPicking] = useState(false)

  async function importPickedFiles(): Promise<void> {
    setIsPicking(true)
    try {
      const files = await services.filePicker.pickAudioFiles()
      if (files.length === 0) return
      importer.clearItems()
      void importer.importFiles(files)
    } catch {
      showToast(t('pickerFailure'), 'circle-alert')
    } finally {
      setIsPicking(false)
    }
  }

  return { pickFiles: () => void importPickedFiles(), isPicking }
}
