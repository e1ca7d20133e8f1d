import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { ListGroup } from '@/components/ListGroup'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { Sheet } from '@/components/Sheet'
import { Spinner } from '@/components/Spinner'
import { useToast } from '@/components/Toast'
import { useAppStores } from '@/features/appStoresContext'
import { matchLanguage } from '@/features/transcription/languages'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { useStepMessage } from '@/screens/speechModel/useStepMessage'
import { getLanguageName } from './languageNames'

function LanguageList({ tags }: { tags: string[] }): ReactElement {
  const { t, i18n } = useTranslation(['transcript', 'errors'])
  const { transcription, preferences, services } = useAppStores()
  const selectedTag = useStore(
    preferences.store,
    (state) => state.transcriptionLanguage
  )
  const closeScreen = useCloseScreen()
  const showToast = useToast()
  const deviceTag = matchLanguage(services.device.languageTags, tags)
  // On Hermes, `localeCompare` builds a native collator for every comparison.
  const collator = new Intl.Collator(i18n.language)
  const languages = tags
    .map((tag) => ({ tag, name: getLanguageName(tag, i18n.language) }))
    .sort((a, b) => collator.compare(a.name, b.name))

  function selectLanguage(tag: string | null): void {
    transcription.setup
      .selectLanguage(tag)
      .then(closeScreen, () => showToast(t('errors:unknown'), 'circle-alert'))
  }

  return (
    <View role="radiogroup" aria-label={t('language.title')}>
      <ListGroup>
        {deviceTag && (
          <ListRow
            label={t('language.automatic')}
            description={getLanguageName(deviceTag, i18n.language)}
            isSelected={selectedTag === null}
            onPress={() => selectLanguage(null)}
          />
        )}
        {languages.map(({ tag, name }) => (
          <ListRow
            key={tag}
            label={name}
            isSelected={tag === selectedTag}
            onPress={() => selectLanguage(tag)}
          />
        ))}
      </ListGroup>
    </View>
  )
}

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation('transcript')
  const unsupportedMessage = useStepMessage('unsupported_device')
  const { setup } = useAppStores().transcription
  const { supportedLanguages, step } = useStore(setup.store)

  useEffect(() => {
    if (!supportedLanguages) void setup.checkSetup()
  }, [setup, supportedLanguages])

  function renderContent(): ReactElement {
    if (supportedLanguages?.length)
      return <LanguageList tags={supportedLanguages} />
    if (supportedLanguages) return <Notice message={unsupportedMessage} />
    if (step === 'check_failed')
      return <Notice tone="error" message={t('setup.check_failed.message')} />
    return <Spinner label={t('language.loading')} />
  }

  return (
    <Sheet title={t('language.title')} subtitle={t('language.subtitle')}>
      {renderContent()}
    </Sheet>
  )
}
