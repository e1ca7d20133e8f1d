import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { useFormatters } from '@/i18n'
import { useTranscriptionLanguageName } from '@/screens/language/useTranscriptionLanguageName'
import { spacing } from '@/theme'

export function DownloadProgress({
  progress,
}: {
  progress: number
}): ReactElement {
  const { t } = useTranslation('transcript')
  const { formatPercent } = useFormatters()
  const languageName = useTranscriptionLanguageName()
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Typography variant="label" isMuted style={styles.language}>
          {languageName}
        </Typography>
        <Typography variant="labelStrong" isTabular>
          {formatPercent(progress)}
        </Typography>
      </View>
      <ProgressBar label={t('setup.progress')} progress={progress} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingVertical: spacing.xs },
  labels: { flexDirection: 'row', gap: spacing.md },
  language: { flex: 1 },
})
