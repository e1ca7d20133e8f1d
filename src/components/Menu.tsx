import { useNavigation } from '@react-navigation/native'
import {
  useEffect,
  useRef,
  type Component,
  type ReactElement,
  type RefObject,
} from 'react'
import { Keyboard, Pressable, ScrollView, type View } from 'react-native'
import Popover, { PopoverPlacement } from 'react-native-popover-view'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStyles, motion, radius, sizes, spacing, useTheme } from '@/theme'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

export interface MenuItem {
  label: string
  onPress(): void
  icon?: IconName
  isDestructive?: boolean
  /** Makes the item one of a set of choices; the chosen one has a check mark. */
  isSelected?: boolean
}

interface MenuProps {
  /** A view with `collapsable={false}`, so that Android can measure it. */
  anchorRef: RefObject<View | null>
  isOpen: boolean
  onClose(): void
  items: MenuItem[]
}

export function Menu({
  anchorRef,
  isOpen,
  onClose,
  items,
}: MenuProps): ReactElement {
  const styles = useStyles()
  const theme = useTheme()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const navigation = useNavigation()

  // A shared file can open the Import sheet over the menu. iOS then dismisses
  // the menu's modal silently, and the library would refuse every later menu.
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose]
  )

  // iOS cannot present a screen while the menu's modal is up, so the item waits.
  const pressedItem = useRef<MenuItem | null>(null)

  function runPressedItem(): void {
    pressedItem.current?.onPress()
    pressedItem.current = null
  }

  return (
    <Popover
      from={anchorRef as RefObject<Component>}
      isVisible={isOpen}
      onOpenStart={() => Keyboard.dismiss()}
      onRequestClose={onClose}
      onCloseComplete={runPressedItem}
      placement={[
        PopoverPlacement.BOTTOM,
        PopoverPlacement.TOP,
        PopoverPlacement.AUTO,
      ]}
      arrowSize={{ width: 0, height: 0 }}
      displayAreaInsets={insets}
      // The default adds the status bar's height to the anchor's position, which
      // an edge-to-edge Android window already includes.
      statusBarTranslucent={false}
      animationConfig={{
        duration: isMotionReduced ? 0 : motion.durationMs / 2,
      }}
      backgroundStyle={styles.backdrop}
      popoverStyle={styles.menu}
    >
      <ScrollView
        style={styles.scroll}
        role="menu"
        alwaysBounceVertical={false}
      >
        {items.map((item) => {
          const color = item.isDestructive
            ? theme.status.error.text
            : theme.text.title
          return (
            <Pressable
              key={item.label}
              role="menuitem"
              aria-label={item.label}
              aria-selected={item.isSelected}
              onPress={() => {
                pressedItem.current = item
                onClose()
              }}
              style={({ pressed }) => [styles.item, pressed && styles.pressed]}
            >
              {item.icon && <Icon name={item.icon} color={color} />}
              <Typography
                variant={item.isSelected ? 'bodyStrong' : 'body'}
                color={color}
                style={styles.label}
              >
                {item.label}
              </Typography>
              {item.isSelected && (
                <Icon name="check" color={theme.accent.solid} />
              )}
            </Pressable>
          )
        })}
      </ScrollView>
    </Popover>
  )
}

const useStyles = createStyles((theme) => ({
  backdrop: { backgroundColor: theme.surface.menuBackdrop },
  menu: {
    minWidth: 200,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: theme.line.border,
    // The library sets this one side.
    borderBottomColor: theme.line.border,
    backgroundColor: theme.surface.raised,
    boxShadow: theme.shadow.floating,
  },
  scroll: { flexGrow: 0 },
  item: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  pressed: { backgroundColor: theme.surface.pressed },
  label: { flexShrink: 1, marginRight: 'auto' },
}))
