import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { useCloseScreen } from '@/navigation/useCloseScreen'
import {
  createStyles,
  radius,
  spacing,
  useLayoutClass,
  type Tone,
} from '@/theme'
import { Button, type ButtonVariant } from './Button'
import type { IconName } from './Icon'
import { IconTile } from './IconTile'
import { Overlay } from './Overlay'
import { Typography } from './Typography'

export interface DialogAction {
  label: string
  onPress(): void
  /** The last action defaults to `primary`, the others to `outline`. */
  variant?: ButtonVariant
  isDisabled?: boolean
  isLoading?: boolean
}

interface DialogProps {
  title: string
  message?: string
  icon?: IconName
  tone?: Tone
  children?: ReactNode
  actions: DialogAction[]
}

/** The whole content of a route with `OVERLAY_OPTIONS`. Dismissing removes the route. */
export function Dialog({
  title,
  message,
  icon,
  tone,
  children,
  actions,
}: DialogProps): ReactElement {
  const styles = useStyles()
  const { isShort, isLandscapePhone } = useLayoutClass()
  const closeScreen = useCloseScreen()
  return (
    <Overlay placement="center" onDismiss={closeScreen}>
      <View role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <ScrollView
          style={styles.scroll}
          contentContainerStyle={[
            styles.content,
            isLandscapePhone && styles.compactContent,
          ]}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
        >
          {icon && !isShort && <IconTile icon={icon} tone={tone} />}
          <View style={styles.text}>
            <Typography
              variant={isLandscapePhone ? 'heading' : 'title'}
              role="heading"
            >
              {title}
            </Typography>
            {!!message && <Typography>{message}</Typography>}
          </View>
          {children}
        </ScrollView>
        <View
          style={[styles.actions, isLandscapePhone && styles.compactActions]}
        >
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={
                action.variant ??
                (index === actions.length - 1 ? 'primary' : 'outline')
              }
              style={styles.action}
            />
          ))}
        </View>
      </View>
    </Overlay>
  )
}

const useStyles = createStyles((theme) => ({
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: radius.dialog,
    backgroundColor: theme.surface.raised,
  },
  scroll: { flexGrow: 0 },
  content: { padding: spacing.xl, gap: spacing.md },
  // A rotated phone has about 160 points left above its keyboard.
  compactContent: { paddingVertical: spacing.md, gap: spacing.sm },
  compactActions: { paddingVertical: spacing.sm },
  text: { gap: spacing.sm },
  // Buttons whose labels do not fit side by side wrap, the last one on top.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: theme.line.border,
  },
  action: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}))
