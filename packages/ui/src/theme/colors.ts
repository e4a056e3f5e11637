/** Each text colour has at least 4.5:1 contrast on its tint, on `card` and on `background`. */
const lightColors = {
  background: '#FFFFFF',
  card: '#F5F7F9',
  line: '#E6EAEF',
  /** Outlines of controls that have no label inside, such as an unselected radio button. */
  outline: '#858E9A',
  text: '#1B1F24',
  secondary: '#5B6470',
  accent: '#1558D6',
  accentTint: '#E8F0FF',
  key: '#6B3FD4',
  keyTint: '#F0EAFE',
  certificate: '#0B6E75',
  certificateTint: '#DDF4F5',
  danger: '#B42318',
  dangerTint: '#FEE9E7',
  warning: '#8A4B08',
  warningTint: '#FEF1D0',
  /** For shapes, where the text colour would look brown. */
  warningFill: '#C27803',
  success: '#17683A',
  successTint: '#E2F6E9',
  heroTop: '#F0F5FF',
  heroBottom: '#DCE9FF',
  heroDial: '#FFFFFF',
  // The panel that holds a value is dark in both themes, so that a revealed value never lights up a dark room.
  panel: '#1B1F24',
  panelControl: '#3A3F46',
  panelText: '#FFFFFF',
  panelSecondary: '#C3CAD3',
}

export type ColorName = keyof typeof lightColors
export type Colors = Record<ColorName, string>

const darkColors: Colors = {
  background: '#181B20',
  card: '#22262C',
  line: '#30353D',
  outline: '#78828F',
  text: '#F1F4F7',
  secondary: '#A5AEB9',
  accent: '#8AB4FF',
  accentTint: '#1B2A47',
  key: '#C2A9FF',
  keyTint: '#2C2347',
  certificate: '#7AD7DD',
  certificateTint: '#123235',
  danger: '#F5A39B',
  dangerTint: '#43231F',
  warning: '#F7CB6B',
  warningTint: '#3B2E10',
  warningFill: '#F7CB6B',
  success: '#7FDCA3',
  successTint: '#14301F',
  heroTop: '#1A2233',
  heroBottom: '#1B2A47',
  heroDial: '#34496F',
  panel: '#0D0F12',
  panelControl: '#30353D',
  panelText: '#F1F4F7',
  panelSecondary: '#A5AEB9',
}

export const THEMES = { light: lightColors, dark: darkColors }
export type ThemeName = keyof typeof THEMES

export const TONES = {
  neutral: { color: 'secondary', tint: 'line' },
  accent: { color: 'accent', tint: 'accentTint' },
  key: { color: 'key', tint: 'keyTint' },
  certificate: { color: 'certificate', tint: 'certificateTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  warning: { color: 'warning', tint: 'warningTint' },
  success: { color: 'success', tint: 'successTint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>

export type Tone = keyof typeof TONES
