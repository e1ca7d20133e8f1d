import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { FloatingBar } from '@/components/FloatingBar'
import { Screen } from '@/components/Screen'
import { useRecording } from '@/features/recordings/useRecording'
import { TranscriptButtons } from '@/screens/transcript/TranscriptButtons'
import { TranscriptPanel } from '@/screens/transcript/TranscriptPanel'
import { spacing } from '@/theme'
import { PlayerControls } from './PlayerControls'
import { RecordingHeader } from './RecordingHeader'
import { StatusCards } from './status/StatusCards'
import { useCleaningAnnouncement } from './useCleaningAnnouncement'
import { usePlaybackSession } from './usePlaybackSession'
import { usePlayerLayout } from './usePlayerLayout'

interface RecordingPaneProps {
  recordingId: string
  /** Without it there is no back button. */
  onBack?(): void
}

/** The Recording Detail, as a phone's screen or a tablet's second pane. */
export function RecordingPane({
  recordingId,
  onBack,
}: RecordingPaneProps): ReactElement {
  const { t } = useTranslation('recording')
  const navigation = useNavigation()
  const recording = useRecording(recordingId)
  const { placement, waveformHeight, hasNarrowBar } = usePlayerLayout()
  const [barHeight, setBarHeight] = useState(0)
  const [isSearching, setIsSearching] = useState(false)
  usePlaybackSession(recordingId)
  useCleaningAnnouncement(recording)
  if (!recording) return <Screen>{null}</Screen>

  const isBeside = placement === 'beside'
  const canExport = ['cleaned', 'clean_already'].includes(recording.status)
  const playerControls = (
    <PlayerControls
      recording={recording}
      waveformHeight={waveformHeight}
      isCollapsed={isSearching && !isBeside}
    />
  )

  return (
    <Screen>
      <RecordingHeader recording={recording} onBack={onBack} />
      <View style={[styles.body, isBeside && styles.row]}>
        {placement === 'above' && playerControls}
        {isBeside && (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={styles.playerColumn}
            alwaysBounceVertical={false}
          >
            {playerControls}
          </ScrollView>
        )}
        <View style={styles.fill}>
          <TranscriptPanel
            recordingId={recordingId}
            header={
              <>
                {placement === 'scrolling' && playerControls}
                <StatusCards recording={recording} />
              </>
            }
            bottomInset={barHeight}
            onSearchActiveChange={setIsSearching}
          />
          {!isSearching && (
            <FloatingBar onHeightChange={setBarHeight}>
              <TranscriptButtons recordingId={recordingId} />
              <Button
                label={t(hasNarrowBar ? 'exportShort' : 'exportAudio')}
                accessibilityLabel={t('exportAudio')}
                icon="share"
                isDisabled={!canExport}
                onPress={() =>
                  navigation.navigate('ExportAudio', { recordingId })
                }
                style={styles.exportButton}
              />
            </FloatingBar>
          )}
        </View>
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { flex: 1, paddingTop: spacing.xs },
  row: { flexDirection: 'row' },
  playerColumn: { paddingBottom: spacing.lg },
  exportButton: { flex: 1, paddingHorizontal: spacing.sm },
})
