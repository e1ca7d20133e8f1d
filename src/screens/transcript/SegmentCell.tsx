import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, Text } from 'react-native'
import { Typography } from '@/components/Typography'
import { useAppStores } from '@/features/appStoresContext'
import type { Segment } from '@/features/transcription/transcript'
import { joinLabels, useFormatters } from '@/i18n'
import {
  createStyles,
  fonts,
  radius,
  sizes,
  spacing,
  useLayoutClass,
  useTheme,
} from '@/theme'
import type { Highlight } from './highlights'

interface SegmentCellProps {
  segment: Segment
  highlights: Highlight[]
  isCurrent: boolean
  /** The width of the time column, which fits the recording's longest time. */
  timeWidth: number
  /** Tells screen readers the column, side by side. */
  columnName?: string
}

export function SegmentCell({
  segment,
  highlights,
  isCurrent,
  timeWidth,
  columnName,
}: SegmentCellProps): ReactElement {
  const { t } = useTranslation('transcript')
  const styles = useStyles()
  const theme = useTheme()
  const { hasLargeText } = useLayoutClass()
  const { formatDuration, formatSpokenDuration } = useFormatters()
  const { player } = useAppStores()
  const { text } = segment
  const startSec = segment.startMs / 1000

  const parts: ReactNode[] = []
  let offset = 0
  for (const highlight of highlights) {
    parts.push(
      text.slice(offset, highlight.start),
      <Text key={parts.length} style={styles[highlight.kind]}>
        {text.slice(Math.max(offset, highlight.start), highlight.end)}
      </Text>
    )
    offset = highlight.end
  }
  parts.push(text.slice(offset))

  const differingWords = highlights
    .filter(({ kind }) => kind === 'difference' || kind === 'currentDifference')
    .map(({ start, end }) => text.slice(start, end))
    .join(', ')
  const label = joinLabels(
    columnName,
    formatSpokenDuration(startSec),
    text,
    differingWords && t('segmentDifferences', { words: differingWords })
  )

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isCurrent}
      accessibilityHint={t('segmentHint')}
      onPress={() => player.seekTo(startSec)}
      style={({ pressed }) => [
        styles.cell,
        hasLargeText && styles.stacked,
        isCurrent && styles.current,
        pressed && styles.pressed,
      ]}
    >
      <Typography
        variant={isCurrent ? 'labelStrong' : 'label'}
        color={isCurrent ? theme.accent.onTonal : theme.text.muted}
        isTabular
        style={[styles.time, { minWidth: timeWidth }]}
      >
        {formatDuration(startSec)}
      </Typography>
      <Typography
        variant="transcript"
        color={isCurrent ? theme.text.title : undefined}
        style={styles.text}
      >
        {parts}
      </Typography>
    </Pressable>
  )
}

const useStyles = createStyles((theme) => {
  // A mark is underlined or inverted, so that it does not depend on color alone.
  const mark = { fontFamily: fonts.semiBold, borderRadius: spacing.xs }
  const underlinedMark = { ...mark, textDecorationLine: 'underline' } as const
  return {
    cell: {
      flexGrow: 1,
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      columnGap: spacing.md,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.sm + 2,
      borderRadius: radius.button,
    },
    stacked: { flexDirection: 'column' },
    current: { backgroundColor: theme.surface.selected },
    pressed: { backgroundColor: theme.surface.pressed },
    time: { flexShrink: 0, lineHeight: 24 },
    text: { flexShrink: 1 },
    difference: {
      ...underlinedMark,
      color: theme.accent.onTonal,
      backgroundColor: theme.accent.tonal,
    },
    currentDifference: {
      ...mark,
      color: theme.accent.onSolid,
      backgroundColor: theme.accent.solid,
    },
    match: {
      ...underlinedMark,
      color: theme.text.title,
      backgroundColor: theme.status.warning.border,
    },
    currentMatch: {
      ...mark,
      color: theme.text.inverse,
      backgroundColor: theme.status.warning.text,
    },
  }
})
