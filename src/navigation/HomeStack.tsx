import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useImportSheet } from '@/screens/import/useImportSheet'
import { HomeLayout } from '@/screens/library/HomeLayout'
import { LibraryScreen } from '@/screens/library/LibraryScreen'
import { RecordingScreen } from '@/screens/library/RecordingScreen'
import { useLayoutClass } from '@/theme'

/**
 * The library and the open recording. A wide window keeps the same routes and
 * adds the library as a sidebar, so resizing never remounts the recording.
 */
export const HomeStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: {
    Library: LibraryScreen,
    Recording: {
      screen: RecordingScreen,
      // A back swipe from anywhere would compete with scrubbing the waveform.
      options: { fullScreenGestureEnabled: false },
    },
  },
}).with(function Home({ Navigator }) {
  const { isWide } = useLayoutClass()
  useImportSheet()
  return (
    <Navigator
      screenOptions={{
        animation: isWide ? 'none' : 'default',
        gestureEnabled: !isWide,
      }}
      layout={({ state, children }) => {
        const params = state.routes[state.index].params as
          { recordingId: string } | undefined
        return (
          <HomeLayout openRecordingId={params?.recordingId}>
            {children}
          </HomeLayout>
        )
      }}
    />
  )
})
