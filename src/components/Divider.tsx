import type { ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createStyles } from '@/theme'

export function Divider({
  style,
}: {
  style?: StyleProp<ViewStyle>
}): ReactElement {
  return <View style={[useStyles().divider, style]} />
}

const useStyles = createStyles((theme) => ({
  divider: { height: 1, backgroundColor: theme.line.border },
}))
