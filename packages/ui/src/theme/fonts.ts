import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular'
import { OpenSans_400Regular } from '@expo-google-fonts/open-sans/400Regular'
import { OpenSans_600SemiBold } from '@expo-google-fonts/open-sans/600SemiBold'
import { Raleway_600SemiBold } from '@expo-google-fonts/raleway/600SemiBold'
import { useFonts } from 'expo-font'

// One family per weight, because iOS and Android name the weights of one family differently.
const FONT_ASSETS = { OpenSans_400Regular, OpenSans_600SemiBold, Raleway_600SemiBold, JetBrainsMono_400Regular }

export const FONT_FAMILIES = {
  body: 'OpenSans_400Regular',
  strong: 'OpenSans_600SemiBold',
  heading: 'Raleway_600SemiBold',
  mono: 'JetBrainsMono_400Regular',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>

/** Also true after a failure, so that the app opens with the system fonts. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS)
  return isLoaded || error !== null
}
