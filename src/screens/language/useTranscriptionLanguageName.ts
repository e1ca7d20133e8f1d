import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { useAppStores } from '@/features/appStoresContext'
import { getLanguageName } from './languageNames'

/** Returns `null` while it is unknown, and where the device supports none. */
export function useTranscriptionLanguageName(): string | null {
  const { i18n } = useTranslation()
  const { setup } = useAppStores().transcription
  const language = useStore(setup.store, (state) => state.language)

  useEffect(() => {
    // Transcribe asks again, and reports a failure then.
    setup.loadLanguages().catch(() => undefined)
  }, [setup])

  return language && getLanguageName(language, i18n.language)
}
