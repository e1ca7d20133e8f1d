import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { IconButton } from '@/components/IconButton'
import { Overlay } from '@/components/Overlay'
import { Screen } from '@/components/Screen'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import { createStyles, radius, spacing, useLayoutClass } from '@/theme'

/** A full screen on a phone, and a centered dialog in a wide window. */
export function PaywallFrame({
  label,
  children,
}: {
  label: string
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { isWide } = useLayoutClass()
  const closeScreen = useCloseScreen()
  const content = (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={closeScreen}
      style={
        isWide
          ? styles.dialog
          : [
              styles.page,
              { paddingBottom: Math.max(insets.bottom, spacing.sm) },
            ]
      }
    >
      <View style={styles.header}>
        <IconButton icon="x" label={t('close')} onPress={closeScreen} />
      </View>
      {children}
    </View>
  )

  return isWide ? (
    <Overlay placement="center" onDismiss={closeScreen}>
      {content}
    </Overlay>
  ) : (
    <Screen>{content}</Screen>
  )
}

const useStyles = createStyles((theme) => ({
  page: { flex: 1 },
  dialog: {
    width: 460,
    flexShrink: 1,
    paddingBottom: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: theme.surface.raised,
  },
  header: {
    alignItems: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs + 2,
  },
}))
