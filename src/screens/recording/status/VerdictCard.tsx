import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { AllowanceHint } from '@/components/AllowanceHint'
import { Button } from '@/components/Button'
import type { IconName } from '@/components/Icon'
import { Notice } from '@/components/Notice'
import { VerdictMessage } from '@/components/VerdictMessage'
import type { Analysis, Recording } from '@/features/recordings/recording'
import { getVerdict, type Verdict } from '@/features/recordings/verdict'
import { useFormatters } from '@/i18n'
import { useStartCleaning } from '@/navigation/useStartCleaning'
import { spacing, type Tone } from '@/theme'
import { ResultCard } from './ResultCard'

const VERDICT_ICONS: Record<Verdict, { icon: IconName; tone: Tone }> = {
  noisy: { icon: 'audio-waveform', tone: 'warning' },
  clean: { icon: 'circle-check', tone: 'success' },
  quiet_voice: { icon: 'volume-1', tone: 'warning' },
  silent: { icon: 'volume-x', tone: 'neutral' },
}

interface VerdictCardProps {
  recording: Recording
  analysis: Analysis
}

/** What the analysis found, with Clean or Clean anyway. */
export function VerdictCard({
  recording,
  analysis,
}: VerdictCardProps): ReactElement {
  const { t } = useTranslation(['recording', 'common'])
  const { formatFailure } = useFormatters()
  const { startCleaning, isStarting, failure } = useStartCleaning()
  const verdict = getVerdict(analysis)

  return (
    <ResultCard
      {...VERDICT_ICONS[verdict]}
      title={t(`verdictTitle.${verdict}`)}
      message={
        failure ? (
          <Notice tone="error" message={formatFailure(failure)} />
        ) : (
          <VerdictMessage analysis={analysis} />
        )
      }
    >
      {verdict !== 'silent' && (
        <View style={styles.action}>
          <Button
            variant={verdict === 'clean' ? 'outline' : 'primary'}
            icon="sparkles"
            label={t(
              verdict === 'noisy' ? 'common:clean' : 'common:cleanAnyway'
            )}
            isLoading={isStarting}
            onPress={() => void startCleaning(recording.id)}
          />
          <AllowanceHint recording={recording} />
        </View>
      )}
    </ResultCard>
  )
}

const styles = StyleSheet.create({
  action: { gap: spacing.sm },
})
