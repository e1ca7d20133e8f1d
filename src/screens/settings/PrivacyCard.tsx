import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { useDeviceName } from '@/i18n'
import { createStyles, spacing, useTheme } from '@/theme'

export function PrivacyCard(): ReactElement {
  const { t } = useTranslation('settings')
  const styles = useStyles()
  const theme = useTheme()
  const device = useDeviceName()
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="shield-check" size={22} color={theme.accent.solid} />
        <Typography variant="heading" role="heading" style={styles.title}>
          {t('privacy.title', { device })}
        </Typography>
      </View>
      <Typography variant="label">
        {t('privacy.message', { device })}
      </Typography>
    </Card>
  )
}

const useStyles = createStyles((theme) => ({
  card: { gap: spacing.sm, backgroundColor: theme.surface.selected },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}))
