import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { Analysis } from '@/features/recordings/recording'
import { getVerdict } from '@/features/recordings/verdict'
import { useFormatters } from '@/i18n'
import { spacing, useTheme } from '@/theme'
import { Badge } from './Badge'
import { Card } from './Card'
import { Typography } from './Typography'

const BAR_COUNT = 36
const MIN_LEVEL_DBFS = -82
const MAX_LEVEL_DBFS = -16

const VERDICT_BADGES = {
  noisy: { labelKey: 'status.noisy', tone: 'warning' },
  clean: { labelKey: 'status.cleanAlready', tone: 'success' },
  quiet_voice: { labelKey: 'status.cleanAlready', tone: 'success' },
  silent: { labelKey: 'status.silent', tone: 'neutral' },
} as const

function getLitBarCount({ noiseFloorDbfs, isSilent }: Analysis): number {
  if (isSilent) return 0
  const fraction =
    (noiseFloorDbfs - MIN_LEVEL_DBFS) / (MAX_LEVEL_DBFS - MIN_LEVEL_DBFS)
  return Math.max(Math.round(fraction * BAR_COUNT), 1)
}

/** The measured noise floor on a scale, with its verdict. */
export function NoiseMeterCard({
  analysis,
}: {
  analysis: Analysis
}): ReactElement {
  const { t } = useTranslation()
  const { formatLevel } = useFormatters()
  const theme = useTheme()
  const verdict = getVerdict(analysis)
  const { labelKey, tone } = VERDICT_BADGES[verdict]
  const litBarCount = getLitBarCount(analysis)
  const litColor =
    verdict === 'noisy' ? theme.audioVersion.removed : theme.status.success.text
  const level = analysis.isSilent
    ? t('noise.none')
    : formatLevel(analysis.noiseFloorDbfs)
  const unit = analysis.isSilent ? '' : t('noise.unit')

  return (
    <Card
      accessible
      aria-label={`${t('noise.title')}, ${level} ${unit}, ${t(labelKey)}`}
    >
      <View>
        <View style={styles.row}>
          <Typography variant="label" isMuted>
            {t('noise.title')}
          </Typography>
          <Badge label={t(labelKey)} tone={tone} />
        </View>
        <View style={styles.level}>
          <Typography variant="display">{level}</Typography>
          <Typography isMuted>{unit}</Typography>
        </View>
      </View>
      <View style={styles.scale}>
        <View style={styles.bars}>
          {Array.from({ length: BAR_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.bar,
                {
                  backgroundColor:
                    index < litBarCount ? litColor : theme.line.track,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.row}>
          <Typography variant="caption" isMuted>
            {t('noise.quiet')}
          </Typography>
          <Typography variant="caption" isMuted>
            {t('noise.loud')}
          </Typography>
        </View>
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  level: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  scale: { gap: spacing.sm },
  bars: { flexDirection: 'row', gap: 3 },
  bar: { flex: 1, height: 20, borderRadius: 2 },
})
