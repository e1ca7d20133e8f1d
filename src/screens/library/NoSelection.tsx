import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Typography } from '@/components/Typography'
import { WaveformArtwork } from '@/components/WaveformArtwork'
import { useAppStores } from '@/features/appStoresContext'
import { createStyles, spacing, useTheme } from '@/theme'

export function NoSelection(): ReactElement {
  const { t } = useTranslation('library')
  const styles = useStyles()
  const theme = useTheme()
  const isEmpty = useStore(
    useAppStores().library.store,
    ({ recordingIds }) => recordingIds.length === 0
  )
  return (
    <View style={styles.pane}>
      <WaveformArtwork
        width={260}
        voiceColor={theme.accent.solid}
        noiseColor={theme.line.track}
      />
      <View style={styles.text}>
        <Typography variant="title" isCentered>
          {t(isEmpty ? 'noSelection.emptyTitle' : 'noSelection.title')}
        </Typography>
        <Typography isMuted isCentered>
          {t('noSelection.message')}
        </Typography>
      </View>
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  pane: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxxl,
    gap: spacing.xxxl,
    backgroundColor: theme.surface.card,
  },
  text: { maxWidth: 400, gap: spacing.sm },
}))
