import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import type { StorageUsage } from '@/features/recordings/recordingActions'
import { useRecording } from '@/features/recordings/useRecording'
import { joinDetails, useFormatters } from '@/i18n'
import { spacing, useLayoutClass } from '@/theme'

export function StorageRow({ usage }: { usage: StorageUsage }): ReactElement {
  const { recordingId, totalBytes, derivedBytes } = usage
  const { t } = useTranslation('settings')
  const navigation = useNavigation()
  const { jobs } = useAppStores()
  const { hasLargeText } = useLayoutClass()
  const { formatBytes, formatTitle } = useFormatters()
  const title = formatTitle(useRecording(recordingId)?.title ?? '')
  const isInUse = useStore(jobs.store, () => jobs.hasJobs(recordingId))
  const canFreeUp = derivedBytes > 0 && !isInUse

  return (
    <View style={[styles.row, hasLargeText && styles.stacked]}>
      <View accessible style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="label" isMuted>
          {joinDetails(
            formatBytes(totalBytes),
            !canFreeUp && t(isInUse ? 'storage.inUse' : 'storage.sourceOnly')
          )}
        </Typography>
      </View>
      {canFreeUp && (
        <Button
          variant="tonal"
          size="small"
          label={t('freeUp.action')}
          accessibilityLabel={`${t('freeUp.action')}, ${title}`}
          onPress={() =>
            navigation.navigate('FreeUpSpace', { recordingId, derivedBytes })
          }
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
})
