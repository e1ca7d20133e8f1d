import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/Typography'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import { radius, spacing, useTheme, type TextVariant } from '@/theme'

interface VersionLabelProps {
  version: TranscriptVersion
  variant: TextVariant
}

export function VersionLabel({
  version,
  variant,
}: VersionLabelProps): ReactElement {
  const { t } = useTranslation()
  const backgroundColor = useTheme().audioVersion[version]
  return (
    <View style={styles.label}>
      <View style={[styles.dot, { backgroundColor }]} />
      <Typography variant={variant}>{t(`audioVersion.${version}`)}</Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
})
