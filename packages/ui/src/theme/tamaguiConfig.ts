import { shorthands, tokens } from '@tamagui/config/v6-base'
import { createFont, createTamagui } from '@tamagui/core'
import { THEMES } from './colors'
import { FONT_FAMILIES } from './fonts'

export const RADII = { small: 12, control: 16, card: 20, full: 999 } as const
export const PAGE_MARGIN = 20
export const MIN_TOUCH_SIZE = 44
export const CONTROL_HEIGHT = 52

export const tamaguiConfig = createTamagui({
  settings: { styleCompat: 'react-native', defaultPosition: 'relative', defaultFont: 'body' },
  shorthands,
  // Space and size tokens are a 4-point grid: `gap="5"` is 20 points.
  tokens: { space: tokens.space, size: tokens.size, radius: RADII },
  themes: THEMES,
  fonts: { body: createFont({ family: FONT_FAMILIES.body, size: { true: 15 } }) },
})

type AppConfig = typeof tamaguiConfig

declare module '@tamagui/core' {
  interface TamaguiCustomConfig extends AppConfig {}
}
