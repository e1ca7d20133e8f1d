import { useNavigation } from '@react-navigation/native'
import { memo, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable, View } from 'react-native'
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Divider } from '@/components/Divider'
import { Menu, type MenuItem } from '@/components/Menu'
import { RecordingSummary } from '@/components/RecordingSummary'
import { useRecordingStatus } from '@/components/useRecordingStatus'
import { useAppStores } from '@/features/appStoresContext'
import type { Recording } from '@/features/recordings/recording'
import { useRecording } from '@/features/recordings/useRecording'
import { joinDetails, joinLabels, useFormatters } from '@/i18n'
import { useOpenRecording } from '@/navigation/useOpenRecording'
import { createStyles, sizes, spacing } from '@/theme'
import { SwipeToDelete } from './SwipeToDelete'

interface RecordingRowProps {
  recordingId: string
  isSelected: boolean
  isTranscriptMatch: boolean
  onSwipe(row: SwipeableMethods): void
}

export const RecordingRow = memo(function RecordingRow({
  recordingId,
  ...rowProps
}: RecordingRowProps): ReactElement | null {
  const recording = useRecording(recordingId)
  return recording ? <RowContent recording={recording} {...rowProps} /> : null
})

function RowContent({
  recording,
  isSelected,
  isTranscriptMatch,
  onSwipe,
}: Omit<RecordingRowProps, 'recordingId'> & {
  recording: Recording
}): ReactElement {
  const { t } = useTranslation(['common', 'library'])
  const styles = useStyles()
  const navigation = useNavigation()
  const openRecording = useOpenRecording()
  const { haptics } = useAppStores().services
  const { formatDate, formatDuration, formatSpokenDuration, formatTitle } =
    useFormatters()
  const status = useRecordingStatus(recording)
  const rowRef = useRef<View>(null)
  // A menu is mounted on the first long press, so that scrolling builds none.
  const [menuState, setMenuState] = useState<'unmounted' | 'open' | 'closed'>(
    'unmounted'
  )

  const { id: recordingId, durationSec } = recording
  const title = formatTitle(recording.title)
  const context = isTranscriptMatch
    ? t('library:search.inTranscript')
    : formatDate(recording.importedAt)
  const renameItem: MenuItem = {
    label: t('rename'),
    icon: 'pencil',
    onPress: () => navigation.navigate('RenameRecording', { recordingId }),
  }
  const deleteItem: MenuItem = {
    label: t('delete'),
    icon: 'trash-2',
    isDestructive: true,
    onPress: () => navigation.navigate('DeleteRecording', { recordingId }),
  }

  return (
    <>
      <SwipeToDelete
        itemId={recordingId}
        onDelete={deleteItem.onPress}
        onSwipe={onSwipe}
      >
        {(isSwiped) => (
          <Pressable
            ref={rowRef}
            role="button"
            aria-label={joinLabels(
              title,
              durationSec > 0 && formatSpokenDuration(durationSec),
              context,
              status.label
            )}
            aria-selected={isSelected}
            accessibilityActions={[
              { name: 'rename', label: renameItem.label },
              { name: 'delete', label: deleteItem.label },
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) => {
              if (actionName === 'rename') renameItem.onPress()
              if (actionName === 'delete') deleteItem.onPress()
            }}
            onPress={() => {
              if (isSwiped) return
              Keyboard.dismiss()
              openRecording(recordingId)
            }}
            onLongPress={() => {
              if (isSwiped) return
              haptics.playSelection()
              setMenuState('open')
            }}
            style={({ pressed }) => [
              styles.row,
              pressed && styles.pressed,
              (isSelected || menuState === 'open') && styles.selected,
            ]}
          >
            <RecordingSummary
              title={title}
              details={joinDetails(
                durationSec > 0 && formatDuration(durationSec),
                context
              )}
              status={status}
            />
            <Divider style={styles.divider} />
          </Pressable>
        )}
      </SwipeToDelete>
      {menuState !== 'unmounted' && (
        <Menu
          anchorRef={rowRef}
          isOpen={menuState === 'open'}
          onClose={() => setMenuState('closed')}
          items={[renameItem, deleteItem]}
        />
      )}
    </>
  )
}

const useStyles = createStyles((theme) => ({
  row: {
    paddingHorizontal: spacing.gutter,
    backgroundColor: theme.surface.background,
  },
  pressed: { backgroundColor: theme.surface.card },
  selected: { backgroundColor: theme.surface.selected },
  divider: { marginLeft: sizes.touchTarget + spacing.md },
}))
