import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useAppStores } from '@/features/appStoresContext'
import { spacing } from '@/theme'

export function UnreadableLibrary(): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const stores = useAppStores()
  useAnnouncement(t('unreadable.title'))
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="database-zap"
        tone="warning"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
      >
        <Button
          label={t('common:retry')}
          icon="refresh-cw"
          onPress={() => void stores.launch()}
        />
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingBottom: 2 * spacing.xxxl,
  },
})
