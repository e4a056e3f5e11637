import { Dimensions } from 'react-native'

/** Titles of this size and above grow less, as `maxFontSizeMultiplier` makes them on a phone. */
const TITLE_FONT_SIZE = 28
const MAX_TITLE_SCALE = 1.5

/** A browser has no system text size. This reports `fontScale` to the app and enlarges the text styles that it has loaded. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions)
  Object.assign(Dimensions, { get: (name: 'window' | 'screen') => Object.assign(getDimensions(name), { fontScale }) })

  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule) || !/^\.r-/.test(rule.selectorText)) continue
    for (const property of ['fontSize', 'lineHeight'] as const) {
      const size = Number.parseFloat(rule.style[property])
      if (size)
        rule.style[property] =
          `${size * (size >= TITLE_FONT_SIZE ? Math.min(fontScale, MAX_TITLE_SCALE) : fontScale)}px`
    }
  }
}
