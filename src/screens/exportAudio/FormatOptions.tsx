import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import {
  EXPORT_FORMATS,
  planExport,
  type ExportFormat,
} from '@/audio/export/exportPlan'
import type { PcmFile } from '@/audio/pcm'
import { OptionCard } from '@/components/OptionCard'
import { isFormatLocked } from '@/features/export/exportRules'
import { useIsPremium } from '@/features/premium/useEntitlement'
import { joinDetails, useFormatters } from '@/i18n'
import { spacing } from '@/theme'

interface FormatOptionsProps {
  source: PcmFile
  selectedFormat: ExportFormat
  isDisabled: boolean
  onSelect(format: ExportFormat): void
}

export function FormatOptions({
  source,
  selectedFormat,
  isDisabled,
  onSelect,
}: FormatOptionsProps): ReactElement {
  const { t } = useTranslation(['exportAudio', 'common'])
  const { formatBytes } = useFormatters()
  const isPremium = useIsPremium()
  const premiumBadge = { label: t('common:premium'), icon: 'lock' } as const

  return (
    <View role="radiogroup" aria-label={t('formatGroup')} style={styles.group}>
      {EXPORT_FORMATS.map((format) => {
        const { fileBytes, isTooLarge } = planExport(source, format)
        return (
          <OptionCard
            key={format}
            title={t(`formats.${format}.title`)}
            description={joinDetails(
              isTooLarge ? t('tooLarge') : t(`formats.${format}.purpose`),
              formatBytes(fileBytes)
            )}
            badge={isFormatLocked(format, isPremium) ? premiumBadge : undefined}
            isSelected={format === selectedFormat}
            isDisabled={isDisabled}
            onPress={() => onSelect(format)}
          />
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
})
