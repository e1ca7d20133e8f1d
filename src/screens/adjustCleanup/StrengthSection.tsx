import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { STRENGTHS, type Strength } from '@/audio/cleanupSettings'
import { Notice } from '@/components/Notice'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import type { Cleanup } from '@/features/recordings/recording'
import { spacing } from '@/theme'
import { hasLoweredSuggestion } from './strengthSuggestion'

interface StrengthSectionProps {
  recordingId: string
  cleanup: Cleanup
}

export function StrengthSection({
  recordingId,
  cleanup,
}: StrengthSectionProps): ReactElement {
  const { t } = useTranslation('recording')
  const { cleaner, player, services } = useAppStores()
  const [hasFailed, setHasFailed] = useState(false)
  const suggestedNote = t('adjust.suggestedNote', {
    strength: t(`strength.${cleanup.suggestedStrength}`),
  })

  function changeStrength(strength: Strength): void {
    services.haptics.playSelection()
    // The strength has no effect on the Original.
    if (player.store.getState().audioVersion === 'original') {
      player.selectVersion('cleaned')
    }
    setHasFailed(false)
    cleaner.setStrength(recordingId, strength).catch(() => setHasFailed(true))
  }

  return (
    <View style={styles.section}>
      <Typography variant="bodyStrong" role="heading">
        {t('adjust.strength')}
      </Typography>
      <SegmentedControl
        label={t('adjust.strength')}
        segments={STRENGTHS.map((strength) => ({
          value: strength,
          label: t(`strength.${strength}`),
        }))}
        value={cleanup.strength}
        onChange={changeStrength}
      />
      <Typography variant="label" isMuted>
        {t('adjust.strengthNote')}
        {hasLoweredSuggestion(cleanup) && ` ${suggestedNote}`}
      </Typography>
      {hasFailed && <Notice tone="error" message={t('adjust.saveFailed')} />}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
})
