import { THEMES, ThemeProvider, useAreFontsReady } from '@keystow/ui'
import { I18nProvider } from '@lingui/react'
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router'
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactNode, useEffect } from 'react'
import { useColorScheme } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { i18n } from '../../locales/i18n'
import { useServices } from '../../services/Services'
import { useSettings } from '../../stores/settings'
import { startApp } from '../../stores/startApp'
import { NowProvider } from '../hooks/useNow'
import { useRequest } from '../hooks/useRequest'
import { StartupFailure } from './StartupFailure'

void preventAutoHideAsync()

/** Keeps the splash screen up until the fonts, the settings and the active account have loaded. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const services = useServices()
  const startup = useRequest('startup', () => startApp(services))
  const isReady = useAreFontsReady() && !startup.isLoading
  const systemScheme = useColorScheme()
  const { appearance } = useSettings()
  const themeName = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? 'dark' : 'light'
  const baseTheme = themeName === 'dark' ? DarkTheme : DefaultTheme

  useEffect(() => {
    services.setAppearance(appearance)
  }, [services, appearance])

  useEffect(() => {
    if (isReady) hideSplashScreen()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <I18nProvider i18n={i18n}>
          <ThemeProvider themeName={themeName}>
            <NavigationThemeProvider
              value={{ ...baseTheme, colors: { ...baseTheme.colors, background: THEMES[themeName].background } }}
            >
              <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
              {startup.error ? <StartupFailure /> : <NowProvider>{children}</NowProvider>}
            </NavigationThemeProvider>
          </ThemeProvider>
        </I18nProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  )
}
