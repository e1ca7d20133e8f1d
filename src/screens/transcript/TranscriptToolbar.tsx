import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from '@/components/Divider'
import {
  TRANSCRIPT_VERSIONS,
  type TranscriptTarget,
} from '@/features/transcription/transcript'
import { spacing } from '@/theme'
import { DifferenceBar } from './DifferenceBar'
import { DraftStatus } from './DraftStatus'
import { SearchBar } from './SearchBar'
import { TitleBar } from './TitleBar'
import type { Differences } from './useDifferences'
import type { TranscriptSearch } from './useTranscriptSearch'
import { VersionLabel } from './VersionLabel'

interface TranscriptToolbarProps {
  /** False under Removed, and while the selected version has no finished text. */
  hasText: boolean
  isSideBySide: boolean
  /** `null` under Removed. */
  target: TranscriptTarget | null
  search: TranscriptSearch
  differences: Differences
}

/** The part of the panel that stays in view while the text scrolls. */
export function TranscriptToolbar({
  hasText,
  isSideBySide,
  target,
  search,
  differences,
}: TranscriptToolbarProps): ReactElement {
  const comparison = hasText ? differences.comparison : null

  function renderControls(): ReactElement {
    if (search.isOpen) return <SearchBar search={search} />
    if (comparison && differences.differenceIndex !== null) {
      return (
        <DifferenceBar
          comparison={comparison}
          index={differences.differenceIndex}
          controls={differences}
        />
      )
    }
    return (
      <TitleBar
        differenceCount={comparison?.differences.length}
        onOpenDifferences={differences.openDifferences}
        onOpenSearch={hasText ? search.openSearch : undefined}
      />
    )
  }

  return (
    <View style={styles.toolbar}>
      {!search.isOpen && <Divider style={styles.divider} />}
      {renderControls()}
      {target && !search.isOpen && <DraftStatus {...target} />}
      {isSideBySide && differences.differenceIndex === null && (
        <View aria-hidden style={styles.columns}>
          {TRANSCRIPT_VERSIONS.map((version) => (
            <View key={version} style={styles.column}>
              <VersionLabel version={version} variant="labelStrong" />
            </View>
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter },
  divider: { marginBottom: spacing.xs },
  columns: {
    flexDirection: 'row',
    gap: spacing.xxl,
    paddingVertical: spacing.xs,
  },
  column: { flex: 1 },
})
