import {
  useEffect,
  useState,
  type ComponentProps,
  type ReactElement,
} from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { useRecording } from '@/features/recordings/useRecording'
import { TRANSCRIPT_VERSIONS } from '@/features/transcription/transcript'
import { getMatchSegment } from '@/features/transcription/transcriptSearch'
import { useTranscripts } from '@/features/transcription/useTranscripts'
import { useLayoutClass } from '@/theme'
import { getHighlights } from './highlights'
import { PanelMessage } from './PanelMessage'
import { TranscriptFooter } from './TranscriptFooter'
import { TranscriptList } from './TranscriptList'
import { TranscriptNotices } from './TranscriptNotices'
import { TranscriptRowView } from './TranscriptRowView'
import { TranscriptToolbar } from './TranscriptToolbar'
import { useDifferences, type Differences } from './useDifferences'
import { useOpenTranscripts } from './useOpenTranscripts'
import { usePanelRows } from './usePanelRows'
import { useSelectedVersion } from './useSelectedVersion'
import {
  useTranscriptSearch,
  type TranscriptSearch,
} from './useTranscriptSearch'

const MIN_SIDE_BY_SIDE_WIDTH = 640

interface TranscriptPanelProps {
  recordingId: string
  /** Scrolls above the title row. The panel does not pad it. */
  header?: ReactElement
  /** The height that the floating bar covers. */
  bottomInset: number
  /** Lets the parent make room for the keyboard while the search is open. */
  onSearchActiveChange?(isActive: boolean): void
}

function getFocus(
  { isOpen, query, result, matchIndex }: TranscriptSearch,
  { comparison, differenceIndex }: Differences
): ComponentProps<typeof TranscriptList>['focus'] {
  if (isOpen) {
    const timeMs =
      result && matchIndex !== null
        ? getMatchSegment(result, matchIndex).startMs
        : null
    return { key: `${query}/${matchIndex}`, timeMs }
  }
  if (!comparison || differenceIndex === null) return null
  return {
    key: String(differenceIndex),
    timeMs: comparison.differences[differenceIndex].timeMs,
  }
}

export function TranscriptPanel({
  recordingId,
  header,
  bottomInset,
  onSearchActiveChange,
}: TranscriptPanelProps): ReactElement | null {
  const { t } = useTranslation(['transcript', 'common'])
  const { isWide, hasLargeText } = useLayoutClass()
  const [width, setWidth] = useState(0)
  const recording = useRecording(recordingId)
  const retryOpening = useOpenTranscripts(recordingId)
  const transcripts = useTranscripts(recordingId)
  const version = useSelectedVersion()
  const selected = version && transcripts?.[version]
  const hasText = !!selected?.finished?.segments.length
  const search = useTranscriptSearch(
    hasText ? selected.finished?.segments : undefined
  )
  // Cleaned cannot be played, or compared, after "Free up space".
  const differences = useDifferences(
    recording?.cleanup ? transcripts : undefined
  )

  const hasRoom = isWide && !hasLargeText && width >= MIN_SIDE_BY_SIDE_WIDTH
  const isSideBySide =
    hasRoom &&
    hasText &&
    !!recording?.cleanup &&
    TRANSCRIPT_VERSIONS.every((item) => transcripts?.[item].finished)
  const columns = isSideBySide
    ? TRANSCRIPT_VERSIONS
    : TRANSCRIPT_VERSIONS.filter((item) => item === version)
  const { rows, rowsKey } = usePanelRows(transcripts, columns)

  useEffect(
    () => onSearchActiveChange?.(search.isOpen),
    [onSearchActiveChange, search.isOpen]
  )

  if (!recording) return null

  function renderFooter(): ReactElement | null {
    if (!version) return <PanelMessage message={t('removed')} />
    if (recording && selected)
      return (
        <TranscriptFooter
          recording={recording}
          version={version}
          {...selected}
        />
      )
    if (!retryOpening) return null
    return (
      <PanelMessage message={t('unreadable')}>
        <Button
          variant="tonal"
          label={t('common:retry')}
          onPress={retryOpening}
        />
      </PanelMessage>
    )
  }

  return (
    <View
      testID="transcript-panel"
      style={styles.panel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <TranscriptList
        rows={rows}
        contentKey={`${rowsKey}/${search.isOpen}/${width}`}
        focus={getFocus(search, differences)}
        header={!search.isOpen && header}
        toolbar={
          <TranscriptToolbar
            hasText={hasText}
            isSideBySide={isSideBySide}
            target={version && { recordingId, version }}
            search={search}
            differences={differences}
          />
        }
        notices={
          version &&
          transcripts &&
          !search.isOpen && (
            <TranscriptNotices
              recording={recording}
              transcripts={transcripts}
              version={version}
              isSideBySide={isSideBySide}
            />
          )
        }
        footer={renderFooter()}
        bottomInset={bottomInset}
        renderRow={(row, isCurrent) => (
          <TranscriptRowView
            row={row}
            columns={columns}
            durationSec={recording.durationSec}
            isCurrent={isCurrent}
            getHighlights={(column, cell) =>
              getHighlights(column, cell, search, differences)
            }
          />
        )}
      />
    </View>
  )
}

const styles = StyleSheet.create({ panel: { flex: 1 } })
