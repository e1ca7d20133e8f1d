import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { ListGroup } from '@/components/ListGroup'
import { ListRow } from '@/components/ListRow'
import { Logo } from '@/components/Logo'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Typography } from '@/components/Typography'
import { useContentPadding } from '@/components/useContentPadding'
import { useAppStores } from '@/features/appStoresContext'
import { useFormatters } from '@/i18n'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { useTranscriptionLanguageName } from '@/screens/language/useTranscriptionLanguageName'
import { useStorageUsage } from '@/screens/storage/useStorageUsage'
import { spacing } from '@/theme'
import { PremiumSection } from './PremiumSection'
import { PrivacyCard } from './PrivacyCard'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const navigation = useNavigation()
  const { device } = useAppStores().services
  const { formatBytes } = useFormatters()
  const languageName = useTranscriptionLanguageName()
  const storage = useStorageUsage()

  return (
    <Screen>
      <ScreenHeader title={t('title')} onBack={useCloseScreen()} />
      <ScrollView contentContainerStyle={[styles.content, useContentPadding()]}>
        <PrivacyCard />
        <PremiumSection />
        <ListGroup>
          <ListRow
            icon="languages"
            label={t('language')}
            value={languageName ?? undefined}
            onPress={() => navigation.navigate('Language')}
          />
          <ListRow
            icon="hard-drive"
            label={t('storage.used')}
            value={
              storage.status === 'ready'
                ? formatBytes(storage.totalBytes)
                : undefined
            }
            onPress={() => navigation.navigate('Storage')}
          />
          <ListRow
            icon="trash-2"
            label={t('deleteModel.action')}
            trailingIcon={null}
            isDestructive
            onPress={() => navigation.navigate('DeleteSpeechModel')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="scale"
            label={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
        <View style={styles.about}>
          <Logo size={40} />
          <Typography variant="label" isMuted>
            {`${t('common:appName')} ${device.appVersion}`}
          </Typography>
        </View>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  about: { marginTop: spacing.xxxl, alignItems: 'center', gap: spacing.sm },
})
