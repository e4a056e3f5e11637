import { Dimensions } from 'react-native'

/** Titles of this size and above grow less, as `maxFontSizeMultiplier` makes them on a phone. */
const TITLE_FONT_SIZE = 28
const MAX_TITLE_SCALE = 1.5
/** The tab bar's labels grow by at most 1.2, and an avatar's initials not at all. */
const LIMITED_TEXT_RULES = `
  [role=tab]:has(svg) [dir=auto] { font-size: 14.4px; line-height: 19.2px }
  [data-testid=avatar-initials] { font-size: 13px !important; line-height: 18px !important }`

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
  document.head.append(Object.assign(document.createElement('style'), { textContent: LIMITED_TEXT_RULES }))
}
