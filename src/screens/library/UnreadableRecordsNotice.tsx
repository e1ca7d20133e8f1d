import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Notice } from '@/components/Notice'
import { useAppStores } from '@/features/appStoresContext'
import { spacing } from '@/theme'

export function UnreadableRecordsNotice(): ReactElement | null {
  const { t } = useTranslation('library')
  const { library, importer } = useAppStores()
  const recoverableCount = useStore(
    library.store,
    (state) => state.recoverableIds.length
  )
  const newerFormatCount = useStore(
    library.store,
    (state) => state.newerFormatCount
  )
  const [hasFailed, setHasFailed] = useState(false)

  function recoverRecordings(): void {
    setHasFailed(false)
    importer.recoverRecordings().catch(() => setHasFailed(true))
  }

  if (recoverableCount + newerFormatCount === 0) return null
  return (
    <View style={styles.container}>
      {recoverableCount > 0 ? (
        <Notice
          tone={hasFailed ? 'error' : 'warning'}
          title={t('unreadableRecords.title', { count: recoverableCount })}
          message={t(
            hasFailed
              ? 'unreadableRecords.recoverFailed'
              : 'unreadableRecords.recoverMessage'
          )}
          action={{
            label: t('unreadableRecords.recover'),
            onPress: recoverRecordings,
          }}
        />
      ) : (
        <Notice
          tone="warning"
          title={t('unreadableRecords.title', { count: newerFormatCount })}
          message={t('unreadableRecords.message')}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
})
