import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { useAppStores } from '@/features/appStoresContext'
import { spacing } from '@/theme'

export function UnreadableRecordsNotice(): ReactElement | null {
  const { t } = useTranslation('library')
  const count = useStore(
    useAppStores().library.store,
    ({ unreadableCount }) => unreadableCount
  )
  if (count === 0) return null
  return (
    <View style={styles.container}>
      <Notice
        tone="warning"
        title={t('unreadableRecords.title', { count })}
        message={t('unreadableRecords.message')}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
