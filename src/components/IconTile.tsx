import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, sizes, useTheme, type Tone } from '@/theme'
import { Icon, type IconName } from './Icon'
import { ProgressRing } from './ProgressRing'

interface IconTileProps {
  icon: IconName
  tone?: Tone
  /** From 0 to 1. Draws a ring in place of the icon. */
  progress?: number
}

export function IconTile({
  icon,
  tone = 'accent',
  progress,
}: IconTileProps): ReactElement {
  const { fill, text } = useTheme().status[tone]
  return (
    <View style={[styles.tile, { backgroundColor: fill }]}>
      {progress === undefined ? (
        <Icon name={icon} size={22} color={text} />
      ) : (
        <ProgressRing progress={progress} color={text} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radius.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
