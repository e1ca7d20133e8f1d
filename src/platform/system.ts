import NativeClipboard from '@react-native-clipboard/clipboard'
import NetInfo from '@react-native-community/netinfo'
import { nativeDeviceControls } from '@stillvoice/audio'
import { AppState, Linking, Platform } from 'react-native'
import BootSplash from 'react-native-bootsplash'
import { getVersion, isTablet } from 'react-native-device-info'
import { trigger } from 'react-native-haptic-feedback'
import { getLocales } from 'react-native-localize'
import Share from 'react-native-share'
import type {
  AppLifecycle,
  Clipboard,
  Device,
  DeviceType,
  Haptics,
  NetworkState,
  ShareSheet,
  WakeLock,
} from '@/services/system'

/**
 * On iOS a cancelled share resolves while its sheet is still closing, and
 * dismissing the screen beneath it during that transition can freeze the UI.
 */
const SHARE_SHEET_DISMISSAL_MS = 600

export function createShareSheet(): ShareSheet {
  return {
    async shareFile({ uri, mimeType }) {
      const { success } = await Share.open({
        url: uri,
        type: mimeType,
        failOnCancel: false,
      })
      if (success || Platform.OS !== 'ios') return
      await new Promise<void>((resolve) =>
        setTimeout(resolve, SHARE_SHEET_DISMISSAL_MS)
      )
    },
  }
}

export function createClipboard(): Clipboard {
  return { setText: (text) => NativeClipboard.setString(text) }
}

export function createNetworkState(): NetworkState {
  // By default, NetInfo on iOS requests a Google URL every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    // `null` means unknown, and then the download itself finds out.
    isConnected: async () => (await NetInfo.fetch()).isConnected !== false,
  }
}

/** iOS's `inactive`, as under Control Center, counts as the foreground. */
export function createAppLifecycle(): AppLifecycle {
  const isInForeground = (): boolean => AppState.currentState !== 'background'
  return {
    isInForeground,
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state !== 'background')
      )
      return () => subscription.remove()
    },
  }
}

export function createHaptics(): Haptics {
  return {
    playSelection: () => trigger('impactLight'),
    playSuccess: () => trigger('notificationSuccess'),
  }
}

export function createWakeLock(): WakeLock {
  return { setHeld: (isHeld) => nativeDeviceControls.setKeepScreenOn(isHeld) }
}

function getDeviceType(): DeviceType {
  if (isTablet()) return 'tablet'
  return Platform.OS === 'ios' ? 'iphone' : 'phone'
}

export function createDevice(): Device {
  return {
    type: getDeviceType(),
    appVersion: getVersion(),
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    openAppSettings: () => Linking.openSettings(),
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
  }
}
