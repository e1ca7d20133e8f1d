import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react'
import { StyleSheet } from 'react-native'
import { spacing } from '@/theme'
import { Card } from './Card'
import { Divider } from './Divider'

/** A card of `ListRow` and `SwitchRow` elements, with dividers between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { marginHorizontal: spacing.lg },
})
