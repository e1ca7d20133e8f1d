import { useRef, useState, type ComponentProps, type ReactElement } from 'react'
import { View } from 'react-native'
import { IconButton } from './IconButton'
import { Menu, type MenuItem } from './Menu'

type MenuButtonProps = Omit<ComponentProps<typeof IconButton>, 'onPress'> & {
  items: MenuItem[]
}

/** An `IconButton` that opens a menu. */
export function MenuButton({
  items,
  ...buttonProps
}: MenuButtonProps): ReactElement {
  const anchorRef = useRef<View>(null)
  const [isOpen, setIsOpen] = useState(false)
  return (
    <View ref={anchorRef} collapsable={false}>
      <IconButton {...buttonProps} onPress={() => setIsOpen(true)} />
      <Menu
        anchorRef={anchorRef}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        items={items}
      />
    </View>
  )
}
