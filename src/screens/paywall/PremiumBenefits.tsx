import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { IconTile } from '@/components/IconTile'
import { Typography } from '@/components/Typography'
import { spacing } from '@/theme'

const BENEFITS = [
  { key: 'unlimited', icon: 'infinity' },
  { key: 'formats', icon: 'audio-lines' },
  { key: 'payOnce', icon: 'badge-check' },
] as const

export function PremiumBenefits({
  isOwned,
}: {
  isOwned: boolean
}): ReactElement {
  const { t } = useTranslation('paywall')
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.benefit}>
          <IconTile
            icon={isOwned ? 'check' : icon}
            tone={isOwned ? 'success' : 'accent'}
          />
          <View style={styles.text}>
            <Typography variant="bodyStrong">
              {t(`benefits.${key}.title`)}
            </Typography>
            <Typography variant="label" isMuted>
              {t(`benefits.${key}.detail`)}
            </Typography>
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1 },
})
