import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { DENOISE_METHODS, type DenoiseMethod } from '@/audio/cleanupSettings'
import { OptionCard } from '@/components/OptionCard'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import { spacing } from '@/theme'

interface MethodSectionProps {
  selectedMethod: DenoiseMethod
  /** The method of the existing result. */
  currentMethod: DenoiseMethod
  isCleaning: boolean
  onChange(method: DenoiseMethod): void
}

export function MethodSection({
  selectedMethod,
  currentMethod,
  isCleaning,
  onChange,
}: MethodSectionProps): ReactElement {
  const { t } = useTranslation('recording')
  const { methods } = useAppStores().cleaner

  function isDisabled(method: DenoiseMethod): boolean {
    if (isCleaning) return method !== selectedMethod
    return method !== currentMethod && !methods.includes(method)
  }

  function getNote(): string | null {
    if (selectedMethod !== currentMethod) return t('cleaning.againNote')
    return methods.includes('neural') ? null : t('adjust.spectralOnly')
  }

  const note = getNote()
  return (
    <View style={styles.section}>
      <Typography variant="bodyStrong" role="heading">
        {t('adjust.method')}
      </Typography>
      <View
        role="radiogroup"
        aria-label={t('adjust.method')}
        style={styles.section}
      >
        {DENOISE_METHODS.map((method) => (
          <OptionCard
            key={method}
            title={t(`adjust.${method}.title`)}
            description={t(`adjust.${method}.description`)}
            isSelected={method === selectedMethod}
            isDisabled={isDisabled(method)}
            onPress={() => onChange(method)}
          />
        ))}
      </View>
      {note !== null && (
        <Typography variant="label" isMuted>
          {note}
        </Typography>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
})
