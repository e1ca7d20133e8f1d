import { StackActions, useNavigation, useRoute } from '@react-navigation/native'
import { useCallback } from 'react'

/**
 * Returns a function that removes the calling screen and no other. Unlike
 * `goBack`, it is safe after an `await`, when the screen may be gone or covered.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation()
  const { key } = useRoute()
  return useCallback(
    function closeScreen() {
      const state = navigation.getState()
      if (!state?.routes.some((route) => route.key === key)) return

      // iOS cannot remove a modal from beneath another, so a covered one waits.
      if (state.routes[state.index].key !== key) {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe()
          closeScreen()
        })
        return
      }
      navigation.dispatch({
        ...StackActions.pop(),
        source: key,
        target: state.key,
      })
    },
    [navigation, key]
  )
}
