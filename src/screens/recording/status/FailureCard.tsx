import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Typography } from '@/components/Typography'
import { useAnnouncement } from '@/components/useAnnouncement'
import { useAppStores } from '@/features/appStoresContext'
import type { Recording } from '@/features/recordings/recording'
import { useFormatters } from '@/i18n'
import { useStartCleaning } from '@/navigation/useStartCleaning'
import { spacing } from '@/theme'
import { ResultCard } from './ResultCard'

interface FailureCardProps {
  recording: Recording
  failure: NonNullable<Recording['failure']>
}

export function FailureCard({
  recording: { id, cleanup },
  failure,
}: FailureCardProps): ReactElement {
  const { t } = useTranslation(['recording', 'common'])
  const { formatFailure } = useFormatters()
  const { cleaner } = useAppStores()
  const { retry, isStarting, failure: retryFailure } = useStartCleaning()
  const cause = formatFailure(retryFailure ?? failure)
  const message = cleanup ? `${cause} ${t('failure.resultKept')}` : cause

  function getTitle(): string {
    if (cleanup) return t('failure.cleaningAgainTitle')
    return t(failure.method ? 'failure.cleaningTitle' : 'failure.analysisTitle')
  }

  useAnnouncement(`${getTitle()}. ${message}`)

  return (
    <ResultCard
      icon="triangle-alert"
      tone="error"
      title={getTitle()}
      message={<Typography>{message}</Typography>}
    >
      <View style={styles.buttons}>
        {cleanup && (
          <Button
            variant="outline"
            label={t('failure.dismiss')}
            // The card stays when the change cannot be written.
            onPress={() => void cleaner.dismissFailure(id).catch(() => {})}
            style={styles.button}
          />
        )}
        <Button
          icon="rotate-cw"
          label={t('common:retry')}
          isLoading={isStarting}
          onPress={() => void retry(id)}
          style={styles.button}
        />
      </View>
    </ResultCard>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '47%' },
})
