import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, spacing } from '@/theme'

interface OverlayProps {
  placement: 'bottom' | 'center'
  /** Called for a press on the backdrop, and for VoiceOver's escape gesture. */
  onDismiss(): void
  children: ReactNode
}

/** Dims the screen, and keeps `children` clear of the insets and the keyboard. */
export function Overlay({
  placement,
  onDismiss,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const margin = placement === 'center' ? spacing.xl : 0
  return (
    <View style={styles.backdrop} onAccessibilityEscape={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}

        onPress={onDismiss}
        style={StyleSheet.absoluteFill}
      />
      {/* An edge-to-edge Android window does not resize, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View
          style={[
            styles.layer,
            styles[placement],
            {
              paddingTop: insets.top + spacing.sm,
              paddingBottom:
                placement === 'center'
                  ? Math.max(insets.bottom, spacing.sm)
                  : 0,
              paddingLeft: insets.left + margin,
              paddingRight: insets.right + margin,
            },
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  backdrop: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: theme.surface.backdrop,
  },
  layer: { flex: 1, pointerEvents: 'box-none' },
  bottom: { alignItems: 'center', justifyContent: 'flex-end' },
  center: { alignItems: 'center', justifyContent: 'center' },
}))
