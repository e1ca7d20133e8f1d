import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from '@/components/Divider'
import { EmptyState } from '@/components/EmptyState'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Spinner } from '@/components/Spinner'
import { useContentPadding } from '@/components/useContentPadding'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { StorageRow } from './StorageRow'
import { StorageTotals } from './StorageTotals'
import { useStorageUsage } from './useStorageUsage'

export function StorageScreen(): ReactElement {
  const { t } = useTranslation('settings')
  const contentPadding = useContentPadding()
  const storage = useStorageUsage()
  return (
    <Screen>
      <ScreenHeader title={t('storage.title')} onBack={useCloseScreen()} />
      {storage.status === 'loading' && <Spinner label={t('storage.loading')} />}
      {storage.status === 'failed' && (
        <EmptyState
          icon="hard-drive"
          tone="warning"
          title={t('storage.failedTitle')}
          message={t('storage.failedMessage')}
        />
      )}
      {storage.status === 'ready' && (
        <FlashList
          data={storage.usages}
          keyExtractor={(usage) => usage.recordingId}
          renderItem={({ item }) => <StorageRow usage={item} />}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <StorageTotals
              totalBytes={storage.totalBytes}
              derivedBytes={storage.derivedBytes}
            />
          }
          ListEmptyComponent={
            <EmptyState
              icon="hard-drive"
              title={t('storage.emptyTitle')}
              message={t('storage.emptyMessage')}
            />
          }
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={contentPadding}
        />
      )}
    </Screen>
  )
}
