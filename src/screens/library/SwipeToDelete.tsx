import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Pressable } from 'react-native'
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/Icon'
import { Typography } from '@/components/Typography'
import { createStyles, PRESSED_OPACITY, spacing, useTheme } from '@/theme'

interface SwipeToDeleteProps {
  /** The list recycles rows; a new id closes the action. */
  itemId: string
  onDelete(): void
  /** Lets the list close the row that was swiped before. */
  onSwipe(row: SwipeableMethods): void
  /** `isSwiped` holds from the start of a swipe until the action closes. */
  children(isSwiped: boolean): ReactNode
}

export function SwipeToDelete({
  itemId,
  onDelete,
  onSwipe,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { inverse } = useTheme().text
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [swipedItemId, setSwipedItemId] = useState<string | null>(null)
  const isSwiped = swipedItemId === itemId

  useEffect(() => {
    if (swipedItemId !== null && !isSwiped) swipeableRef.current?.close()
  }, [swipedItemId, isSwiped])

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={spacing.xxxl}
      onSwipeableOpenStartDrag={() => {
        Keyboard.dismiss()
        setSwipedItemId(itemId)
        if (swipeableRef.current) onSwipe(swipeableRef.current)
      }}
      onSwipeableWillClose={() => setSwipedItemId(null)}
      renderRightActions={(_progress, _translation, { close }) => (
        <Pressable
          role="button"
          aria-label={t('delete')}
          aria-hidden={!isSwiped}
          onPress={() => {
            close()
            onDelete()
          }}
          style={({ pressed }) => [styles.action, pressed && styles.pressed]}
        >
          <Icon name="trash-2" color={inverse} />
          <Typography variant="captionStrong" color={inverse}>
            {t('delete')}
          </Typography>
        </Pressable>
      )}
    >
      {children(isSwiped)}
    </Swipeable>
  )
}

const useStyles = createStyles((theme) => ({
  action: {
    minWidth: 88,
    paddingHorizontal: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: theme.status.error.text,
  },
  pressed: { opacity: PRESSED_OPACITY },
}))
