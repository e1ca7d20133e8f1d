import {
  DarkTheme,
  DefaultTheme,
  type NavigationContainerRef,
  type ParamListBase,
  type Theme as NavigationTheme,
} from '@react-navigation/native'
import { useEffect, useMemo, type ReactElement, type Ref } from 'react'
import { I18nextProvider } from 'react-i18next'
import { StatusBar } from 'react-native'
import { useStore } from 'zustand'
import { ToastProvider } from '@/components/Toast'
import type { AppStores } from '@/features/appStores'
import { AppStoresContext } from '@/features/appStoresContext'
import { createI18n } from '@/i18n/createI18n'
import { createFormatters } from '@/i18n/formatters'
import { FormattersContext } from '@/i18n/hooks'
import { RootNavigation } from '@/navigation/RootNavigation'
import { useTheme, type Theme } from '@/theme'

interface AppProps {
  stores: AppStores
  navigationRef?: Ref<NavigationContainerRef<ParamListBase>>
}

function getNavigationTheme({ isDark, surface }: Theme): NavigationTheme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: surface.background },
  }
}

/** The entry point provides the safe area, and creates `stores` from its services. */
export function App({ stores, navigationRef }: AppProps): ReactElement {
  const { device } = stores.services
  const theme = useTheme()
  const navigationTheme = useMemo(() => getNavigationTheme(theme), [theme])
  const i18n = useMemo(() => createI18n(device.languageTags), [device])
  const formatters = useMemo(() => createFormatters(i18n), [i18n])
  const isLoading = useStore(
    stores.launchStore,
    ({ status }) => status === 'loading'
  )

  useEffect(() => {
    // Android can recreate the activity, and so this component, on live stores.
    if (stores.launchStore.getState().status === 'loading') void stores.launch()
  }, [stores])

  useEffect(() => {
    if (!isLoading) void device.hideSplashScreen()
  }, [device, isLoading])

  return (
    <AppStoresContext value={stores}>
      <I18nextProvider i18n={i18n}>
        <FormattersContext value={formatters}>
          <ToastProvider>
            <StatusBar
              barStyle={theme.isDark ? 'light-content' : 'dark-content'}
            />
            <RootNavigation ref={navigationRef} theme={navigationTheme} />
          </ToastProvider>
        </FormattersContext>
      </I18nextProvider>
    </AppStoresContext>
  )
}
