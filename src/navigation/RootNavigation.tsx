import { createStaticNavigation } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { DeleteRecordingScreen } from '@/screens/deleteRecording/DeleteRecordingScreen'
import { ExportAudioScreen } from '@/screens/exportAudio/ExportAudioScreen'
import { ImportScreen } from '@/screens/import/ImportScreen'
import { LicenseScreen } from '@/screens/licenses/LicenseScreen'
import { LicensesScreen } from '@/screens/licenses/LicensesScreen'
import { PaywallScreen } from '@/screens/paywall/PaywallScreen'
import { RenameRecordingScreen } from '@/screens/renameRecording/RenameRecordingScreen'
import { DeleteSpeechModelScreen } from '@/screens/settings/DeleteSpeechModelScreen'
import { SettingsScreen } from '@/screens/settings/SettingsScreen'
import { FreeUpSpaceScreen } from '@/screens/storage/FreeUpSpaceScreen'
import { StorageScreen } from '@/screens/storage/StorageScreen'
import { HomeStack } from './HomeStack'
import { recordingScreens } from './recordingRoutes'
import { RouteLayout } from './RouteLayout'
import { OVERLAY_OPTIONS } from './screenOptions'
import { transcriptScreens } from './transcriptRoutes'

const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <RouteLayout>{children}</RouteLayout>,
  screens: {
    Home: HomeStack,
    Settings: SettingsScreen,
    Storage: StorageScreen,
    Licenses: LicensesScreen,
    License: LicenseScreen,
    Import: { screen: ImportScreen, options: OVERLAY_OPTIONS },
    Paywall: { screen: PaywallScreen, options: OVERLAY_OPTIONS },
    ExportAudio: { screen: ExportAudioScreen, options: OVERLAY_OPTIONS },
    RenameRecording: {
      screen: RenameRecordingScreen,
      options: OVERLAY_OPTIONS,
    },
    DeleteRecording: {
      screen: DeleteRecordingScreen,
      options: OVERLAY_OPTIONS,
    },
    FreeUpSpace: { screen: FreeUpSpaceScreen, options: OVERLAY_OPTIONS },
    DeleteSpeechModel: {
      screen: DeleteSpeechModelScreen,
      options: OVERLAY_OPTIONS,
    },
    ...recordingScreens,
    ...transcriptScreens,
  },
})

type RootStackType = typeof RootStack

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads its route types from this interface
  interface RootNavigator extends RootStackType {}
}

export const RootNavigation = createStaticNavigation(RootStack)
