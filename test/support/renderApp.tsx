import {
  CommonActions,
  createNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native'
import { act, configure, render } from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import { App } from '@/App'
import type { AppStores } from '@/features/appStores'
import { createOpenRecordingAction } from '@/navigation/useOpenRecording'
import { addCleanup } from './cleanups'

// Screens wait for real decoding and cleaning.
configure({ asyncUtilTimeout: 30_000 })

export interface WindowSize {
  width: number
  height: number
  fontScale?: number
}

export const PHONE_WINDOW = { width: 390, height: 844 }
export const TABLET_WINDOW = { width: 1180, height: 820 }

function setWindowSize({ width, height, fontScale = 1 }: WindowSize) {
  const size = { width, height, fontScale, scale: 2 }
  Dimensions.set({ window: size, screen: size })
}

/** Renders the whole app on `app`, and launches it unless it is running. */
export async function renderApp(
  app: AppStores,
  { window = PHONE_WINDOW }: { window?: WindowSize } = {}
) {
  const navigationRef = createNavigationContainerRef<ParamListBase>()
  // Real jobs update the stores between the steps of a test, outside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false })
  setWindowSize(window)
  const { unmount } = render(
    <SafeAreaProvider
      initialMetrics={{
        frame: { x: 0, y: 0, ...window },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      }}
    >
      <App stores={app} navigationRef={navigationRef} />
    </SafeAreaProvider>
  )
  // Cleanups run last to first, so the app unmounts before its stores shut down.
  addCleanup(unmount)
  await act(async () => undefined)

  return {
    navigate: (routeName: string, params?: object) =>
      act(async () =>
        navigationRef.dispatch(CommonActions.navigate(routeName, params))
      ),
    openRecording: (recordingId: string) =>
      act(async () =>
        navigationRef.dispatch(createOpenRecordingAction(recordingId))
      ),
    /** Does what Android's back button does. */
    goBack: () => act(async () => navigationRef.goBack()),
    resizeWindow: (size: WindowSize) => act(async () => setWindowSize(size)),
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
  }
}
