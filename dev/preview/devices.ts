import type { EdgeInsets } from 'react-native-safe-area-context'
import type { DeviceType } from '@/services/system'

export interface PreviewDevice {
  label: string
  type: DeviceType
  width: number
  height: number
  insets: EdgeInsets
}

const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 }

export const DEVICES = {
  iphone: {
    label: 'iPhone',
    type: 'iphone',
    width: 390,
    height: 844,
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  },
  landscape: {
    label: 'iPhone, landscape',
    type: 'iphone',
    width: 844,
    height: 390,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  small: {
    label: 'Small Android phone',
    type: 'phone',
    width: 320,
    height: 568,
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
  },
  tablet: {
    label: 'Tablet',
    type: 'tablet',
    width: 820,
    height: 1180,
    insets: TABLET_INSETS,
  },
  tabletLandscape: {
    label: 'Tablet, landscape',
    type: 'tablet',
    width: 1180,
    height: 820,
    insets: TABLET_INSETS,
  },
} satisfies Record<string, PreviewDevice>

export type DeviceName = keyof typeof DEVICES
