import { AdjustCleanupScreen } from '@/screens/adjustCleanup/AdjustCleanupScreen'
import { CancelCleaningScreen } from '@/screens/recording/CancelCleaningScreen'
import { OVERLAY_OPTIONS } from './screenOptions'

export const recordingScreens = {
  AdjustCleanup: { screen: AdjustCleanupScreen, options: OVERLAY_OPTIONS },
  CancelCleaning: { screen: CancelCleaningScreen, options: OVERLAY_OPTIONS },
}
