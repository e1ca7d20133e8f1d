import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'

/** For routes that render a `Sheet` or a `Dialog` over the previous screen. */
export const OVERLAY_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  gestureEnabled: false,
  contentStyle: { backgroundColor: 'transparent' },
}
