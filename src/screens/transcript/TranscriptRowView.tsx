import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { TranscriptVersion } from '@/features/transcription/transcript'
import type {
  RowCell,
  TranscriptRow,
} from '@/features/transcription/transcriptRows'
import { spacing } from '@/theme'
import type { Highlight } from './highlights'
import { SegmentCell } from './SegmentCell'

interface TranscriptRowViewProps {
  row: TranscriptRow
  columns: readonly TranscriptVersion[]
  durationSec: number
  isCurrent: boolean
  getHighlights(version: TranscriptVersion, cell: RowCell): Highlight[]
}

/** Fits "9:59", "59:59" or "3:00:00" in the bold of the current row. */
function getTimeWidth(durationSec: number): number {
  if (durationSec >= 3600) return 54
  return durationSec >= 600 ? 41 : 32
}

export function TranscriptRowView({
  row,
  columns,
  durationSec,
  isCurrent,
  getHighlights,
}: TranscriptRowViewProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.row}>
      {columns.map((version, index) => {
        const cell = row[version]
        return (
          <View key={index} style={styles.column}>
            {cell && (
              <SegmentCell
                segment={cell.segment}
                highlights={getHighlights(version, cell)}
                isCurrent={isCurrent}
                timeWidth={getTimeWidth(durationSec)}
                columnName={
                  columns.length > 1 ? t(`audioVersion.${version}`) : undefined
                }
              />
            )}
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter - spacing.sm,
  },
  column: { flex: 1 },
})
