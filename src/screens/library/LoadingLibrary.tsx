import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { createStyles, radius, sizes, spacing } from '@/theme'

const TITLE_WIDTHS = ['62%', '48%', '70%', '40%', '56%'] as const

/** The outline of the search field and the first rows. */
export function LoadingLibrary(): ReactElement {
  const { t } = useTranslation('library')
  const styles = useStyles()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.container}
    >
      <View style={[styles.block, styles.search]} />
      {TITLE_WIDTHS.map((width, index) => (
        <View
          key={width}
          style={[styles.row, { opacity: 1 - index / TITLE_WIDTHS.length }]}
        >
          <View style={[styles.block, styles.tile]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.line, { width }]} />
            <View style={[styles.block, styles.line, styles.details]} />
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  container: { flex: 1, paddingHorizontal: spacing.gutter, overflow: 'hidden' },
  block: {
    borderRadius: radius.button,
    backgroundColor: theme.surface.control,
  },
  search: {
    height: sizes.touchTarget,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
  },
  row: {
    height: 71,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
  },
  lines: { flex: 1, gap: spacing.sm + 2 },
  line: { height: 12 },
  details: { width: '30%' },
}))
