import {
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native'

/** Closes whatever covers Home first: iOS would push the screen beneath a modal. */
export function createOpenRecordingAction(
  recordingId: string
): NavigationAction {
  return StackActions.popTo('Home', {
    screen: 'Recording',
    params: { recordingId },
  })
}

export function useOpenRecording(): (recordingId: string) => void {
  const navigation = useNavigation()
  return (recordingId) =>
    navigation.dispatch(createOpenRecordingAction(recordingId))
}
