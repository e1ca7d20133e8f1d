import { StyleSheet, useColorScheme } from 'react-native'
import { darkTheme, lightTheme, type Theme } from './colors'

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme
}

/** Builds a style sheet for each theme, and returns the hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles
): () => Styles {
  const lightStyles = StyleSheet.create(getStyles(lightTheme))
  const darkStyles = StyleSheet.create(getStyles(darkTheme))
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles
  }
}
