import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '@/components/Card'
import { Typography } from '@/components/Typography'
import { useDeviceName, useFormatters } from '@/i18n'
import { createStyles, radius, spacing, useTheme } from '@/theme'

interface StorageTotalsProps {
  totalBytes: number
  derivedBytes: number
}

export function StorageTotals({
  totalBytes,
  derivedBytes,
}: StorageTotalsProps): ReactElement {
  const { t } = useTranslation('settings')
  const styles = useStyles()
  const { audioVersion } = useTheme()
  const { formatBytes } = useFormatters()
  const device = useDeviceName()
  const parts = [
    {
      label: t('storage.sources'),
      byteCount: totalBytes - derivedBytes,
      color: audioVersion.original,
    },
    {
      label: t('storage.derived'),
      byteCount: derivedBytes,
      color: audioVersion.cleaned,
    },
  ]

  return (
    <Card style={styles.card}>
      <View accessible>
        <Typography variant="label" isMuted>
          {t('storage.usedOn', { device })}
        </Typography>
        <Typography variant="display">{formatBytes(totalBytes)}</Typography>
      </View>
      <View style={[styles.bar, totalBytes === 0 && styles.emptyBar]}>
        {parts
          .filter(({ byteCount }) => byteCount > 0)
          .map(({ label, byteCount, color }) => (
            <View
              key={label}
              style={[
                styles.part,
                { flex: byteCount / totalBytes, backgroundColor: color },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, byteCount, color }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Typography variant="label" style={styles.legendLabel}>
              {label}
            </Typography>
            <Typography variant="label" isMuted>
              {formatBytes(byteCount)}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  )
}

const useStyles = createStyles((theme) => ({
  card: { marginBottom: spacing.sm },
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  emptyBar: { backgroundColor: theme.line.track },
  part: { minWidth: 6 },
  legend: { gap: spacing.xs },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radius.round },
}))
