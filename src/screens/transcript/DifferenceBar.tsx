import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import type { Comparison } from '@/features/transcription/differences'
import { TRANSCRIPT_VERSIONS } from '@/features/transcription/transcript'
import {
  createStyles,
  PRESSED_OPACITY,
  radius,
  spacing,
  useTheme,
} from '@/theme'
import { StepperRow } from './StepperRow'
import type { Differences } from './useDifferences'
import { useSelectedVersion } from './useSelectedVersion'
import { VersionLabel } from './VersionLabel'

interface DifferenceBarProps {
  comparison: Comparison
  index: number
  controls: Differences
}

/** Shows what each version says at one difference, and plays either. */
export function DifferenceBar({
  comparison,
  index,
  controls,
}: DifferenceBarProps): ReactElement {
  const { t } = useTranslation(['transcript', 'common'])
  const styles = useStyles()
  const { text } = useTheme()
  const selectedVersion = useSelectedVersion()
  const { excerpts } = comparison.differences[index]
  return (
    <View>
      <StepperRow
        subject="differences"
        status={t('differences.position', {
          position: index + 1,
          total: comparison.differences.length,
        })}
        onStep={controls.stepDifference}
        onClose={controls.closeDifferences}
      />
      <View style={styles.excerpts}>
        {TRANSCRIPT_VERSIONS.map((version) => {
          const words = excerpts[version] || t('differences.noWords')
          return (
            <Pressable
              key={version}
              role="button"
              aria-label={t('differences.play', {
                version: t(`common:audioVersion.${version}`),
                words,
              })}
              onPress={() => controls.replayDifference(version)}
              style={({ pressed }) => [
                styles.excerpt,
                version === selectedVersion && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <View style={styles.text}>
                <VersionLabel version={version} variant="caption" />
                <Typography
                  variant={excerpts[version] ? 'labelStrong' : 'label'}
                  isMuted={!excerpts[version]}
                  numberOfLines={1}
                >
                  {words}
                </Typography>
              </View>
              <Icon name="play" size={16} color={text.muted} />
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  excerpts: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  excerpt: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm - 2,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: theme.line.border,
  },
  selected: { borderColor: theme.accent.solid },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1 },
}))
