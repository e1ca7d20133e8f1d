import { useIsFocused } from '@react-navigation/native'
import type { ReactElement, ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ToastOutlet } from '@/components/Toast'

/** A native modal is outside the app's root view, so each route has its own gesture root and toast. */
export function RouteLayout({
  children,
}: {
  children: ReactNode
}): ReactElement {
  const isFocused = useIsFocused()
  return (
    <GestureHandlerRootView>
      {children}
      {isFocused && <ToastOutlet />}
    </GestureHandlerRootView>
  )
}
