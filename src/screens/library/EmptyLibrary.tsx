import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { WaveformArtwork } from '@/components/WaveformArtwork'
import { useDeviceName } from '@/i18n'
import { spacing, useLayoutClass, useTheme } from '@/theme'
import { UnreadableRecordsNotice } from './UnreadableRecordsNotice'

export function EmptyLibrary({
  bottomInset,
}: {
  bottomInset: number
}): ReactElement {
  const { t } = useTranslation('library')
  const theme = useTheme()
  const device = useDeviceName()
  const { isWide, isShort, isLandscapePhone, hasLargeText } = useLayoutClass()
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
    >
      <UnreadableRecordsNotice />
      <View style={[styles.hero, isLandscapePhone && styles.heroRow]}>
        {/* In a wide window, the other pane has the artwork. */}
        {!isWide && !hasLargeText && (
          <WaveformArtwork
            width={isShort ? 190 : 236}
            voiceColor={theme.accent.solid}
            noiseColor={theme.line.track}
          />
        )}
        <View style={styles.text}>
          <Typography
            variant={isWide || isShort || hasLargeText ? 'title' : 'display'}
            role="heading"
            isCentered
          >
            {t('empty.title')}
          </Typography>
          <Typography isMuted isCentered>
            {t('empty.message')}
          </Typography>
          <View style={styles.privacy}>
            <Icon
              name="shield-check"
              size={18}
              color={theme.status.success.text}
            />
            <Typography variant="label" isMuted style={styles.privacyText}>
              {t('empty.privacy', { device })}
            </Typography>
          </View>
        </View>
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.sm,
    gap: spacing.xxxl,
  },
  heroRow: { flexDirection: 'row' },
  text: { flexShrink: 1, maxWidth: 320, gap: spacing.sm },
  privacy: {
    marginTop: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  privacyText: { flexShrink: 1 },
})
