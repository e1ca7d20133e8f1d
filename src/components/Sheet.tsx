import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { createStyles, radius, sizes, spacing, useLayoutClass } from '@/theme'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { Typography } from './Typography'
import { useSheetMotion } from './useSheetMotion'

interface SheetProps {
  title: string
  subtitle?: string
  children: ReactNode
  /** Stays in view below the scrolling content, unless the text is large. */
  footer?: ReactNode
}

/** The whole content of a route with `OVERLAY_OPTIONS`. Dismissing removes the route. */
export function Sheet({
  title,
  subtitle,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isWide, isLandscapePhone, hasLargeText } = useLayoutClass()
  const [viewportHeight, setViewportHeight] = useState(0)
  const [contentHeight, setContentHeight] = useState(0)
  const isOverflowing = contentHeight > viewportHeight + 1
  // With large text, a pinned footer would leave the content no room.
  const isFooterPinned = !!footer && !hasLargeText
  const { style, headerDrag, bodyDrag, dismiss } = useSheetMotion({
    isCentered: isWide,
    canBodyScroll: isOverflowing,
    onClose: useCloseScreen(),
  })

  return (
    <Overlay placement={isWide ? 'center' : 'bottom'} onDismiss={dismiss}>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.sheet,
          isWide
            ? styles.centered
            : { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          isLandscapePhone && styles.landscape,
          style,
        ]}
      >
        <GestureDetector gesture={headerDrag}>
          <View
            style={[styles.header, isLandscapePhone && styles.landscapeHeader]}
          >
            {!isWide && <View style={styles.handle} />}
            <View style={styles.titleRow}>
              <View style={styles.fill}>
                <Typography
                  variant="title"
                  role="heading"
                  numberOfLines={isLandscapePhone ? 1 : 2}
                >
                  {title}
                </Typography>
                {!!subtitle && (
                  <Typography variant="label" isMuted>
                    {subtitle}
                  </Typography>
                )}
              </View>
              <IconButton
                variant="smallRound"
                icon="x"
                label={t('close')}
                onPress={dismiss}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          style={styles.scroll}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          onLayout={({ nativeEvent }) =>
            setViewportHeight(nativeEvent.layout.height)
          }
          onContentSizeChange={(_, height) => setContentHeight(height)}
        >
          <GestureDetector gesture={bodyDrag} touchAction="pan-y">
            <View
              style={[styles.content, isFooterPinned && styles.aboveFooter]}
            >
              {children}
              {!isFooterPinned && footer}
            </View>
          </GestureDetector>
        </ScrollView>
        {isFooterPinned && (
          <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>
            {footer}
          </View>
        )}
      </Animated.View>
    </Overlay>
  )
}

const useStyles = createStyles((theme) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.surface.raised,
  },
  centered: {
    maxWidth: 480,
    paddingBottom: spacing.xl,
    borderRadius: radius.sheet,
  },
  landscape: { maxWidth: 720 },
  header: {
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
    paddingLeft: spacing.xl,
    // The close button's touch target is wider than its circle.
    paddingRight: spacing.xl - 6,
  },
  landscapeHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  handle: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: theme.line.track,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.xl, gap: spacing.lg },
  aboveFooter: { paddingBottom: spacing.xs },
  footer: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    gap: spacing.sm,
  },
  dividedFooter: { boxShadow: `0 -1px 0 ${theme.line.border}` },
}))
