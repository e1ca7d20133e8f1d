import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { AccessibilityInfo, View } from 'react-native'
import Animated, { FadeInDown } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, motion, radius, spacing, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

/** Clears the tallest floating bar. */
const BOTTOM_OFFSET = 108
const BASE_DURATION_MS = 2000
const DURATION_PER_CHARACTER_MS = 40

interface Toast {
  message: string
  icon: IconName
}

type ShowToast = (message: string, icon?: IconName) => void

const ToastContext = createContext<Toast | null>(null)
const ShowToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext)
  if (!showToast) throw new Error('useToast needs a ToastProvider')
  return showToast
}

export function ToastProvider({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null)
  const showToast = useCallback<ShowToast>(
    (message, icon = 'check') => setToast({ message, icon }),
    []
  )

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timeout = setTimeout(
      () => setToast(null),
      BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS
    )
    return () => clearTimeout(timeout)
  }, [toast])

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  )
}

/** Draws the current toast. The focused screen holds it, so no modal covers it. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles()
  const { text } = useTheme()
  const insets = useSafeAreaInsets()
  const toast = useContext(ToastContext)
  if (!toast) return null
  return (
    <View
      style={[
        styles.container,
        { bottom: Math.max(insets.bottom, spacing.md) + BOTTOM_OFFSET },
      ]}
    >
      <Animated.View
        key={toast.message}
        entering={FadeInDown.duration(motion.durationMs)}
        style={styles.toast}
      >
        <Icon name={toast.icon} size={18} color={text.inverse} />
        <Typography
          variant="labelStrong"
          color={text.inverse}
          style={styles.message}
        >
          {toast.message}
        </Typography>
      </Animated.View>
    </View>
  )
}

const useStyles = createStyles((theme) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.bar,
    backgroundColor: theme.surface.inverse,
    boxShadow: theme.shadow.floating,
  },
  message: { flexShrink: 1 },
}))
