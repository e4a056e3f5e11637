import { TamaguiProvider } from '@tamagui/core'
import { createContext, type ReactNode, use } from 'react'
import { type Colors, THEMES, type ThemeName } from './colors'
import { tamaguiConfig } from './tamaguiConfig'

const ThemeNameContext = createContext<ThemeName>('light')

export function useThemeName(): ThemeName {
  return use(ThemeNameContext)
}

/** For components that take colour values instead of Tamagui's tokens. */
export function useColors(): Colors {
  return THEMES[useThemeName()]
}

export function ThemeProvider({ themeName, children }: { themeName: ThemeName; children: ReactNode }): ReactNode {
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
      <ThemeNameContext value={themeName}>{children}</ThemeNameContext>
    </TamaguiProvider>
  )
}
